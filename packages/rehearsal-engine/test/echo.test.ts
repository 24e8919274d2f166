import { describe, expect, test } from 'vitest';
import { measureCueDelayMs, ScriptedRun, startActorTurn } from '../dev/scripted-run';

describe.each([true, false])('with hasLevels %s', (hasLevels) => {
  function startExchange(readerText, actorText) {
    const run = new ScriptedRun([`READER: ${readerText}`, `ACTOR: ${actorText}`, 'READER: Reply.'], { hasLevels });
    run.emitSound(1000);
    return run;
  }

  function finishWithLateEcho(run, echoText) {
    run.finishUtterance();
    run.advanceTime(500);
    run.appendTranscript(echoText);
  }

  test("ignores a late echo of last words that the actor's line shares", () => {
    const run = startExchange('Tell me that it is over.', 'It is over.');
    run.appendTranscript('tell me that');
    finishWithLateEcho(run, 'it is over');
    expect(run.getView().spokenWordCount).toBe(0);
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('counts the same words when the actor says them after the echo', () => {
    const run = startExchange('Tell me that it is over.', 'It is over.');
    finishWithLateEcho(run, 'tell me that it is over');
    run.speakWords('it is over');
    expect(measureCueDelayMs(run)).toBe(500);
  });

  test.each(['No.', 'Mm-hmm.', 'But--'])('does not take a misrecognized echo for %j', (actorText) => {
    const run = startExchange('Did you speak to Joaquin?', actorText);
    finishWithLateEcho(run, 'did you speak to walk in');
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test('does not take an echoed "line" for a call', () => {
    const run = startExchange('Get back in line.', 'I was here before you.');
    run.appendTranscript('get back in');
    finishWithLateEcho(run, 'line');
    run.advanceTime(3000);
    expect(run.getSpokenTexts()).toEqual(['Get back in line.']);
  });

  test("counts words that the actor says over the reader's last word", () => {
    const run = startExchange('Where were you last night?', 'None of your business.');
    run.appendTranscript('where were you last night');
    run.speakWords('none of');
    run.finishUtterance();
    expect(run.getView().spokenWordCount).toBe(2);
  });

  test("ignores a line prompt's echo", () => {
    const run = startActorTurn('I want a divorce.', { hasLevels });
    run.dispatchEvent({ type: 'linePressed' });
    run.speakWords('I want');
    finishWithLateEcho(run, 'a divorce');
    expect(run.getView().spokenWordCount).toBe(0);
    expect(measureCueDelayMs(run)).toBeNull();
  });

  test("counts the actor's repetition of a line prompt after its echo", () => {
    const run = startActorTurn('I want a divorce.', { hasLevels });
    run.dispatchEvent({ type: 'linePressed' });
    finishWithLateEcho(run, 'I want a divorce');
    run.speakWords('I want a divorce');
    expect(measureCueDelayMs(run)).toBe(500);
  });
});

test("counts an immediate reply that equals the reader's line when there is no echo", () => {
  const run = new ScriptedRun(['READER: Good night.', 'ACTOR: Good night.', 'READER: Reply.']);
  run.advanceTime(800);
  run.finishUtterance();
  run.speakWords('good night');
  expect(measureCueDelayMs(run)).toBe(500);
});
