import type { Audition } from '@rehearsal-reader/contracts';
import { getMonth } from '../calendar-date';
import { isDue, selectDueAuditions } from '../deadlines/due-auditions';

export const DUE_GROUP_KEY = 'due';

export interface RowItem {
  type: 'row';
  key: string;
  audition: Audition;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** A heading's `key` is `DUE_GROUP_KEY` or a month, `YYYY-MM`. */
export type ListItem = RowItem | { type: 'heading'; key: string };

function createGroupItems(headingKey: string, auditions: readonly Audition[]): ListItem[] {
  const rowItems = auditions.map<RowItem>((audition, index) => ({
    type: 'row',
    key: audition.id,
    audition,
    isFirstInGroup: index === 0,
    isLastInGroup: index === auditions.length - 1,
  }));
  return rowItems.length === 0 ? [] : [{ type: 'heading', key: headingKey }, ...rowItems];
}

/** Lists the auditions that are due at `timeMs` first, then the rest of `sortedAuditions` by month. */
export function createListItems(sortedAuditions: readonly Audition[], timeMs: number): ListItem[] {
  const groupByKey = new Map<string, Audition[]>([[DUE_GROUP_KEY, selectDueAuditions(sortedAuditions, timeMs)]]);
  for (const audition of sortedAuditions) {
    if (isDue(audition, timeMs)) continue;
    const key = getMonth(audition.date);
    const group = groupByKey.get(key) ?? [];
    group.push(audition);
    groupByKey.set(key, group);
  }
  return [...groupByKey].flatMap(([key, auditions]) => createGroupItems(key, auditions));
}
