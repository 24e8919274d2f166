import { getErrorCode } from '../../api/api-error';
import { submitPurchase } from '../../api/subscription-api';
import type { StorePurchase, SubscriptionPlan } from '../../services/store-billing';
import { readCachedStatus, refreshAccount, type AccountScope } from './account-cache';

/** In order of precedence, when several purchases are redeemed together. */
const REDEMPTION_FAILURES = ['server_unreachable', 'purchase_owned_by_other_account', 'invalid_purchase'] as const;
type RedemptionFailure = (typeof REDEMPTION_FAILURES)[number];

export type BillingOutcome =
  'subscribed' | 'no_subscription' | 'cancelled' | 'pending' | 'purchase_failed' | 'restore_failed' | RedemptionFailure;

/** Finishes `purchase` only after the server has stored it, so the store redelivers it after any failure. */
export async function redeemPurchase(scope: AccountScope, purchase: StorePurchase): Promise<RedemptionFailure | null> {
  const submission = { store: scope.services.storeBilling.store, purchaseToken: purchase.purchaseToken };
  try {
    const user = await submitPurchase(scope.api, submission);
    scope.authStore.getState().updateUser(user);
  } catch (error) {
    const code = getErrorCode(error);
    return code === 'purchase_owned_by_other_account' || code === 'invalid_purchase' ? code : 'server_unreachable';
  }
  // If this fails, the next `redeemUnfinishedPurchases` repeats it.
  await purchase.finishPurchase().catch(() => undefined);
  return null;
}

async function redeemPurchases(scope: AccountScope, purchases: StorePurchase[]): Promise<BillingOutcome> {
  const failures: (RedemptionFailure | null)[] = [];
  // Sequential, so that the last response to update the cache reflects every purchase.
  for (const purchase of purchases) failures.push(await redeemPurchase(scope, purchase));

  if (readCachedStatus(scope).isSubscriber) return 'subscribed';
  return REDEMPTION_FAILURES.find((failure) => failures.includes(failure)) ?? 'no_subscription';
}

export async function redeemUnfinishedPurchases(scope: AccountScope): Promise<BillingOutcome> {
  const purchases = await scope.services.storeBilling.listUnfinishedPurchases().catch(() => []);
  return redeemPurchases(scope, purchases);
}

export async function restorePurchases(scope: AccountScope): Promise<BillingOutcome> {
  // The account can hold a subscription from the other platform's store.
  const isServerReachable = await refreshAccount(scope);
  if (!isServerReachable) return 'restore_failed';
  try {
    const purchases = await scope.services.storeBilling.restorePurchases();
    return purchases === null ? 'cancelled' : await redeemPurchases(scope, purchases);
  } catch {
    return 'restore_failed';
  }
}

export async function purchasePlan(scope: AccountScope, plan: SubscriptionPlan): Promise<BillingOutcome> {
  // A user whose earlier payment has not reached the server must not pay again.
  const earlierOutcome = await redeemUnfinishedPurchases(scope);
  if (earlierOutcome === 'subscribed' || earlierOutcome === 'server_unreachable') return earlierOutcome;

  const result = await scope.services.storeBilling.requestPurchase(plan, scope.userId).catch(() => null);
  if (result === null) return 'purchase_failed';
  if (result.status === 'purchased') return redeemPurchases(scope, [result.purchase]);
  return result.status === 'already_owned' ? restorePurchases(scope) : result.status;
}
