// Cover pages, cast lists and signatures have rows that look like speaker labels.
import type { TextRow } from '../rows/text-row';
import { getFraction, groupBy } from '../statistics';
import { isFieldName } from '../syntax/reserved-names';
import { isSceneBoundary } from '../syntax/text-patterns';
import { collectCharacters, filterRecurring, type LabelCandidate } from './label-candidates';
import { isIndentedLabel } from './label-layout';

const CAST_LIST_HEADING =
  /^(?:(?:the |cast of |list of )?characters|cast(?: list)?|roles|dramatis person(?:ae|æ))[:.]?$/i;
const MAX_CAST_ENTRY_ROW_COUNT = 4;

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

/** Removes the labels of form fields. A field name is a character if it has a screenplay speech or several speeches. */
export function removeFields(labels: readonly LabelCandidate[]): LabelCandidate[] {
  const fieldNames = new Set<string>();
  for (const [character, group] of groupBy(labels, (label) => label.character)) {
    const speeches = group.filter((label) => label.isPunctuated);
    if (isFieldName(character) && speeches.length < 2 && !speeches.some(isIndentedLabel)) fieldNames.add(character);
  }
  return labels.filter(
    (label) => !fieldNames.has(label.character) && (label.isPunctuated || !label.speechRow.text.includes('___')),
  );
}

export function areMostlyPunctuated(labels: readonly LabelCandidate[]): boolean {
  return getFraction(labels, (label) => label.isPunctuated) >= 0.5;
}

/** Removes titles and signatures: unpunctuated text under a name that occurs once, before or after the dialogue. */
export function trimFrontAndBackMatter(labels: readonly LabelCandidate[]): readonly LabelCandidate[] {
  const recurringLabels = new Set(filterRecurring(labels));
  const isDialogue = (label: LabelCandidate): boolean =>
    label.isPunctuated || recurringLabels.has(label) || isIndentedLabel(label);
  const trimmedLabels = labels.slice(labels.findIndex(isDialogue), labels.findLastIndex(isDialogue) + 1);
  return collectCharacters(trimmedLabels).size > 1 && areMostlyPunctuated(trimmedLabels) ? trimmedLabels : labels;
}
