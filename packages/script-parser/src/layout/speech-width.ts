// Text that is copied out of a PDF loses its indents and blank rows, but keeps the width at which its speeches wrap.
import type { TextRow } from '../rows/text-row';
import { findQuantile, getFraction } from '../statistics';
import { isConversational } from '../syntax/text-patterns';
import { filterRecurring, type LabelCandidate } from './label-candidates';
import { continuesSentence } from './typography';

const MAX_DELIMITED_LABEL_FRACTION = 0.5;
// A quantile, because a few of the labels can be headings above action.
const SPEECH_RIGHT_QUANTILE = 0.98;
/** The rows of a sample can all end this much before the right edge of their column. */
export const SPEECH_RIGHT_TOLERANCE_EM = 2;

/** Returns the x coordinate at which speeches wrap, or undefined if none does or the text has kept its paragraphs. */
export function inferSpeechRight(labels: readonly LabelCandidate[], rows: readonly TextRow[]): number | undefined {
  const delimitedFraction = getFraction(labels, (label) => label.startsParagraph || label.isInline);
  if (delimitedFraction > MAX_DELIMITED_LABEL_FRACTION) return undefined;
  const hasWrappedSpeech = labels.some(({ speechRow, rowIndex }) => {
    const secondRow = rows[rows.indexOf(speechRow, rowIndex) + 1];
    return secondRow !== undefined && continuesSentence(speechRow, secondRow);
  });
  return hasWrappedSpeech ? findQuantile(labels, SPEECH_RIGHT_QUANTILE, (label) => label.speechRow.right) : undefined;
}

export function isWiderThanSpeech(row: TextRow, speechRight: number): boolean {
  return row.right > speechRight + SPEECH_RIGHT_TOLERANCE_EM * row.fontSize;
}

/** Removes headings such as "DOWN THE HALL": names that occur once, in or above a row of action. */
export function removeShotHeadings(
  labels: readonly LabelCandidate[],
  rows: readonly TextRow[],
): readonly LabelCandidate[] {
  const recurringLabels = new Set(filterRecurring(labels));
  const speechRight = inferSpeechRight([...recurringLabels], rows);
  if (speechRight === undefined) return labels;
  const isAction = (row: TextRow): boolean => isWiderThanSpeech(row, speechRight) && !isConversational(row.text);
  return labels.filter((label) => recurringLabels.has(label) || ![label.row, label.speechRow].some(isAction));
}
