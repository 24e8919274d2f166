import type { Block } from '../blocks/build-blocks';
import { groupAdjacent } from '../grouping';
import type { PositionedPage } from '../positioned-text';
import type { TextRow } from '../rows/text-row';
import { getFraction } from '../statistics';
import { endsSentence } from '../syntax/text-patterns';
import { findCrossedOutRows } from './cross-outs';
import type { Mark } from './page-marks';
import { findFyiRanges, findPerformedRanges, findRangeIndex, type MarkedRange } from './marked-ranges';
import { isHorizontal } from './strike-through';

export interface MarkedBlock extends Block {
  isExcluded: boolean;
  /** The index of the START/END range that contains the block. */
  rangeIndex: number | undefined;
}

interface Exclusions {
  performedRanges: readonly MarkedRange[];
  fyiRanges: readonly MarkedRange[];
  crossedOutRows: ReadonlySet<TextRow>;
}

// A cross-out can stop short of the first or the last row of a sentence.
const MIN_EXCLUDED_ROW_FRACTION = 0.5;

function isInRanges(ranges: readonly MarkedRange[], row: TextRow): boolean {
  return findRangeIndex(ranges, row) !== undefined;
}

/** Returns the ranges of `marks`, unless they would exclude every speech, as a cover note or a watermark can. */
function findEffectiveRanges(marks: readonly Mark[], blocks: readonly Block[]): Omit<Exclusions, 'crossedOutRows'> {
  const speechRows = blocks.flatMap((block) => (block.label ? block.rows : []));
  const performedRanges = findPerformedRanges(marks);
  const fyiRanges = findFyiRanges(marks);
  return {
    performedRanges: speechRows.some((row) => isInRanges(performedRanges, row)) ? performedRanges : [],
    fyiRanges: speechRows.every((row) => isInRanges(fyiRanges, row)) ? [] : fyiRanges,
  };
}

function markBlock({ label, rows }: Block, { performedRanges, fyiRanges, crossedOutRows }: Exclusions): MarkedBlock {
  const rangeIndex = rows.map((row) => findRangeIndex(performedRanges, row)).find((index) => index !== undefined);
  const isOutsideRanges = performedRanges.length > 0 && rangeIndex === undefined;
  const excludedFraction = getFraction(rows, (row) => crossedOutRows.has(row) || isInRanges(fyiRanges, row));
  return { label, rows, isExcluded: isOutsideRanges || excludedFraction >= MIN_EXCLUDED_ROW_FRACTION, rangeIndex };
}

function haveSameMarking(first: MarkedBlock, second: MarkedBlock): boolean {
  return first.isExcluded === second.isExcluded && first.rangeIndex === second.rangeIndex;
}

/** Decides which blocks are performed. A mark inside a block splits it, but only where a row ends a sentence. */
export function applyMarks(
  blocks: readonly Block[],
  marks: readonly Mark[],
  pages: readonly PositionedPage[],
): MarkedBlock[] {
  if (marks.length === 0 && pages.every((page) => page.strokes.every(isHorizontal))) {
    return blocks.map(({ label, rows }) => ({ label, rows, isExcluded: false, rangeIndex: undefined }));
  }
  const allRows = new Set(blocks.flatMap((block) => (block.label ? [block.label.row, ...block.rows] : block.rows)));
  const exclusions = { ...findEffectiveRanges(marks, blocks), crossedOutRows: findCrossedOutRows([...allRows], pages) };

  return blocks.flatMap(({ label, rows }) => {
    const rowsBySentence = groupAdjacent(rows, (previousRow) => !endsSentence(previousRow.text));
    const sentences = rowsBySentence.map((sentenceRows) => markBlock({ label, rows: sentenceRows }, exclusions));
    const runs = groupAdjacent(sentences, haveSameMarking);
    return runs.map((run) => ({ ...run[0], rows: run.flatMap((sentence) => sentence.rows) }));
  });
}
