import { describe, expect, test } from 'vitest';
import { measureCueDelayMs, ScriptedRun, startActorTurn } from '../dev/scripted-run';

const TEXT = 'You kept the spare key like a thief and never told me.';

describe('the Line button', () => {
  test('prompts the five words after the last spoken word', () => {
    const run = startActorTurn(TEXT);
    run.speakWords('you kept the');
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSpeechCommands()).toMatchObject([{ text: 'spare key like a thief', characterId: null }]);
    expect(run.getView()).toMatchObject({ phase: 'prompting', linePromptText: 'spare key like a thief' });
  });

  test('prompts the whole line when pressed again with no progress', () => {
    const run = startActorTurn(TEXT);
    run.dispatchEvent({ type: 'linePressed' });
    run.finishUtterance();
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSpokenTexts()).toEqual(['You kept the spare key', TEXT]);
  });

  test('prompts five more words when pressed again after progress', () => {
    const run = startActorTurn(TEXT);
    run.dispatchEvent({ type: 'linePressed' });
    run.finishUtterance();
    run.speakWords('you kept the spare key');
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSpokenTexts().at(-1)).toBe('like a thief and never');
  });

  test('waits for the actor after prompting the last words', () => {
    const run = startActorTurn(TEXT);
    run.speakWords('you kept the spare key like a thief and never');
    run.dispatchEvent({ type: 'linePressed' });
    run.finishUtterance();
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('records the prompted line of a turn with several lines', () => {
    const run = new ScriptedRun(['ACTOR: I sold it.', '(beat)', 'ACTOR: Every last acre.']);
    run.speakWords('I sold it');
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSummary().promptedLineIds).toEqual(['line-2']);
  });

  test('shows the prompt without speech when the reader is silent', () => {
    const run = startActorTurn(TEXT, { readerMode: 'silent' });
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSpokenTexts()).toEqual([]);
    expect(run.getView().linePromptText).toBe('You kept the spare key');
  });

  test("does nothing during the reader's line", () => {
    const run = new ScriptedRun(['READER: Well?', `ACTOR: ${TEXT}`]);
    run.dispatchEvent({ type: 'linePressed' });
    expect(run.getSpokenTexts()).toEqual(['Well?']);
  });
});

describe.each([true, false])('a spoken call with hasLevels %s', (hasLevels) => {
  test.each([
    ['', 1000, 'line', 'You kept the spare key'],
    ['', 1000, 'Line, please.', 'You kept the spare key'],
    ['you kept the', 1000, 'line', 'spare key like a thief'],
    ['you kept the', 1000, 'line please', 'spare key like a thief'],
    ['you kept the', 1000, 'mine', 'spare key like a thief'],
    ['you kept the', 0, 'line', 'spare key like a thief'],
    ['you kept the', 1000, "um sorry what's the line", 'spare key like a thief'],
    ['you kept the spare key', 1000, 'line', 'like a thief and never'],
    ['you kept the spare key like a thief and never told', 1000, 'line', 'me.'],
  ])('after %j and %i ms, %j prompts %j', (firstWords, pauseMs, call, expectedPrompt) => {
    const run = startActorTurn(TEXT, { hasLevels });
    run.speakWords(firstWords);
    run.advanceTime(pauseMs);
    run.speakWords(call);
    run.advanceTime(1000);
    expect(run.getSpokenTexts()).toEqual([expectedPrompt]);
  });

  test('prompts the whole line on a second call', () => {
    const run = startActorTurn(TEXT, { hasLevels });
    run.speakWords('line');
    run.advanceTime(2500);
    run.finishUtterance();
    run.advanceTime(500);
    run.speakWords('line');
    run.advanceTime(1000);
    expect(run.getSpokenTexts()).toEqual(['You kept the spare key', TEXT]);
  });

  test("prompts on a call straight after the reader's line", () => {
    const run = new ScriptedRun(['READER: What did I ever do to you?', `ACTOR: ${TEXT}`], { hasLevels });
    run.speakWords('what did I ever do to you');
    run.finishUtterance();
    run.advanceTime(300);
    run.speakWords('line please');
    run.advanceTime(1000);
    expect(run.getSpokenTexts().at(-1)).toBe('You kept the spare key');
  });

  test.each([
    ['You crossed the line.', 'you crossed the', 0, 'line'],
    ['You crossed the line.', 'you crossed the', 1500, 'line'],
    ['Stay on the line, please. Help is coming.', 'stay on the line please', 1500, 'help is coming'],
    ['I told you that I am fine.', 'I told you that I am', 1500, 'fine'],
  ])('does not prompt in %j after %j and %i ms', (text, firstWords, pauseMs, lastWords) => {
    const run = startActorTurn(text, { hasLevels });
    run.speakWords(firstWords);
    run.advanceTime(pauseMs);
    run.speakWords(lastWords);
    run.advanceTime(1000);
    expect(run.getSpokenTexts()).toEqual(['Reply.']);
  });
});

describe('the "Line?" hint', () => {
  test.each([
    [7900, false],
    [8000, true],
  ])('after %i ms of silence, isLineHintVisible is %s', (silenceMs, expectedVisibility) => {
    const run = startActorTurn(TEXT);
    run.speakWords('you kept');
    run.advanceTime(silenceMs);
    expect(run.getView().isLineHintVisible).toBe(expectedVisibility);
  });

  test('never prompts by itself', () => {
    const run = startActorTurn(TEXT);
    run.advanceTime(30_000);
    expect(run.getSpokenTexts()).toEqual([]);
  });

  test('disappears when the actor speaks', () => {
    const run = startActorTurn(TEXT);
    run.advanceTime(9000);
    run.speakWords('you');
    expect(run.getView().isLineHintVisible).toBe(false);
  });
});
