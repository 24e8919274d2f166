import { groupBy } from '../grouping';
import type { TextRow } from '../rows/text-row';
import { isFieldName } from '../syntax/reserved-names';
import { isSceneBoundary } from '../syntax/text-patterns';
import { filterRecurring, type LabelCandidate } from './label-candidates';
import { isIndentedLabel } from './label-layout';

/** Returns the labels that stand between two labels of recurring characters, in the scene of the first. */
function findReplies(labels: readonly LabelCandidate[], rows: readonly TextRow[]): Set<LabelCandidate> {
  const speakerLabels = new Set(filterRecurring(labels).filter((label) => !isFieldName(label.character)));
  const isReply = (label: LabelCandidate, index: number): boolean => {
    const previousLabel = labels[index - 1];
    const nextLabel = labels[index + 1];
    if (!previousLabel || !nextLabel || speakerLabels.has(label)) return false;
    if (!speakerLabels.has(previousLabel) || !speakerLabels.has(nextLabel)) return false;
    return !rows.slice(previousLabel.rowIndex, label.rowIndex).some((row) => isSceneBoundary(row.text));
  };
  return new Set(labels.filter(isReply));
}

/** Matches "VOCAL RANGE: ________". */
function isBlankField({ isPunctuated, speechRow }: LabelCandidate): boolean {
  return !isPunctuated && speechRow.text.includes('___');
}

/**
 * Removes the labels of form fields. A field name such as CLIENT is a character if it has several speeches,
 * a screenplay speech, or a speech in reply to another character.
 */
export function removeFields(labels: readonly LabelCandidate[], rows: readonly TextRow[]): LabelCandidate[] {
  const replies = findReplies(labels, rows);
  const fieldNames = new Set<string>();
  for (const [character, characterLabels] of groupBy(labels, (label) => label.character)) {
    const speeches = characterLabels.filter((label) => label.isPunctuated);
    const isCharacter = speeches.length > 1 || speeches.some((label) => isIndentedLabel(label) || replies.has(label));
    if (!isCharacter && isFieldName(character)) fieldNames.add(character);
  }
  return labels.filter((label) => !fieldNames.has(label.character) && !isBlankField(label));
}
