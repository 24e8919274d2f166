import { continuesSentence, isAdjacent, isAligned } from '../layout/typography';
import { getRowGap, type TextRow } from '../rows/text-row';
import { isNarration } from '../syntax/narration';
import { endsSentence, isEmailClosing, isProductionCue, isSceneBoundary } from '../syntax/text-patterns';
import { continuesParagraph } from './paragraph-continuation';
import {
  isAtSpeechIndent,
  isCenteredOnSpeech,
  isScreenplaySpeech,
  isSpeechIndented,
  switchesToCapitals,
  switchesToItalics,
  type SpeechContext,
} from './speech-context';

/** A row, and its relation to the row above it. */
interface RowTransition {
  previousRow: TextRow;
  row: TextRow;
  /** `previousRow` belongs to the speech. */
  isAfterSpeech: boolean;
  /** No paragraph gap or page break is between the rows. */
  isSameParagraph: boolean;
}

/** Returns whether the speech goes on after a paragraph gap, a page break or a direction. */
function resumesSpeech({ previousRow, row, isAfterSpeech }: RowTransition, context: SpeechContext): boolean {
  const { section, conventions } = context;
  const hasSpeechIndent = isAtSpeechIndent(row, section);
  const isAfterPageBreak = isAfterSpeech && getRowGap(previousRow, row) === undefined;
  if (isProductionCue(row.text) || section.label.row.role === 'dualLabel') return false;
  // Facing pages have different margins.
  if (isAfterSpeech && continuesSentence(previousRow, row)) return hasSpeechIndent || isAfterPageBreak;
  if (!hasSpeechIndent) return isAfterPageBreak && !endsSentence(previousRow.text) && isCenteredOnSpeech(row, section);

  if (switchesToCapitals(row, section)) return false;
  if (isScreenplaySpeech(context)) return true;
  if (switchesToItalics(row, section) || isNarration(row.text, conventions.characters)) return false;
  if (isSpeechIndented(context) || conventions.plainParagraphType === 'speech') return true;
  return isAfterPageBreak && (!endsSentence(previousRow.text) || conventions.plainParagraphType === undefined);
}

function continuesDirection({ previousRow, row, isSameParagraph }: RowTransition, { body }: SpeechContext): boolean {
  if (!isSameParagraph || body.bracketedRows.has(previousRow) || row.isItalic !== previousRow.isItalic) return false;
  return isAligned(row.left, previousRow.left, row.fontSize) || continuesSentence(previousRow, row);
}

function belongsToSpeech(transition: RowTransition, context: SpeechContext): boolean {
  const { previousRow, row, isAfterSpeech, isSameParagraph } = transition;
  const isDirectlyBelowSpeech = isAfterSpeech && isSameParagraph;
  if (context.body.bracketedRows.has(row)) return isDirectlyBelowSpeech;
  if (isDirectlyBelowSpeech) return continuesParagraph(previousRow, row, context);
  return !continuesDirection(transition, context) && resumesSpeech(transition, context);
}

/** A character can say "Scene two." inside the indented speech of a screenplay. */
function endsScene({ row, isAfterSpeech, isSameParagraph }: RowTransition, context: SpeechContext): boolean {
  const isSpoken =
    isAfterSpeech && isSameParagraph && isScreenplaySpeech(context) && isAtSpeechIndent(row, context.section);
  return !isSpoken && isSceneBoundary(row.text);
}

function startsSignature(row: TextRow, { section, body }: SpeechContext): boolean {
  const isLastSection = section.rows.at(-1) === body.rows.at(-1);
  return isLastSection && isEmailClosing(row.text);
}

/** After action at the margin, a screenplay repeats the label before the speech goes on. */
function isActionAtMargin(row: TextRow, { section, body }: SpeechContext): boolean {
  return !body.bracketedRows.has(row) && !section.label.isInline && row.left < section.speechLeft - row.fontSize;
}

/** Returns the rows of the section that belong to its speech, including the parentheticals inside it. */
export function findSpeechRows(context: SpeechContext): Set<TextRow> {
  const { label, rows } = context.section;
  const openingRowCount = rows.indexOf(label.speechRow) + 1;
  const speechRows = new Set([...rows.slice(0, openingRowCount), label.speechRow]);

  let previousRow = label.speechRow;
  for (const row of rows.slice(openingRowCount)) {
    const transition = {
      previousRow,
      row,
      isAfterSpeech: speechRows.has(previousRow),
      isSameParagraph: isAdjacent(previousRow, row, context.body.typography),
    };
    if (endsScene(transition, context) || startsSignature(row, context)) break;
    if (belongsToSpeech(transition, context)) speechRows.add(row);
    else if (isActionAtMargin(row, context)) break;
    previousRow = row;
  }
  return speechRows;
}
