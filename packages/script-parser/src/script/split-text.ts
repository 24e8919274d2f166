const SENTENCE_BOUNDARY = /[.!?…]["'”’)]*\s|[。！？]/g;
/** A parenthetical, with one level of nesting and its trailing punctuation. "[Exit." can lack its closing bracket. */
const PARENTHETICAL = /((?:\([^()]*(?:\([^()]*\)[^()]*){0,8}\)|\[[^[\]]*(?:\]|$))(?:[.,:;](?!\.))?)/;

/** Returns the longest prefix of at most `maxLength` code units that ends a sentence, else a word, else a character. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const window = text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
  const lastBoundary = [...window.matchAll(SENTENCE_BOUNDARY)].findLast(
    ({ index }) => !/\b(?:Mrs?|Ms|Dr|St|INT|EXT)$/.test(window.slice(Math.max(0, index - 4), index)),
  );
  if (lastBoundary) return window.slice(0, lastBoundary.index + lastBoundary[0].length).trimEnd();
  const lastSpaceIndex = window.lastIndexOf(' ');
  return lastSpaceIndex > 0 ? window.slice(0, lastSpaceIndex) : window;
}

/** Splits trimmed `text` into parts of at most `maxLength` code units. */
export function splitLongText(text: string, maxLength: number): string[] {
  const parts = [];
  let remainingText = text;
  while (remainingText !== '') {
    const part = truncateText(remainingText, maxLength);
    parts.push(part);
    remainingText = remainingText.slice(part.length).trimStart();
  }
  return parts;
}

/** Splits a speech into spoken parts and parentheticals. A part can be blank. */
export function splitParentheticals(speech: string): { text: string; isParenthetical: boolean }[] {
  return speech.split(PARENTHETICAL).map((text, index) => ({ text, isParenthetical: index % 2 === 1 }));
}
