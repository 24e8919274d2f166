const VOICE_QUALITIES = ['premium', 'enhanced', 'basic'] as const;

export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
  quality: (typeof VOICE_QUALITIES)[number];
}

/** Sorts the best quality first. */
export function compareVoiceQuality(first: Voice, second: Voice): number {
  return VOICE_QUALITIES.indexOf(first.quality) - VOICE_QUALITIES.indexOf(second.quality);
}

export interface Utterance {
  text: string;
  /** An identifier from `listVoices`. With any other, nothing is spoken. */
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
   * Replaces any pending utterance. `onFinished` is called when the utterance completes or fails, and not when it is
   * stopped or replaced. The platform can omit the call, so the caller needs a timeout.
   */
  speakText: (utterance: Utterance, onFinished: () => void) => void;
  stopSpeech: () => void;
}
