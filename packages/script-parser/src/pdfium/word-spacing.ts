// Ghostscript encodes a row's gaps in whatever way is shortest, so its space characters are not always its word spaces.
import type { TextSpan } from '../positioned-text';
import { getSeparator } from '../spans/phrases';
import { splitIntoCharacters, type Token } from './tokens';

interface SpanReader {
  readSpan: (token: Token) => TextSpan;
  readOriginX: (charIndex: number) => number;
}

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

/** Returns the spans of `tokens`, without the spaces that have no width, and split at the gaps that have no space. */
export function readSpacedSpans(tokens: readonly Token[], { readSpan, readOriginX }: SpanReader): TextSpan[] {
  const tokenSpans = tokens.map(readSpan);
  const spans: TextSpan[] = [];
  tokens.forEach((token, index) => {
    const span = tokenSpans[index];
    const nextSpan = tokenSpans[index + 1];
    if (!span) return;
    const touchesNextSpan = nextSpan !== undefined && areTouching(span, nextSpan);
    const hasEmptySpace =
      touchesNextSpan &&
      span.text.endsWith(' ') &&
      isKerningGap(nextSpan.left - readOriginX(token.lastIndex + 1), span);
    if (hasEmptySpace) span.text = span.text.trimEnd();

    // A token can end left of its start, for example with a scene number in the margin.
    const movesBackwards = span.right <= span.left && !span.style.isRotated;
    const isWordFragment =
      span.text.length <= MAX_LETTER_SPACED_LENGTH && (touchesNextSpan || areTouching(spans.at(-1), span));
    const canHideGap = token.lastIndex > token.firstIndex && (movesBackwards || isWordFragment);
    const characters = canHideGap ? splitIntoCharacters({ ...token, text: span.text }).map(readSpan) : undefined;
    if (characters && (movesBackwards || containsWordSpace(characters))) spans.push(...characters);
    else spans.push(span);
  });
  return spans;
}
