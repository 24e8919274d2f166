import type { PurchaseSubmission } from '@rehearsal-reader/contracts';
import type { Unsubscribe } from './unsubscribe';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  unitCount: number;
}

export interface SubscriptionPlan {
  productId: string;
  title: string;
  /** The recurring price, as the store formats it. */
  displayPrice: string;
  /** The recurring price in currency units. */
  priceAmount: number;
  period: BillingPeriod;
  /** Null unless the store account is eligible for a free trial. */
  freeTrialPeriod: BillingPeriod | null;
  /** Selects the Google Play offer that has these terms. Null for the App Store. */
  offerToken: string | null;
}

/** A paid purchase. It grants nothing until the server has verified `purchaseToken`. */
export interface StorePurchase {
  purchaseToken: string;
  /** Reports delivery to the store. Google refunds a purchase that is unfinished after 3 days. */
  finishPurchase: () => Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'already_owned' };

/** In-app subscriptions of the App Store or Google Play. Each promise rejects when the store reports a failure. */
export interface StoreBilling {
  store: PurchaseSubmission['store'];
  fetchPlans: () => Promise<SubscriptionPlan[]>;
  /** Shows the store's payment sheet. The store attaches `userId` to the purchase. */
  requestPurchase: (plan: SubscriptionPlan, userId: string) => Promise<PurchaseResult>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Lists the store account's purchases. Resolves to null when the user cancels the store's sign-in. */
  restorePurchases: () => Promise<StorePurchase[] | null>;
  /** Reports purchases that complete outside `requestPurchase`, such as a renewal or an approved pending payment. */
  subscribeToPurchases: (onPurchase: (purchase: StorePurchase) => void) => Unsubscribe;
}
