import type { Audition } from '@rehearsal-reader/contracts';
import { getMonth } from '../calendar-date';
import { isDue, selectDueAuditions } from '../deadlines/due-auditions';

export const DUE_GROUP_KEY = 'due';

/** A section of a `SectionList`. `key` is `DUE_GROUP_KEY` or a month, `YYYY-MM`. */
interface AuditionGroup {
  key: string;
  data: Audition[];
}

/** Groups the auditions that are due at `timeMs` first, then the rest of `sortedAuditions` by month. */
export function groupAuditions(sortedAuditions: readonly Audition[], timeMs: number): AuditionGroup[] {
  const auditionsByKey = new Map<string, Audition[]>([[DUE_GROUP_KEY, selectDueAuditions(sortedAuditions, timeMs)]]);
  for (const audition of sortedAuditions) {
    if (isDue(audition, timeMs)) continue;
    const month = getMonth(audition.date);
    const monthAuditions = auditionsByKey.get(month) ?? [];
    monthAuditions.push(audition);
    auditionsByKey.set(month, monthAuditions);
  }
  return [...auditionsByKey].map(([key, data]) => ({ key, data })).filter(({ data }) => data.length > 0);
}
