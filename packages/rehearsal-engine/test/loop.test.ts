import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ScriptedRun } from '../dev/scripted-run';

const ROWS = ['READER: Where is it?', 'ACTOR: I sold it.'];
const RESTART_DELAY_MS = 2000;

function playFirstIteration() {
  const run = new ScriptedRun(ROWS, { isLooping: true });
  run.finishUtterance();
  run.advanceTime(1000);
  run.speakWords('I sold it');
  run.advanceTime(500);
  return run;
}

test('waits in silence after the last line', () => {
  const run = playFirstIteration();
  run.advanceTime(RESTART_DELAY_MS - 100);
  expect(run.getView().isLoopRestarting).toBe(true);
  expect(run.getSpokenTexts()).toEqual(['Where is it?']);
});

test('repeats the first line after the restart delay', () => {
  const run = playFirstIteration();
  run.advanceTime(RESTART_DELAY_MS);
  expect(run.getSpokenTexts()).toEqual(['Where is it?', 'Where is it?']);
});

test('does not count the words of the previous iteration', () => {
  const run = new ScriptedRun(['ACTOR: I sold it.'], { isLooping: true });
  run.speakWords('I sold it');
  run.advanceTime(5000);
  expect(run.getView()).toMatchObject({ phase: 'actorTurn', spokenWordCount: 0 });
});

test.each([
  ['nextPressed', 0],
  ['backPressed', 1],
])('%s between iterations moves to line %i', (type, currentLineIndex) => {
  const run = playFirstIteration();
  run.dispatchEvent({ type });
  expect(run.getView()).toMatchObject({ currentLineIndex, isLoopRestarting: false });
});

test('stays paused after nextPressed on the last line', () => {
  const run = new ScriptedRun(ROWS, { isLooping: true, startLineIndex: 1 });
  run.dispatchEvent({ type: 'paused' });
  run.dispatchEvent({ type: 'nextPressed' });
  expect(run.getView().phase).toBe('paused');
});

test('keeps the prompted lines of earlier iterations', () => {
  const run = new ScriptedRun(ROWS, { isLooping: true, startLineIndex: 1 });
  run.dispatchEvent({ type: 'linePressed' });
  run.dispatchEvent({ type: 'nextPressed' });
  run.advanceTime(RESTART_DELAY_MS);
  expect(run.getSummary().promptedLineIds).toEqual(['line-1']);
});

test('finishPressed stops the reader and finishes the run', () => {
  const run = new ScriptedRun(ROWS, { isLooping: true });
  run.dispatchEvent({ type: 'finishPressed' });
  run.advanceTime(RESTART_DELAY_MS);
  expect(run.getSpeechCommands().map(({ type }) => type)).toEqual(['speakText', 'stopSpeech']);
  expect(run.getView().phase).toBe('finished');
});

test('finishes a loop that has no dialogue', () => {
  expect(new ScriptedRun(['She sits.'], { isLooping: true }).getView().phase).toBe('finished');
});

test('no other button finishes a loop', () => {
  const typeArbitrary = fc.constantFrom(
    'linePressed',
    'nextPressed',
    'backPressed',
    'restartPressed',
    'paused',
    'resumed',
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(typeArbitrary, fc.nat(3000))), (presses) => {
      const run = new ScriptedRun(ROWS, { isLooping: true });
      for (const [type, delayMs] of presses) {
        run.dispatchEvent({ type });
        run.advanceTime(delayMs);
      }
      expect(run.getView().phase).not.toBe('finished');
    }),
    { seed: 8, numRuns: 60 },
  );
});
