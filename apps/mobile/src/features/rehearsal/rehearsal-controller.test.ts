import { createFakeAudioSession } from '../../../dev/fake-audio-session';
import { createFakeClock } from '../../../dev/fake-clock';
import { createFakeSpeechRecognizer } from '../../../dev/fake-speech-recognizer';
import { createFakeSpeechSynthesizer } from '../../../dev/fake-speech-synthesizer';
import { createTestScript } from '../../../test/test-scripts';
import { RehearsalController } from './rehearsal-controller';

const CONFIGURATION = {
  cueMode: 'listening',
  settings: {},
  voiceAssignment: { defaultVoiceId: 'en-us-alto', voiceIdByCharacterId: new Map([['character-1', 'en-gb-tenor']]) },
  readerVolume: 1,
  locale: 'en-US',
  contextualStrings: [],
};

function flushPromises() {
  return new Promise(setImmediate);
}

function createRun({ configuration, ...options } = {}) {
  const clock = createFakeClock();
  const speechRecognizer = createFakeSpeechRecognizer(clock);
  const speechSynthesizer = createFakeSpeechSynthesizer(speechRecognizer.simulateEcho);
  const services = { clock, speechRecognizer, speechSynthesizer, audioSession: createFakeAudioSession() };
  const { lines, myCharacterIds } = createTestScript();
  const controller = new RehearsalController(services, {
    lines,
    myCharacterIds,
    audioMode: 'rehearsal',
    configuration: { ...CONFIGURATION, ...configuration },
    ...options,
  });
  return { ...services, controller, getView: controller.viewStore.getState };
}

async function startRun(options) {
  const run = createRun(options);
  await run.controller.prepareAudio();
  run.controller.startRun();
  await flushPromises();
  return run;
}

function speakWords({ clock, speechRecognizer }, text) {
  clock.advanceTime(speechRecognizer.simulateSpeech(text) + 1000);
}

test("speaks with the character's voice and the configured speed and volume", async () => {
  const run = await startRun({ configuration: { settings: { readerSpeed: 1.2 }, readerVolume: 0.4 } });

  expect(run.speechSynthesizer.utterances).toEqual([
    { text: 'You came back for something.', voiceId: 'en-gb-tenor', speed: 1.2, volume: 0.4 },
  ]);
});

test('continues after an utterance that has no callback', async () => {
  const run = await startRun();

  run.clock.advanceTime(15_000);

  expect(run.getView().phase).toBe('actorTurn');
});

test('keeps the progress when the transcript resets in mid-speech', async () => {
  const run = await startRun({ startLineIndex: 1 });
  speakWords(run, 'I came back because you kept');

  run.speechRecognizer.resetTranscript();
  speakWords(run, 'the key');

  expect(run.getView()).toMatchObject({ currentLineIndex: 1, spokenWordCount: 8 });
});

test("continues after the phone's clock is set back", async () => {
  const run = await startRun({ startLineIndex: 3 });
  const { getTimeMs } = run.clock;
  run.clock.getTimeMs = () => getTimeMs() - 3_600_000;

  speakWords(run, 'And did it hold');

  expect(run.getView().currentLineIndex).toBe(4);
});

test('stays silent when it is stopped while the microphone opens', async () => {
  const run = createRun();

  run.controller.startRun();
  await run.controller.stopRun();
  await flushPromises();

  expect(run.speechSynthesizer.utterances).toEqual([]);
});

test.each([
  ['tap', 2],
  ['listening', 3],
])('with cueMode %s, moves from the start of a turn of two lines to line index %d', async (cueMode, expectedIndex) => {
  const { lines, myCharacterIds } = createTestScript({
    lines: [
      ['MARA', 'I kept it.'],
      [null, '(beat)'],
      ['MARA', 'All winter.'],
      ['DEV', 'I know.'],
    ],
  });
  const run = await startRun({ lines, myCharacterIds, configuration: { cueMode } });

  run.controller.moveForward();

  expect(run.getView().currentLineIndex).toBe(expectedIndex);
});

describe('audioMode rehearsal', () => {
  test('stays silent until the microphone is open', async () => {
    const run = createRun();
    run.speechRecognizer.startRecognition = () => new Promise(() => undefined);

    run.controller.startRun();
    await flushPromises();

    expect(run.speechSynthesizer.utterances).toEqual([]);
  });

  test('stays paused when it is paused while the microphone opens', async () => {
    const run = await startRun();
    run.controller.pauseRun();

    run.controller.resumeRun();
    run.controller.pauseRun();
    await flushPromises();

    expect(run.getView().phase).toBe('paused');
  });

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

  test('restarts recognition that ends in mid-speech, and keeps the progress', async () => {
    const run = await startRun({ startLineIndex: 1 });
    speakWords(run, 'I came back because you kept');

    run.speechRecognizer.endRecognition('failed');
    speakWords(run, 'the key to the boathouse all winter');

    expect(run.getView().currentLineIndex).toBe(2);
  });

  test('keeps listening through repeated silence timeouts', async () => {
    const run = await startRun({ startLineIndex: 1 });

    for (let timeoutIndex = 0; timeoutIndex < 5; timeoutIndex++) {
      run.clock.advanceTime(10_000);
      run.speechRecognizer.endRecognition('failed');
    }

    expect(run.getView().cueMode).toBe('listening');
  });

  test('falls back to tap cues after three immediate failures', async () => {
    const run = await startRun({ startLineIndex: 1 });

    for (let failureIndex = 0; failureIndex < 3; failureIndex++) {
      run.speechRecognizer.endRecognition('failed');
      run.clock.advanceTime(1000);
    }

    expect(run.getView().cueMode).toBe('tap');
  });

  test('cancels a scheduled restart on pause', async () => {
    const run = await startRun();
    run.speechRecognizer.endRecognition('failed');

    run.controller.pauseRun();
    run.clock.advanceTime(1000);

    expect(run.speechRecognizer.getActiveOptions()).toBeNull();
  });

  test('pauses when a call interrupts recognition', async () => {
    const run = await startRun();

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
