// Ghostscript encodes a row's gaps in whatever way is shortest, so its space characters are not always its word spaces.
import type { TextSpan } from '../positioned-text';
import { getSeparator } from '../spans/phrases';
import type { SpanReader } from './page-text';
import { splitIntoCharacters, type Token } from './tokens';

// The narrowest word space of justified text is about twice as wide.
const MAX_KERNING_EM = 0.06;
// Character spacing can stand for the spaces around a word of one letter: "saf" in "is a form".
const MAX_LETTER_SPACED_LENGTH = 4;

function isKerningGap(gap: number, { style }: TextSpan): boolean {
  return Math.abs(gap) <= MAX_KERNING_EM * style.fontSize;
}

function areTouching(leftSpan: TextSpan | undefined, rightSpan: TextSpan | undefined): boolean {
  if (!leftSpan || leftSpan.baseline !== rightSpan?.baseline) return false;
  return rightSpan.left - leftSpan.right <= MAX_KERNING_EM * rightSpan.style.fontSize;
}

function containsWordSpace(characters: readonly TextSpan[]): boolean {
  return characters.slice(1).some((character, index) => getSeparator(characters[index] ?? character, character) !== '');
}

/** Returns one span per character of `token` if its characters are not contiguous, and otherwise only `span`. */
function splitAtGaps(token: Token, span: TextSpan, isWordFragment: boolean, { readSpan }: SpanReader): TextSpan[] {
  // A token can end left of its start, for example with a scene number in the margin.
  const movesBackwards = span.right <= span.left && !span.style.isRotated;
  const canBeLetterSpaced = isWordFragment && span.text.length <= MAX_LETTER_SPACED_LENGTH;
  if (token.firstIndex === token.lastIndex || !(movesBackwards || canBeLetterSpaced)) return [span];
  const characters = splitIntoCharacters({ ...token, text: span.text }).map(readSpan);
  return movesBackwards || containsWordSpace(characters) ? characters : [span];
}

/** Returns the spans of `tokens`, without the spaces that have no width, and split at the gaps that have no space. */
export function readSpacedSpans(tokens: readonly Token[], reader: SpanReader): TextSpan[] {
  const words = tokens.map((token) => ({ token, span: reader.readSpan(token) }));
  const spans: TextSpan[] = [];
  for (const [index, { token, span }] of words.entries()) {
    const nextSpan = words[index + 1]?.span;
    const touchesNextSpan = nextSpan !== undefined && areTouching(span, nextSpan);
    if (touchesNextSpan && span.text.endsWith(' ')) {
      const spaceWidth = nextSpan.left - reader.readOrigin(token.lastIndex + 1).x;
      if (isKerningGap(spaceWidth, span)) span.text = span.text.trimEnd();
    }
    spans.push(...splitAtGaps(token, span, touchesNextSpan || areTouching(spans.at(-1), span), reader));
  }
  return spans;
}
