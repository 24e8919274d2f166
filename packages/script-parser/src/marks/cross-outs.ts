import { groupBy } from '../grouping';
import type { PositionedPage, Stroke } from '../positioned-text';
import type { TextRow } from '../rows/text-row';
import { isHorizontal } from './strike-through';

// An arrow in the margin touches at most one row. A cross-out passes through several.
const MIN_INTERSECTED_ROW_COUNT = 2;
// In points. A stroke this wide that passes through a row is not an arrowhead.
const MIN_SINGLE_ROW_STROKE_WIDTH = 100;
// In points. A short row beside the stroke is crossed out with its neighbors; another column is not.
const HORIZONTAL_TOLERANCE = 72;

function findRowsUnderStroke({ start, end }: Stroke, pageRows: readonly TextRow[]): TextRow[] {
  const left = Math.min(start.x, end.x);
  const right = Math.max(start.x, end.x);
  const coveredRows = pageRows.filter(
    ({ baseline, fontSize, spans }) =>
      baseline >= Math.min(start.y, end.y) &&
      baseline - fontSize / 2 <= Math.max(start.y, end.y) &&
      spans.some((span) => span.right > left - HORIZONTAL_TOLERANCE && span.left < right + HORIZONTAL_TOLERANCE),
  );
  const getCrossingX = (y: number): number => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  const intersectedRows = coveredRows.filter(({ baseline, fontSize, spans }) => {
    const crossingXs = [getCrossingX(baseline), getCrossingX(baseline - fontSize / 2)];
    return spans.some(
      (span) =>
        Math.max(...crossingXs) > span.left + fontSize / 2 && Math.min(...crossingXs) < span.right - fontSize / 2,
    );
  });
  const minRowCount = right - left >= MIN_SINGLE_ROW_STROKE_WIDTH ? 1 : MIN_INTERSECTED_ROW_COUNT;
  return intersectedRows.length >= minRowCount ? coveredRows : [];
}

/** Returns the rows under an X, a slash or a scribble. */
export function findCrossedOutRows(rows: readonly TextRow[], pages: readonly PositionedPage[]): Set<TextRow> {
  const rowsByPageIndex = groupBy(rows, (row) => row.pageIndex);
  return new Set(
    pages.flatMap((page, pageIndex) => {
      const strokes = page.strokes.filter((stroke) => !isHorizontal(stroke));
      return strokes.flatMap((stroke) => findRowsUnderStroke(stroke, rowsByPageIndex.get(pageIndex) ?? []));
    }),
  );
}
