import { createStore, type StoreApi } from 'zustand';
import type { SpeechSynthesizer, Utterance, Voice } from '../src/services/speech-synthesizer';

const DEFAULT_VOICES: Voice[] = [
  { id: 'en-us-alto', name: 'Alto', locale: 'en-US', quality: 'premium' },
  { id: 'en-us-baritone', name: 'Baritone', locale: 'en-US', quality: 'enhanced' },
  { id: 'en-gb-tenor', name: 'Tenor', locale: 'en-GB', quality: 'enhanced' },
  { id: 'fr-fr-soprano', name: 'Soprano', locale: 'fr-FR', quality: 'basic' },
];

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Every utterance that was started, in order. */
  utterances: Utterance[];
  /** An utterance stays pending until `finishUtterance`, so omitting that call simulates a missing callback. */
  pendingUtterance: StoreApi<Utterance | null>;
  finishUtterance: () => void;
  setVoices: (voices: Voice[]) => void;
}

/** `onAudible` receives the text of each finished utterance, as the microphone does. */
export function createFakeSpeechSynthesizer(onAudible: (text: string) => void): FakeSpeechSynthesizer {
  const utterances: Utterance[] = [];
  const pendingUtterance = createStore<Utterance | null>(() => null);
  let installedVoices = DEFAULT_VOICES;
  let onPendingFinished: (() => void) | null = null;

  function stopSpeech(): void {
    pendingUtterance.setState(null, true);
  }

  return {
    utterances,
    pendingUtterance,
    stopSpeech,
    listVoices: () => Promise.resolve(installedVoices),
    speakText(utterance, onFinished) {
      stopSpeech();
      if (!installedVoices.some((voice) => voice.id === utterance.voiceId)) return;
      utterances.push(utterance);
      onPendingFinished = onFinished;
      pendingUtterance.setState(utterance, true);
    },
    finishUtterance() {
      const utterance = pendingUtterance.getState();
      if (!utterance) throw new Error('finishUtterance was called with no pending utterance');
      stopSpeech();
      onAudible(utterance.text);
      onPendingFinished?.();
    },
    setVoices(voices) {
      installedVoices = voices;
    },
  };
}
