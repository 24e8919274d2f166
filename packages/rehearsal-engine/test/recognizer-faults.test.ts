import { describe, expect, test } from 'vitest';
import { LONG_SPEECH_SENTENCES } from '../dev/long-speech';
import { measureCueDelayMs, ScriptedRun, startActorTurn } from '../dev/scripted-run';

const TEXT = 'You kept the spare key all this time and never told me.';

describe('transcripts', () => {
  test.each([
    ['the transcript resets', (run) => run.replaceTranscript('')],
    ['recognition restarts', (run) => run.restartRecognition()],
  ])('keeps the progress when %s', (_fault, injectFault) => {
    const run = startActorTurn(TEXT);
    run.speakWords('you kept the spare key all this time');
    injectFault(run);
    run.speakWords('and never');
    expect(run.getView().spokenWordCount).toBe(10);
  });

  test.each([
    ['you kept', 'the', 3],
    ['you kept the spare key all this time', 'and', 9],
  ])('keeps %j when the next result is only %j', (firstWords, nextResult, expectedCount) => {
    const run = startActorTurn(TEXT);
    run.speakWords(firstWords);
    run.emitSound(300);
    run.replaceTranscript(nextResult);
    expect(run.getView().spokenWordCount).toBe(expectedCount);
  });

  test.each([
    ['No, you never did.', 'No'],
    ['Good night.', 'Good'],
    ['Just say yes.', 'Yes'],
  ])('counts a word that the echo of %j also has, when a reset leaves only %j', (readerText, firstWord) => {
    const run = new ScriptedRun([`READER: ${readerText}`, `ACTOR: ${firstWord}, then.`]);
    run.speakWords(readerText);
    run.finishUtterance();
    run.advanceTime(2000);
    run.emitSound(300);
    run.replaceTranscript(firstWord);
    expect(run.getView().spokenWordCount).toBe(1);
  });

  test('withdraws an ending that the recognizer revises away', () => {
    const run = startActorTurn('I love you.');
    run.speakWords('I love you');
    run.replaceTranscript('I love');
    run.advanceTime(2000);
    expect(run.getView()).toMatchObject({ phase: 'actorTurn', spokenWordCount: 2 });
  });

  test('keeps the position when a revision changes the length of much earlier text', () => {
    const spokenText = LONG_SPEECH_SENTENCES.slice(0, 3).join(' ');
    const run = startActorTurn(LONG_SPEECH_SENTENCES.join(' '));
    run.speakWords(spokenText);
    run.advanceTime(1500);
    run.replaceTranscript(spokenText.replace('a single', '1'));
    expect(run.getView().spokenWordCount).toBe(spokenText.split(' ').length);
  });

  test('times the cue from the voice when the transcript is late', () => {
    const run = startActorTurn('Come here.', { settings: { cuePauseSec: 1 } });
    run.emitSound(600);
    run.advanceTime(400);
    run.appendTranscript('come here');
    expect(measureCueDelayMs(run)).toBe(600);
  });
});

describe('levels', () => {
  test('cues with no level events', () => {
    const run = startActorTurn(TEXT, { hasLevels: false });
    run.speakWords(TEXT);
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('cues in constant noise that is as loud as the voice', () => {
    const run = startActorTurn(TEXT);
    run.advanceTime(15_000, -20);
    run.speakWords(TEXT, { noise: -20, voice: -20 });
    run.advanceTime(500, -20);
    expect(run.getSpokenTexts()).toEqual(['Reply.']);
  });

  test('cues within 3 s when a constant noise starts during the turn', () => {
    const run = startActorTurn(TEXT);
    run.speakWords(TEXT);
    run.emitSound(3000);
    expect(run.getSpokenTexts()).toEqual(['Reply.']);
  });

  test('keeps the cue pause after an ending that is whispered below the voice threshold', () => {
    const run = startActorTurn(TEXT);
    run.speakWords('you kept the spare key');
    run.speakWords('all this time and never told me', { noise: -55, voice: -52 });
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('does not restart the cue pause after a click', () => {
    const run = startActorTurn(TEXT, { settings: { cuePauseSec: 1 } });
    run.speakWords(TEXT);
    run.advanceTime(400);
    run.emitSound(100);
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test.each([
    ['I love you.', ''],
    [TEXT, ''],
    [TEXT, 'you kept the'],
  ])('ignores a cough in %j after %j', (text, transcript) => {
    const run = startActorTurn(text);
    run.speakWords(transcript);
    run.advanceTime(1000);
    run.emitSound(400);
    run.advanceTime(7000);
    expect(run.getSpokenTexts()).toEqual([]);
  });
});
