import { isIndentedLabel } from '../layout/label-layout';
import { isWiderThanSpeech, SPEECH_RIGHT_TOLERANCE_EM } from '../layout/speech-width';
import { continuesSentence } from '../layout/typography';
import type { TextRow } from '../rows/text-row';
import { isNarration, mentionsCharacter } from '../syntax/narration';
import { endsSentence, isConversational, isProductionCue, startsInLowerCase } from '../syntax/text-patterns';
import {
  isAtSpeechIndent,
  isCenteredOnSpeech,
  isScreenplaySpeech,
  isSpeechIndented,
  switchesToCapitals,
  switchesToItalics,
  type SpeechContext,
} from './speech-context';

/** A page number, alone or after a title: "12.", "THE KEY - Blue Draft 12." */
const PAGE_HEADER = /^(?:(?:[^\p{Ll}\s]\S* ){2,10})?\d{1,3}[A-Z]?\.?$/u;
// The space before a word, and one character for the error of estimating its width.
const WORD_PADDING_LENGTH = 2;

/** Returns whether the first word of `row` would not have fitted on `previousRow`. */
function isWrappedAt(previousRow: TextRow, row: TextRow, rightEdge: number): boolean {
  const characterWidth = (row.right - row.left) / row.text.length;
  const firstWordLength = row.text.search(/\s|$/);
  return previousRow.right + (firstWordLength + WORD_PADDING_LENGTH) * characterWidth > rightEdge;
}

/** Without indents, action is wider than the speeches, or starts a paragraph and is not conversational. */
function isUnindentedAction(
  previousRow: TextRow,
  row: TextRow,
  { section, body, conventions }: SpeechContext,
): boolean {
  const { speechRight, hasSluglines, characters } = conventions;
  if (speechRight === undefined) return false;
  if (isWiderThanSpeech(row, speechRight)) return true;
  if (!endsSentence(previousRow.text) || body.bracketedRows.has(previousRow)) return false;
  if (PAGE_HEADER.test(row.text)) return true;
  if (isConversational(row.text) || startsInLowerCase(row.text)) return false;

  const startsParagraph = !isWrappedAt(previousRow, row, speechRight - SPEECH_RIGHT_TOLERANCE_EM * row.fontSize);
  // A speech of a play can have several paragraphs, or be in verse.
  if (!hasSluglines) return startsParagraph && mentionsCharacter(row.text, characters);
  return startsParagraph || isNarration(row.text, characters) || switchesToCapitals(row, section);
}

/** Returns whether `row`, which is directly below a row of the speech, belongs to the speech. */
export function continuesParagraph(previousRow: TextRow, row: TextRow, context: SpeechContext): boolean {
  const { section, body, conventions } = context;
  const { label, speechLeft } = section;
  const { leftMargin, rightMargin, lineSpacing } = body.typography;
  const hasSpeechIndent = isAtSpeechIndent(row, section);
  if (label.row.role === 'dualLabel') return true;
  if (isScreenplaySpeech(context)) return hasSpeechIndent || row.left > (speechLeft + leftMargin) / 2;
  if (continuesSentence(previousRow, row)) return true;
  if (isProductionCue(row.text)) return false;

  const isSentenceOpen = !endsSentence(previousRow.text);
  const isWrapped = isWrappedAt(previousRow, row, conventions.speechRight ?? rightMargin);
  if (isWrapped && isSentenceOpen) return true;
  if (switchesToItalics(row, section) || isUnindentedAction(previousRow, row, context)) return false;

  const hasWrappedRows = lineSpacing !== undefined;
  const hasSpeechLayout = isSpeechIndented(context) || isIndentedLabel(label) || (isWrapped && hasWrappedRows);
  if (hasSpeechIndent && hasSpeechLayout) return true;
  if (isNarration(row.text, conventions.characters)) return false;
  if (isSentenceOpen) return true;
  // Where every speech fits on its label's row, a further row is a direction.
  if (label.isInline && !hasWrappedRows) return isWrapped || body.bracketedRows.has(previousRow) || !hasSpeechIndent;
  return hasSpeechIndent || isCenteredOnSpeech(row, section);
}
