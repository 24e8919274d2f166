import { advanceTime, CONFIGURATION, createRun, speakTurn, startRun } from '../../../test/controller-driver';

const START_DELAY_MS = 2500;

describe('audioMode rehearsal, with a recognizer that is slow to start', () => {
  function createSlowRun() {
    const run = createRun();
    run.speechRecognizer.setStartDelay(START_DELAY_MS);
    return run;
  }

  test.each(['startRun', 'moveForward'])('%s plays nothing until the microphone is open', async (methodName) => {
    const run = createSlowRun();

    run.controller[methodName]();
    await advanceTime(run, START_DELAY_MS - 1);

    expect(run.getView().phase).toBe('ready');
  });

  test.each([
    ['pauseRun', 'paused'],
    ['finishRun', 'finished'],
  ])('%s while the microphone opens leaves the run %s', async (methodName, expectedPhase) => {
    const run = createSlowRun();
    run.controller.pauseRun();

    run.controller.resumeRun();
    run.controller[methodName]();
    await advanceTime(run, START_DELAY_MS);

    expect(run.getView().phase).toBe(expectedPhase);
  });

  test('closes the microphone when cueMode becomes tap while it opens', () => {
    const run = createSlowRun();
    run.controller.startRun();

    run.controller.updateConfiguration({ ...CONFIGURATION, cueMode: 'tap' });

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('keeps the selected line when it is resumed while the microphone opens', async () => {
    const run = createSlowRun();
    run.controller.pauseRun();

    run.controller.playFromLine(2);
    run.controller.resumeRun();
    await advanceTime(run, START_DELAY_MS);

    expect(run.getView().currentLineIndex).toBe(2);
  });

  test('falls back to tap cues when recognition fails straight after each start', async () => {
    const run = createSlowRun();
    run.controller.startRun();

    for (let failureIndex = 0; failureIndex < 3; failureIndex++) {
      await advanceTime(run, START_DELAY_MS + 1000);
      run.speechRecognizer.endRecognition('failed');
    }

    expect(run.getView().cueMode).toBe('tap');
  });
});

describe('audioMode rehearsal', () => {
  async function failRecognition(run, failureCount) {
    for (let failureIndex = 0; failureIndex < failureCount; failureIndex++) {
      run.speechRecognizer.endRecognition('failed');
      await advanceTime(run, 1000);
    }
  }

  test.each([
    ['listening', 'rehearsal'],
    ['tap', 'playback'],
  ])('with cueMode %s, sets the audio mode %s', async (cueMode, expectedMode) => {
    const run = await startRun({ configuration: { cueMode } });

    expect(run.audioSession.getMode()).toBe(expectedMode);
  });

  test('closes the microphone while paused', async () => {
    const run = await startRun();

    run.controller.pauseRun();

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('closes the microphone at the end of the run', async () => {
    const run = await startRun({ startLineIndex: 4 });

    run.speechSynthesizer.finishUtterance();

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('closes the microphone after the restart of a run that has no dialogue', async () => {
    const run = await startRun({ lines: [] });

    run.controller.restartRun();
    await advanceTime(run, 0);

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('restarts recognition that ends in mid-speech, and keeps the progress', async () => {
    const run = await startRun({ startLineIndex: 1 });
    speakTurn(run, 'I came back because you kept');

    run.speechRecognizer.endRecognition('failed');
    speakTurn(run, 'the key to the boathouse all winter');

    expect(run.getView().currentLineIndex).toBe(2);
  });

  test('keeps listening through repeated silence timeouts', async () => {
    const run = await startRun({ startLineIndex: 1 });

    for (let timeoutIndex = 0; timeoutIndex < 5; timeoutIndex++) {
      await advanceTime(run, 10_000);
      await failRecognition(run, 1);
    }

    expect(run.getView().cueMode).toBe('listening');
  });

  test('falls back to tap cues after three immediate failures', async () => {
    const run = await startRun({ startLineIndex: 1 });

    await failRecognition(run, 3);

    expect(run.getView().cueMode).toBe('tap');
  });

  test('cancels a scheduled restart on pause', async () => {
    const run = await startRun();
    run.speechRecognizer.endRecognition('failed');

    run.controller.pauseRun();
    run.clock.advanceTime(1000);

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test.each([0, 2])('pauses when a call interrupts recognition after %d failures', async (failureCount) => {
    const run = await startRun();
    await failRecognition(run, failureCount);

    run.speechRecognizer.endRecognition('interrupted');

    expect(run.getView().phase).toBe('paused');
  });
});

describe('audioMode recording', () => {
  test('starts recognition before the run starts', async () => {
    const run = createRun({ audioMode: 'recording' });

    await run.controller.prepareAudio();

    expect(run.speechRecognizer.getActiveOptions().audioMode).toBe('recording');
    expect(run.getView().phase).toBe('ready');
  });

  test('never sets the audio mode', async () => {
    const run = await startRun({ audioMode: 'recording' });

    await run.controller.stopRun();

    expect(run.audioSession.getMode()).toBeNull();
  });

  test('falls back to timed cues, with no restart, when recognition ends', async () => {
    const run = await startRun({
      audioMode: 'recording',
      startLineIndex: 1,
      previousTurnDurationsMs: { 'line-2': 3000 },
    });

    run.speechRecognizer.endRecognition('failed');
    run.clock.advanceTime(3000);

    expect(run.getView()).toMatchObject({ cueMode: 'timed', currentLineIndex: 2 });
    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('keeps the microphone open at the end of the run', async () => {
    const run = await startRun({ audioMode: 'recording', startLineIndex: 4 });

    run.speechSynthesizer.finishUtterance();

    expect(run.controller.getSummary().isEndKnown).toBe(true);
    expect(run.speechRecognizer.getActiveOptions()).not.toBeNull();
  });
});
