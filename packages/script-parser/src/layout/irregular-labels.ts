import { collectCharacters, hasWeakFormat, type LabelCandidate } from './label-candidates';
import { matchesGapBelowLabel, isIndentedLabel, isShifted, type LabelLayout } from './label-layout';
import { isAligned } from './typography';

const UNCLOSED_BRACKET = /^[([][^)\]]*$/;

/** Returns whether `candidate`, which names a known character, is a label despite an unusual format or position. */
function isIrregularLabel(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, isInline, separator, followsOpenSentence } = candidate;
  const isAtLabelIndent = isAligned(row.left, layout.labelLeft, row.fontSize);
  if (layout.isIndented) {
    // Elsewhere, a name is the subject of an action or a word of a speech.
    const isRightOfSpeech = row.left > (layout.speechLeft ?? 0) + row.fontSize;
    return (
      !isInline &&
      isRightOfSpeech &&
      (candidate.isUpperCase || isAtLabelIndent) &&
      (isIndentedLabel(candidate) || matchesGapBelowLabel(candidate, layout))
    );
  }
  if (hasWeakFormat(candidate)) {
    // The separator of an inline label follows its parenthetical, which can wrap to the next row.
    const isComplete =
      !isInline || (layout.hasInlineLabels && UNCLOSED_BRACKET.test(row.text.slice(candidate.endOffset)));
    return isComplete && separator === 'none' && isAtLabelIndent && !followsOpenSentence;
  }
  if (isAtLabelIndent) return !followsOpenSentence || separator !== 'period';
  const isSpeechAligned = isAligned(candidate.speechRow.left, layout.speechLeft, row.fontSize);
  return !followsOpenSentence && (isInline || isSpeechAligned || isShifted(candidate, layout));
}

/**
 * Returns whether `candidate` is in capitals and differs from the layout in one respect: in letter case,
 * as "ALL" and "T.J." do among names in mixed case, or in being inline, which verse plays vary.
 */
function isLayoutVariant(candidate: LabelCandidate, layout: LabelLayout): boolean {
  const { row, separator, isPunctuated, followsOpenSentence } = candidate;
  const differsInPosition = candidate.isInline !== layout.hasInlineLabels;
  const differsInOneRespect = layout.isUpperCase ? differsInPosition : layout.hasWeakFormat && !differsInPosition;
  if (layout.isIndented || hasWeakFormat(candidate) || !differsInOneRespect) return false;
  const isSameSeparator =
    separator === layout.separator || [separator, layout.separator].every((type) => type === 'tab' || type === 'none');
  return isSameSeparator && isPunctuated && !followsOpenSentence && isAligned(row.left, layout.labelLeft, row.fontSize);
}

/** Returns the labels that depart from the layout, as they do in a script that was typed without a template. */
export function findIrregularLabels(
  candidates: readonly LabelCandidate[],
  labels: readonly LabelCandidate[],
  layout: LabelLayout,
): LabelCandidate[] {
  const characters = collectCharacters(labels);
  const labelRows = new Set(labels.map((label) => label.row));
  const firstRowIndex = labels[0]?.rowIndex ?? 0;
  const lastRowIndex = labels.at(-1)?.rowIndex ?? 0;
  return candidates.filter((candidate) => {
    const { row, rowIndex, speechRow, character, isPunctuated } = candidate;
    if (labelRows.has(row) || labelRows.has(speechRow)) return false;
    if (characters.has(character)) {
      return (isPunctuated || rowIndex > firstRowIndex) && isIrregularLabel(candidate, layout);
    }
    return rowIndex > firstRowIndex && rowIndex < lastRowIndex && isLayoutVariant(candidate, layout);
  });
}
