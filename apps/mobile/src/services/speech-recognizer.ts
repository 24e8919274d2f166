import type { AudioMode } from './audio-session';

/** `downloadable` means that Android can install the on-device model of the locale. */
export type RecognitionAvailability = 'available' | 'downloadable' | 'unavailable';

/** `interrupted` is a call. `failed` is any other end, including a silence timeout; a restart can succeed. */
export type RecognitionEndReason = 'interrupted' | 'failed';

export interface RecognitionOptions {
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
  /** Names and unusual words that the recognizer should prefer. Only the first 100 are used. */
  contextualStrings: readonly string[];
  audioMode: Exclude<AudioMode, 'playback'>;
}

export interface RecognitionListener {
  /**
   * `transcript` is all final results plus the latest partial result. It arrives late, can revise earlier words,
   * can restart from empty, and includes what the microphone receives from the loudspeaker.
   */
  onTranscript: (transcript: string) => void;
  /** The input level in dBFS, about every 100 ms. Some Android services report none. */
  onLevel: (levelDb: number) => void;
  /** Called at most once, and never as a result of `stopRecognition`. */
  onEnd: (reason: RecognitionEndReason) => void;
}

/** Recognizes speech on the device only. It never falls back to a server. */
export interface SpeechRecognizer {
  getAvailability: (locale: string) => Promise<RecognitionAvailability>;
  /** Lists the locales that the platform knows. `getAvailability` says whether one works on the device. */
  listLocales: () => Promise<string[]>;
  /** Asks Android to install the on-device model. The download can finish after the promise resolves. */
  downloadModel: (locale: string) => Promise<void>;
  /** Stops any previous recognition. Resolves when the microphone is open, and rejects if it cannot be opened. */
  startRecognition: (options: RecognitionOptions, listener: RecognitionListener) => Promise<void>;
  /** The listener receives no event after this call. It never rejects. */
  stopRecognition: () => Promise<void>;
}
