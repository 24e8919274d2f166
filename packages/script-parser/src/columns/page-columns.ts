import type { TextRow } from '../rows/text-row';
import { findMaxBy, findQuantile, getFraction, groupAdjacent } from '../statistics';
import { parseSpeakerLabels, parseStandaloneLabel } from '../syntax/speaker-label';
import { isUpperCase } from '../syntax/text-patterns';
import { orderTableRows } from './audio-video-table';
import { findDualLabelBoundary } from './dual-dialogue';
import { crossesGutter, findGutter, listTabStops, splitColumns } from './gutter';

const MIN_SHARED_ROW_COUNT = 3;
// The rest of the page can be a title or a footer that spans both columns.
const MIN_COLUMN_ROW_FRACTION = 0.6;
// A left column that consists of labels is not a text column: its speeches are to its right.
const MAX_LABEL_ROW_FRACTION = 0.6;

function countLabels(rows: readonly TextRow[]): number {
  const hasLabel = (row: TextRow): boolean =>
    parseSpeakerLabels(row.text).some((label) => label.isUpperCase || label.separator === 'colon');
  const isInCapitals = getFraction(rows, (row) => isUpperCase(row.text)) > MAX_LABEL_ROW_FRACTION;
  return isInCapitals ? 0 : rows.filter(hasLabel).length;
}

function findLeftEdge(rows: readonly TextRow[]): number {
  return findQuantile(rows, 0, (row) => row.left) ?? 0;
}

function orderColumns(rows: readonly TextRow[], gutter: number): TextRow[] | undefined {
  const [leftRows, rightRows] = splitColumns(rows, gutter);
  const sharedRows = rows.filter((row) => row.left < gutter && row.right > gutter);
  const startsWithLabelCell = (row: TextRow): boolean => {
    const label = parseStandaloneLabel(splitColumns([row], gutter)[0][0]?.text ?? '');
    return label !== undefined;
  };
  const rightLabelCount = countLabels(rightRows);
  const dualLabelCount = sharedRows.filter((row) => findDualLabelBoundary(row) !== undefined).length;
  if (rightLabelCount < 2 || dualLabelCount > 0.75 * rightLabelCount) return undefined;
  if (getFraction(sharedRows, startsWithLabelCell) > MAX_LABEL_ROW_FRACTION && rightLabelCount < sharedRows.length / 2)
    return undefined;
  if (countLabels(leftRows) < 2) return orderTableRows(rows, { left: gutter, right: Infinity });

  // Both columns get the same indents, as if the right one were the next page.
  const offset = findLeftEdge(rightRows) - findLeftEdge(leftRows);
  return [...leftRows, ...rightRows.map((row) => ({ ...row, left: row.left - offset, right: row.right - offset }))];
}

/** Returns the rows of a two-column page in reading order, or undefined if the page has one column. */
export function orderPageColumns(rows: readonly TextRow[]): TextRow[] | undefined {
  const tabStops = rows.filter((row) => row.spans.length > 1).flatMap(listTabStops);
  if (tabStops.length < MIN_SHARED_ROW_COUNT) return undefined;
  // The right column starts at its most common indent or, if it has several, at its smallest.
  const firstTabStop = findQuantile(tabStops, 0, (x) => x) ?? 0;
  const gutters = [findGutter(tabStops), findGutter([firstTabStop])].filter((x) => x !== undefined);
  const gutter = findMaxBy(gutters, (x) => getFraction(rows, (row) => !crossesGutter(row, x))) ?? 0;

  const sections = groupAdjacent(
    rows,
    (previousRow, row) => !crossesGutter(previousRow, gutter) && !crossesGutter(row, gutter),
  );
  const columnSection = sections.find((section) => section.length >= MIN_COLUMN_ROW_FRACTION * rows.length);
  const orderedRows = columnSection && orderColumns(columnSection, gutter);
  return orderedRows && sections.flatMap((section) => (section === columnSection ? orderedRows : section));
}
