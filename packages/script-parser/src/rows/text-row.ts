import { type NonEmptyArray } from '../grouping';
import type { TextSpan } from '../positioned-text';
import { getSeparator } from '../spans/phrases';
import { findMaxBy } from '../statistics';

/** One printed row of a page, or of one column of it. */
export interface TextRow {
  pageIndex: number;
  /** A tab stands for a wide gap. */
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  isItalic: boolean;
  spans: NonEmptyArray<TextSpan>;
  /** Offsets into `text`; `end` is exclusive. */
  struckRanges: { start: number; end: number }[];
  /** Set where the row's position alone decides its meaning. A side note is a direction beside the dialogue. */
  role: 'sideNote' | 'dualLabel' | undefined;
}

// Single line spacing stays below this in every common font.
const MAX_SINGLE_SPACING_EM = 1.6;

/** `spans` are ordered from left to right. */
export function createRow(spans: NonEmptyArray<TextSpan>, pageIndex: number): TextRow {
  const struckRanges = [];
  let text = '';
  let lastSpan = spans[0];
  for (const span of spans) {
    const start = text.length;
    text += (span === lastSpan ? '' : getSeparator(lastSpan, span)) + span.text.trimEnd();
    if (span.isStruck) struckRanges.push({ start, end: text.length });
    lastSpan = span;
  }
  const { baseline, style } = findMaxBy(spans, (span) => span.text.length) ?? lastSpan;
  const { fontSize, isItalic } = style;
  return {
    pageIndex,
    text,
    left: spans[0].left,
    right: lastSpan.right,
    baseline,
    fontSize,
    isItalic,
    spans,
    struckRanges,
    role: undefined,
  };
}

/** Returns a row with the spans of `row` that satisfy `predicate`, or no row if none does. */
export function filterRowSpans(row: TextRow, predicate: (span: TextSpan) => boolean): TextRow[] {
  if (row.spans.every(predicate)) return [row];
  const [firstSpan, ...otherSpans] = row.spans.filter(predicate);
  return firstSpan ? [createRow([firstSpan, ...otherSpans], row.pageIndex)] : [];
}

export function convertToSideNote(row: TextRow): TextRow {
  return { ...row, role: 'sideNote' };
}

/** Returns the distance between two baselines, or undefined if `row` starts a page or a column. */
export function getRowGap(previousRow: TextRow | undefined, row: TextRow): number | undefined {
  if (previousRow?.pageIndex !== row.pageIndex || row.baseline <= previousRow.baseline) return undefined;
  return row.baseline - previousRow.baseline;
}

export function isSingleSpaced(previousRow: TextRow, row: TextRow): boolean {
  return (getRowGap(previousRow, row) ?? Infinity) <= MAX_SINGLE_SPACING_EM * row.fontSize;
}
