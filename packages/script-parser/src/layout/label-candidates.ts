import { groupBy } from '../grouping';
import { getRowGap, type TextRow } from '../rows/text-row';
import type { SpeakerLabel } from '../syntax/speaker-label';
import { endsSentence, isSceneBoundary, isUpperCase, startsInLowerCase } from '../syntax/text-patterns';
import { getSeparatedText, hasStyleDelimiter } from './label-style';
import type { ScriptBody } from './script-body';
import { continuesSentence, isAdjacent } from './typography';

/** A row whose text can be read as a speaker label, with its surroundings. */
export interface LabelCandidate extends SpeakerLabel {
  row: TextRow;
  rowIndex: number;
  /** Labels that are typed alike have the same format. */
  format: string;
  /** A tab or a change of style separates the label from its speech. */
  isDelimitedByStyle: boolean;
  /** The row on which the speech would start. */
  speechRow: TextRow;
  /** The distance to the next row, or undefined at the end of a page. */
  gapBelow: number | undefined;
  startsParagraph: boolean;
  /** The row is closer to the text above it than to its speech. */
  endsParagraph: boolean;
  /** The row can be the continuation of a wrapped sentence. */
  followsOpenSentence: boolean;
  /** The paragraph contains the end of a sentence, as a speech does and a form field does not. */
  isPunctuated: boolean;
}

// A shorter row ended before the right edge, even in the narrow column of a screenplay's speech.
const MIN_WRAPPED_ROW_LENGTH = 28;
const MAX_LOOKAHEAD_ROW_COUNT = 14;
const FIELD_LABEL = /^[^:]{1,30}:/;
const SPEECH_END = /[.!?…。！？–—-]["'”’»“]?(?:$| [([])/;

/** Returns whether ordinary prose often has this format, as "Fine. Go home." does. */
export function hasWeakFormat({ separator, isUpperCase, isInline }: SpeakerLabel): boolean {
  return separator !== 'colon' && (!isUpperCase || (isInline && separator === 'none'));
}

/** Returns the first row of the speech, without an inline label. */
export function getFirstSpeechText({ speechRow, isInline, endOffset }: LabelCandidate): string {
  return isInline ? speechRow.text.slice(endOffset) : speechRow.text;
}

/** Returns the candidates whose character occurs more than once. */
export function filterRecurring(candidates: readonly LabelCandidate[]): LabelCandidate[] {
  const candidatesByCharacter = groupBy(candidates, (candidate) => candidate.character);
  return candidates.filter(({ character }) => (candidatesByCharacter.get(character)?.length ?? 0) > 1);
}

export function collectCharacters(labels: readonly SpeakerLabel[]): Set<string> {
  return new Set(labels.map((label) => label.character));
}

/** With `ignoresCase`, labels in mixed case have the format of those in capitals. */
function getFormat({ separator, isInline, isUpperCase }: SpeakerLabel, ignoresCase: boolean): string {
  if (separator === 'colon') return separator;
  const letterCase = isUpperCase || ignoresCase ? 'upper' : 'mixed';
  if (!isInline) return `standalone ${separator} ${letterCase}`;
  // A long name narrows the tab after it to a space.
  return `inline ${separator === 'none' ? 'tab' : separator} ${letterCase}`;
}

function findSpeechRowIndex({ rows, bracketedRows }: ScriptBody, labelIndex: number): number | undefined {
  const followingRows = rows.slice(labelIndex + 1, labelIndex + MAX_LOOKAHEAD_ROW_COUNT);
  const offset = followingRows.findIndex((row) => !bracketedRows.has(row));
  return offset < 0 ? undefined : labelIndex + 1 + offset;
}

function isSpeechPunctuated({ rows, typography }: ScriptBody, speechRowIndex: number): boolean {
  let previousRow: TextRow | undefined;
  for (const row of rows.slice(speechRowIndex, speechRowIndex + MAX_LOOKAHEAD_ROW_COUNT)) {
    const isSameParagraph =
      !previousRow ||
      continuesSentence(previousRow, row) ||
      (isAdjacent(previousRow, row, typography) && !FIELD_LABEL.test(row.text));
    if (!isSameParagraph || (previousRow && isSceneBoundary(row.text))) return false;
    if (SPEECH_END.test(row.text)) return true;
    previousRow = row;
  }
  // No form field is longer than the lookahead.
  return previousRow !== rows.at(-1);
}

/** Returns whether `label` can be the continuation of a sentence that wraps at the end of `previousRow`. */
function canContinueSentence(
  label: SpeakerLabel,
  previousRow: TextRow,
  nextRow: TextRow | undefined,
  body: ScriptBody,
): boolean {
  // Typed dialogue can lack its final punctuation, and in text where no row wraps, nothing continues a sentence.
  if (body.typography.lineSpacing === undefined && label.separator === 'colon') return false;
  if (previousRow.text.length < MIN_WRAPPED_ROW_LENGTH || endsSentence(previousRow.text)) return false;
  // A sentence in mixed case does not end with a name in capitals and no period.
  const isBareName = label.isUpperCase && !label.isInline && label.separator === 'none';
  return !isBareName || isUpperCase(previousRow.text) || startsInLowerCase(nextRow?.text ?? '');
}

/** Returns undefined if no speech follows `label`. */
function createCandidate(
  label: SpeakerLabel,
  row: TextRow,
  rowIndex: number,
  body: ScriptBody,
): LabelCandidate | undefined {
  const { rows, typography, isRecognized } = body;
  const speechRowIndex = label.isInline ? rowIndex : (findSpeechRowIndex(body, rowIndex) ?? rows.length);
  const speechRow = rows[speechRowIndex];
  if (!speechRow || isSceneBoundary(speechRow.text)) return undefined;

  const previousRow = rows[rowIndex - 1];
  const nextRow = rows[rowIndex + 1];
  const startsParagraph =
    !previousRow || !isAdjacent(previousRow, row, typography) || isSceneBoundary(previousRow.text);
  const gapBelow = nextRow && getRowGap(row, nextRow);
  const precedesParagraphGap = nextRow !== undefined && gapBelow !== undefined && !isAdjacent(row, nextRow, typography);
  const isDelimitedByStyle = hasStyleDelimiter(label, row, speechRow);
  return {
    row,
    rowIndex,
    // OCR reads small capitals in any case.
    format: getFormat(label, isDelimitedByStyle || (isRecognized && label.isInline)),
    isDelimitedByStyle,
    speechRow,
    gapBelow,
    startsParagraph,
    endsParagraph: !label.isInline && !startsParagraph && precedesParagraphGap,
    followsOpenSentence: !startsParagraph && canContinueSentence(label, previousRow, nextRow, body),
    isPunctuated: isSpeechPunctuated(body, speechRowIndex),
    ...label,
  };
}

/** Returns a candidate for each label that `parseLabels` reads in the text of a row. */
export function findLabelCandidates(body: ScriptBody, parseLabels: (text: string) => SpeakerLabel[]): LabelCandidate[] {
  const candidates: LabelCandidate[] = [];
  body.rows.forEach((row, rowIndex) => {
    if (body.bracketedRows.has(row)) return;
    for (const label of parseLabels(getSeparatedText(row))) {
      const candidate = createCandidate(label, row, rowIndex, body);
      if (candidate) candidates.push(candidate);
    }
  });
  return candidates;
}
