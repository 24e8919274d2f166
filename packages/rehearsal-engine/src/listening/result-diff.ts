import { hasLetterOrDigit } from '../text/directions';
import { splitDisplayWords } from '../text/words';

// Only this many trailing characters are compared, so an event's cost does not grow with the run.
const MAX_REVISION_LENGTH = 120;
// A revision of earlier text shifts those characters. They are found again by this many at their start.
const LOCATOR_LENGTH = 30;
// A reset that keeps the final results is compared with this many trailing characters of the previous text.
const MAX_RESET_RESULT_LENGTH = 2000;
// A result this short after a reset has kept no text, even if it starts with the same words as the previous result.
const MAX_FIRST_RESULT_LENGTH = 20;
// A revision that keeps part of the text can merge a few words. A result that loses more of them is a reset.
const MAX_MERGED_WORD_COUNT = 2;
// A recognizer rewrites a phrase soon after it is spoken. Later, its final result corrects only a word or two.
const MAX_REWRITE_DELAY_MS = 1000;
const MAX_CORRECTED_WORD_COUNT = 2;

export interface WordDiff {
  readonly removedWords: readonly string[];
  readonly addedWords: readonly string[];
}

/** Compares two cumulative results that arrived `delayMs` apart. A revision removes words, and a reset removes none. */
export function diffResults(previousText: string, text: string, delayMs: number): WordDiff {
  const diff = diffEndings(previousText, text);
  return isReset(diff, previousText, delayMs) ? diffAfterReset(previousText, text) : diff;
}

function splitRecognizedWords(text: string): string[] {
  return splitDisplayWords(text.toLowerCase())
    .filter(hasLetterOrDigit)
    .map((word) => word.replace(/[\s.,!?;:]+$/, ''));
}

/** Compares the last `MAX_REVISION_LENGTH` characters of `previousText` with the corresponding part of `text`. */
function diffEndings(previousText: string, text: string): WordDiff {
  const previousOffset = Math.max(0, previousText.length - MAX_REVISION_LENGTH);
  const locator = previousText.slice(previousOffset, previousOffset + LOCATOR_LENGTH);
  const isUnshifted = previousOffset === 0 || text.startsWith(locator, previousOffset);
  const shiftedOffset = isUnshifted ? -1 : text.indexOf(locator, previousOffset - MAX_REVISION_LENGTH);
  return diffWords(
    previousText.slice(previousOffset),
    text.slice(shiftedOffset === -1 ? previousOffset : shiftedOffset),
  );
}

/** Returns the words of both texts after their common prefix. */
function diffWords(previousText: string, text: string): WordDiff {
  const previousWords = splitRecognizedWords(previousText);
  const words = splitRecognizedWords(text);
  let commonCount = 0;
  while (commonCount < words.length && words[commonCount] === previousWords[commonCount]) commonCount++;
  return { removedWords: previousWords.slice(commonCount), addedWords: words.slice(commonCount) };
}

/** A reset drops the recognizer's latest segment, or all of its text, and continues with new speech. */
function isReset({ removedWords, addedWords }: WordDiff, previousText: string, delayMs: number): boolean {
  const lostWordCount = removedWords.filter((word) => !addedWords.includes(word)).length;
  if (lostWordCount <= removedWords.length / 2) return false;

  const previousWordCount = splitRecognizedWords(previousText.slice(-MAX_REVISION_LENGTH)).length;
  const maxMergedWordCount = lostWordCount === previousWordCount ? 0 : MAX_MERGED_WORD_COUNT;
  if (removedWords.length - addedWords.length > maxMergedWordCount) return true;

  const keepsFirstWord = removedWords.length < previousWordCount;
  const isCorrection = keepsFirstWord && addedWords.length > 0 && lostWordCount <= MAX_CORRECTED_WORD_COUNT;
  return !isCorrection && delayMs > MAX_REWRITE_DELAY_MS;
}

function diffAfterReset(previousText: string, text: string): WordDiff {
  if (text.length <= MAX_FIRST_RESULT_LENGTH) return diffWords('', text);
  const offset = Math.max(0, text.length - MAX_RESET_RESULT_LENGTH);
  const { addedWords } = diffWords(previousText.slice(offset, text.length + 1), text.slice(offset));
  return { removedWords: [], addedWords };
}
