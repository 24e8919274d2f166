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
const MIN_ACTION_OVERHANG_EM = 2;
const PAGE_NUMBER = /^\d{1,3}[A-Z]?\.$/;

/** Returns whether the speech has an indent of its own, which directions at the margin do not share. */
function isSpeechIndented({ section, body }: SpeechContext): boolean {
  return section.speechLeft > body.typography.leftMargin + section.label.row.fontSize;
}

function isScreenplaySpeech(context: SpeechContext): boolean {
  const { label } = context.section;
  return label.row.role === 'dualLabel' || (isIndentedLabel(label) && isSpeechIndented(context));
}

function isCenteredOnSpeech(row: TextRow, { label }: Section): boolean {
  return isAligned(getCenterX(row), getCenterX(label.speechRow), row.fontSize);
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

/** In a screenplay that lost its indents, action is wider than the speeches, or follows a row that ended early. */
function isUnindentedAction(
  previousRow: TextRow,
  row: TextRow,
  { section, body, conventions }: SpeechContext,
): boolean {
  const { speechRight, hasSluglines, characters } = conventions;
  if (speechRight === undefined) return false;
  if (row.right > speechRight + MIN_ACTION_OVERHANG_EM * row.fontSize) return true;
  if (!hasSluglines || !endsSentence(previousRow.text) || body.bracketedRows.has(previousRow)) return false;
  return (
    !isWrappedAt(previousRow, row, speechRight - MIN_ACTION_OVERHANG_EM * row.fontSize) ||
    isNarration(row.text, characters) ||
    PAGE_NUMBER.test(row.text) ||
    (switchesToCapitals(row, section) && !/[!?]$/.test(row.text))
  );
}

/** Decides on a row directly below a row of the speech. */
function continuesParagraph(previousRow: TextRow, row: TextRow, context: SpeechContext): boolean {
  const { section, body, conventions } = context;
  const { label, speechLeft } = section;
  const { leftMargin, rightMargin, lineSpacing } = body.typography;
  const isAtSpeechIndent = isAligned(row.left, speechLeft, row.fontSize);
  if (label.row.role === 'dualLabel') return true;
  if (isScreenplaySpeech(context)) return isAtSpeechIndent || row.left > (speechLeft + leftMargin) / 2;
  if (continuesSentence(previousRow, row)) return true;
  if (isProductionCue(row.text)) return false;

  const isSentenceOpen = !endsSentence(previousRow.text);
  const isWrapped = isWrappedAt(previousRow, row, conventions.speechRight ?? rightMargin);
  if (isWrapped && isSentenceOpen) return true;
  if (switchesToItalics(row, section) || isUnindentedAction(previousRow, row, context)) return false;

  const hasWrappedRows = lineSpacing !== undefined;
  const isSetLikeSpeech = isSpeechIndented(context) || isIndentedLabel(label) || (isWrapped && hasWrappedRows);
  if (isAtSpeechIndent && isSetLikeSpeech) return true;
  if (isNarration(row.text, conventions.characters)) return false;
  if (isSentenceOpen) return true;
  // Where every speech fits on its label's row, a further row is a direction.
  if (label.isInline && !hasWrappedRows) return isWrapped || body.bracketedRows.has(previousRow) || !isAtSpeechIndent;
  return isAtSpeechIndent || isCenteredOnSpeech(row, section);
}

/** Decides on a row after a paragraph gap, a page break or a direction. */
function resumesSpeech(previousRow: TextRow, row: TextRow, isAfterSpeech: boolean, context: SpeechContext): boolean {
  const { section, conventions } = context;
  const isAtSpeechIndent = isAligned(row.left, section.speechLeft, row.fontSize);
  const isAfterPageBreak = isAfterSpeech && getRowGap(previousRow, row) === undefined;
  if (isProductionCue(row.text) || section.label.row.role === 'dualLabel') return false;
  // Facing pages have different margins.
  if (isAfterSpeech && continuesSentence(previousRow, row)) return isAtSpeechIndent || isAfterPageBreak;
  if (!isAtSpeechIndent) return isAfterPageBreak && !endsSentence(previousRow.text) && isCenteredOnSpeech(row, section);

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
    const isSpoken =
      isAfterSpeech && isInParagraph && isScreenplaySpeech(context) && isAligned(row.left, speechLeft, row.fontSize);
    if (!isSpoken && isSceneBoundary(row.text)) break;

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
