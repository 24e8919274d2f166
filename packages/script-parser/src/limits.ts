// A file within the public limits can still hold far more than any script does. These bound its time and memory.
import { ImportError } from './import-error';

/** 300 pages of dense type. */
export const MAX_CHAR_COUNT = 1_500_000;
export const MAX_PAGE_CHAR_COUNT = 50_000;
/** Some producers draw each character as an object of its own. */
export const MAX_OBJECT_COUNT = 1_000_000;
/** A 120-page screenplay has about 5,000 phrases. */
export const MAX_PHRASE_COUNT = 80_000;
export const MAX_PAGE_PHRASE_COUNT = 3000;

/** Throws `too_large` if `value`, the value of the parameter `name`, exceeds `limit`. */
export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ImportError('too_large', `${name} ${value} exceeds the limit of ${limit}`);
}
