import { describe, expect, test } from 'vitest';
import { measureCueDelayMs, parseLine, ScriptedRun, startActorTurn } from '../dev/scripted-run';
import { estimateTurnDurationMs } from '../src/index';

const TEXT = 'I sold the orchard to your brother today.';
const ROWS = [`ACTOR: ${TEXT}`, 'READER: Reply.'];

describe('tap cues', () => {
  const rows = ['ACTOR: I sold it.', '(beat)', 'ACTOR: Oh, every acre.', 'READER: Reply.'];

  test('ignore speech', () => {
    const run = startActorTurn(TEXT, { cueMode: 'tap' });
    run.speakWords(TEXT);
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('move through a turn one line at a time', () => {
    const run = new ScriptedRun(rows, { cueMode: 'tap' });
    run.dispatchEvent({ type: 'nextPressed' });
    expect(run.getView()).toMatchObject({ phase: 'actorTurn', currentLineIndex: 2, spokenWordCount: 0 });
  });

  test('record the duration of the whole turn', () => {
    const run = new ScriptedRun(rows, { cueMode: 'tap' });
    run.advanceTime(2000);
    run.dispatchEvent({ type: 'nextPressed' });
    run.advanceTime(1500);
    run.dispatchEvent({ type: 'nextPressed' });
    expect(run.getSummary().turnDurationsMs).toEqual({ 'line-0': 3500 });
  });

  test('record no duration for a turn that is skipped', () => {
    const run = new ScriptedRun(ROWS, { cueMode: 'tap' });
    run.advanceTime(300);
    run.dispatchEvent({ type: 'nextPressed' });
    expect(run.getSummary().turnDurationsMs).toEqual({});
  });
});

describe('timed cues', () => {
  describe.each([
    [{}, 4000],
    [{ previousTurnDurationsMs: { 'line-0': 6000 } }, 6000],
    [{ previousTurnDurationsMs: { 'line-0': 6000 }, settings: { timedDurationFactor: 1.5 } }, 9000],
  ])('with %j', (timing, expectedDurationMs) => {
    test(`end the turn after ${expectedDurationMs} ms`, () => {
      expect(measureCueDelayMs(new ScriptedRun(ROWS, { cueMode: 'timed', ...timing }))).toBe(expectedDurationMs);
    });

    test(`estimate the turn at ${expectedDurationMs} ms`, () => {
      expect(estimateTurnDurationMs([parseLine(ROWS[0], 0)], timing)).toBe(expectedDurationMs);
    });
  });

  test('receive the time from the start of a listening turn to its cue', () => {
    const run = new ScriptedRun(ROWS);
    run.speakWords(TEXT);
    run.advanceTime(1000);
    expect(run.getSummary().turnDurationsMs).toEqual({ 'line-0': 2900 });
  });

  test('leave time for the remainder when they take over a slow turn', () => {
    const run = new ScriptedRun(ROWS);
    run.advanceTime(5000);
    run.speakWords('I sold the orchard');
    run.dispatchEvent({ type: 'cueModeChanged', cueMode: 'timed' });
    expect(measureCueDelayMs(run)).toBe(3000);
  });
});

describe('a hands-free turn', () => {
  test.each(['', 'I sold', 'something else entirely'])('ends 6 s after %j', (transcript) => {
    const run = new ScriptedRun(ROWS, { isHandsFree: true });
    run.speakWords(transcript);
    expect(measureCueDelayMs(run)).toBe(6000);
  });

  test('ends although background speech never stops', () => {
    const run = new ScriptedRun(ROWS, { isHandsFree: true });
    run.speakWords('and now the weekend weather '.repeat(13));
    expect(run.getSpokenTexts()).toEqual(['Reply.']);
  });
});

describe('isEndKnown', () => {
  test.each([
    ['a recognized ending', {}, TEXT, true],
    ['a missing ending', {}, 'I sold the orchard to your brother', false],
    ['a hands-free timeout', { isHandsFree: true }, 'I sold', false],
    ['a timed cue', { cueMode: 'timed' }, TEXT, false],
  ])('after %s', (_cause, options, transcript, expectedValue) => {
    const run = new ScriptedRun([`ACTOR: ${TEXT}`], options);
    run.speakWords(transcript);
    run.advanceTime(7000);
    expect(run.getView().phase).toBe('finished');
    expect(run.getSummary().isEndKnown).toBe(expectedValue);
  });

  test("is false during the reader's last line", () => {
    expect(new ScriptedRun(['READER: Goodbye.']).getSummary().isEndKnown).toBe(false);
  });

  test("is true after the reader's last line", () => {
    const run = new ScriptedRun(['READER: Goodbye.']);
    run.finishUtterance();
    expect(run.getSummary().isEndKnown).toBe(true);
  });
});
