import { sql } from 'kysely';
import { getDateAfter, SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';
import { computeKeyedHash, type ServerKeys } from '../keys';
import type { ServerDependencies } from '../server-dependencies';
import type { RateLimits } from './rate-limits';

type RateLimitName = keyof RateLimits;

/** `subject` is hashed, because it is an email address, an IP address or a user id. */
function getCounterKey(keys: ServerKeys, limitName: RateLimitName, subject: string): string {
  return `${limitName}:${computeKeyedHash(keys, subject)}`;
}

/** Increments a fixed-window counter that all instances share. Throws `rate_limited` above the limit. */
export async function consumeRateLimit(
  { database, keys, rateLimits }: ServerDependencies,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = rateLimits[limitName];
  const isWindowOpen = sql`rate_limits.expires_at > ${new Date()}`;
  const counter = await database
    .insertInto('rate_limits')
    .values({ key: getCounterKey(keys, limitName, subject), request_count: 1, expires_at: getDateAfter(windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        request_count: sql`case when ${isWindowOpen} then rate_limits.request_count + 1 else 1 end`,
        expires_at: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['request_count', 'expires_at'])
    .executeTakeFirstOrThrow();

  // Not positive if the window has just ended, or if `windowMs` is 0.
  const remainingMs = counter.expires_at.getTime() - Date.now();
  if (counter.request_count > maxCount && remainingMs > 0) {
    throw new ApiError('rate_limited', `${limitName} allows ${maxCount} in ${windowMs} ms`, {
      retryAfterSec: Math.ceil(remainingMs / SECOND_MS),
    });
  }
}

/** Reverses one successful `consumeRateLimit`. */
export async function refundRateLimit(
  { database, keys, rateLimits }: ServerDependencies,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rate_limits')
    // Refused requests raise the counter above `maxCount`.
    .set({ request_count: sql`least(request_count, ${rateLimits[limitName].maxCount}) - 1` })
    .where('key', '=', getCounterKey(keys, limitName, subject))
    .execute();
}
