import type { CancelTimer, Clock } from '../src/services/clock';
import type {
  RecognitionAvailability,
  RecognitionEndReason,
  RecognitionListener,
  RecognitionOptions,
  SpeechRecognizer,
} from '../src/services/speech-recognizer';

const LEVEL_INTERVAL_MS = 100;
const NOISE_LEVEL_DB = -55;
const SPEECH_LEVEL_DB = -20;
const WORD_DURATION_MS = 300;
const TRANSCRIPT_DELAY_MS = 150;

interface Recognition {
  options: RecognitionOptions;
  listener: RecognitionListener;
  words: string[];
  cancelLevelTimer?: CancelTimer;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** Returns null while the microphone is closed. */
  getActiveOptions: () => RecognitionOptions | null;
  setAvailability: (availability: RecognitionAvailability) => void;
  /** Makes `startRecognition` resolve `delayMs` later, as it does while a phone loads its model. */
  setStartDelay: (delayMs: number) => void;
  /**
   * The actor says `text`, starting now. Each word arrives first as a truncated partial result, then late and revised.
   * Returns the duration of the speech in milliseconds.
   */
  simulateSpeech: (text: string) => number;
  /** The loudspeaker has just finished `text`. Its last word arrives late. */
  simulateEcho: (text: string) => void;
  /** The next transcript starts from empty, with no final result before it. */
  resetTranscript: () => void;
  endRecognition: (reason: RecognitionEndReason) => void;
}

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}'’]+/gu) ?? [];
}

export function createFakeSpeechRecognizer(clock: Clock): FakeSpeechRecognizer {
  let currentAvailability: RecognitionAvailability = 'available';
  let recognition: Recognition | null = null;
  let speechEndTimeMs = 0;
  let startDelayMs = 0;

  function scheduleLevel(target: Recognition): void {
    target.cancelLevelTimer = clock.startTimer(LEVEL_INTERVAL_MS, () => {
      scheduleLevel(target);
      target.listener.onLevel(clock.getTimeMs() <= speechEndTimeMs ? SPEECH_LEVEL_DB : NOISE_LEVEL_DB);
    });
  }

  function emitPartialWord(word: string): void {
    recognition?.listener.onTranscript([...recognition.words, word.slice(0, Math.ceil(word.length / 2))].join(' '));
  }

  function appendWords(words: string[]): void {
    recognition?.words.push(...words);
    recognition?.listener.onTranscript(recognition.words.join(' '));
  }

  function closeMicrophone(): void {
    recognition?.cancelLevelTimer?.();
    recognition = null;
  }

  return {
    getAvailability: () => Promise.resolve(currentAvailability),
    listLocales: () => Promise.resolve(['en-US', 'en-GB', 'en-AU', 'de-DE', 'es-ES', 'fr-FR']),
    downloadModel() {
      currentAvailability = 'available';
      return Promise.resolve();
    },
    startRecognition(options, listener) {
      closeMicrophone();
      if (currentAvailability !== 'available') {
        return Promise.reject(new Error(`locale ${options.locale} has availability ${currentAvailability}`));
      }
      recognition = { options, listener, words: [] };
      scheduleLevel(recognition);
      return startDelayMs === 0 ? Promise.resolve() : new Promise((resolve) => clock.startTimer(startDelayMs, resolve));
    },
    stopRecognition() {
      closeMicrophone();
      return Promise.resolve();
    },
    getActiveOptions: () => recognition?.options ?? null,
    setAvailability(availability) {
      currentAvailability = availability;
    },
    setStartDelay(delayMs) {
      startDelayMs = delayMs;
    },
    simulateSpeech(text) {
      const words = splitWords(text);
      words.forEach((word, wordIndex) => {
        const wordEndMs = (wordIndex + 1) * WORD_DURATION_MS;
        clock.startTimer(wordEndMs, () => emitPartialWord(word));
        clock.startTimer(wordEndMs + TRANSCRIPT_DELAY_MS, () => appendWords([word]));
      });
      const durationMs = words.length * WORD_DURATION_MS;
      speechEndTimeMs = clock.getTimeMs() + durationMs;
      return durationMs;
    },
    simulateEcho(text) {
      const words = splitWords(text);
      appendWords(words.slice(0, -1));
      clock.startTimer(TRANSCRIPT_DELAY_MS, () => appendWords(words.slice(-1)));
    },
    resetTranscript() {
      if (recognition) recognition.words = [];
    },
    endRecognition(reason) {
      const listener = recognition?.listener;
      closeMicrophone();
      listener?.onEnd(reason);
    },
  };
}
