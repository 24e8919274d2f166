import { groupAdjacent } from '../grouping';
import type { TextRow } from '../rows/text-row';
import { findMaxBy, findMin, getFraction } from '../statistics';
import { parseSpeakerLabels, parseStandaloneLabel } from '../syntax/speaker-label';
import { isUpperCase } from '../syntax/text-patterns';
import { findDualLabelBoundary } from './dual-dialogue';
import { crossesGutter, findGutter, listTabStops, splitColumns } from './gutter';

/** The part of a page that has two columns and no headings that name them. */
interface PageColumns {
  gutter: number;
  /** The index of `rows[0]` among the rows of the page. */
  startIndex: number;
  rows: readonly TextRow[];
  hasDialogueOnLeft: boolean;
}

const MIN_SHARED_ROW_COUNT = 3;
const MIN_COLUMN_LABEL_COUNT = 2;
// The rest of the page can be a title or a footer that spans both columns.
const MIN_COLUMN_ROW_FRACTION = 0.6;
// A left column that consists of labels is not a text column: its speeches are to its right.
const MAX_LABEL_ROW_FRACTION = 0.6;
// Labels that mostly stand side by side are dual dialogue.
const MAX_DUAL_LABEL_FRACTION = 0.75;

function countLabels(rows: readonly TextRow[]): number {
  const hasLabel = (row: TextRow): boolean =>
    parseSpeakerLabels(row.text).some((label) => label.isUpperCase || label.separator === 'colon');
  // In a video column that is typed in capitals, any short row reads as a label.
  const isInCapitals = getFraction(rows, (row) => isUpperCase(row.text)) > MAX_LABEL_ROW_FRACTION;
  return isInCapitals ? 0 : rows.filter(hasLabel).length;
}

function findLeftEdge(rows: readonly TextRow[]): number {
  return findMin(rows.map((row) => row.left));
}

/** Returns whether the right column has dialogue of its own, as opposed to the speeches of labels on the left. */
function hasDialogueOnRight(rows: readonly TextRow[], gutter: number): boolean {
  const rightLabelCount = countLabels(splitColumns(rows, gutter)[1]);
  const sharedRows = rows.filter((row) => row.left < gutter && row.right > gutter);
  const dualLabelCount = sharedRows.filter((row) => findDualLabelBoundary(row) !== undefined).length;
  if (rightLabelCount < MIN_COLUMN_LABEL_COUNT || dualLabelCount > MAX_DUAL_LABEL_FRACTION * rightLabelCount) {
    return false;
  }

  const [leftCells] = splitColumns(sharedRows, gutter);
  const labelCellFraction = getFraction(leftCells, (cell) => parseStandaloneLabel(cell.text) !== undefined);
  return labelCellFraction <= MAX_LABEL_ROW_FRACTION || rightLabelCount >= sharedRows.length / 2;
}

/** Returns undefined if the page has one column. */
export function findPageColumns(rows: readonly TextRow[]): PageColumns | undefined {
  const tabStops = rows.filter((row) => row.spans.length > 1).flatMap(listTabStops);
  if (tabStops.length < MIN_SHARED_ROW_COUNT) return undefined;
  // The right column starts at its most common indent or, if it has several, at its smallest.
  const gutters = [findGutter(tabStops), findGutter([findMin(tabStops)])].filter((x) => x !== undefined);
  const gutter = findMaxBy(gutters, (x) => getFraction(rows, (row) => !crossesGutter(row, x))) ?? 0;

  const runs = groupAdjacent(
    rows,
    (previousRow, row) => !crossesGutter(previousRow, gutter) && !crossesGutter(row, gutter),
  );
  const columnRows = runs.find((run) => run.length >= MIN_COLUMN_ROW_FRACTION * rows.length);
  if (!columnRows || !hasDialogueOnRight(columnRows, gutter)) return undefined;
  return {
    gutter,
    startIndex: rows.indexOf(columnRows[0]),
    rows: columnRows,
    hasDialogueOnLeft: countLabels(splitColumns(columnRows, gutter)[0]) >= MIN_COLUMN_LABEL_COUNT,
  };
}

/** Returns the left column and then the right one, with the same indents, as if it were the next page. */
export function orderTextColumns({ rows, gutter }: PageColumns): TextRow[] {
  const [leftRows, rightRows] = splitColumns(rows, gutter);
  const offset = findLeftEdge(rightRows) - findLeftEdge(leftRows);
  return [...leftRows, ...rightRows.map((row) => ({ ...row, left: row.left - offset, right: row.right - offset }))];
}
