import { groupBy } from '../grouping';
import type { TextRow } from '../rows/text-row';
import type { Mark } from './page-marks';

type Position = Pick<Mark, 'pageIndex' | 'y'>;

export interface MarkedRange {
  start: Position;
  end: Position;
}

// The extent of a row above and below its baseline.
const ASCENT_EM = 0.8;
const DESCENT_EM = 0.2;
const DOCUMENT_START: Position = { pageIndex: 0, y: -Infinity };
const DOCUMENT_END: Position = { pageIndex: Infinity, y: Infinity };

/** Returns the ranges to perform. A START without an END lasts until the next START or the end of the document. */
export function findPerformedRanges(marks: readonly Mark[]): MarkedRange[] {
  const ranges: MarkedRange[] = [];
  let start: Position | undefined;
  for (const mark of marks) {
    if (mark.type === 'fyi') continue;
    if (mark.type === 'end' && ranges.length === 0) start ??= DOCUMENT_START;
    if (start) ranges.push({ start, end: mark });
    start = mark.type === 'start' ? mark : undefined;
  }
  return start ? [...ranges, { start, end: DOCUMENT_END }] : ranges;
}

/** An FYI mark covers its whole page or, on a page that also has START or END, the rows from it to the next START. */
export function findFyiRanges(marks: readonly Mark[]): MarkedRange[] {
  return [...groupBy(marks, (mark) => mark.pageIndex)].flatMap(([pageIndex, pageMarks]) =>
    pageMarks.flatMap((mark, index) => {
      if (mark.type !== 'fyi') return [];
      const nextMark = pageMarks[index + 1];
      const start = index === 0 && nextMark?.type !== 'end' ? { pageIndex, y: -Infinity } : mark;
      // The range stops above the row that the next mark points at.
      return [{ start, end: { pageIndex, y: nextMark ? nextMark.y - nextMark.span.style.fontSize : Infinity } }];
    }),
  );
}

function isAtOrAfter(row: TextRow, { pageIndex, y }: Position): boolean {
  return row.pageIndex === pageIndex ? row.baseline + DESCENT_EM * row.fontSize >= y : row.pageIndex > pageIndex;
}

function isAtOrBefore(row: TextRow, { pageIndex, y }: Position): boolean {
  return row.pageIndex === pageIndex ? row.baseline - ASCENT_EM * row.fontSize <= y : row.pageIndex < pageIndex;
}

/** Binary search for the range that contains `row`. `ranges` are in reading order. */
export function findRangeIndex(ranges: readonly MarkedRange[], row: TextRow): number | undefined {
  let lowIndex = 0;
  let highIndex = ranges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isAtOrAfter(row, ranges[middleIndex]?.start ?? DOCUMENT_END)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  const range = lowIndex > 0 ? ranges[lowIndex - 1] : undefined;
  return range && isAtOrBefore(row, range.end) ? lowIndex - 1 : undefined;
}
