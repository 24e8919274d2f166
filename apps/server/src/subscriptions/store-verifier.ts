import type { SubscriptionRow } from '../database/tables';

/** `id` is Apple's `originalTransactionId` or Google's purchase token. */
export type SubscriptionKey = Pick<SubscriptionRow, 'store' | 'environment' | 'id'>;

/** A store's verified statement about one subscription. */
export interface SubscriptionUpdate {
  key: SubscriptionKey;
  /** Null when the subscription grants no access. */
  accessExpiresAt: Date | null;
  /** The start of the billing period that the update describes. An update about a later period wins. */
  periodStartedAt: Date;
  /** Orders updates about the same period. */
  observedAt: Date;
  /** The user id that the app attached to the purchase. It can name no existing user. */
  purchaserId?: string;
  /** The subscription that a plan change replaced with this one. */
  replacedSubscriptionId?: string;
  /** Identical in each delivery of one notification. */
  notificationId?: string;
}

/** Methods reject with `provider_unavailable` when a retry can succeed. */
interface StoreVerifier {
  verifyPurchase(purchaseToken: string): Promise<SubscriptionUpdate>;
}

export interface AppleStoreVerifier extends StoreVerifier {
  /** Resolves to null for an authentic notification that concerns none of our subscriptions. */
  verifyNotification(signedPayload: string): Promise<SubscriptionUpdate | null>;
}

export interface GoogleStoreVerifier extends StoreVerifier {
  /** Resolves to null for an authentic notification that concerns none of our subscriptions. */
  verifyNotification(pushToken: string, base64Data: string): Promise<SubscriptionUpdate | null>;
}
