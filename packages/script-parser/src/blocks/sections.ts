import { listTabStops } from '../columns/gutter';
import type { LabelCandidate } from '../layout/label-candidates';
import type { ScriptBody } from '../layout/script-body';
import { continuesSentence } from '../layout/typography';
import type { TextRow } from '../rows/text-row';
import { findMode } from '../statistics';

/** A speaker label and everything up to the next one. */
export interface Section {
  label: LabelCandidate;
  /** The rows after the label's row. */
  rows: readonly TextRow[];
  /** The x coordinate at which the rows of the speech start. */
  speechLeft: number;
}

const INDENT_WINDOW_WIDTH = 4;

/** Returns where the speech starts on the row of an inline label, if a tab sets it apart. */
function findTabbedSpeechLeft({ row, endOffset }: LabelCandidate): number | undefined {
  if (row.text[endOffset - 1] !== '\t') return undefined;
  return listTabStops(row)[row.text.slice(0, endOffset).split('\t').length - 2];
}

export function splitSections({ rows }: ScriptBody, labels: readonly LabelCandidate[]): Section[] {
  const wrappedRowLefts = labels.flatMap(({ isInline, row, rowIndex }) => {
    const nextRow = rows[rowIndex + 1];
    return isInline && nextRow && continuesSentence(row, nextRow) ? [nextRow.left] : [];
  });
  const wrappedRowLeft = findMode(wrappedRowLefts, INDENT_WINDOW_WIDTH);

  return labels.map((label, labelIndex) => ({
    label,
    rows: rows.slice(label.rowIndex + 1, labels[labelIndex + 1]?.rowIndex),
    speechLeft: label.isInline
      ? (wrappedRowLeft ?? findTabbedSpeechLeft(label) ?? label.row.left)
      : label.speechRow.left,
  }));
}
