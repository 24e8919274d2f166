import type { Audition } from '@rehearsal-reader/contracts';
import { getMonth } from '../calendar-date';

export interface RowItem {
  type: 'row';
  key: string;
  audition: Audition;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** A heading's `key` is a month, `YYYY-MM`. */
export type ListItem = RowItem | { type: 'heading'; key: string };

/** Groups `sortedAuditions` under one heading for each month. */
export function createListItems(sortedAuditions: readonly Audition[]): ListItem[] {
  const groupByKey = new Map<string, Audition[]>();
  for (const audition of sortedAuditions) {
    const key = getMonth(audition.date);
    const group = groupByKey.get(key) ?? [];
    group.push(audition);
    groupByKey.set(key, group);
  }
  return [...groupByKey].flatMap(([key, auditions]) => createGroupItems(key, auditions));
}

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
