import { encodePhonemes } from '../text/phonemes';
import { scoreAlignment } from './alignment';
import { findSilenceTimeMs, type SpeechTiming } from './speech-timing';
import type { RecognizedWord } from './transcript';
import { getAlignment, type TurnProgress } from './turn-progress';

const LINE_PHONEMES = encodePhonemes('line');
// Two of the three phonemes, because a recognizer turns a lone "line" into "mine" or "life".
const MIN_CALL_SCORE = 5;
// All three, at least approximately, when the word could also be the turn's ending.
const MIN_CALL_SCORE_AT_ENDING = 6;
const MAX_CALL_WORD_DURATION_MS = 800;
// The silence before the prompt, when the call is a phrase of its own and when it ends a longer phrase.
const ISOLATED_CALL_SILENCE_MS = 700;
const EMBEDDED_CALL_SILENCE_MS = 1000;

interface LineCall {
  /** When to prompt, if the actor stays silent. */
  readonly timeMs: number;
  /** The index of the call in `progress.words`. */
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
  const { latestMatch } = getAlignment(progress, callIndex + 1);
  const scriptScore = latestMatch.score - getAlignment(progress, callIndex).latestMatch.score;
  if (!isIsolated) {
    const isCall = callWord.text === 'line' && scriptScore <= 0;
    return isCall ? { timeMs: findSilenceTimeMs(speech, EMBEDDED_CALL_SILENCE_MS), callIndex } : null;
  }

  const callScore = Math.max(scoreAsCall([callWord]), scoreAsCall(phraseWords));
  const minCallScore = latestMatch.endingMargin > 0 ? MIN_CALL_SCORE_AT_ENDING : MIN_CALL_SCORE;
  const phraseScore = latestMatch.score - getAlignment(progress, callIndex + 1 - phraseWords.length).latestMatch.score;
  const isCall = callScore > Math.max(scriptScore, phraseScore) && callScore >= minCallScore;
  return isCall ? { timeMs: findSilenceTimeMs(speech, ISOLATED_CALL_SILENCE_MS), callIndex } : null;
}

function scoreAsCall(words: readonly RecognizedWord[]): number {
  return scoreAlignment(LINE_PHONEMES, words.map((word) => encodePhonemes(word.text)).join(''));
}
