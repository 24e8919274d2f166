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

/**
 * Removes the labels of form fields. A field name such as CLIENT is a character if it has several speeches,
 * a screenplay speech, or a speech in reply to another character.
 */
export function removeFields(labels: readonly LabelCandidate[], rows: readonly TextRow[]): LabelCandidate[] {
  const speakerLabels = new Set(filterRecurring(labels).filter((label) => !isFieldName(label.character)));
  const replies = new Set(
    labels.filter((label, index) => {
      const previousLabel = labels[index - 1];
      const nextLabel = labels[index + 1];
      if (!previousLabel || !nextLabel || !speakerLabels.has(previousLabel) || !speakerLabels.has(nextLabel))
        return false;
      return (
        !speakerLabels.has(label) &&
        !rows.slice(previousLabel.rowIndex, label.rowIndex).some((row) => isSceneBoundary(row.text))
      );
    }),
  );
  const fieldNames = new Set<string>();
  for (const [character, group] of groupBy(labels, (label) => label.character)) {
    const speeches = group.filter((label) => label.isPunctuated);
    const speaks = speeches.length > 1 || speeches.some((label) => isIndentedLabel(label) || replies.has(label));
    if (!speaks && isFieldName(character)) fieldNames.add(character);
  }
  return labels.filter(
    (label) => !fieldNames.has(label.character) && (label.isPunctuated || !label.speechRow.text.includes('___')),
  );
}

export function areMostlyPunctuated(labels: readonly LabelCandidate[]): boolean {
  return getFraction(labels, (label) => label.isPunctuated) >= 0.5;
}

function isTitleSized({ row, speechRow }: LabelCandidate): boolean {
  return row.fontSize >= MIN_TITLE_SIZE_RATIO * speechRow.fontSize;
}

/** Removes titles and signatures: names that occur once, before or after the dialogue, in large type or above no sentence. */
export function trimFrontAndBackMatter(labels: readonly LabelCandidate[]): readonly LabelCandidate[] {
  const recurringLabels = new Set(filterRecurring(labels));
  const isDialogue = (label: LabelCandidate): boolean =>
    recurringLabels.has(label) || (!isTitleSized(label) && (label.isPunctuated || isIndentedLabel(label)));
  const trimmedLabels = labels.slice(labels.findIndex(isDialogue), labels.findLastIndex(isDialogue) + 1);
  return collectCharacters(trimmedLabels).size > 1 && areMostlyPunctuated(trimmedLabels) ? trimmedLabels : labels;
}
