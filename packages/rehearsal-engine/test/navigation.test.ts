import { describe, expect, test } from 'vitest';
import { measureCueDelayMs, parseLine, ScriptedRun, startActorTurn } from '../dev/scripted-run';

const ROWS = ['READER: Where is it?', 'She sits.', 'ACTOR: I sold it.', 'READER: To whom?', 'ACTOR: Your brother.'];

describe('navigation', () => {
  test.each([
    [0, { type: 'nextPressed' }, 2, 'actorTurn'],
    [2, { type: 'nextPressed' }, 3, 'readerSpeaking'],
    [4, { type: 'nextPressed' }, 4, 'finished'],
    [2, { type: 'backPressed' }, 0, 'readerSpeaking'],
    [0, { type: 'backPressed' }, 0, 'readerSpeaking'],
    [4, { type: 'restartPressed' }, 0, 'readerSpeaking'],
    [0, { type: 'lineSelected', lineIndex: 1 }, 2, 'actorTurn'],
  ])('from line %i, %j leads to line %i in phase %s', (startLineIndex, event, currentLineIndex, phase) => {
    const run = new ScriptedRun(ROWS, { startLineIndex });
    run.dispatchEvent(event);
    expect(run.getView()).toMatchObject({ currentLineIndex, phase });
  });

  test('ignores the callback of a superseded utterance', () => {
    const run = new ScriptedRun(ROWS);
    const [{ utteranceId }] = run.getSpeechCommands();
    run.dispatchEvent({ type: 'lineSelected', lineIndex: 3 });
    run.dispatchEvent({ type: 'utteranceFinished', utteranceId });
    expect(run.getView().currentLineIndex).toBe(3);
  });

  test('does not count the words of the previous attempt at a line', () => {
    const run = startActorTurn('I sold it.');
    run.speakWords('I sold it');
    run.advanceTime(500);
    run.dispatchEvent({ type: 'backPressed' });
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('skips excluded lines', () => {
    const lines = ROWS.map((row, index) => ({ ...parseLine(row, index), isExcluded: index < 3 }));
    expect(new ScriptedRun([], { lines }).getSpokenTexts()).toEqual(['To whom?']);
  });

  test("joins the lines of the actor's roles into one turn", () => {
    const run = new ScriptedRun(['MAID: Dinner is served.', 'COOK: And getting cold.', 'READER: Reply.'], {
      myCharacterIds: ['MAID', 'COOK'],
    });
    run.speakWords('dinner is served and getting cold');
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test('finishes a run that has no dialogue', () => {
    expect(new ScriptedRun(['She sits.']).getView().phase).toBe('finished');
  });
});

describe('pause', () => {
  test('stops a pending utterance and stays silent', () => {
    const run = new ScriptedRun(ROWS);
    run.dispatchEvent({ type: 'paused' });
    run.finishUtterance();
    run.advanceTime(20_000);
    expect(run.getSpeechCommands().map(({ type }) => type)).toEqual(['speakText', 'stopSpeech']);
    expect(run.getView()).toMatchObject({ phase: 'paused', currentLineIndex: 0 });
  });

  test("repeats the reader's interrupted line on resume", () => {
    const run = new ScriptedRun(ROWS);
    run.dispatchEvent({ type: 'paused' });
    run.dispatchEvent({ type: 'resumed' });
    expect(run.getSpokenTexts()).toEqual(['Where is it?', 'Where is it?']);
  });

  test('keeps the words spoken before the pause and ignores those during it', () => {
    const run = startActorTurn('I sold it to your brother.');
    run.speakWords('I sold it');
    run.dispatchEvent({ type: 'paused' });
    run.speakWords('to your brother');
    run.dispatchEvent({ type: 'resumed' });
    run.advanceTime(5000);
    expect(run.getView()).toMatchObject({ phase: 'actorTurn', spokenWordCount: 3 });
  });

  test.each(['nextPressed', 'backPressed'])('stays paused after %s', (type) => {
    const run = new ScriptedRun(ROWS, { startLineIndex: 2 });
    run.dispatchEvent({ type: 'paused' });
    run.dispatchEvent({ type });
    expect(run.getView().phase).toBe('paused');
  });

  test('is excluded from runDurationMs', () => {
    const run = new ScriptedRun(ROWS);
    run.advanceTime(1000);
    run.dispatchEvent({ type: 'paused' });
    run.advanceTime(5000);
    expect(run.getSummary().runDurationMs).toBe(1000);
  });
});
