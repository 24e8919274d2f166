import { splitDisplayWords, type RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { HideMode } from '../rehearsal-settings';

const MAX_FIRST_WORD_COUNT = 3;

type LineProgress = Pick<RehearsalView, 'spokenWordCount' | 'linePromptText'>;

/** Consecutive parts of a line. Their concatenation is the line's text. */
export interface LineSegments {
  spokenText: string;
  visibleText: string;
  hiddenText: string;
}

function countUnhiddenWords(wordCount: number, hideMode: HideMode): number {
  switch (hideMode) {
    case 'show':
      return wordCount;
    case 'first':
      return Math.min(MAX_FIRST_WORD_COUNT, Math.ceil(wordCount / 2));
    case 'hide':
      return 0;
  }
}

/** Returns the index after the last prompted word. A prompt omits directions, so it is matched as a subsequence. */
function findPromptEndIndex(words: readonly string[], { spokenWordCount, linePromptText }: LineProgress): number {
  let endIndex = spokenWordCount;
  for (const promptWord of splitDisplayWords(linePromptText ?? '')) {
    while (words[endIndex]?.includes(promptWord.trim()) === false) endIndex += 1;
    endIndex += 1;
  }
  return endIndex;
}

/** Spoken and prompted words are visible in every `hideMode`. */
export function splitLineSegments(text: string, hideMode: HideMode, progress: LineProgress): LineSegments {
  const words = splitDisplayWords(text);
  const hiddenStartIndex = Math.max(countUnhiddenWords(words.length, hideMode), findPromptEndIndex(words, progress));
  return {
    spokenText: words.slice(0, progress.spokenWordCount).join(''),
    visibleText: words.slice(progress.spokenWordCount, hiddenStartIndex).join(''),
    hiddenText: words.slice(hiddenStartIndex).join(''),
  };
}
