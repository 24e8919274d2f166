import { encodePhonemes } from '../text/phonemes';
import { MATCH_SCORE, scoreAlignment } from './alignment';
import { findSilenceTimeMs, type SpeechTiming } from './speech-timing';
import type { RecognizedWord } from './transcript';
import { alignWord } from './turn-alignment';
import { getAlignment, type TurnProgress } from './turn-progress';

export const LINE_PHONEMES = encodePhonemes('line');
// Two of the three phonemes, because a recognizer turns a lone "line" into "mine" or "life".
const MIN_CALL_SCORE = 5;
// All three, at least approximately, when the word could also be the turn's ending.
const MIN_CALL_SCORE_AT_ENDING = 6;
const LEAD_IN_WORD = /^(?:sorry|wait|no|oh|u[hm]|what(?:['’]s)?|is|the|my|next)$/;
const MAX_CALL_WORD_DURATION_MS = 800;
// The silence before the prompt, when the call is a phrase of its own and when it ends a longer phrase.
const ISOLATED_CALL_SILENCE_MS = 700;
const EMBEDDED_CALL_SILENCE_MS = 1000;

interface LineCall {
  /** When to prompt, if the actor stays silent. */
  readonly timeMs: number;
  /** The index in `progress.words` from which the speech is the call and not the script. */
  readonly callIndex: number;
}

/** Returns null unless the actor's last words resemble "line" or "line please" more than the script's next words. */
export function findLineCall(progress: TurnProgress, speech: SpeechTiming): LineCall | null {
  const callWordCount = progress.words.at(-1)?.text === 'please' ? 2 : 1;
  const callIndex = progress.words.length - callWordCount;
  const callWord = progress.words[callIndex];
  if (!callWord) return null;

  // A recognizer can split the call into two words, such as "lie in".
  const phraseWords = progress.words
    .slice(Math.max(0, callIndex - 2), callIndex + 1)
    .filter((word) => word.timeMs >= speech.phraseStartTimeMs);
  const isIsolated =
    (phraseWords.length === 1 || phraseWords.length === 2) &&
    speech.endTimeMs - speech.phraseStartTimeMs <= callWordCount * MAX_CALL_WORD_DURATION_MS;
  if (isIsolated) {
    const timeMs = findSilenceTimeMs(speech, ISOLATED_CALL_SILENCE_MS);
    return resemblesCall(progress, callIndex + 1 - phraseWords.length, callIndex) ? { timeMs, callIndex } : null;
  }

  if (callWord.text !== 'line') return null;
  const leadInIndex = findLeadInIndex(progress, callIndex);
  const alignment = getAlignment(progress, leadInIndex);
  const isInScript =
    alignWord(alignment, progress.expectedTurn, LINE_PHONEMES).latestMatch.score > alignment.latestMatch.score;
  return isInScript ? null : { timeMs: findSilenceTimeMs(speech, EMBEDDED_CALL_SILENCE_MS), callIndex: leadInIndex };
}

/** Judges the phrase from `phraseIndex` to `callIndex` inclusive, and its last word alone. */
function resemblesCall(progress: TurnProgress, phraseIndex: number, callIndex: number): boolean {
  const { latestMatch } = getAlignment(progress, callIndex + 1);
  const startIndexes = [phraseIndex, callIndex];
  const callScore = Math.max(...startIndexes.map((index) => scoreAsCall(progress.words.slice(index, callIndex + 1))));
  const scriptScore = Math.max(
    ...startIndexes.map((index) => latestMatch.score - getAlignment(progress, index).latestMatch.score),
  );
  const minCallScore = latestMatch.endingMargin > 0 ? MIN_CALL_SCORE_AT_ENDING : MIN_CALL_SCORE;
  return callScore > scriptScore && callScore >= minCallScore;
}

function scoreAsCall(words: readonly RecognizedWord[]): number {
  return scoreAlignment(LINE_PHONEMES, words.map((word) => encodePhonemes(word.text)).join(''));
}

/** Returns the index at which words such as "sorry, what's the" begin before the call, or `callIndex`. */
function findLeadInIndex(progress: TurnProgress, callIndex: number): number {
  let index = progress.words.slice(0, callIndex).findLastIndex((word) => !LEAD_IN_WORD.test(word.text)) + 1;
  while (index < callIndex && isExactMatch(progress, index)) index++;
  return index;
}

function isExactMatch(progress: TurnProgress, wordIndex: number): boolean {
  const scoreGain =
    getAlignment(progress, wordIndex + 1).latestMatch.score - getAlignment(progress, wordIndex).latestMatch.score;
  return scoreGain >= MATCH_SCORE * encodePhonemes(progress.words[wordIndex]?.text ?? '').length;
}
