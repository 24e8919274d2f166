import { groupAdjacent } from '../grouping';
import { filterRowSpans, isSingleSpaced, type TextRow } from '../rows/text-row';
import { findMin } from '../statistics';
import { parseStandaloneLabel } from '../syntax/speaker-label';
import { listCellLefts, splitColumns } from './gutter';

const MAX_LABEL_ROW_SPAN_COUNT = 8;

/** Returns the x coordinate halfway between the starts of two speaker labels that fill `row`. */
export function findDualLabelBoundary(row: TextRow): number | undefined {
  if (!row.text.includes('\t') || row.spans.length > MAX_LABEL_ROW_SPAN_COUNT) return undefined;
  const secondLabelSpan = row.spans.slice(1).find(({ left }) => {
    const sides = [filterRowSpans(row, (span) => span.left < left), filterRowSpans(row, (span) => span.left >= left)];
    return sides.flat().every((side) => parseStandaloneLabel(side.text)?.isUpperCase);
  });
  return secondLabelSpan && (row.left + secondLabelSpan.left) / 2;
}

function orderParagraph(rows: TextRow[]): TextRow[] {
  const boundary = rows[0] && findDualLabelBoundary(rows[0]);
  if (boundary === undefined) return rows;
  // The left speech can extend past `boundary`, so the right column starts at its own leftmost cell.
  const rightCellLefts = rows.flatMap(listCellLefts).filter((left) => left >= boundary);
  const columns = splitColumns(rows, findMin(rightCellLefts));
  if (columns.some((column) => column.length < 2)) return rows;
  // "MARA <tab> STOP IT" also looks like two labels, but the rows below it start with labels too.
  if (columns[0].every((row) => parseStandaloneLabel(row.text)?.isUpperCase && row.left === rows[0]?.left)) return rows;
  return columns.flatMap((column) =>
    column.map((row, index): TextRow => (index === 0 ? { ...row, role: 'dualLabel' } : row)),
  );
}

/** Reorders each pair of side-by-side speeches so that the left one precedes the right one. */
export function orderDualDialogue(rows: readonly TextRow[]): TextRow[] {
  const isSameParagraph = (previousRow: TextRow, row: TextRow): boolean =>
    isSingleSpaced(previousRow, row) && findDualLabelBoundary(row) === undefined;
  return groupAdjacent(rows, isSameParagraph).flatMap(orderParagraph);
}
