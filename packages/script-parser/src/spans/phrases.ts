import { groupAdjacent, type NonEmptyArray } from '../grouping';
import { markStruckSpans } from '../marks/strike-through';
import type { PositionedPage, TextSpan, TextStyle } from '../positioned-text';

// Wider than kerning, and narrower than the tightest word space.
const MIN_SPACE_WIDTH_EM = 0.14;
// Slightly more than one Courier space, and less than the padding between two table cells.
export const MAX_SPACE_WIDTH_EM = 0.75;
// Wider than two Courier spaces, which typists put between sentences.
export const MIN_TAB_WIDTH_EM = 1.35;
// Kerning overlaps two letters by less than this.
const MAX_PHRASE_OVERLAP_EM = 0.5;
// An accent that is drawn separately overlaps its letter by less than this.
const MAX_WORD_OVERLAP_EM = 1;
const MAX_BASELINE_SHIFT_EM = 0.2;
/** Anything but single-spaced ASCII with typographic punctuation. */
const NEEDS_NORMALIZATION = /[^ -~‘’“”–—…]| {2}/;
const LIGATURE = /[\uFB00-\uFB06]/g;
/** Control and directional characters, and a soft hyphen that is not at the end of its row. */
const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060]|\u00AD(?!$)/gu;

/** Returns the whitespace between two neighbors on a row: none, a space, or a tab for a wide gap. */
export function getSeparator(previousSpan: TextSpan, span: TextSpan): '' | ' ' | '\t' {
  const gapEm = (span.left - previousSpan.right) / span.style.fontSize;
  if (gapEm >= MIN_TAB_WIDTH_EM) return '\t';
  return gapEm >= MIN_SPACE_WIDTH_EM || gapEm < -MAX_WORD_OVERLAP_EM || previousSpan.text.endsWith(' ') ? ' ' : '';
}

function normalizeText(text: string): string {
  if (!NEEDS_NORMALIZATION.test(text)) return text;
  return text
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .replace('\u00AD', '-')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC')
    .trimStart();
}

export function isSameStyle(first: TextStyle, second: TextStyle): boolean {
  if (first === second) return true;
  return (
    first.fontFamily === second.fontFamily &&
    first.fontSize === second.fontSize &&
    first.color === second.color &&
    first.isBold === second.isBold &&
    first.isItalic === second.isItalic &&
    first.isFaint === second.isFaint &&
    first.isRotated === second.isRotated
  );
}

function isSamePhrase(previousSpan: TextSpan, span: TextSpan): boolean {
  if (previousSpan.isStruck !== span.isStruck || !isSameStyle(previousSpan.style, span.style)) return false;
  const { fontSize, isRotated } = span.style;
  const baselineShift = Math.abs(span.baseline - previousSpan.baseline);
  if (isRotated) {
    return Math.hypot(span.left - previousSpan.left, baselineShift) <= (previousSpan.text.length + 1) * fontSize;
  }
  const gapEm = (span.left - previousSpan.right) / fontSize;
  return (
    baselineShift <= MAX_BASELINE_SHIFT_EM * fontSize && gapEm > -MAX_PHRASE_OVERLAP_EM && gapEm < MAX_SPACE_WIDTH_EM
  );
}

function joinSpans(spans: NonEmptyArray<TextSpan>): TextSpan {
  const { left, baseline, style, isStruck } = spans[0];
  let text = '';
  let lastSpan = spans[0];
  for (const span of spans) {
    const needsSpace = span !== lastSpan && !lastSpan.text.endsWith(' ') && getSeparator(lastSpan, span) !== '';
    text += needsSpace ? ` ${span.text}` : span.text;
    lastSpan = span;
  }
  return { text: normalizeText(text), left, right: lastSpan.right, baseline, style, isStruck };
}

function hasText(span: TextSpan): boolean {
  return span.text !== '';
}

/** Merges the words of `page` into phrases with normalized text. A struck word never merges with an intact one. */
export function mergePhrases(page: PositionedPage): PositionedPage {
  const spans = markStruckSpans(page.spans, page.strokes);
  return {
    ...page,
    spans: groupAdjacent(spans, isSamePhrase).map(joinSpans).filter(hasText),
    notes: page.notes.map((note) => joinSpans([note])).filter(hasText),
  };
}
