import type { Audition } from '@rehearsal-reader/contracts';
import { countAuditions, type AuditionCounts } from '../audition-counts';
import { getMonth } from '../calendar-date';

export interface MonthlyCounts extends AuditionCounts {
  /** The calendar date of the month's first day. */
  startDate: string;
}

/** Returns twelve elements, January first. */
export function countByMonth(auditions: readonly Audition[], year: string): MonthlyCounts[] {
  return Array.from({ length: 12 }, (_element, monthIndex) => {
    const month = `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
    return { startDate: `${month}-01`, ...countAuditions(auditions.filter(({ date }) => getMonth(date) === month)) };
  });
}
