import type { Audition } from '@rehearsal-reader/contracts';
import { containsAllTerms, normalizeSearchText, parseSearchTerms } from './text-search';

const MAX_SUGGESTION_COUNT = 3;

export interface CastingContact {
  /** The most frequent spelling. */
  name: string;
  auditionCount: number;
  latestDate: string;
}

/** Names have equal keys when they differ only in case, spacing, apostrophe style or Unicode form. */
export function getContactKey(name: string): string {
  return name.toUpperCase().normalize('NFKC').trim().replace(/\s+/g, ' ').replaceAll('’', "'");
}

function compareContacts(a: CastingContact, b: CastingContact): number {
  if (a.auditionCount !== b.auditionCount) return b.auditionCount - a.auditionCount;
  if (a.latestDate !== b.latestDate) return a.latestDate < b.latestDate ? 1 : -1;
  return 0;
}

/** Grouping by exact spelling first means that each distinct name is normalized once. */
function groupBySpelling(auditions: readonly Audition[]): CastingContact[] {
  const groupByName = new Map<string, CastingContact>();
  for (const { castingContact: name, date } of auditions) {
    const group = groupByName.get(name) ?? { name, auditionCount: 0, latestDate: date };
    group.auditionCount += 1;
    if (date > group.latestDate) group.latestDate = date;
    groupByName.set(name, group);
  }
  return [...groupByName.values()].sort(compareContacts);
}

/** Orders the contacts by audition count, then by latest date. A blank name is not a contact. */
export function rankContacts(auditions: readonly Audition[]): CastingContact[] {
  const contactByKey = new Map<string, CastingContact>();
  for (const group of groupBySpelling(auditions)) {
    const key = getContactKey(group.name);
    const contact = contactByKey.get(key);
    if (contact) {
      contact.auditionCount += group.auditionCount;
      if (group.latestDate > contact.latestDate) contact.latestDate = group.latestDate;
    } else if (key !== '') {
      contactByKey.set(key, group);
    }
  }
  return [...contactByKey.values()].sort(compareContacts);
}

/** Returns the first names in `rankedContacts` that complete `typedText`. */
export function suggestContactNames(rankedContacts: readonly CastingContact[], typedText: string): string[] {
  const searchTerms = parseSearchTerms(typedText);
  return rankedContacts
    .map(({ name }) => name)
    .filter((name) => name !== typedText && containsAllTerms(normalizeSearchText(name), searchTerms))
    .slice(0, MAX_SUGGESTION_COUNT);
}
