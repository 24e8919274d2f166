import { findMaxBy, groupBy } from '../statistics';
import { isConversation, isShortScene, removeFields, scoreFormat, trimFrontAndBackMatter } from './dialogue-evidence';
import { collectCharacters, findLabelCandidates, type LabelCandidate } from './label-candidates';
import { inferLabelLayout, isIrregularLabel, matchesLayout } from './label-layout';
import { unifyMisreadNames } from './misread-names';
import type { ScriptBody } from './script-body';

// Sides can be assembled from several scripts, each with its own layout.
const MAX_LAYOUT_COUNT = 4;

/** Returns the labels of the most convincing layout among `candidates`, or none if no layout holds dialogue. */
function selectLabels(
  candidates: readonly LabelCandidate[],
  body: ScriptBody,
  allowShortScene: boolean,
): LabelCandidate[] {
  const hypotheses = [...groupBy(candidates, (candidate) => candidate.format).values()].flatMap((formatCandidates) => {
    const speakerCandidates = removeFields(formatCandidates);
    const fieldCount = formatCandidates.length - speakerCandidates.length;
    const layout = inferLabelLayout(speakerCandidates);
    const labels = trimFrontAndBackMatter(speakerCandidates.filter((candidate) => matchesLayout(candidate, layout)));
    const isDialogue =
      isConversation(labels) || (allowShortScene && isShortScene(labels, fieldCount, body.hasScriptElements));
    return isDialogue ? [{ layout, labels }] : [];
  });
  const best = findMaxBy(hypotheses, ({ labels }) => scoreFormat(labels));
  if (!best) return [];

  const characters = collectCharacters(best.labels);
  const irregularLabels = candidates.filter(
    (candidate) => characters.has(candidate.character) && isIrregularLabel(candidate, best.layout),
  );
  return [...best.labels, ...irregularLabels];
}

/** Keeps the first label of each row, and drops one on the row where the previous label's speech must start. */
function removeOverlaps(labels: readonly LabelCandidate[]): LabelCandidate[] {
  const keptLabels: LabelCandidate[] = [];
  for (const label of labels.toSorted((first, second) => first.rowIndex - second.rowIndex)) {
    const previousLabel = keptLabels.at(-1);
    const isSpeech =
      previousLabel?.speechRow === label.row &&
      (previousLabel.format !== label.format || (!label.startsParagraph && label.separator !== 'colon'));
    if (previousLabel?.row !== label.row && !isSpeech) keptLabels.push(label);
  }
  return keptLabels;
}

/** Returns the speaker labels of `body` in reading order. */
export function findLabels(body: ScriptBody): LabelCandidate[] {
  const allCandidates = findLabelCandidates(body);
  let candidates = body.isRecognized ? unifyMisreadNames(allCandidates) : allCandidates;
  let labels = candidates.filter((candidate) => candidate.row.role === 'dualLabel');
  for (let layoutIndex = 0; layoutIndex < MAX_LAYOUT_COUNT; layoutIndex++) {
    const layoutLabels = selectLabels(candidates, body, layoutIndex === 0);
    if (layoutLabels.length === 0) break;
    labels = labels.concat(layoutLabels);
    const explainedPageIndexes = new Set(layoutLabels.map((label) => label.row.pageIndex));
    candidates = candidates.filter((candidate) => !explainedPageIndexes.has(candidate.row.pageIndex));
  }
  return removeOverlaps(labels);
}
