import { hasLetterOrDigit, maskDirections } from './directions';

// Thai, kana and Han are written without spaces, so each of their characters counts as a word.
const UNSPACED_LETTER = '[\\u0e01-\\u0e2e\\u3041-\\u3096\\u30a1-\\u30fa\\u3400-\\u9fff]';
const DISPLAY_WORD = new RegExp(`\\s*\\S+?(?:(?:-{2,}|[–—…]|\\.{3,})(?=\\p{L})|(?=${UNSPACED_LETTER})|\\s+|$)`, 'gu');

export interface SpokenWord {
  /** The word with its punctuation and trailing space. */
  readonly text: string;
  readonly displayWordIndex: number;
}

/**
 * Splits a line into the words that `spokenWordCount` counts. Each word keeps its punctuation and trailing
 * whitespace, so `words.join('')` restores the line.
 */
export function splitDisplayWords(text: string): string[] {
  return text.match(DISPLAY_WORD) ?? [];
}

/** Returns the display words of `text` that are neither inline directions nor punctuation. */
export function splitSpokenWords(text: string): SpokenWord[] {
  const maskedText = maskDirections(text);
  const spokenWords: SpokenWord[] = [];
  let offset = 0;
  for (const [displayWordIndex, { length }] of splitDisplayWords(text).entries()) {
    const maskedWord = maskedText.slice(offset, offset + length);
    if (hasLetterOrDigit(maskedWord)) spokenWords.push({ text: maskedWord, displayWordIndex });
    offset += length;
  }
  return spokenWords;
}
