export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
  quality: 'premium' | 'enhanced' | 'basic';
}

export interface Utterance {
  text: string;
  /** An identifier from `listVoices`. With any other, nothing is spoken and no callback arrives. */
  voiceId: string;
  /** A multiple of the normal speaking rate. */
  speed: number;
  /** From 0 to 1. */
  volume: number;
}

export interface SpeechSynthesizer {
  /** Lists the installed voices that need no network, best quality first. */
  listVoices: () => Promise<Voice[]>;
  /**
   * Replaces any pending utterance. `onFinished` is not called for a stopped or replaced utterance, and the platform
   * can omit it for any other, so the caller needs a timeout.
   */
  speakText: (utterance: Utterance, onFinished: () => void) => void;
  stopSpeech: () => void;
}
