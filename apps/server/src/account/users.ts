import type { User } from '@rehearsal-reader/contracts';
import type { Database } from '../database/database';
import { runTransaction } from '../database/run-transaction';
import type { UserRow } from '../database/tables';
import { ApiError } from '../http/api-error';

export function isSubscriber({ entitlement_expires_at: expiresAt }: UserRow): boolean {
  return expiresAt !== null && expiresAt.getTime() > Date.now();
}

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.created_at.toISOString(),
    freeImportsUsed: user.free_imports_used,
    isSubscriber: isSubscriber(user),
    entitlementExpiresAt: user.entitlement_expires_at?.toISOString() ?? null,
  };
}

/** A null `email` always creates a user. The redundant update returns and locks an existing row. */
export function findOrCreateUser(database: Database, email: string | null): Promise<UserRow> {
  return database
    .insertInto('users')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createAccountDeletedError(userId: string): ApiError {
  return new ApiError('account_deleted', `User ${userId} is deleted`);
}

/** Reads the user and blocks other writers of that row until `transaction` ends. */
export function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createAccountDeletedError(userId));
}

/** Deletes every row of the user, and keeps the id so that the user's tokens receive `account_deleted`. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // A subscription is locked before its user everywhere, which makes a deadlock rare.
    await transaction.updateTable('subscriptions').set({ user_id: null }).where('user_id', '=', userId).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    await transaction
      .insertInto('deleted_users')
      .values({ id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
