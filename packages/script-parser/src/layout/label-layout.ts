import { getCenterX } from '../positioned-text';
import { findMedian, findMode, getFraction } from '../statistics';
import { startsInLowerCase } from '../syntax/text-patterns';
import { collectCharacters, filterRecurring, hasWeakFormat, type LabelCandidate } from './label-candidates';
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
  separator: LabelCandidate['separator'] | undefined;
  startsParagraph: boolean;
  recurringCharacters: ReadonlySet<string>;
}

const POSITION_WINDOW_WIDTH = 6;
// A property belongs to the layout if this fraction of the labels has it.
const MIN_CONVENTION_FRACTION = 0.8;
// Capitalized action rows can outnumber the labels of a screenplay, but they are never indented.
const MIN_INDENTED_FRACTION = 0.3;
const MAX_GAP_RATIO = 1.4;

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
  return {
    labelLeft: findPosition(({ row }) => row.left),
    labelCenter: findPosition(({ row }) => getCenterX(row)),
    speechLeft: findPosition(({ speechRow }) => speechRow.left),
    gapBelowLabel: findMedian(sample.flatMap(({ gapBelow }) => gapBelow ?? [])),
    isIndented,
    hasWeakFormat: sample.every(hasWeakFormat),
    hasInlineLabels: sample.some((label) => label.isInline),
    separator: sample[0]?.separator,
    isUpperCase: sample.length > 2 && getFraction(sample, (label) => label.isUpperCase) >= MIN_CONVENTION_FRACTION,
    startsParagraph:
      sample.length > 2 && getFraction(sample, (label) => label.startsParagraph) >= MIN_CONVENTION_FRACTION,
    recurringCharacters: collectCharacters(recurringCandidates),
  };
}

export function hasUsualGap({ gapBelow }: LabelCandidate, { gapBelowLabel }: LabelLayout): boolean {
  return gapBelow === undefined || gapBelowLabel === undefined || gapBelow <= MAX_GAP_RATIO * gapBelowLabel;
}

/** Returns whether label and speech are displaced together, as they are on a photocopied page. */
export function isShifted({ row, speechRow }: LabelCandidate, { labelLeft = 0, speechLeft = 0 }: LabelLayout): boolean {
  return isAligned(row.left - speechRow.left, labelLeft - speechLeft, row.fontSize);
}

function matchesInlineLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, character, isUpperCase, startsParagraph, followsOpenSentence } = candidate;
  const isAtLabelIndent = isAligned(row.left, layout.labelLeft, row.fontSize);
  if ((isUpperCase && !hasWeakFormat(candidate)) || (candidate.isSetApart && !layout.isUpperCase))
    return isAtLabelIndent || !followsOpenSentence;
  if (!isAtLabelIndent) return false;
  if (layout.recurringCharacters.has(character) && !hasWeakFormat(candidate)) return true;
  if (layout.isUpperCase && !isUpperCase) return false;
  return layout.startsParagraph ? startsParagraph : !followsOpenSentence || layout.recurringCharacters.has(character);
}

function matchesStandaloneLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, speechRow } = candidate;
  if (layout.isUpperCase && hasWeakFormat(candidate)) return false;
  const { labelLeft = 0, speechLeft = 0 } = layout;
  const isCentered = isAligned(getCenterX(row), layout.labelCenter, row.fontSize);
  const isLabelAligned = isCentered || isAligned(row.left, labelLeft, row.fontSize);
  const isSpeechAligned = isAligned(speechRow.left, speechLeft, row.fontSize);
  if (!layout.isIndented) {
    // "ON THE DOOR" above "which swings open" is one sentence of action.
    if (
      startsInLowerCase(speechRow.text) &&
      candidate.separator === 'none' &&
      !layout.recurringCharacters.has(candidate.character)
    )
      return false;
    const startsTurn = layout.startsParagraph ? candidate.startsParagraph : !candidate.followsOpenSentence;
    return (
      isLabelAligned &&
      startsTurn &&
      hasUsualGap(candidate, layout) &&
      (isSpeechAligned || candidate.separator === 'colon')
    );
  }
  if (isSpeechAligned && isIndentedLabel(candidate)) return hasUsualGap(candidate, layout);
  // Some plays center their speeches too.
  const isSpeechCentered = isCentered && isAligned(getCenterX(speechRow), layout.labelCenter, row.fontSize);
  return (isShifted(candidate, layout) || isSpeechCentered) && candidate.isPunctuated && hasUsualGap(candidate, layout);
}

/** Returns whether `candidate`, which has the layout's format, is positioned like its labels. */
export function matchesLayout(candidate: LabelCandidate, layout: LabelLayout): boolean {
  return candidate.isInline ? matchesInlineLayout(candidate, layout) : matchesStandaloneLayout(candidate, layout);
}
