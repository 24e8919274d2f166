import { MATCH_SCORE } from './alignment';
import { findSilenceTimeMs, type SpeechTiming } from './speech-timing';
import { isAboveChance, isGlobalMatch } from './turn-alignment';
import { countSpokenWords, getAlignment, type TurnProgress } from './turn-progress';

// An ending is clear if it outscores every earlier word boundary by one matched phoneme, and probable if by less.
const CLEAR_ENDING_MARGIN = MATCH_SCORE;
const PROBABLE_ENDING_EXTRA_SILENCE_MS = 700;
// About two words. Longer unmatched speech reaches the turn's end by its length alone.
const MAX_MISRECOGNIZED_ENDING_PHONEME_COUNT = 8;

// A dropped ending sounds like a dramatic pause, so the reader waits as long as it can and still answers within 3 s.
const MISSING_ENDING_SILENCE_MS = 2900;
// Replaces `MISSING_ENDING_SILENCE_MS` where the script or the grammar shows that the turn goes on.
const EXPECTED_PAUSE_SILENCE_MS = 5500;
const NON_FINAL_WORD = /^(?:a|an|the|my|your|our|their|and|or|but|i|i['’]m)[\s,–—-]*$/i;
const ELLIPSIS = /\.{3}|…/;
// Actors drop up to this many last words. Each further unspoken word makes a pause more likely than an ending.
const MAX_DROPPED_WORD_COUNT = 4;
const SILENCE_PER_UNSPOKEN_WORD_MS = 1000;
// Unmatched speech up to this multiple of the remainder's length may be its paraphrase. Longer speech is an aside.
const MAX_PARAPHRASE_LENGTH_FACTOR = 1.5;

// A recognizer has too little context for a turn this short, so any equally short speech may be the turn.
const MAX_SHORT_TURN_PHONEME_COUNT = 8;

interface CueSettings {
  readonly cuePauseMs: number;
  readonly matchThreshold: number;
}

interface Cue {
  readonly timeMs: number;
  readonly isEndingRecognized: boolean;
}

/** Returns when the reader comes in if the actor stays silent, or null if the turn is not over. */
export function planCue(progress: TurnProgress, speech: SpeechTiming, settings: CueSettings): Cue | null {
  if (hasReachedCutOff(progress)) return { timeMs: progress.changeTimeMs, isEndingRecognized: true };

  const endingMargin = getEndingMargin(progress, speech);
  if (endingMargin > 0) {
    const cuePauseMs = progress.expectedTurn.isCutOff ? 0 : settings.cuePauseMs;
    const extraSilenceMs = endingMargin >= CLEAR_ENDING_MARGIN ? 0 : PROBABLE_ENDING_EXTRA_SILENCE_MS;
    return { timeMs: findSilenceTimeMs(speech, cuePauseMs + extraSilenceMs), isEndingRecognized: true };
  }
  const silenceMs = isMisrecognizedShortTurn(progress, speech)
    ? MISSING_ENDING_SILENCE_MS
    : calculateMissingEndingSilenceMs(progress, settings.matchThreshold);
  return silenceMs === null ? null : { timeMs: findSilenceTimeMs(speech, silenceMs), isEndingRecognized: false };
}

/** Any word counts as the last one, because a recognizer completes a fragment such as "nev--". */
function hasReachedCutOff(progress: TurnProgress): boolean {
  const { isCutOff, words } = progress.expectedTurn;
  const unmatchedWordCount = getAlignment(progress).unmatchedPhonemeCount > 0 ? 1 : 0;
  return isCutOff && progress.words.length > 0 && countSpokenWords(progress) + unmatchedWordCount >= words.length;
}

/** Positive if the actor has spoken the turn's ending. */
function getEndingMargin(progress: TurnProgress, speech: SpeechTiming): number {
  const { expectedTurn } = progress;
  const hasOnlyVocalizations = expectedTurn.phonemes === '';
  if (hasOnlyVocalizations) return speech.hasVoice || progress.words.length > 0 ? Infinity : 0;

  const alignment = getAlignment(progress);
  if (!isAboveChance(alignment, expectedTurn)) return 0;
  // The anchor holds an ending that an ad-lib follows. The latest match holds a misrecognized one.
  const { anchor, latestMatch, unmatchedPhonemeCount } = alignment;
  const isNearAnchor = unmatchedPhonemeCount <= MAX_MISRECOGNIZED_ENDING_PHONEME_COUNT;
  return Math.max(anchor.endingMargin, isNearAnchor ? latestMatch.endingMargin : 0);
}

function isMisrecognizedShortTurn(progress: TurnProgress, speech: SpeechTiming): boolean {
  const { phonemes, words } = progress.expectedTurn;
  if (phonemes.length > MAX_SHORT_TURN_PHONEME_COUNT) return false;
  // A recognizer can omit a lone word. Before a longer turn, a sound with no transcript is a cough.
  if (progress.words.length === 0) return speech.hasVoice && words.length === 1;

  const { anchor, unmatchedPhonemeCount } = getAlignment(progress);
  const isExactPrefix = unmatchedPhonemeCount === 0 && anchor.score >= MATCH_SCORE * anchor.position;
  return !isExactPrefix && unmatchedPhonemeCount <= MAX_SHORT_TURN_PHONEME_COUNT;
}

/** Returns null unless the actor has spoken in this listening window and `matchThreshold` of the turn has matched. */
function calculateMissingEndingSilenceMs(progress: TurnProgress, matchThreshold: number): number | null {
  const { expectedTurn } = progress;
  const alignment = getAlignment(progress);
  const { anchor, unmatchedPhonemeCount, hasReachedEnd } = alignment;
  const matchesGlobally = isGlobalMatch(alignment, expectedTurn);
  if (progress.words.length === 0 || !(matchesGlobally || isAboveChance(alignment, expectedTurn))) return null;
  if (hasReachedEnd) return MISSING_ENDING_SILENCE_MS;

  const remainingCount = expectedTurn.phonemes.length - anchor.position;
  const isAside = unmatchedPhonemeCount > MAX_PARAPHRASE_LENGTH_FACTOR * remainingCount;
  const paraphrasedCount = isAside ? 0 : Math.min(unmatchedPhonemeCount, remainingCount);
  const matchedCount = anchor.position + (matchesGlobally ? paraphrasedCount : 0);
  if (matchedCount < matchThreshold * expectedTurn.phonemes.length) return null;

  const remainingWordCount = expectedTurn.words.length - countSpokenWords(progress);
  const unspokenWordCount = Math.floor(remainingWordCount * (1 - paraphrasedCount / remainingCount));
  return (
    (isPauseExpected(progress) ? EXPECTED_PAUSE_SILENCE_MS : MISSING_ENDING_SILENCE_MS) +
    Math.max(0, unspokenWordCount - MAX_DROPPED_WORD_COUNT) * SILENCE_PER_UNSPOKEN_WORD_MS
  );
}

/** True if the actor stopped at a direction or an ellipsis, or after a word that cannot end a sentence. */
function isPauseExpected(progress: TurnProgress): boolean {
  const spokenWordCount = countSpokenWords(progress);
  const lastWord = progress.expectedTurn.words[spokenWordCount - 1];
  const nextWord = progress.expectedTurn.words[spokenWordCount];
  if (!lastWord || !nextWord || getAlignment(progress).unmatchedPhonemeCount > 0) return false;
  const isBeforeDirection =
    nextWord.lineIndex !== lastWord.lineIndex || nextWord.displayWordIndex > lastWord.displayWordIndex + 1;
  const isMidPhrase = NON_FINAL_WORD.test(lastWord.text) && NON_FINAL_WORD.test(progress.words.at(-1)?.text ?? '');
  return isBeforeDirection || isMidPhrase || ELLIPSIS.test(lastWord.text);
}
