import { splitDisplayWords, type RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { HideMode } from '../rehearsal-settings';

const MAX_FIRST_WORD_COUNT = 3;
// All of a word after its first letter. The group makes `split` return each match at an odd index.
const WORD_SUFFIX = /(?<=[\p{L}\p{M}\p{N}])((?:['’]?[\p{L}\p{N}]\p{M}*)+)/u;

type LineProgress = Pick<RehearsalView, 'spokenWordCount' | 'linePromptText'>;

/** Consecutive parts of a line. Their concatenation is the line's text. */
export interface LineSegments {
  spokenText: string;
  visibleText: string;
  hiddenText: string;
  /** If true, `hiddenText` still shows its punctuation and the first letter of each word. */
  showsFirstLetters: boolean;
}

interface TextSpan {
  text: string;
  isMasked: boolean;
}

function countUnhiddenWords(wordCount: number, hideMode: HideMode): number {
  switch (hideMode) {
    case 'show':
      return wordCount;
    case 'first':
      return Math.min(MAX_FIRST_WORD_COUNT, Math.ceil(wordCount / 2));
    case 'firstLetters':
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
    showsFirstLetters: hideMode === 'firstLetters',
  };
}

/** The concatenation of the spans is `hiddenText`. */
export function splitHiddenText({ hiddenText, showsFirstLetters }: LineSegments): TextSpan[] {
  if (!showsFirstLetters) return [{ text: hiddenText, isMasked: true }];
  return hiddenText.split(WORD_SUFFIX).map((text, index) => ({ text, isMasked: index % 2 === 1 }));
}

/** Omits masked text, so that a screen reader does not reveal it. */
export function describeSegments(segments: LineSegments): string {
  const { spokenText, visibleText, hiddenText, showsFirstLetters } = segments;
  if (hiddenText === '') return spokenText + visibleText;
  if (!showsFirstLetters) return `${spokenText}${visibleText}(hidden)`;
  const firstLetters = splitHiddenText(segments).flatMap(({ text, isMasked }) => (isMasked ? [] : [text]));
  return spokenText + visibleText + firstLetters.join('');
}
