import type { Database } from '../database/database';

/** Returns false if any instance has already claimed `key`. The claim is kept at least until `expiresAt`. */
export async function claimSingleUseKey(database: Database, key: string, expiresAt: Date): Promise<boolean> {
  const insertedRow = await database
    .insertInto('single_use_keys')
    .values({ key, expires_at: expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
