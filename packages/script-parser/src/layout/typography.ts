import { getRowGap, isSingleSpaced, type TextRow } from '../rows/text-row';
import { findMedian, findMode, findQuantile, getFraction } from '../statistics';
import { endsSentence, startsInLowerCase } from '../syntax/text-patterns';

/** Measurements of a document that do not depend on what its rows mean. Lengths are in points. */
export interface Typography {
  leftMargin: number;
  rightMargin: number;
  /** The baseline distance inside a paragraph, or undefined if no sentence wraps. */
  lineSpacing: number | undefined;
  /** Justified text is hyphenated automatically. */
  isJustified: boolean;
}

// Relative to the line spacing.
const MIN_PARAGRAPH_GAP_RATIO = 1.28;
// Scans and optical margins shift a row by less than this.
const ALIGNMENT_TOLERANCE_EM = 0.75;
// Text is justified if enough of its wrapped rows end within JUSTIFICATION_TOLERANCE points of each other.
const MIN_JUSTIFIED_ROW_COUNT = 3;
const MIN_JUSTIFIED_ROW_FRACTION = 0.7;
const JUSTIFICATION_TOLERANCE = 2;
// The margins are quantiles, because a few rows can extend past them.
const LEFT_MARGIN_QUANTILE = 0.03;
const RIGHT_MARGIN_QUANTILE = 0.98;

/** Returns whether a sentence runs from `previousRow` into `row`. */
export function continuesSentence(previousRow: TextRow, row: TextRow): boolean {
  return startsInLowerCase(row.text) && !endsSentence(previousRow.text);
}

export function isAligned(x: number, expectedX: number | undefined, fontSize: number): boolean {
  return expectedX !== undefined && Math.abs(x - expectedX) <= ALIGNMENT_TOLERANCE_EM * fontSize;
}

/** Returns whether `row` is directly below `previousRow`, with no paragraph gap or page break between them. */
export function isAdjacent(previousRow: TextRow, row: TextRow, { lineSpacing }: Typography): boolean {
  if (lineSpacing === undefined) return isSingleSpaced(previousRow, row);
  return (getRowGap(previousRow, row) ?? Infinity) < MIN_PARAGRAPH_GAP_RATIO * lineSpacing;
}

export function measureTypography(rows: readonly TextRow[]): Typography {
  const wrapGaps: number[] = [];
  const wrapRights: number[] = [];
  let previousRow: TextRow | undefined;
  for (const row of rows) {
    const gap = getRowGap(previousRow, row);
    if (previousRow && gap !== undefined && continuesSentence(previousRow, row)) {
      wrapGaps.push(gap);
      wrapRights.push(previousRow.right);
    }
    previousRow = row;
  }
  const commonRight = findMode(wrapRights, JUSTIFICATION_TOLERANCE) ?? 0;
  const justifiedFraction = getFraction(
    wrapRights,
    (right) => Math.abs(right - commonRight) <= JUSTIFICATION_TOLERANCE,
  );
  return {
    leftMargin: findQuantile(rows, LEFT_MARGIN_QUANTILE, (row) => row.left) ?? 0,
    rightMargin: findQuantile(rows, RIGHT_MARGIN_QUANTILE, (row) => row.right) ?? 0,
    lineSpacing: findMedian(wrapGaps),
    isJustified: wrapRights.length >= MIN_JUSTIFIED_ROW_COUNT && justifiedFraction >= MIN_JUSTIFIED_ROW_FRACTION,
  };
}
