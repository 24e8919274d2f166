import { expect, test } from 'vitest';
import { ScriptedRun, startActorTurn } from '../dev/scripted-run';

test('a reveal of the due line counts as a prompt', () => {
  const run = startActorTurn('I sold it.');
  run.dispatchEvent({ type: 'lineRevealed', lineIndex: 0 });
  expect(run.getSummary().promptedLineIds).toEqual(['line-0']);
});

test('a reveal speaks nothing', () => {
  const run = startActorTurn('I sold it.');
  run.dispatchEvent({ type: 'lineRevealed', lineIndex: 0 });
  expect(run.getSpokenTexts()).toEqual([]);
});

test('a turn with a revealed line has no duration', () => {
  const run = startActorTurn('I sold it.');
  run.dispatchEvent({ type: 'lineRevealed', lineIndex: 0 });
  run.speakWords('I sold it');
  run.advanceTime(500);
  expect(run.getSpokenTexts()).toEqual(['Reply.']);
  expect(run.getSummary().turnDurationsMs).toEqual({});
});

test('a reveal of a later line is not a prompt', () => {
  const run = new ScriptedRun(['ACTOR: I sold it.', 'READER: To whom?', 'ACTOR: Your brother.']);
  run.dispatchEvent({ type: 'lineRevealed', lineIndex: 2 });
  expect(run.getSummary().promptedLineIds).toEqual([]);
});

test('a reveal during a pause is not a prompt', () => {
  const run = startActorTurn('I sold it.');
  run.dispatchEvent({ type: 'paused' });
  run.dispatchEvent({ type: 'lineRevealed', lineIndex: 0 });
  expect(run.getSummary().promptedLineIds).toEqual([]);
});
