import { describe, expect, test } from 'vitest';
import { LONG_SPEECH_SENTENCES } from '../dev/long-speech';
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

  test.each(['No.', 'Mm-hmm.', 'But--'])(
    "does not take the final result's correction of an echo for %j",
    (actorText) => {
      const run = startExchange('Did you speak to Claire?', actorText);
      finishWithLateEcho(run, 'did you speak to clear');
      run.advanceTime(1600);
      run.replaceTranscript('Did you speak to Claire');
      expect(measureCueDelayMs(run)).toBeNull();
    },
  );

  test('ignores a late echo from the middle of a long line that the actor skips', () => {
    const run = startExchange(LONG_SPEECH_SENTENCES.slice(0, 3).join(' '), 'Nobody.');
    run.appendTranscript('when we bought');
    run.dispatchEvent({ type: 'nextPressed' });
    run.advanceTime(500);
    run.appendTranscript('the orchard nobody');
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

test("counts the actor's repetition of a line prompt with earphones and no levels", () => {
  const run = startActorTurn('I want a divorce.', { hasLevels: false });
  run.dispatchEvent({ type: 'linePressed' });
  run.advanceTime(1600);
  run.finishUtterance();
  run.speakWords('I want a divorce');
  expect(measureCueDelayMs(run)).toBe(500);
});

test.each(['No.', 'Mm-hmm.'])("does not take the loudspeaker's decay for %j", (actorText) => {
  const run = new ScriptedRun(['READER: Did you call her?', `ACTOR: ${actorText}`, 'READER: Reply.']);
  run.finishUtterance();
  run.dispatchEvent({ type: 'levelMeasured', levelDb: -20 }, 10);
  run.emitSound(200);
  expect(measureCueDelayMs(run)).toBeNull();
});
