import { lockUser } from '../account/users';
import type { Database } from '../database/database';

/** Sets the user's `entitlement_expires_at` to the latest expiry of the user's subscriptions. */
export async function refreshEntitlement(transaction: Database, userId: string): Promise<void> {
  // Locking in a separate statement lets the next one see a concurrent update of the user's other subscription.
  await lockUser(transaction, userId);
  const latestExpiry = transaction
    .selectFrom('subscriptions')
    .select((builder) => builder.fn.max('access_expires_at').as('expires_at'))
    .where('user_id', '=', userId)
    .where('is_replaced', '=', false);
  await transaction
    .updateTable('users')
    .set({ entitlement_expires_at: latestExpiry })
    .where('id', '=', userId)
    .execute();
}
