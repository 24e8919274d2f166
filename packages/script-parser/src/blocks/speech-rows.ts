import { isIndentedLabel } from '../layout/label-layout';
import type { ScriptBody } from '../layout/script-body';
import { continuesSentence, isAdjacent, isAligned } from '../layout/typography';
import { getCenterX } from '../positioned-text';
import { getRowGap, type TextRow } from '../rows/text-row';
import { endsSentence, isProductionCue, isSceneBoundary, isUpperCase } from '../syntax/text-patterns';
import { isNarration, type Conventions } from './conventions';
import type { Section } from './sections';

interface SpeechContext {
  section: Section;
  body: ScriptBody;
  conventions: Conventions;
}

// A row of action must exceed the width of the speeches by this much to be told from them.
const MIN_ACTION_OVERHANG_EM = 3;

/** Returns whether the speech has an indent of its own, which directions at the margin do not share. */
function isSpeechIndented({ section, body }: SpeechContext): boolean {
  return section.speechLeft > body.typography.leftMargin + section.label.row.fontSize;
}

function isScreenplaySpeech(context: SpeechContext): boolean {
  const { label } = context.section;
  return label.row.role === 'dualLabel' || (isIndentedLabel(label) && isSpeechIndented(context));
}

function switchesToItalics(row: TextRow, { label }: Section): boolean {
  return row.isItalic && !label.speechRow.spans.at(-1)?.style.isItalic;
}

function switchesToCapitals(row: TextRow, { label }: Section): boolean {
  return isUpperCase(row.text) && !isUpperCase(label.speechRow.text.slice(label.isInline ? label.endOffset : 0));
}

/** Returns whether the first word of `row` would not have fitted on `previousRow`. */
function isWrappedAt(previousRow: TextRow, row: TextRow, rightEdge: number): boolean {
  const characterWidth = (row.right - row.left) / row.text.length;
  const firstWordLength = row.text.search(/\s|$/);
  return previousRow.right + (firstWordLength + 2) * characterWidth > rightEdge;
}

/** Decides on a row directly below a row of the speech. */
function continuesParagraph(previousRow: TextRow, row: TextRow, context: SpeechContext): boolean {
  const { section, body, conventions } = context;
  const { label, speechLeft } = section;
  const isAtSpeechIndent = isAligned(row.left, speechLeft, row.fontSize);
  if (isScreenplaySpeech(context))
    return (
      row.left > (speechLeft + body.typography.leftMargin) / 2 || isAtSpeechIndent || label.row.role === 'dualLabel'
    );
  if (continuesSentence(previousRow, row)) return true;
  if (isProductionCue(row.text)) return false;

  const { lineSpacing, rightMargin } = body.typography;
  const isWrapped = isWrappedAt(previousRow, row, conventions.speechRight ?? rightMargin);
  if (isWrapped && !endsSentence(previousRow.text)) return true;
  if (switchesToItalics(row, section)) return false;
  if (row.right > (conventions.speechRight ?? Infinity) + MIN_ACTION_OVERHANG_EM * row.fontSize) return false;
  if (
    isAtSpeechIndent &&
    (isSpeechIndented(context) || isIndentedLabel(label) || (isWrapped && lineSpacing !== undefined))
  )
    return true;
  if (isNarration(row.text, conventions.characters)) return false;
  // Where every speech fits on its label's row, a further row is a direction.
  if (label.isInline && lineSpacing === undefined)
    return isWrapped || !endsSentence(previousRow.text) || body.bracketedRows.has(previousRow) || !isAtSpeechIndent;
  return (
    isAtSpeechIndent ||
    !endsSentence(previousRow.text) ||
    isAligned(getCenterX(row), getCenterX(label.speechRow), row.fontSize)
  );
}

/** Decides on a row after a paragraph gap, a page break or a direction. */
function resumesSpeech(previousRow: TextRow, row: TextRow, isAfterSpeech: boolean, context: SpeechContext): boolean {
  const { section, conventions } = context;
  const isAtSpeechIndent = isAligned(row.left, section.speechLeft, row.fontSize);
  const isAfterPageBreak = isAfterSpeech && getRowGap(previousRow, row) === undefined;
  if (isProductionCue(row.text) || section.label.row.role === 'dualLabel') return false;
  // Facing pages have different margins, and centered rows have no common indent.
  if (isAfterSpeech && continuesSentence(previousRow, row)) return isAtSpeechIndent || isAfterPageBreak;
  if (!isAtSpeechIndent) return false;

  if (switchesToCapitals(row, section)) return false;
  if (isScreenplaySpeech(context)) return true;
  if (switchesToItalics(row, section) || isNarration(row.text, conventions.characters)) return false;
  if (isSpeechIndented(context) || conventions.plainParagraphType === 'speech') return true;
  return isAfterPageBreak && (!endsSentence(previousRow.text) || conventions.plainParagraphType === undefined);
}

/** Returns the rows of `section` that belong to its speech, including the parentheticals inside it. */
export function findSpeechRows(section: Section, body: ScriptBody, conventions: Conventions): Set<TextRow> {
  const context = { section, body, conventions };
  const { label, rows, speechLeft } = section;
  const openingRowCount = rows.indexOf(label.speechRow) + 1;
  const speechRows = new Set([...rows.slice(0, openingRowCount), label.speechRow]);

  let previousRow = label.speechRow;
  for (const row of rows.slice(openingRowCount)) {
    const isAfterSpeech = speechRows.has(previousRow);
    const isInParagraph = isAdjacent(previousRow, row, body.typography);
    if (isSceneBoundary(row.text) && !(isAfterSpeech && isInParagraph && isScreenplaySpeech(context))) break;

    if (body.bracketedRows.has(row)) {
      if (isAfterSpeech && isInParagraph) speechRows.add(row);
    } else if (isAfterSpeech && isInParagraph) {
      if (continuesParagraph(previousRow, row, context)) speechRows.add(row);
    } else {
      const continuesDirection =
        isInParagraph &&
        !body.bracketedRows.has(previousRow) &&
        (isAligned(row.left, previousRow.left, row.fontSize) || continuesSentence(previousRow, row)) &&
        row.isItalic === previousRow.isItalic;
      if (!continuesDirection && resumesSpeech(previousRow, row, isAfterSpeech, context)) speechRows.add(row);
    }

    // After action at the margin, a screenplay repeats the label before the speech goes on.
    if (!speechRows.has(row) && !body.bracketedRows.has(row) && !label.isInline && row.left < speechLeft - row.fontSize)
      break;
    previousRow = row;
  }
  return speechRows;
}
