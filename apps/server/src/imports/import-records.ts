import { FREE_IMPORT_LIMIT } from '@rehearsal-reader/contracts';
import { isSubscriber, lockUser } from '../account/users';
import type { Database } from '../database/database';
import { runTransaction } from '../database/run-transaction';
import type { UserRow } from '../database/tables';
import { ApiError } from '../http/api-error';

interface ImportAttempt {
  /** The request's `Idempotency-Key`. */
  id: string;
  contentHash: string;
}

/** Throws if `user` may not make `attempt`. The retry of a recorded import is allowed even at the limit. */
export async function authorizeImport(
  database: Database,
  user: UserRow,
  attempt: ImportAttempt,
): Promise<{ isRetry: boolean }> {
  const record = await database
    .selectFrom('import_records')
    .select('content_hash')
    .where('user_id', '=', user.id)
    .where('id', '=', attempt.id)
    .executeTakeFirst();
  if (record?.content_hash === attempt.contentHash) return { isRetry: true };
  if (record) throw new ApiError('idempotency_conflict', `Idempotency-Key ${attempt.id} was used with other content`);
  if (!isSubscriber(user) && user.free_imports_used >= FREE_IMPORT_LIMIT) {
    throw new ApiError('import_limit', `freeImportsUsed has reached FREE_IMPORT_LIMIT ${FREE_IMPORT_LIMIT}`);
  }
  return { isRetry: false };
}

/** Records a successful import and returns `freeImportsUsed`. The user's row lock serializes concurrent imports. */
export function recordImport(database: Database, userId: string, attempt: ImportAttempt): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { isRetry } = await authorizeImport(transaction, user, attempt);
    if (isRetry) return user.free_imports_used;

    const isCounted = !isSubscriber(user);
    await transaction
      .insertInto('import_records')
      .values({ user_id: userId, id: attempt.id, content_hash: attempt.contentHash, counted: isCounted })
      .execute();
    if (!isCounted) return user.free_imports_used;

    const freeImportsUsed = user.free_imports_used + 1;
    await transaction
      .updateTable('users')
      .set({ free_imports_used: freeImportsUsed })
      .where('id', '=', userId)
      .execute();
    return freeImportsUsed;
  });
}
