import { groupBy } from '../statistics';
import type { LabelCandidate } from './label-candidates';

// Characters that OCR confuses, mostly in small capitals. Other differences, as in JOAN and JOHN, are real.
const CONFUSABLE_GROUPS = ['I1LT', 'O0QD', 'DPB', 'GC6', 'GE', 'S5', 'LR', 'B8', 'UV', 'EF'];
const MAX_MISREAD_FRACTION = 0.5;

function areConfusable(first: string, second: string): boolean {
  return CONFUSABLE_GROUPS.some((group) => group.includes(first) && group.includes(second));
}

function isMisreading(name: string, referenceName: string): boolean {
  if (name.length !== referenceName.length || !referenceName.startsWith(name.charAt(0))) return false;
  let differenceCount = 0;
  for (let index = 0; index < name.length; index++) {
    if (name[index] === referenceName[index]) continue;
    if (!areConfusable(name.charAt(index), referenceName.charAt(index))) return false;
    differenceCount++;
  }
  return differenceCount <= MAX_MISREAD_FRACTION * name.length;
}

/** Gives the spellings of one name that OCR produced ("LISA", "L1SA") their most frequent form. */
export function unifyMisreadNames(candidates: readonly LabelCandidate[]): LabelCandidate[] {
  const namesByFrequency = [...groupBy(candidates, (candidate) => candidate.character)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([name]) => name);
  return candidates.map((candidate) => ({
    ...candidate,
    character: namesByFrequency.find((name) => isMisreading(candidate.character, name)) ?? candidate.character,
  }));
}
