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
