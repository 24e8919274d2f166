import { MAX_TITLE_LENGTH } from '@rehearsal-reader/contracts';

export const DEFAULT_TITLE = 'Untitled sides';

const MINOR_WORDS = new Set(['a', 'an', 'and', 'at', 'by', 'for', 'in', 'of', 'on', 'or', 'the', 'to']);
const LOWERCASE_WORD = /^[\p{Ll}\p{M}'’]+$/u;

/** In a name with no spaces, a hyphen separates words too, unless it joins two numbers, as in a date. */
function splitWords(baseName: string): string[] {
  const separator = baseName.includes(' ') ? /[\s_]/ : /[\s_]|%20|(?<!\d)-|-(?!\d)/;
  return baseName.split(separator).filter((word) => word !== '');
}

/** A word with a capital or a digit, such as "NCIS" or "v2", is unchanged. */
function capitalizeWord(word: string, wordIndex: number): string {
  const isMinorWord = wordIndex > 0 && MINOR_WORDS.has(word);
  return LOWERCASE_WORD.test(word) && !isMinorWord ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** Returns a valid script title, in title case, for any `fileName`. */
export function deriveTitle(fileName: string): string {
  const words = splitWords(fileName.replace(/\.pdf$/i, ''));
  return words.map(capitalizeWord).join(' ').slice(0, MAX_TITLE_LENGTH).trim() || DEFAULT_TITLE;
}
