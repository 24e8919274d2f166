// Cover pages, cast lists and signatures have rows that look like speaker labels.
import type { TextRow } from '../rows/text-row';
import { getFraction } from '../statistics';
import { isSceneBoundary, startsInLowerCase } from '../syntax/text-patterns';
import { collectCharacters, filterRecurring, getFirstSpeechText, type LabelCandidate } from './label-candidates';
import { isIndentedLabel, type LabelLayout } from './label-layout';

const CAST_LIST_HEADING =
  /^(?:(?:the |cast of |list of )?characters|cast(?: list)?|roles|dramatis person(?:ae|æ))[:.]?$/i;
const MAX_CAST_ENTRY_ROW_COUNT = 4;
// Relative to the font size of the row below.
const MIN_TITLE_SIZE_RATIO = 1.3;

/** Removes the entries under a heading such as CHARACTERS. The list ends where a name recurs or a scene starts. */
export function removeCastList(
  candidates: readonly LabelCandidate[],
  rows: readonly TextRow[],
): readonly LabelCandidate[] {
  const firstEntry = candidates.find(({ rowIndex }) => CAST_LIST_HEADING.test(rows[rowIndex - 1]?.text ?? ''));
  if (!firstEntry) return candidates;
  const listedCharacters = new Set<string>();
  let lastRowIndex = firstEntry.rowIndex;
  for (const { character, row, rowIndex, format } of candidates.slice(candidates.indexOf(firstEntry))) {
    if (format !== firstEntry.format) continue;
    const entryRows = rows.slice(lastRowIndex, rowIndex);
    if (listedCharacters.has(character) || row.pageIndex !== firstEntry.row.pageIndex) break;
    if (entryRows.length > MAX_CAST_ENTRY_ROW_COUNT || entryRows.some(({ text }) => isSceneBoundary(text))) break;
    listedCharacters.add(character);
    lastRowIndex = rowIndex;
  }
  return candidates.filter(({ rowIndex }) => rowIndex < firstEntry.rowIndex || rowIndex > lastRowIndex);
}

export function areMostlyPunctuated(labels: readonly LabelCandidate[]): boolean {
  return getFraction(labels, (label) => label.isPunctuated) >= 0.5;
}

function isTitleSized({ row, speechRow }: LabelCandidate): boolean {
  return row.fontSize >= MIN_TITLE_SIZE_RATIO * speechRow.fontSize;
}

/**
 * Removes the names that occur once, before or after the dialogue, and are a title in large type, a signature above
 * no sentence, or the opening of a sentence, as in "Good news: they called."
 */
export function trimFrontAndBackMatter(
  labels: readonly LabelCandidate[],
  layout: LabelLayout,
): readonly LabelCandidate[] {
  const recurringLabels = new Set(filterRecurring(labels));
  const isDialogue = (label: LabelCandidate): boolean => {
    if (recurringLabels.has(label)) return true;
    const opensSentence =
      !label.isUpperCase && layout.capitalizesSpeeches && startsInLowerCase(getFirstSpeechText(label));
    return !opensSentence && !isTitleSized(label) && (label.isPunctuated || isIndentedLabel(label));
  };
  const trimmedLabels = labels.slice(labels.findIndex(isDialogue), labels.findLastIndex(isDialogue) + 1);
  return collectCharacters(trimmedLabels).size > 1 && areMostlyPunctuated(trimmedLabels) ? trimmedLabels : labels;
}
