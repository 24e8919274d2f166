import { Platform } from 'react-native';
import { createSpeechSynthesizer } from './speech-synthesizer';

const UTTERANCE = { text: 'You kept the key?', voiceId: 'voice-1', speed: 1, volume: 0.5 };

function createFixture({ platformName = Platform.OS, voices = [] } = {}) {
  const nativeVoices = voices.map((voice) => ({ name: 'Ava', language: 'en-US', quality: 'Default', ...voice }));
  const module = { getAvailableVoicesAsync: async () => nativeVoices, speak: jest.fn(), stop: jest.fn() };
  return { module, synthesizer: createSpeechSynthesizer(module, platformName) };
}

test('ranks an iOS premium voice first although it reports the default quality', async () => {
  const voices = [
    { identifier: 'com.apple.voice.compact.en-US.Samantha' },
    { identifier: 'com.apple.voice.enhanced.en-US.Evan', quality: 'Enhanced' },
    { identifier: 'com.apple.voice.premium.en-US.Ava' },
  ];

  const actualVoices = await createFixture({ platformName: 'ios', voices }).synthesizer.listVoices();

  expect(actualVoices.map((voice) => voice.quality)).toEqual(['premium', 'enhanced', 'basic']);
});

test('omits the iOS novelty voices', async () => {
  const voices = [
    { identifier: 'com.apple.speech.synthesis.voice.Bells' },
    { identifier: 'com.apple.eloquence.en-US.Flo' },
  ];

  expect(await createFixture({ platformName: 'ios', voices }).synthesizer.listVoices()).toEqual([]);
});

test('numbers the Android voices of each language', async () => {
  const voices = [
    { identifier: 'fr-fr-x-frb-local', language: 'fr-FR' },
    { identifier: 'en-us-x-iob-local' },
    { identifier: 'en-gb-x-gba-local', language: 'en-GB' },
  ];

  expect(await createFixture({ platformName: 'android', voices }).synthesizer.listVoices()).toMatchObject([
    { locale: 'en-GB', name: 'Voice 1' },
    { locale: 'en-US', name: 'Voice 2' },
    { locale: 'fr-FR', name: 'Voice 1' },
  ]);
});

test('speaks with the given voice and volume', () => {
  const { module, synthesizer } = createFixture();

  synthesizer.speakText(UTTERANCE, jest.fn());

  expect(module.speak).toHaveBeenCalledWith(UTTERANCE.text, expect.objectContaining({ voice: 'voice-1', volume: 0.5 }));
});

test.each([
  ['ios', 0.8, 0.8],
  ['ios', 1.5, 1.18],
  ['android', 1.5, 1.5],
])('on %s, converts speed %d to rate %d', (platformName, speed, expectedRate) => {
  const { module, synthesizer } = createFixture({ platformName });

  synthesizer.speakText({ ...UTTERANCE, speed }, jest.fn());

  expect(module.speak.mock.lastCall[1].rate).toBeCloseTo(expectedRate);
});

test('clears the native queue before it speaks', () => {
  const { module, synthesizer } = createFixture();

  synthesizer.speakText(UTTERANCE, jest.fn());

  expect(module.stop.mock.invocationCallOrder[0]).toBeLessThan(module.speak.mock.invocationCallOrder[0]);
});

test.each([
  ['completed', 1, () => undefined],
  ['stopped', 0, (synthesizer) => synthesizer.stopSpeech()],
  ['replaced', 0, (synthesizer) => synthesizer.speakText(UTTERANCE, jest.fn())],
])('calls onFinished of a %s utterance %d times', (_outcome, expectedCallCount, applyOutcome) => {
  const { module, synthesizer } = createFixture();
  const onFinished = jest.fn();
  synthesizer.speakText(UTTERANCE, onFinished);

  applyOutcome(synthesizer);
  module.speak.mock.calls[0][1].onDone();

  expect(onFinished).toHaveBeenCalledTimes(expectedCallCount);
});

test('calls onFinished when the speech engine reports an error', () => {
  const { module, synthesizer } = createFixture();
  const onFinished = jest.fn();
  synthesizer.speakText(UTTERANCE, onFinished);

  module.speak.mock.lastCall[1].onError(new Error('synthesis failed'));

  expect(onFinished).toHaveBeenCalledTimes(1);
});
