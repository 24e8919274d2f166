import type * as Speech from 'expo-speech';
import type { PlatformOSType } from 'react-native';
import { compareVoiceQuality, type SpeechSynthesizer, type Voice } from '../services/speech-synthesizer';

const REPORTED_QUALITIES: Record<`${Speech.VoiceQuality}`, Voice['quality']> = {
  Enhanced: 'enhanced',
  Default: 'basic',
};
const IOS_NOVELTY_VOICE_PREFIXES = ['com.apple.speech.synthesis.voice.', 'com.apple.eloquence.'];
// Above the default rate, an iOS voice speeds up almost three times as fast as `rate` grows.
const IOS_FAST_RATE_SLOPE = 0.36;

/** The patched Android module lists, and speaks with, only installed voices that need no network. */
export function createSpeechSynthesizer(
  speechModule: Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>,
  platformName: PlatformOSType,
): SpeechSynthesizer {
  const isIos = platformName === 'ios';
  let currentUtteranceId = 0;

  function stopSpeech(): void {
    currentUtteranceId += 1;
    void speechModule.stop();
  }

  return {
    async listVoices() {
      const nativeVoices = await speechModule.getAvailableVoicesAsync();
      const voices = isIos ? convertIosVoices(nativeVoices) : convertAndroidVoices(nativeVoices);
      return voices.sort(compareVoiceQuality);
    },

    speakText({ text, voiceId, speed, volume }, onFinished) {
      // Both platforms queue utterances, and run `stop` and `speak` in the order of the calls.
      stopSpeech();
      const utteranceId = currentUtteranceId;
      const finishUtterance = (): void => {
        if (utteranceId === currentUtteranceId) onFinished();
      };
      speechModule.speak(text, {
        voice: voiceId,
        rate: isIos && speed > 1 ? 1 + IOS_FAST_RATE_SLOPE * (speed - 1) : speed,
        volume,
        onDone: finishUtterance,
        onError: finishUtterance,
      });
    },

    stopSpeech,
  };
}

function convertVoice({ identifier, name, language, quality }: Speech.Voice): Voice {
  return { id: identifier, name, locale: language, quality: REPORTED_QUALITIES[quality] };
}

/** The library reports a premium voice as `Default`, so its identifier decides. */
function convertIosVoices(nativeVoices: Speech.Voice[]): Voice[] {
  return nativeVoices
    .map(convertVoice)
    .filter((voice) => !IOS_NOVELTY_VOICE_PREFIXES.some((prefix) => voice.id.startsWith(prefix)))
    .map((voice) => (voice.id.includes('.premium.') ? { ...voice, quality: 'premium' } : voice));
}

/** An Android voice's only name is an identifier such as `en-us-x-iob-local`, so voices are numbered per language. */
function convertAndroidVoices(nativeVoices: Speech.Voice[]): Voice[] {
  const voiceCountsByLanguage = new Map<string, number>();
  return nativeVoices
    .map(convertVoice)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((voice) => {
      const language = voice.locale.replace(/-.*/, '');
      const voiceNumber = (voiceCountsByLanguage.get(language) ?? 0) + 1;
      voiceCountsByLanguage.set(language, voiceNumber);
      return { ...voice, name: `Voice ${voiceNumber}` };
    });
}
