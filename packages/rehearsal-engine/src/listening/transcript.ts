import { hasLetterOrDigit } from '../text/directions';
import { splitDisplayWords } from '../text/words';

// Only this many trailing characters are compared, so an event's cost does not grow with the run.
const MAX_REVISION_LENGTH = 120;
// A revision of earlier text shifts those characters. They are found again by this many at their start.
const LOCATOR_LENGTH = 30;
// The first result after a reset is at most this many characters.
const MAX_RESET_RESULT_LENGTH = 2000;
// A revision that keeps part of the text can merge a few words. A result that loses more of them is a reset.
const MAX_MERGED_WORD_COUNT = 2;
// A recognizer rewrites a phrase soon after it is spoken. Different words that replace it later are new speech.
const MAX_REWRITE_DELAY_MS = 1000;

export interface RecognizedWord {
  readonly text: string;
  /** When the word, or the word that it revises, first arrived. */
  readonly timeMs: number;
}

export interface Transcript {
  /** The recognizer's latest cumulative text. */
  readonly text: string;
  /** When `text` arrived, or `-Infinity` after an empty result, which no rewrite follows. */
  readonly changeTimeMs: number;
  /** The words since `clearWords`, including those that the recognizer dropped in a reset. */
  readonly words: readonly RecognizedWord[];
}

interface WordDiff {
  readonly removedWords: readonly string[];
  readonly addedWords: readonly string[];
}

export const EMPTY_TRANSCRIPT: Transcript = { text: '', changeTimeMs: 0, words: [] };

export function clearWords(transcript: Transcript): Transcript {
  return { ...transcript, words: [] };
}

export function keepWordsSince(transcript: Transcript, timeMs: number): Transcript {
  return { ...transcript, words: transcript.words.filter((word) => word.timeMs >= timeMs) };
}

export function restartTranscript(transcript: Transcript): Transcript {
  return { ...transcript, text: '' };
}

export function updateTranscript(transcript: Transcript, text: string, timeMs: number): Transcript {
  // An empty result can be followed by the previous text, so the next result decides whether this is a reset.
  if (text === '') return { ...transcript, changeTimeMs: -Infinity };
  const diff = diffEndings(transcript.text, text);
  const words = isReset(diff, transcript, timeMs)
    ? applyDiff(transcript.words, diffAfterReset(transcript.text, text), timeMs)
    : applyDiff(transcript.words, diff, timeMs);
  return { text, changeTimeMs: timeMs, words };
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
function isReset({ removedWords, addedWords }: WordDiff, transcript: Transcript, timeMs: number): boolean {
  const lostWordCount = removedWords.filter((word) => !addedWords.includes(word)).length;
  if (lostWordCount <= removedWords.length / 2) return false;
  const isEveryWordLost = lostWordCount === splitRecognizedWords(transcript.text.slice(-MAX_REVISION_LENGTH)).length;
  const maxMergedWordCount = isEveryWordLost ? 0 : MAX_MERGED_WORD_COUNT;
  return (
    removedWords.length - addedWords.length > maxMergedWordCount ||
    timeMs - transcript.changeTimeMs > MAX_REWRITE_DELAY_MS
  );
}

function diffAfterReset(previousText: string, text: string): WordDiff {
  const offset = Math.max(0, text.length - MAX_RESET_RESULT_LENGTH);
  const { addedWords } = diffWords(previousText.slice(offset, text.length + 1), text.slice(offset));
  return { removedWords: [], addedWords };
}

function applyDiff(words: readonly RecognizedWord[], diff: WordDiff, timeMs: number): RecognizedWord[] {
  const keptCount = Math.max(0, words.length - diff.removedWords.length);
  // A revision can reach back to words that were cleared. Their replacements stay cleared.
  const clearedCount = Math.max(0, diff.removedWords.length - words.length);
  const addedWords = diff.addedWords
    .slice(clearedCount)
    .map((text, index) => ({ text, timeMs: words[keptCount + index]?.timeMs ?? timeMs }));
  return [...words.slice(0, keptCount), ...addedWords];
}
