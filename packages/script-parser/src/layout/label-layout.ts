import { getCenterX } from '../positioned-text';
import type { TextRow } from '../rows/text-row';
import { findMedian, findMode, getFraction } from '../statistics';
import { startsInLowerCase } from '../syntax/text-patterns';
import {
  collectCharacters,
  filterRecurring,
  getFirstSpeechText,
  hasWeakFormat,
  type LabelCandidate,
} from './label-candidates';
import { isAligned } from './typography';

/** How a document positions its speaker labels. Lengths are in points. */
export interface LabelLayout {
  labelLeft: number | undefined;
  labelCenter: number | undefined;
  speechLeft: number | undefined;
  gapBelowLabel: number | undefined;
  /** Labels are indented further than their speeches, as in a screenplay. */
  isIndented: boolean;
  isUpperCase: boolean;
  hasWeakFormat: boolean;
  hasInlineLabels: boolean;
  capitalizesSpeeches: boolean;
  separator: LabelCandidate['separator'] | undefined;
  startsParagraph: boolean;
  recurringCharacters: ReadonlySet<string>;
}

// In points. Positions within one window count as the same indent.
const POSITION_WINDOW_WIDTH = 6;
// A property belongs to the layout if this fraction of the labels has it.
const MIN_CONVENTION_FRACTION = 0.8;
const MIN_CONVENTION_LABEL_COUNT = 3;
// Capitalized action rows can outnumber the labels of a screenplay, but they are never indented.
const MIN_INDENTED_FRACTION = 0.3;
// Relative to the median gap below a label. A heading is further from the text below it.
const MAX_GAP_RATIO = 1.4;
// A row of action that fills the width of the page looks centered too.
const MAX_CENTERED_LABEL_LENGTH = 36;

export function isIndentedLabel({ row, speechRow }: LabelCandidate): boolean {
  return row.left > speechRow.left + row.fontSize;
}

/** Infers the layout from `candidates` of one format. Recurring names are the most reliable sample. */
export function inferLabelLayout(candidates: readonly LabelCandidate[]): LabelLayout {
  const recurringCandidates = filterRecurring(candidates);
  const reliableCandidates = recurringCandidates.length > 0 ? recurringCandidates : candidates;
  const isIndented = getFraction(reliableCandidates, isIndentedLabel) >= MIN_INDENTED_FRACTION;
  const sample = isIndented ? reliableCandidates.filter(isIndentedLabel) : reliableCandidates;
  const findPosition = (getX: (candidate: LabelCandidate) => number): number | undefined =>
    findMode(sample.map(getX), POSITION_WINDOW_WIDTH);
  const isConvention = (predicate: (candidate: LabelCandidate) => boolean): boolean =>
    sample.length >= MIN_CONVENTION_LABEL_COUNT && getFraction(sample, predicate) >= MIN_CONVENTION_FRACTION;
  return {
    labelLeft: findPosition(({ row }) => row.left),
    labelCenter: findPosition(({ row }) => getCenterX(row)),
    speechLeft: findPosition(({ speechRow }) => speechRow.left),
    gapBelowLabel: findMedian(sample.flatMap(({ gapBelow }) => gapBelow ?? [])),
    isIndented,
    hasWeakFormat: sample.every(hasWeakFormat),
    hasInlineLabels: sample.some((label) => label.isInline),
    capitalizesSpeeches: isConvention((label) => !startsInLowerCase(getFirstSpeechText(label))),
    separator: sample[0]?.separator,
    isUpperCase: isConvention((label) => label.isUpperCase),
    startsParagraph: isConvention((label) => label.startsParagraph),
    recurringCharacters: collectCharacters(recurringCandidates),
  };
}

export function matchesGapBelowLabel({ gapBelow }: LabelCandidate, { gapBelowLabel }: LabelLayout): boolean {
  return gapBelow === undefined || gapBelowLabel === undefined || gapBelow <= MAX_GAP_RATIO * gapBelowLabel;
}

/** Returns whether label and speech are displaced together, as they are on a photocopied page. */
export function isShifted({ row, speechRow }: LabelCandidate, { labelLeft = 0, speechLeft = 0 }: LabelLayout): boolean {
  return isAligned(row.left - speechRow.left, labelLeft - speechLeft, row.fontSize);
}

function matchesInlineLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, character, isUpperCase, startsParagraph, followsOpenSentence } = candidate;
  const isAtLabelIndent = isAligned(row.left, layout.labelLeft, row.fontSize);
  const isDistinctFromProse =
    (isUpperCase && !hasWeakFormat(candidate)) || (candidate.isDelimitedByStyle && !layout.isUpperCase);
  if (isDistinctFromProse) return isAtLabelIndent || !followsOpenSentence;
  if (!isAtLabelIndent) return false;
  if (layout.recurringCharacters.has(character) && !hasWeakFormat(candidate)) return true;
  if (layout.isUpperCase && !isUpperCase) return false;
  return layout.startsParagraph ? startsParagraph : !followsOpenSentence || layout.recurringCharacters.has(character);
}

function isCentered(row: TextRow, { labelCenter }: LabelLayout): boolean {
  return isAligned(getCenterX(row), labelCenter, row.fontSize);
}

function matchesIndentedLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, speechRow, isPunctuated } = candidate;
  if (isIndentedLabel(candidate) && isAligned(speechRow.left, layout.speechLeft, row.fontSize)) return true;
  // Some plays center their speeches too.
  const isCenteredSpeech =
    row.text.length <= MAX_CENTERED_LABEL_LENGTH && isCentered(row, layout) && isCentered(speechRow, layout);
  return isPunctuated && (isShifted(candidate, layout) || isCenteredSpeech);
}

function matchesUnindentedLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, speechRow, separator, character } = candidate;
  // "A SHOVEL" above "stands in the dirt" is one sentence of action.
  const startsSentence = separator === 'none' && layout.capitalizesSpeeches && startsInLowerCase(speechRow.text);
  if (startsSentence && !layout.recurringCharacters.has(character)) return false;

  const startsTurn = layout.startsParagraph ? candidate.startsParagraph : !candidate.followsOpenSentence;
  const isLabelAligned = isCentered(row, layout) || isAligned(row.left, layout.labelLeft, row.fontSize);
  const isSpeechAligned = separator === 'colon' || isAligned(speechRow.left, layout.speechLeft, row.fontSize);
  return startsTurn && isLabelAligned && isSpeechAligned;
}

/** Returns whether `candidate`, which has the layout's format, is positioned like its labels. */
export function matchesLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  if (candidate.isInline) return matchesInlineLayout(candidate, layout);
  if (!matchesGapBelowLabel(candidate, layout) || (layout.isUpperCase && hasWeakFormat(candidate))) return false;
  return layout.isIndented ? matchesIndentedLayout(candidate, layout) : matchesUnindentedLayout(candidate, layout);
}
