import { diffResults, type WordDiff } from './result-diff';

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
  const diff = diffResults(transcript.text, text, timeMs - transcript.changeTimeMs);
  return { text, changeTimeMs: timeMs, words: applyDiff(transcript.words, diff, timeMs) };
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
