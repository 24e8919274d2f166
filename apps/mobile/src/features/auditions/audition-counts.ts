import type { Audition } from '@rehearsal-reader/contracts';

export interface AuditionCounts {
  totalCount: number;
  bookedCount: number;
}

export function countAuditions(auditions: readonly Audition[]): AuditionCounts {
  return { totalCount: auditions.length, bookedCount: auditions.filter(({ status }) => status === 'booked').length };
}

/** Rounds to one decimal place, because typical rates are a few percent. */
export function formatBookingRate({ bookedCount, totalCount }: AuditionCounts): string {
  return totalCount === 0 ? '—' : `${Math.round((1000 * bookedCount) / totalCount) / 10}%`;
}
