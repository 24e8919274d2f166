// Combining accents, and apostrophes, which iOS types as U+2019 and Android as U+0027.
const IGNORED_CHARACTERS = /[\u0300-\u036f'’]/g;

/** Removes the differences that a search ignores: case, accents, apostrophes and Unicode form. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(normalizedText: string, searchTerms: readonly string[]): boolean {
  return searchTerms.every((term) => normalizedText.includes(term));
}
