// "1. Sit down." and "Mara Sit down." are usually a list item and prose. They are labels only where a whole text
// alternates between them.
import { getFraction } from '../statistics';
import { parseNumberLabels, parseUnstyledLabels } from '../syntax/speaker-label';
import { isConversational } from '../syntax/text-patterns';
import { isConversation } from './dialogue-evidence';
import { filterRecurring, findLabelCandidates, type LabelCandidate } from './label-candidates';
import type { ScriptBody } from './script-body';

// The fraction of labels that repeat the last label but one, as in 1, 2, 1. A list that counts 1, 2, 3 has none.
const MIN_ALTERNATING_FRACTION = 0.3;
const MAX_ROWS_PER_LABEL = 6;

function areAlternating(labels: readonly LabelCandidate[]): boolean {
  const characters = labels.map((label) => label.character);
  const isReply = (index: number): boolean =>
    characters[index] === characters[index - 2] && characters[index] !== characters[index - 1];
  return getFraction([...characters.keys()], isReply) >= MIN_ALTERNATING_FRACTION;
}

/** Returns the labels that are digits, or else those that lost their style, if they form a conversation. */
export function findAmbiguousLabels(body: ScriptBody): LabelCandidate[] {
  for (const parseLabels of [parseNumberLabels, parseUnstyledLabels]) {
    const candidates = findLabelCandidates(body, parseLabels);
    const recurringCandidates = new Set(filterRecurring(candidates));
    const labels = candidates.filter(
      (candidate) => recurringCandidates.has(candidate) || (candidate.isPunctuated && !candidate.followsOpenSentence),
    );
    const coversBody = labels.length * MAX_ROWS_PER_LABEL >= body.rows.length;
    const hasConversationalSpeech = labels.some((label) => isConversational(label.speechRow.text));
    if (coversBody && hasConversationalSpeech && isConversation(labels) && areAlternating(labels)) return labels;
  }
  return [];
}
