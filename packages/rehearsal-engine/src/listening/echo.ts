import { encodePhonemes } from '../text/phonemes';
import { extendAlignment } from './alignment';
import type { RecognizedWord } from './transcript';

// The recognizer delivers the loudspeaker's words at most this long after they were played.
const MAX_ECHO_DELAY_MS = 1500;
// About two seconds of speech: the part of one utterance whose echo can arrive after a short next utterance.
const CARRIED_PHONEME_COUNT = 25;
// About six seconds of speech. The echo of anything earlier has arrived before the utterance ends.
const MAX_SOURCE_PHONEME_COUNT = 80;

/** The reader's latest speech, which the recognizer may still transcribe. */
export interface EchoSource {
  readonly phonemes: string;
  readonly endTimeMs: number;
  /** False if the microphone does not receive the reader, as with earphones. */
  readonly isAudible: boolean;
}

interface EndedUtterance {
  readonly text: string;
  readonly startTimeMs: number;
  readonly endTimeMs: number;
  /** True if any word was recognized while it played. */
  readonly wasTranscribed: boolean;
}

interface EchoContext {
  readonly echoSource: EchoSource | null;
  /** What the actor is expected to say after the reader. */
  readonly actorPhonemes: string;
  /** The first voice activity after the reader, if any. */
  readonly voiceStartTimeMs: number | null;
}

export function createEchoSource(previousSource: EchoSource | null, utterance: EndedUtterance): EchoSource {
  const { text, startTimeMs, endTimeMs, wasTranscribed } = utterance;
  const isPreviousPending = previousSource !== null && !hasEchoExpired(previousSource, endTimeMs);
  const carriedPhonemes = isPreviousPending ? previousSource.phonemes.slice(-CARRIED_PHONEME_COUNT) : '';
  const wasEchoDue = endTimeMs - startTimeMs > MAX_ECHO_DELAY_MS;
  return {
    phonemes: (carriedPhonemes + encodePhonemes(text)).slice(-MAX_SOURCE_PHONEME_COUNT),
    endTimeMs,
    isAudible: wasTranscribed || (!wasEchoDue && (previousSource?.isAudible ?? true)),
  };
}

/** True once no more of the source's words can arrive. */
export function hasEchoExpired({ endTimeMs }: EchoSource, timeMs: number): boolean {
  return timeMs - endTimeMs > MAX_ECHO_DELAY_MS;
}

/**
 * Splits `words` where the first part best matches the reader and the rest best matches the actor, and returns the
 * rest. Words that match both equally are echo.
 */
export function removeEcho(
  words: readonly RecognizedWord[],
  { echoSource, actorPhonemes, voiceStartTimeMs }: EchoContext,
): readonly RecognizedWord[] {
  if (!echoSource?.phonemes) return words;
  const latestEchoTimeMs = Math.min(
    echoSource.endTimeMs + MAX_ECHO_DELAY_MS,
    echoSource.isAudible ? Infinity : (voiceStartTimeMs ?? Infinity),
  );
  const candidates = words.filter((word) => word.timeMs <= latestEchoTimeMs).map((word) => encodePhonemes(word.text));
  const echoScores = scorePrefixes(candidates, echoSource.phonemes);
  const actorScores = scoreSuffixes(candidates, actorPhonemes.slice(0, 2 * candidates.join('').length));
  const splitScores = echoScores.map((echoScore, index) => echoScore + (actorScores[index] ?? 0));
  return words.slice(splitScores.lastIndexOf(Math.max(...splitScores)));
}

/** Element `index` scores the words before `index` against any part of `expectedPhonemes`. */
function scorePrefixes(encodedWords: readonly string[], expectedPhonemes: string): number[] {
  return alignWords(encodedWords, expectedPhonemes).map((row) => Math.max(...row));
}

/** Element `index` scores the words from `index` on against the start of `expectedPhonemes`, in one reversed pass. */
function scoreSuffixes(encodedWords: readonly string[], expectedPhonemes: string): number[] {
  const rows = alignWords(encodedWords.map(reverseText).reverse(), reverseText(expectedPhonemes));
  return rows.map((row) => row.at(-1) ?? 0).reverse();
}

function alignWords(encodedWords: readonly string[], expectedPhonemes: string): (readonly number[])[] {
  let row: readonly number[] = new Array<number>(expectedPhonemes.length + 1).fill(0);
  const rows = [row];
  for (const phonemes of encodedWords) {
    row = extendAlignment(row, expectedPhonemes, phonemes);
    rows.push(row);
  }
  return rows;
}

function reverseText(text: string): string {
  return text.split('').reverse().join('');
}
