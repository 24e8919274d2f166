import { filterRowSpans, type TextRow } from '../rows/text-row';
import { getSeparator, MAX_SPACE_WIDTH_EM } from '../spans/phrases';
import { findMode } from '../statistics';

// In points.
const EDGE_TOLERANCE = 3;

/** Returns the left edge of each run of text in `row` that follows a wide gap. */
export function listTabStops({ spans }: TextRow): number[] {
  return spans
    .filter((span, index) => index > 0 && getSeparator(spans[index - 1] ?? span, span) === '\t')
    .map((span) => span.left);
}

/** Returns the left edge of `row` and of each span that follows a gap wider than a space. */
export function listCellLefts({ spans, fontSize }: TextRow): number[] {
  return spans
    .filter((span, index) => span.left - (spans[index - 1]?.right ?? -Infinity) >= MAX_SPACE_WIDTH_EM * fontSize)
    .map((span) => span.left);
}

/** Returns an x coordinate just left of the most common of `leftEdges`. */
export function findGutter(leftEdges: readonly number[]): number | undefined {
  const columnLeft = findMode(leftEdges, EDGE_TOLERANCE);
  return columnLeft === undefined ? undefined : columnLeft - EDGE_TOLERANCE;
}

export function crossesGutter(row: TextRow, gutter: number): boolean {
  return row.spans.some((span) => span.left < gutter && span.right > gutter + EDGE_TOLERANCE);
}

/** Returns the rows of the left column and the rows of the right column. */
export function splitColumns(rows: readonly TextRow[], gutter: number): [TextRow[], TextRow[]] {
  return [
    rows.flatMap((row) => filterRowSpans(row, (span) => span.left < gutter)),
    rows.flatMap((row) => filterRowSpans(row, (span) => span.left >= gutter)),
  ];
}
