import { groupAdjacent } from '../grouping';
import type { PositionedPage, TextSpan } from '../positioned-text';
import { convertToSideNote, createRow, type TextRow } from './text-row';

// Allows for superscripts, and for the text layer of a skewed scan.
const MAX_BASELINE_DIFFERENCE_EM = 0.4;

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

/** Inserts each note of `page` as a side note, before the first row that is not above it. */
export function insertNotes(rows: readonly TextRow[], page: PositionedPage, pageIndex: number): TextRow[] {
  const mergedRows = [...rows];
  for (const note of page.notes) {
    const rowIndex = mergedRows.findIndex((row) => row.baseline >= note.baseline - row.fontSize / 2);
    mergedRows.splice(rowIndex < 0 ? mergedRows.length : rowIndex, 0, convertToSideNote(createRow([note], pageIndex)));
  }
  return mergedRows;
}
