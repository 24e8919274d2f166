import { groupBy } from '../grouping';
import type { TextRow } from '../rows/text-row';
import type { LabelCandidate } from './label-candidates';

// Characters that OCR confuses, mostly in small capitals. Other differences, as in JOAN and JOHN, are real.
const CONFUSABLE_GROUPS = ['I1LT', 'O0QD', 'DPB', 'GC6', 'S5', 'LR', 'B8', 'UV', 'EF'];
const MAX_MISREAD_LETTER_COUNT = 2;
// These labels take precedence over a misreading that is as frequent.
const GROUP_NAMES = ['ALL', 'BOTH'];
const CAPITALIZED_MENTION = /(?<=[ (])\p{Lu}\p{L}{3,}/gu;

function areConfusable(first: string, second: string): boolean {
  return CONFUSABLE_GROUPS.some((group) => group.includes(first) && group.includes(second));
}

function isMisreading(recognizedName: string, referenceName: string): boolean {
  // OCR reads a widely spaced letter twice.
  const name =
    recognizedName.length > referenceName.length
      ? recognizedName.replace(/(?<=\p{L})(\p{L})\1/u, '$1')
      : recognizedName;
  if (name.length !== referenceName.length || !referenceName.startsWith(name.charAt(0))) return false;
  let differenceCount = 0;
  for (let index = 0; index < name.length; index++) {
    if (name[index] === referenceName[index]) continue;
    if (!areConfusable(name.charAt(index), referenceName.charAt(index)) || name[index - 1] === ' ') return false;
    differenceCount++;
  }
  return differenceCount <= MAX_MISREAD_LETTER_COUNT;
}

/** Unifies OCR's spellings of a name ("LISA", "L1SA"): as the text mentions it, or else the most frequent. */
export function unifyMisreadNames(candidates: readonly LabelCandidate[], rows: readonly TextRow[]): LabelCandidate[] {
  const sortByFrequency = (names: readonly string[]): string[] =>
    [...groupBy(names, (name) => name.toUpperCase())]
      .sort(([, first], [, second]) => second.length - first.length)
      .map(([name]) => name);
  const referenceNames = [
    ...sortByFrequency(rows.flatMap((row) => row.text.match(CAPITALIZED_MENTION) ?? [])),
    ...sortByFrequency([...GROUP_NAMES, ...candidates.map((candidate) => candidate.character)]),
  ];
  return candidates.map((candidate) => ({
    ...candidate,
    character: referenceNames.find((name) => isMisreading(candidate.character, name)) ?? candidate.character,
  }));
}
