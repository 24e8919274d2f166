import type { Audition, AuditionFields } from '@rehearsal-reader/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export type DueAudition = Audition & { dueAt: string };

/** An audition is due until its due time passes or it has an outcome. */
export function isDue({ dueAt, status }: Pick<AuditionFields, 'dueAt' | 'status'>, timeMs: number): boolean {
  return typeof dueAt === 'string' && status !== 'booked' && status !== 'passed' && Date.parse(dueAt) > timeMs;
}

/** Returns the earliest due time first. */
export function selectDueAuditions(auditions: readonly Audition[], timeMs: number): DueAudition[] {
  return auditions
    .filter((audition): audition is DueAudition => isDue(audition, timeMs))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
}

/** Returns the earliest due time among the auditions that link to `scriptId` and are due at `timeMs`. */
export function findScriptDueAt(auditions: readonly Audition[], scriptId: string, timeMs: number): string | undefined {
  return selectDueAuditions(auditions, timeMs).find((audition) => audition.scriptId === scriptId)?.dueAt;
}

/** Formats `dueAt` in the phone's time zone, relative to the day of `timeMs`. */
export function describeDueTime(dueAt: string, timeMs: number, locale: string): string {
  const dueDate = new Date(dueAt);
  const dayText =
    ['today', 'tomorrow'][differenceInCalendarDays(dueDate, timeMs)] ??
    dueDate.toLocaleDateString(locale, { weekday: 'short', month: 'short', day: 'numeric' });
  return `Due ${dayText}, ${dueDate.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`;
}
