import type { PositionedPage, TextSpan } from '../positioned-text';
import { getSeparator } from '../spans/phrases';
import { findMaxBy, groupAdjacent, type NonEmptyArray } from '../statistics';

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
  /** Set where the row's position alone decides its meaning. An aside is a direction beside the dialogue. */
  role: 'aside' | 'dualLabel' | undefined;
}

const MAX_BASELINE_DIFFERENCE_EM = 0.4;
// Single line spacing stays below this in every common font.
const MAX_SINGLE_SPACING_EM = 1.6;

/** `spans` are ordered from left to right. */
function createRow(spans: NonEmptyArray<TextSpan>, pageIndex: number): TextRow {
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

export function convertToAside(row: TextRow): TextRow {
  return { ...row, role: 'aside' };
}

/** Older software imitates bold by printing twice, and underlines with underscores. */
function isOverprint(span: TextSpan, previousSpan: TextSpan): boolean {
  const overlaps = span.left < previousSpan.right - span.style.fontSize / 2;
  return overlaps && (span.text.trim() === previousSpan.text.trim() || /^[_ ]+$/.test(span.text));
}

/** Groups the spans of `page` by baseline, whatever order they were drawn in. */
export function groupRows(page: PositionedPage, pageIndex: number): TextRow[] {
  const sortedSpans = page.spans.toSorted((first, second) => first.baseline - second.baseline);
  const isSameRow = (previousSpan: TextSpan, span: TextSpan): boolean =>
    span.baseline - previousSpan.baseline <=
    MAX_BASELINE_DIFFERENCE_EM * Math.min(previousSpan.style.fontSize, span.style.fontSize);
  return groupAdjacent(sortedSpans, isSameRow).map((spans) => {
    const [firstSpan, ...otherSpans] = spans.sort((first, second) => first.left - second.left);
    return createRow(
      [firstSpan, ...otherSpans.filter((span, index) => !isOverprint(span, spans[index] ?? firstSpan))],
      pageIndex,
    );
  });
}

/** Inserts each note of `page` as an aside, before the first row that is not above it. */
export function insertNotes(rows: readonly TextRow[], page: PositionedPage, pageIndex: number): TextRow[] {
  const mergedRows = [...rows];
  for (const note of page.notes) {
    const rowIndex = mergedRows.findIndex((row) => row.baseline >= note.baseline - row.fontSize / 2);
    mergedRows.splice(rowIndex < 0 ? mergedRows.length : rowIndex, 0, convertToAside(createRow([note], pageIndex)));
  }
  return mergedRows;
}

/** Returns the distance between two baselines, or undefined if `row` starts a page or a column. */
export function getRowGap(previousRow: TextRow | undefined, row: TextRow): number | undefined {
  if (previousRow?.pageIndex !== row.pageIndex || row.baseline <= previousRow.baseline) return undefined;
  return row.baseline - previousRow.baseline;
}

export function isSingleSpaced(previousRow: TextRow, row: TextRow): boolean {
  return (getRowGap(previousRow, row) ?? Infinity) <= MAX_SINGLE_SPACING_EM * row.fontSize;
}
