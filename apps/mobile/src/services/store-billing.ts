import type { PurchaseSubmission } from '@rehearsal-reader/contracts';

/** In-app subscriptions of the App Store or Google Play. */
export interface StoreBilling {
  store: PurchaseSubmission['store'];
}
