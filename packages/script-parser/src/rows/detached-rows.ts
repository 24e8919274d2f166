import { isInPageMargin, type PositionedPage } from '../positioned-text';
import { convertToSideNote, type TextRow } from './text-row';

// More than a blank row.
const MIN_HEADER_GAP_EM = 2.5;

/** A header or footer that does not repeat could be part of the script, so it is kept, as a side note. */
export function markDetachedRows(rows: readonly TextRow[], page: PositionedPage): TextRow[] {
  return rows.map((row, index) => {
    if (index > 0 && index < rows.length - 1) return row;
    const innerRow = rows[index === 0 ? 1 : index - 1] ?? row;
    const isDetached = Math.abs(innerRow.baseline - row.baseline) > MIN_HEADER_GAP_EM * innerRow.fontSize;
    const hasOwnLayout = row.text.includes('\t') || row.fontSize < innerRow.fontSize;
    return isDetached && hasOwnLayout && isInPageMargin(row.spans[0], page) ? convertToSideNote(row) : row;
  });
}
