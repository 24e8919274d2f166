import { SUBSCRIPTION_PRODUCT_IDS } from '@rehearsal-reader/contracts';
import { z } from 'zod';
import type { SubscriptionUpdate } from './store-verifier';

const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

/** The part of the Play Developer API's `SubscriptionPurchaseV2` that decides access. */
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime().optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});

/** Returns null for a purchase of none of our subscriptions. */
export function convertGooglePurchase(
  purchaseToken: string,
  responseBody: unknown,
  observedAt: Date,
): SubscriptionUpdate | null {
  const purchase = subscriptionPurchaseSchema.parse(responseBody);
  const lineItems = purchase.lineItems.filter(({ productId }) => SUBSCRIPTION_PRODUCT_IDS.includes(productId));
  if (lineItems.length === 0) return null;

  // A deferred plan change adds a line item that has no `expiryTime` until it starts.
  const expiryTimesMs = lineItems.map(({ expiryTime }) => (expiryTime === undefined ? 0 : Date.parse(expiryTime)));
  return {
    key: { store: 'google', environment: purchase.testPurchase ? 'sandbox' : 'production', id: purchaseToken },
    accessExpiresAt: ENTITLED_STATES.includes(purchase.subscriptionState) ? new Date(Math.max(...expiryTimesMs)) : null,
    // The API always describes the current period, so `observedAt` alone orders Google's updates.
    periodStartedAt: new Date(0),
    observedAt,
    purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    // The previous plan stays in force until the new one is paid for.
    replacedSubscriptionId: UNPAID_STATES.includes(purchase.subscriptionState)
      ? undefined
      : purchase.linkedPurchaseToken,
  };
}
