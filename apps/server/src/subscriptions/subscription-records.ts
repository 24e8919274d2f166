import type { Updateable } from 'kysely';
import { z } from 'zod';
import { lockUser } from '../account/users';
import type { Database } from '../database/database';
import { runTransaction } from '../database/run-transaction';
import type { SubscriptionRow, Tables, UserRow } from '../database/tables';
import { DAY_MS, getDateAfter } from '../durations';
import { ApiError } from '../http/api-error';
import { claimSingleUseKey } from '../limits/single-use-keys';
import { refreshEntitlement } from './entitlements';
import type { SubscriptionKey, SubscriptionUpdate } from './store-verifier';

// Apple's last retry is about a week after the first delivery.
const NOTIFICATION_ID_LIFETIME_MS = 30 * DAY_MS;

/** Creates the row if it is missing. The redundant update locks an existing row until `transaction` ends. */
function lockSubscription(transaction: Database, key: SubscriptionKey): Promise<SubscriptionRow> {
  return transaction
    .insertInto('subscriptions')
    .values(key)
    .onConflict((conflict) => conflict.columns(['store', 'environment', 'id']).doUpdateSet({ id: key.id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function updateSubscription(
  transaction: Database,
  key: SubscriptionKey,
  columns: Updateable<Tables['subscriptions']>,
): Promise<void> {
  await transaction
    .updateTable('subscriptions')
    .set(columns)
    .where((builder) => builder.and(key))
    .execute();
}

/** Returns the id of the replaced subscription's owner. */
async function retireReplacedSubscription(transaction: Database, update: SubscriptionUpdate): Promise<string | null> {
  if (update.replacedSubscriptionId === undefined) return null;
  const key = { ...update.key, id: update.replacedSubscriptionId };
  const replacedSubscription = await lockSubscription(transaction, key);
  await updateSubscription(transaction, key, { is_replaced: true });
  return replacedSubscription.user_id;
}

/** Returns null unless `candidateId` names a user, who then cannot be deleted until `transaction` ends. */
async function findUserId(transaction: Database, candidateId: string | undefined): Promise<string | null> {
  const userId = z.uuid().safeParse(candidateId).data;
  if (userId === undefined) return null;
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirst();
  return user?.id ?? null;
}

function isOutdated(update: SubscriptionUpdate, subscription: SubscriptionRow): boolean {
  const periodDifferenceMs = update.periodStartedAt.getTime() - subscription.period_started_at.getTime();
  return periodDifferenceMs === 0 ? update.observedAt < subscription.observed_at : periodDifferenceMs < 0;
}

/** Returns the id of the subscription's owner. `claimantId` becomes the owner if no existing user is. */
async function applyUpdate(
  transaction: Database,
  update: SubscriptionUpdate,
  claimantId?: string,
): Promise<string | null> {
  const subscription = await lockSubscription(transaction, update.key);
  const replacedOwnerId = await retireReplacedSubscription(transaction, update);
  const purchaserId = await findUserId(transaction, update.purchaserId);
  let ownerId = subscription.user_id ?? purchaserId ?? replacedOwnerId ?? (await findUserId(transaction, claimantId));

  if (!isOutdated(update, subscription)) {
    // Apple reuses the subscription's id when the same Apple Account pays again for another of our accounts.
    ownerId = purchaserId ?? ownerId;
    await updateSubscription(transaction, update.key, {
      access_expires_at: update.accessExpiresAt,
      period_started_at: update.periodStartedAt,
      observed_at: update.observedAt,
    });
  }
  await updateSubscription(transaction, update.key, { user_id: ownerId });

  const affectedUserIds = [ownerId, subscription.user_id, replacedOwnerId].filter((userId) => userId !== null);
  // Sorted, so that concurrent updates lock the same users in the same order.
  for (const userId of new Set(affectedUserIds.sort())) await refreshEntitlement(transaction, userId);
  return ownerId;
}

/** Returns the user with the resulting entitlement. */
export function recordPurchase(database: Database, userId: string, update: SubscriptionUpdate): Promise<UserRow> {
  return runTransaction(database, async (transaction) => {
    const ownerId = await applyUpdate(transaction, update, userId);
    const user = await lockUser(transaction, userId);
    if (ownerId !== userId) {
      throw new ApiError(
        'purchase_owned_by_other_account',
        'purchaseToken belongs to the subscription of another user',
      );
    }
    return user;
  });
}

export async function recordNotification(database: Database, update: SubscriptionUpdate): Promise<void> {
  await runTransaction(database, async (transaction) => {
    if (update.notificationId !== undefined) {
      const key = `notification:${update.notificationId}`;
      const isFirstDelivery = await claimSingleUseKey(transaction, key, getDateAfter(NOTIFICATION_ID_LIFETIME_MS));
      if (!isFirstDelivery) return;
    }
    await applyUpdate(transaction, update);
  });
}
