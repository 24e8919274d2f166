// A calendar date is `YYYY-MM-DD` with no time zone. `new Date(text)` and `toISOString` use UTC, and would shift it.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the day of `instant` in the phone's time zone. */
export function getCalendarDate(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in the phone's time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatCalendarDate(calendarDate: string, locale: string, options: Intl.DateTimeFormatOptions): string {
  return parseCalendarDate(calendarDate).toLocaleDateString(locale, options);
}

/** Returns `YYYY`. */
export function getYear(calendarDate: string): string {
  return calendarDate.slice(0, 4);
}

/** Returns `YYYY-MM`. */
export function getMonth(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}

/** Returns the distinct years of `datedItems`, the latest first. */
export function listYears(datedItems: readonly { date: string }[]): string[] {
  return [...new Set(datedItems.map(({ date }) => getYear(date)))].sort().reverse();
}
