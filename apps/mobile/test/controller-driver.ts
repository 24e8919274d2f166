// Drives a RehearsalController on fake services, with no screen.
import { createFakeAudioSession } from '../dev/fake-audio-session';
import { createFakeClock } from '../dev/fake-clock';
import { createFakeSpeechRecognizer } from '../dev/fake-speech-recognizer';
import { createFakeSpeechSynthesizer } from '../dev/fake-speech-synthesizer';
import { createTestScript } from './test-scripts';
import { RehearsalController } from '../src/features/rehearsal/rehearsal-controller';

export const CONFIGURATION = {
  cueMode: 'listening',
  settings: {},
  voiceAssignment: { defaultVoiceId: 'en-us-alto', voiceIdByCharacterId: new Map([['character-1', 'en-gb-tenor']]) },
  readerVolume: 1,
  locale: 'en-US',
  contextualStrings: [],
};

export function flushPromises() {
  return new Promise(setImmediate);
}

export function createRun({ configuration, ...options } = {}) {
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

export async function startRun(options) {
  const run = createRun(options);
  await run.controller.prepareAudio();
  run.controller.startRun();
  await flushPromises();
  return run;
}

export function speakTurn({ clock, speechRecognizer }, text) {
  clock.advanceTime(speechRecognizer.simulateSpeech(text) + 1000);
}

export async function advanceTime({ clock }, durationMs) {
  clock.advanceTime(durationMs);
  await flushPromises();
}
