import { encodePhonemes } from '../text/phonemes';
import { createFirstRow, extendAlignment, MATCH_SCORE } from './alignment';
import { LINE_PHONEMES } from './line-call';
import type { RecognizedWord } from './transcript';

// The recognizer delivers the loudspeaker's words at most this long after they were played.
const MAX_ECHO_DELAY_MS = 1500;
// About two seconds of speech: the part of one utterance whose echo can arrive after a short next utterance.
const CARRIED_PHONEME_COUNT = 25;
// Characters in about six seconds of speech. The echo of earlier text has arrived before the utterance ends.
const MAX_SOURCE_TEXT_LENGTH = 100;
// The most that an actor can say while an echo is still possible.
const MAX_ACTOR_PHONEME_COUNT = 40;
// Words that arrive before any voice activity are the actor's only if two of their phonemes match.
const MIN_UNVOICED_ACTOR_SCORE = 2 * MATCH_SCORE;
// About one misrecognized word.
const MAX_SCORE_DROP = 12;

/** The reader's latest speech, which the recognizer may still transcribe. */
export interface EchoSource {
  readonly phonemes: string;
  readonly endTimeMs: number;
  /** Whether the recognizer transcribes the reader. With earphones it does not, which only a long utterance shows. */
  readonly audibility: 'audible' | 'inaudible' | 'unknown';
}

interface EndedUtterance {
  readonly text: string;
  readonly startTimeMs: number;
  readonly endTimeMs: number;
  /** False if it was stopped at an unknown word. */
  readonly isComplete: boolean;
  /** True if any word was recognized while it played. */
  readonly wasTranscribed: boolean;
}

interface EchoContext {
  readonly echoSource: EchoSource | null;
  /** What the actor is expected to say after the reader. */
  readonly actorPhonemes: string;
  /** The first voice activity after the reader, or `Infinity` if there is none. */
  readonly voiceStartTimeMs: number;
}

export function createEchoSource(previousSource: EchoSource | null, utterance: EndedUtterance): EchoSource {
  const { text, endTimeMs, isComplete } = utterance;
  const isPreviousPending = previousSource !== null && !hasEchoExpired(previousSource, endTimeMs);
  const carriedPhonemes = isPreviousPending ? previousSource.phonemes.slice(-CARRIED_PHONEME_COUNT) : '';
  return {
    phonemes: carriedPhonemes + encodePhonemes(isComplete ? text.slice(-MAX_SOURCE_TEXT_LENGTH) : text),
    endTimeMs,
    audibility: inferAudibility(previousSource, utterance),
  };
}

function inferAudibility(previousSource: EchoSource | null, utterance: EndedUtterance): EchoSource['audibility'] {
  if (utterance.wasTranscribed) return 'audible';
  const wasEchoDue = utterance.endTimeMs - utterance.startTimeMs > MAX_ECHO_DELAY_MS;
  return wasEchoDue ? 'inaudible' : (previousSource?.audibility ?? 'unknown');
}

/** True once no more of the source's words can arrive. */
export function hasEchoExpired({ endTimeMs }: EchoSource, timeMs: number): boolean {
  return timeMs - endTimeMs > MAX_ECHO_DELAY_MS;
}

/** Splits `words` where the first part best matches the reader and the rest the actor, and returns the rest. */
export function removeEcho(
  words: readonly RecognizedWord[],
  { echoSource, actorPhonemes, voiceStartTimeMs }: EchoContext,
): readonly RecognizedWord[] {
  if (!echoSource?.phonemes) return words;
  const candidates = words.filter((word) => !hasEchoExpired(echoSource, word.timeMs));
  const unvoicedCount = candidates.filter((word) => word.timeMs <= voiceStartTimeMs).length;
  const encodedWords = candidates.map((word) => encodePhonemes(word.text));
  const splitScores = scoreEchoPrefixes(encodedWords, echoSource.phonemes).map((echoScore, index) => {
    const actorScore = scoreActorStart(encodedWords.slice(index), actorPhonemes.slice(0, MAX_ACTOR_PHONEME_COUNT));
    const isMisrecognizedEcho = index < unvoicedCount && actorScore < MIN_UNVOICED_ACTOR_SCORE;
    return isMisrecognizedEcho ? -Infinity : echoScore + actorScore;
  });

  return words.slice(selectSplitIndex(splitScores, echoSource, unvoicedCount));
}

/** Words that match both speakers equally are echo, unless no echo has been heard and the actor can have said them. */
function selectSplitIndex(splitScores: readonly number[], { audibility }: EchoSource, unvoicedCount: number): number {
  const bestScore = Math.max(...splitScores);
  if (audibility === 'inaudible' && splitScores[0] === bestScore) return 0;
  const voicedSplitIndex = audibility === 'audible' ? -1 : splitScores.indexOf(bestScore, unvoicedCount);
  return voicedSplitIndex === -1 ? splitScores.lastIndexOf(bestScore) : voicedSplitIndex;
}

/** Element `index` scores the words before `index` against any part of `readerPhonemes`. */
function scoreEchoPrefixes(encodedWords: readonly string[], readerPhonemes: string): number[] {
  let row: readonly number[] = new Array<number>(readerPhonemes.length + 1).fill(0);
  const scores = [0];
  for (const phonemes of encodedWords) {
    row = extendAlignment(row, readerPhonemes, phonemes);
    scores.push(Math.max(...row));
  }
  return scores;
}

/** Returns the best score of any first words against the start of `actorPhonemes`, by X-drop extension. */
function scoreActorStart(encodedWords: readonly string[], actorPhonemes: string): number {
  let row: readonly number[] = createFirstRow(actorPhonemes);
  let bestScore = encodedWords[0] === LINE_PHONEMES ? MATCH_SCORE * LINE_PHONEMES.length : 0;
  for (const phonemes of encodedWords) {
    row = extendAlignment(row, actorPhonemes, phonemes);
    const score = Math.max(...row);
    if (score < bestScore - MAX_SCORE_DROP) break;
    bestScore = Math.max(bestScore, score);
  }
  return bestScore;
}
