import type { Block } from '../blocks/build-blocks';
import type { PositionedPage } from '../positioned-text';
import type { TextRow } from '../rows/text-row';
import { getFraction, groupAdjacent } from '../statistics';
import { endsSentence } from '../syntax/text-patterns';
import { findCrossedOutRows } from './cross-outs';
import type { Mark } from './extract-marks';
import { findFyiRanges, findPerformedRanges, findRangeIndex } from './marked-ranges';
import { isHorizontal } from './strike-through';

export interface MarkedBlock extends Block {
  isExcluded: boolean;
  /** The index of the START/END range that contains the block. */
  rangeIndex: number | undefined;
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
  const rows = new Set(blocks.flatMap((block) => (block.label ? [block.label.row, ...block.rows] : block.rows)));
  const crossedOutRows = findCrossedOutRows([...rows], pages);
  const speechRows = blocks.flatMap((block) => (block.label ? block.rows : []));

  // Marks that would exclude every speech are a cover note or a watermark.
  const allPerformedRanges = findPerformedRanges(marks);
  const performedRanges = speechRows.some((row) => findRangeIndex(allPerformedRanges, row) !== undefined)
    ? allPerformedRanges
    : [];
  const allFyiRanges = findFyiRanges(marks);
  const fyiRanges = speechRows.some((row) => findRangeIndex(allFyiRanges, row) === undefined) ? allFyiRanges : [];

  const isRowExcluded = (row: TextRow): boolean =>
    crossedOutRows.has(row) || findRangeIndex(fyiRanges, row) !== undefined;
  const markSentence = (sentenceRows: TextRow[]): Pick<MarkedBlock, 'rows' | 'isExcluded' | 'rangeIndex'> => {
    const rangeIndex = sentenceRows
      .map((row) => findRangeIndex(performedRanges, row))
      .find((index) => index !== undefined);
    const isOutsideRanges = performedRanges.length > 0 && rangeIndex === undefined;
    return {
      rows: sentenceRows,
      rangeIndex,
      isExcluded: isOutsideRanges || getFraction(sentenceRows, isRowExcluded) >= 0.5,
    };
  };

  return blocks.flatMap(({ label, rows: blockRows }) => {
    const sentences = groupAdjacent(blockRows, (previousRow) => !endsSentence(previousRow.text)).map(markSentence);
    const runs = groupAdjacent(
      sentences,
      (previous, next) => previous.isExcluded === next.isExcluded && previous.rangeIndex === next.rangeIndex,
    );
    return runs.map((run) => ({
      label,
      rows: run.flatMap((sentence) => sentence.rows),
      isExcluded: run[0].isExcluded,
      rangeIndex: run[0].rangeIndex,
    }));
  });
}
