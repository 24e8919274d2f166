import { groupAdjacent } from '../grouping';
import type { LabelCandidate } from '../layout/label-candidates';
import type { ScriptBody } from '../layout/script-body';
import { continuesSentence, isAdjacent } from '../layout/typography';
import { isSingleSpaced, type TextRow } from '../rows/text-row';
import { endsSentence, isProductionCue, isSceneBoundary } from '../syntax/text-patterns';
import { inferConventions } from './conventions';
import { splitSections } from './sections';
import { findSpeechRows } from './speech-rows';

export type BlockLabel = Pick<LabelCandidate, 'character' | 'direction' | 'row' | 'endOffset' | 'isInline'>;

/** A speech, or without a `label` a paragraph of directions. */
export interface Block {
  label: BlockLabel | undefined;
  /** Includes the label's row only if the speech starts on it. */
  rows: TextRow[];
}

/** Returns the label of each row that belongs to a speech. */
export function attributeRows(body: ScriptBody, labels: readonly LabelCandidate[]): Map<TextRow, BlockLabel> {
  const sections = splitSections(body, labels);
  const conventions = inferConventions(sections, body);
  const labelsByRow = new Map<TextRow, BlockLabel>();
  for (const section of sections) {
    labelsByRow.set(section.label.row, section.label);
    for (const row of findSpeechRows({ section, body, conventions })) labelsByRow.set(row, section.label);
  }
  return labelsByRow;
}

function isSameParagraph(previousRow: TextRow, row: TextRow, { typography }: ScriptBody): boolean {
  if (previousRow.role !== row.role || isSceneBoundary(previousRow.text)) return false;
  if (continuesSentence(previousRow, row)) return true;
  if (isSceneBoundary(row.text) || isProductionCue(row.text)) return false;
  return isAdjacent(previousRow, row, typography) && isSingleSpaced(previousRow, row);
}

/** Moves each side note that interrupts a sentence of a speech to the end of that sentence. */
function deferSideNotes(rows: readonly TextRow[], labelsByRow: ReadonlyMap<TextRow, BlockLabel>): TextRow[] {
  const isSameSentence = (previousRow: TextRow | undefined, row: TextRow): boolean =>
    previousRow !== undefined &&
    labelsByRow.has(row) &&
    labelsByRow.get(row) === labelsByRow.get(previousRow) &&
    !endsSentence(previousRow.text);

  const orderedRows: TextRow[] = [];
  const pendingSideNotes: TextRow[] = [];
  for (const row of rows) {
    if (row.role === 'sideNote') {
      pendingSideNotes.push(row);
      continue;
    }
    if (pendingSideNotes.length > 0 && !isSameSentence(orderedRows.at(-1), row)) {
      for (const sideNote of pendingSideNotes.splice(0)) orderedRows.push(sideNote);
    }
    orderedRows.push(row);
  }
  return orderedRows.concat(pendingSideNotes);
}

/** Groups `rows` into speeches and paragraphs of directions. Every row but a standalone label is in one block. */
export function buildBlocks(
  rows: readonly TextRow[],
  labelsByRow: ReadonlyMap<TextRow, BlockLabel>,
  body: ScriptBody,
): Block[] {
  const isSameBlock = (previousRow: TextRow, row: TextRow): boolean => {
    const label = labelsByRow.get(row);
    return label === labelsByRow.get(previousRow) && (label !== undefined || isSameParagraph(previousRow, row, body));
  };
  const isStandaloneLabel = (row: TextRow): boolean => {
    const label = labelsByRow.get(row);
    return label?.row === row && !label.isInline;
  };
  const textRows = deferSideNotes(rows, labelsByRow).filter((row) => !isStandaloneLabel(row));
  return groupAdjacent(textRows, isSameBlock).map((blockRows) => ({
    label: labelsByRow.get(blockRows[0]),
    rows: blockRows,
  }));
}
