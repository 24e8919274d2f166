import { describe, expect, test } from 'vitest';
import { ScriptedRun, startActorTurn } from '../dev/scripted-run';

const ROWS = ['READER: Where is it?', 'She sits.', 'ACTOR: I sold it.', 'READER: To whom?', 'ACTOR: Your brother.'];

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
