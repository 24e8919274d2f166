import type { Audition } from '@rehearsal-reader/contracts';
import { getYear } from '../calendar-date';
import { getContactKey } from '../casting-contacts';
import { containsAllTerms, normalizeSearchText, parseSearchTerms } from '../text-search';

/** A null criterion matches every audition. */
export interface AuditionFilter {
  query: string;
  status: Audition['status'] | null;
  year: string | null;
  contactName: string | null;
}

export const EMPTY_FILTER: AuditionFilter = { query: '', status: null, year: null, contactName: null };

// An edit creates a new object, so an entry is never stale.
const searchTextCache = new WeakMap<Audition, string>();

function getSearchText(audition: Audition): string {
  const cachedText = searchTextCache.get(audition);
  if (cachedText !== undefined) return cachedText;

  const { project, role, castingContact, notes } = audition;
  const searchText = normalizeSearchText(`${project} ${role} ${castingContact} ${notes}`);
  searchTextCache.set(audition, searchText);
  return searchText;
}

function findSpellings(auditions: readonly Audition[], contactName: string): Set<string> {
  const contactKey = getContactKey(contactName);
  const distinctNames = new Set(auditions.map(({ castingContact }) => castingContact));
  return new Set([...distinctNames].filter((name) => getContactKey(name) === contactKey));
}

export function filterAuditions(auditions: readonly Audition[], filter: AuditionFilter): Audition[] {
  const { query, status, year, contactName } = filter;
  const searchTerms = parseSearchTerms(query);
  const contactSpellings = contactName === null ? null : findSpellings(auditions, contactName);

  return auditions.filter(
    (audition) =>
      (status === null || audition.status === status) &&
      (year === null || getYear(audition.date) === year) &&
      (contactSpellings === null || contactSpellings.has(audition.castingContact)) &&
      (searchTerms.length === 0 || containsAllTerms(getSearchText(audition), searchTerms)),
  );
}
