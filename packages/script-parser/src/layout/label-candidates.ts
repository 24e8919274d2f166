import { getRowGap, type TextRow } from '../rows/text-row';
import { groupBy } from '../statistics';
import { parseSpeakerLabels, type SpeakerLabel } from '../syntax/speaker-label';
import { endsSentence, isSceneBoundary } from '../syntax/text-patterns';
import { getSeparatedText, isLabelSetApart } from './label-style';
import type { ScriptBody } from './script-body';
import { continuesSentence, isAdjacent } from './typography';

/** A row whose text can be read as a speaker label, with its surroundings. */
export interface LabelCandidate extends SpeakerLabel {
  row: TextRow;
  rowIndex: number;
  /** Labels that are typed alike have the same format. */
  format: string;
  /** A tab or a change of style separates the label from its speech. */
  isSetApart: boolean;
  /** The row on which the speech would start. */
  speechRow: TextRow;
  /** The distance to the next row, or undefined at the end of a page. */
  gapBelow: number | undefined;
  startsParagraph: boolean;
  /** The row can be the continuation of a wrapped sentence. */
  followsOpenSentence: boolean;
  /** The paragraph contains the end of a sentence, as a speech does and a form field does not. */
  isPunctuated: boolean;
}

const MIN_WRAPPED_ROW_LENGTH = 28;
const MAX_LOOKAHEAD_ROW_COUNT = 14;
const FIELD_LABEL = /^[^:]{1,30}:/;
const SPEECH_END = /[.!?…。！？–—-]["'”’»“]?(?:$| [([])/;

/** Returns whether ordinary prose often has this format, as "Fine. Go home." does. */
export function hasWeakFormat({ separator, isUpperCase, isInline }: SpeakerLabel): boolean {
  return separator !== 'colon' && (!isUpperCase || (isInline && separator === 'none'));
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
    if (!isSameParagraph) return false;
    if (SPEECH_END.test(row.text)) return true;
    previousRow = row;
  }
  return previousRow !== rows.at(-1);
}

export function findLabelCandidates(body: ScriptBody): LabelCandidate[] {
  const { rows, typography, bracketedRows, isRecognized } = body;
  const candidates: LabelCandidate[] = [];
  rows.forEach((row, rowIndex) => {
    if (bracketedRows.has(row)) return;
    for (const label of parseSpeakerLabels(getSeparatedText(row))) {
      const speechRowIndex = label.isInline ? rowIndex : (findSpeechRowIndex(body, rowIndex) ?? rows.length);
      const speechRow = rows[speechRowIndex];
      if (!speechRow || isSceneBoundary(speechRow.text)) continue;
      const previousRow = rows[rowIndex - 1];
      const nextRow = rows[rowIndex + 1];
      const startsParagraph =
        !previousRow || !isAdjacent(previousRow, row, typography) || isSceneBoundary(previousRow.text);
      // Typed dialogue can lack its final punctuation, and in text where no row wraps, nothing continues a sentence.
      const canBeWrapped = typography.lineSpacing !== undefined || label.separator !== 'colon';
      const isSetApart = isLabelSetApart(label, row, speechRow);
      candidates.push({
        row,
        rowIndex,
        // OCR reads small capitals in any case.
        format: getFormat(label, isSetApart || (isRecognized && label.isInline)),
        isSetApart,
        speechRow,
        gapBelow: nextRow && getRowGap(row, nextRow),
        startsParagraph,
        followsOpenSentence:
          canBeWrapped &&
          !startsParagraph &&
          previousRow.text.length >= MIN_WRAPPED_ROW_LENGTH &&
          !endsSentence(previousRow.text),
        isPunctuated: isSpeechPunctuated(body, speechRowIndex),
        ...label,
      });
    }
  });
  return candidates;
}
