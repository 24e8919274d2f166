import { z } from 'zod';

/**
 * An instant in a request. ISO 8601 allows any offset and any number of fractional digits. The output is always UTC
 * with milliseconds, which bounds its length and is the only form that the app reads.
 */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString())
  .pipe(z.iso.datetime('Invalid instant: expected a year from 0000 to 9999 in UTC'));
