import { findMaxBy, groupBy } from '../statistics';
import { isConversation, isShortScene, scoreFormat } from './dialogue-evidence';
import { removeCastList, removeFields, trimFrontAndBackMatter } from './front-matter';
import { findIrregularLabels } from './irregular-labels';
import { filterRecurring, findLabelCandidates, type LabelCandidate } from './label-candidates';
import { inferLabelLayout, matchesLayout, type LabelLayout } from './label-layout';
import { unifyMisreadNames } from './misread-names';
import type { ScriptBody } from './script-body';

/** The labels that result from assuming one format. */
interface Hypothesis {
  layout: LabelLayout;
  labels: readonly LabelCandidate[];
}

// Sides can be assembled from several scripts, each with its own layout.
const MAX_LAYOUT_COUNT = 4;

function findBestHypothesis(
  candidates: readonly LabelCandidate[],
  body: ScriptBody,
  allowShortScene: boolean,
): Hypothesis | undefined {
  const hypotheses = [...groupBy(candidates, (candidate) => candidate.format).values()].flatMap((formatCandidates) => {
    const speakerCandidates = removeFields(formatCandidates, body.rows);
    const fieldCount = formatCandidates.length - speakerCandidates.length;
    const layout = inferLabelLayout(speakerCandidates);
    const labels = trimFrontAndBackMatter(speakerCandidates.filter((candidate) => matchesLayout(candidate, layout)));
    const isDialogue =
      isConversation(labels) || (allowShortScene && isShortScene(labels, fieldCount, body.hasScriptElements));
    return isDialogue ? [{ layout, labels }] : [];
  });
  const conversations = hypotheses.filter(({ labels }) => isConversation(labels));
  return findMaxBy(conversations.length > 0 ? conversations : hypotheses, ({ labels }) => scoreFormat(labels));
}

/** Resolves the labels that share a row, or where one is on the row at which the other's speech must start. */
function removeOverlaps(labels: readonly LabelCandidate[]): LabelCandidate[] {
  const recurringLabels = new Set(filterRecurring(labels));
  const keptLabels: LabelCandidate[] = [];
  for (const label of labels.toSorted((first, second) => first.rowIndex - second.rowIndex)) {
    const previousLabel = keptLabels.at(-1);
    if (previousLabel?.row === label.row) continue;
    if (previousLabel?.speechRow === label.row) {
      const isStronger =
        label.startsParagraph ||
        (recurringLabels.has(label) && (label.separator === 'colon' || !recurringLabels.has(previousLabel)));
      if (!isStronger) continue;
      keptLabels.pop();
    }
    keptLabels.push(label);
  }
  return keptLabels;
}

/** Returns the speaker labels of `body` in reading order. */
export function findLabels(body: ScriptBody): LabelCandidate[] {
  const allCandidates = removeCastList(findLabelCandidates(body), body.rows);
  let candidates = body.isRecognized ? unifyMisreadNames(allCandidates, body.rows) : allCandidates;
  const labels = new Set(candidates.filter((candidate) => candidate.row.role === 'dualLabel' && !candidate.isInline));
  for (let layoutIndex = 0; layoutIndex < MAX_LAYOUT_COUNT; layoutIndex++) {
    const hypothesis = findBestHypothesis(candidates, body, layoutIndex === 0);
    if (!hypothesis) break;
    for (const label of [
      ...hypothesis.labels,
      ...findIrregularLabels(candidates, hypothesis.labels, hypothesis.layout),
    ])
      labels.add(label);
    const explainedPageIndexes = new Set(hypothesis.labels.map((label) => label.row.pageIndex));
    candidates = candidates.filter((candidate) => !explainedPageIndexes.has(candidate.row.pageIndex));
  }
  return removeOverlaps([...labels]);
}
