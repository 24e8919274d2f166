// Forms, notices and cover pages also have rows such as "DATE: Friday". These rules tell them from dialogue.
import { getFraction, groupBy, sumBy } from '../statistics';
import { isFieldName } from '../syntax/reserved-names';
import { collectCharacters, filterRecurring, hasWeakFormat, type LabelCandidate } from './label-candidates';
import { isIndentedLabel } from './label-layout';

const MIN_RECURRING_FRACTION = 0.5;
// A longer list of names that never recur is a cast list or a set of section headings.
const MAX_SHORT_EXCHANGE_LABEL_COUNT = 4;
const MIN_PUNCTUATED_FRACTION = 0.5;

/** Scores how much `candidates` of one format look like the document's speaker labels. */
export function scoreFormat(candidates: readonly LabelCandidate[]): number {
  const getWeight = (candidate: LabelCandidate): number =>
    (hasWeakFormat(candidate) ? 1 : 3) * (isIndentedLabel(candidate) || candidate.separator === 'colon' ? 2 : 1);
  return sumBy(candidates, getWeight) + 4 * sumBy(filterRecurring(candidates), getWeight);
}

/** Removes the labels of form fields. A field name is a character if it speaks several sentences. */
export function removeFields(labels: readonly LabelCandidate[]): LabelCandidate[] {
  const fields = [...groupBy(labels, (label) => label.character)]
    .filter(([character]) => isFieldName(character))
    .filter(([, group]) => !group.some((label) => isIndentedLabel(label) && label.isPunctuated))
    .filter(([, group]) => group.filter((label) => label.isPunctuated).length < 2);
  const fieldNames = new Set(fields.map(([character]) => character));
  return labels.filter(
    (label) =>
      !fieldNames.has(label.character) &&
      !/^[_\s]{3}/.test(label.speechRow.text.slice(label.isInline ? label.endOffset : 0)),
  );
}

/** Removes titles and signatures: unpunctuated text under a name that occurs once, before or after the dialogue. */
export function trimFrontAndBackMatter(labels: readonly LabelCandidate[]): readonly LabelCandidate[] {
  if (getFraction(labels, (label) => label.isPunctuated) < MIN_PUNCTUATED_FRACTION) return labels;
  const recurringLabels = new Set(filterRecurring(labels));
  const isDialogue = (label: LabelCandidate): boolean =>
    label.isPunctuated || recurringLabels.has(label) || isIndentedLabel(label);
  const trimmedLabels = labels.slice(labels.findIndex(isDialogue), labels.findLastIndex(isDialogue) + 1);
  return collectCharacters(trimmedLabels).size > 1 ? trimmedLabels : labels;
}

/** Returns whether several characters take turns. */
export function isConversation(labels: readonly LabelCandidate[]): boolean {
  const recurringLabels = filterRecurring(labels);
  return (
    collectCharacters(recurringLabels).size >= 2 && recurringLabels.length >= MIN_RECURRING_FRACTION * labels.length
  );
}

/** Returns whether `labels`, which are too few to be a conversation, are a short scene or a monologue. */
export function isShortScene(
  labels: readonly LabelCandidate[],
  fieldCount: number,
  hasScriptElements: boolean,
): boolean {
  if (labels.length === 0) return false;
  const isPunctuated = getFraction(labels, (label) => label.isPunctuated) >= MIN_PUNCTUATED_FRACTION;
  const hasRecurringCharacter = filterRecurring(labels).length >= 0.4 * labels.length;
  if (labels.every(hasWeakFormat)) return isPunctuated && hasRecurringCharacter && labels.length > 2;
  if (hasRecurringCharacter || hasScriptElements || labels.every(isIndentedLabel))
    return isPunctuated || fieldCount === 0;
  if (fieldCount >= labels.length || labels.length > MAX_SHORT_EXCHANGE_LABEL_COUNT) return false;
  return isPunctuated ? fieldCount <= 1 : fieldCount === 0 && labels.length > 1 && labels[0]?.rowIndex === 0;
}
