import { describe, expect, test } from 'vitest';
import { LONG_SPEECH_SENTENCES } from '../dev/long-speech';
import { measureCueDelayMs, ScriptedRun, startActorTurn } from '../dev/scripted-run';

const LONG_SPEECH = LONG_SPEECH_SENTENCES.join(' ');

describe('a recognized ending', () => {
  test.each([0.3, 0.5, 2])('cues after a cuePauseSec of %s', (cuePauseSec) => {
    const run = startActorTurn('I want a divorce.', { settings: { cuePauseSec } });
    run.speakWords('I want a divorce');
    expect(measureCueDelayMs(run)).toBe(cuePauseSec * 1000);
  });

  test.each([
    ['No.', 'no'],
    ['Okay.', 'OK'],
    ['Twenty-four.', '24'],
    ['Dr. Reyes?', 'doctor Reyes'],
    ["I'm gonna go.", 'I am going to go'],
    ['Thanks, Niamh.', 'thanks Neve'],
    ['It cost $4,500.', 'it cost four thousand five hundred dollars'],
    ['Oh. Mm-hmm. Sure.', 'sure'],
    ['Sit down. (softly) Please.', 'sit down please'],
    ['¿Dónde está mamá?', 'donde esta mama'],
    ['Я тебя не знаю.', 'я тебя не знаю'],
    ['我不认识你。', '我不认识你'],
    ['मैं तुम्हें नहीं जानता।', 'मैं तुम्हें नहीं जानता'],
    ['나는 너를 몰라.', '나는 너를 몰라'],
  ])('cues after %j transcribed as %j', (text, transcript) => {
    const run = startActorTurn(text);
    run.speakWords(transcript);
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test.each(['Siobhan', 'Shivawn'])('matches a respelled name transcribed as %j', (transcript) => {
    const run = startActorTurn('Siobhan!', { settings: { pronunciations: { Siobhan: 'Shivawn' } } });
    run.speakWords(transcript);
    expect(measureCueDelayMs(run)).toBe(500);
  });
});

describe('a pause before the ending', () => {
  test.each([
    ['I want a divorce.', 'I want a', 2000, 'divorce'],
    ['I want a divorce.', 'I want a um', 2000, 'divorce'],
    ['I love you.', 'I', 2000, 'love you'],
    ['I love you.', 'I love', 2000, 'you'],
    ['No. No. No.', 'no no', 2000, 'no'],
    ['Let me go. I mean it. Let me go.', 'let me go', 7000, 'I mean it let me go'],
    ['What I really want from you is a divorce.', 'what I really want from you is a', 5000, 'divorce'],
    ['The one who called the police was... me.', 'the one who called the police was', 5000, 'me'],
    ['Put the knife on the table. (beat) Please.', 'put the knife on the table', 5000, 'please'],
  ])('waits in %j after %j for %i ms', (text, firstWords, pauseMs, lastWords) => {
    const run = startActorTurn(text);
    run.speakWords(firstWords);
    run.advanceTime(pauseMs);
    run.speakWords(lastWords);
    expect(run.getSpokenTexts()).toEqual([]);
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('waits for 5 s before the last eight words of a long speech', () => {
    const run = startActorTurn(LONG_SPEECH);
    run.speakWords(LONG_SPEECH_SENTENCES.slice(0, -1).join(' '));
    run.advanceTime(5000);
    run.speakWords('now tell me if I am to go');
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('treats lines separated by "(beat)" as one turn', () => {
    const run = new ScriptedRun(['ACTOR: I sold it.', '(beat)', 'ACTOR: All of it.', 'READER: Reply.']);
    run.speakWords('I sold it all of it');
    expect(measureCueDelayMs(run)).toBe(500);
  });
});

describe('a missing ending', () => {
  const text = 'I checked every single drawer in that office before the police came to the door.';

  test.each([
    ['I checked every single drawer in that office before the police came', 2900],
    ['I checked every single drawer in that office before', 4900],
    ['I checked every single drawer', null],
  ])('after %j, the cue delay is %s ms', (transcript, expectedDelayMs) => {
    const run = startActorTurn(text);
    run.speakWords(transcript);
    expect(measureCueDelayMs(run)).toBe(expectedDelayMs);
  });

  test('does not cue below matchThreshold', () => {
    const run = startActorTurn(text, { settings: { matchThreshold: 0.9 } });
    run.speakWords('I checked every single drawer in that office before the police came');
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('cues after a short turn that is misrecognized', () => {
    const run = startActorTurn('Get up.');
    run.speakWords('ketchup');
    expect(measureCueDelayMs(run)).toBe(2900);
  });

  test('cues after a one-word turn with voice activity and no transcript', () => {
    const run = startActorTurn('No.');
    run.emitSound(300);
    expect(measureCueDelayMs(run)).toBe(2900);
  });
});

describe('a turn with no words to recognize', () => {
  test.each(['Mm-hmm.', 'Uh-huh.', 'Ugh!', 'Shh.', 'Ha ha!'])('cues after voice activity alone for %j', (text) => {
    const run = startActorTurn(text);
    run.emitSound(400);
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('waits for the voice activity of "Mm-hmm."', () => {
    expect(measureCueDelayMs(startActorTurn('Mm-hmm.'))).toBeNull();
  });

  test('gives a line that is only "..." a short beat', () => {
    expect(measureCueDelayMs(new ScriptedRun(['ACTOR: ...', 'READER: Reply.']))).toBe(1000);
  });
});

describe('a turn that ends in a dash', () => {
  test.each([
    ['I nev--', 'I never'],
    ['But I th—', 'but I thought'],
    ['Wha--?', 'what'],
    ['If you would just let me --', 'if you would just let me'],
  ])('cuts into %j as soon as %j is transcribed', (text, transcript) => {
    const run = startActorTurn(text, { settings: { cuePauseSec: 2 } });
    run.speakWords(transcript);
    expect(run.getSpokenTexts()).toEqual(['Reply.']);
  });

  test('does not cut in before the last word', () => {
    const run = startActorTurn('If you would just let me--');
    run.speakWords('if you would just let');
    expect(run.getSpokenTexts()).toEqual([]);
  });
});
