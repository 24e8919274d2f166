import type { Audition } from '@rehearsal-reader/contracts';
import type { Reminder } from '../../../services/reminder-scheduler';
import { describeDueTime, selectDueAuditions, type DueAudition } from './due-auditions';

export const REMINDER_LEAD_HOURS = 2;
const REMINDER_LEAD_MS = REMINDER_LEAD_HOURS * 3_600_000;

/**
 * At short notice, the reminder is halfway between the last edit and the due time.
 * The result depends only on `audition`, so planning again does not repeat a delivered reminder.
 */
function calculateReminderTimeMs({ dueAt, updatedAt }: DueAudition): number {
  const dueTimeMs = Date.parse(dueAt);
  const noticeMs = Math.max(0, dueTimeMs - Date.parse(updatedAt));
  return dueTimeMs - Math.min(REMINDER_LEAD_MS, Math.round(noticeMs / 2));
}

/** Returns one reminder for each due audition whose reminder time is after `currentTimeMs`. */
export function planReminders(auditions: readonly Audition[], currentTimeMs: number, locale: string): Reminder[] {
  return selectDueAuditions(auditions, currentTimeMs)
    .map((audition) => {
      const timeMs = calculateReminderTimeMs(audition);
      return {
        id: audition.id,
        title: audition.project,
        body: describeDueTime(audition.dueAt, timeMs, locale),
        timeMs,
      };
    })
    .filter(({ timeMs }) => timeMs > currentTimeMs);
}
