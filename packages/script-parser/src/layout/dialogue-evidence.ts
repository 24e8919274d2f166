// Forms and notices also have rows such as "DATE: Friday". These rules tell them from dialogue.
import { getFraction, sumBy } from '../statistics';
import { isFieldName } from '../syntax/reserved-names';
import { isConversational } from '../syntax/text-patterns';
import { areMostlyPunctuated } from './front-matter';
import { collectCharacters, filterRecurring, hasWeakFormat, type LabelCandidate } from './label-candidates';
import { isIndentedLabel } from './label-layout';

// In a conversation, these fractions of the labels name a character that recurs, and precede a sentence.
const MIN_RECURRING_FRACTION = 0.4;
const MIN_SPEECH_FRACTION = 0.25;
// A longer list of names that never recur is a cast list or a set of section headings.
const MAX_SHORT_EXCHANGE_LABEL_COUNT = 4;
const WEIGHTS = { strongFormat: 3, indentOrColon: 2, recurrence: 4 };

/** Scores how much `labels` of one format look like the document's speaker labels. */
export function scoreFormat(labels: readonly LabelCandidate[]): number {
  const getWeight = (label: LabelCandidate): number =>
    (hasWeakFormat(label) ? 1 : WEIGHTS.strongFormat) *
    (isIndentedLabel(label) || label.separator === 'colon' ? WEIGHTS.indentOrColon : 1);
  return sumBy(labels, getWeight) + WEIGHTS.recurrence * sumBy(filterRecurring(labels), getWeight);
}

function countRecurringCharacters(labels: readonly LabelCandidate[]): number {
  const recurringLabels = filterRecurring(labels);
  if (recurringLabels.length < MIN_RECURRING_FRACTION * labels.length) return 0;
  return [...collectCharacters(recurringLabels)].filter((character) => !isFieldName(character)).length;
}

/** Returns whether several characters take turns. The cells of a schedule recur too, but they hold no sentences. */
export function isConversation(labels: readonly LabelCandidate[]): boolean {
  return (
    countRecurringCharacters(labels) >= 2 &&
    getFraction(labels, (label) => label.isPunctuated || isIndentedLabel(label)) >= MIN_SPEECH_FRACTION
  );
}

/** Returns whether `labels`, which are not a conversation, are a short scene, a monologue or unpunctuated dialogue. */
export function isShortScene(
  labels: readonly LabelCandidate[],
  fieldCount: number,
  hasScriptElements: boolean,
): boolean {
  if (labels.every((label) => label.endsParagraph)) return false;
  const isPunctuated = areMostlyPunctuated(labels);
  const hasRecurringCharacter = countRecurringCharacters(labels) > 0;
  if (labels.every(hasWeakFormat)) return isPunctuated && hasRecurringCharacter && labels.length > 2;
  if (hasRecurringCharacter || hasScriptElements || labels.every(isIndentedLabel)) {
    return isPunctuated || fieldCount === 0;
  }
  if (fieldCount >= labels.length || labels.length > MAX_SHORT_EXCHANGE_LABEL_COUNT) return false;
  const opensDocument = labels[0]?.rowIndex === 0;
  if (!isPunctuated) return fieldCount === 0 && labels.length > 1 && opensDocument;
  // The sections of a notice follow a title, and are not conversational.
  const hasConversationalSpeech = labels.some(({ speechRow }) => isConversational(speechRow.text));
  return fieldCount <= 1 && (opensDocument || labels.length === 1 || hasConversationalSpeech);
}
