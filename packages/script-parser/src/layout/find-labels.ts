import { groupBy } from '../grouping';
import { findMaxBy } from '../statistics';
import { parseSpeakerLabels } from '../syntax/speaker-label';
import { findAmbiguousLabels } from './ambiguous-labels';
import { isConversation, isShortScene, scoreFormat } from './dialogue-evidence';
import { removeFields } from './form-fields';
import { removeCastList, trimFrontAndBackMatter } from './front-matter';
import { findIrregularLabels } from './irregular-labels';
import { filterRecurring, findLabelCandidates, type LabelCandidate } from './label-candidates';
import { inferLabelLayout, matchesLayout, type LabelLayout } from './label-layout';
import { unifyMisreadNames } from './misread-names';
import type { ScriptBody } from './script-body';
import { removeShotHeadings } from './speech-width';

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
    const matchingCandidates = speakerCandidates.filter((candidate) => matchesLayout(candidate, layout));
    const labels = trimFrontAndBackMatter(matchingCandidates, layout);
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

function findNamedLabels(body: ScriptBody): LabelCandidate[] {
  const allCandidates = removeCastList(findLabelCandidates(body, parseSpeakerLabels), body.rows);
  let candidates = body.isRecognized ? unifyMisreadNames(allCandidates, body.rows) : allCandidates;
  let labels = candidates.filter((candidate) => candidate.row.role === 'dualLabel' && !candidate.isInline);
  for (let layoutIndex = 0; layoutIndex < MAX_LAYOUT_COUNT; layoutIndex++) {
    const hypothesis = findBestHypothesis(candidates, body, layoutIndex === 0);
    if (!hypothesis) break;
    labels = labels.concat(hypothesis.labels, findIrregularLabels(candidates, hypothesis.labels, hypothesis.layout));
    const explainedPageIndexes = new Set(hypothesis.labels.map((label) => label.row.pageIndex));
    candidates = candidates.filter((candidate) => !explainedPageIndexes.has(candidate.row.pageIndex));
  }
  return removeOverlaps([...new Set(labels)]);
}

/** Returns the speaker labels of `body` in reading order. */
export function findLabels(body: ScriptBody): readonly LabelCandidate[] {
  const namedLabels = removeShotHeadings(findNamedLabels(body), body.rows);
  if (isConversation(namedLabels)) return namedLabels;
  const ambiguousLabels = findAmbiguousLabels(body);
  return ambiguousLabels.length > namedLabels.length ? ambiguousLabels : namedLabels;
}
