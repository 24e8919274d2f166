import type { PaywallPlacement } from '../../app/routes';
import { waitWithTimeout } from '../../services/clock';
import { readCachedStatus, refreshAccount, type AccountScope } from './account-cache';
import type { EntitlementStatus } from './entitlement-status';
import { restorePurchases, type BillingOutcome } from './purchases';

// The longest that a tap waits for the server. A later response still closes the Paywall for a subscriber.
const GATE_TIMEOUT_MS = 2000;

export interface EntitlementService {
  /** The status on which a gate decides. It waits for the server only when a cached subscription has expired. */
  getStatus: () => Promise<EntitlementStatus>;
  /** Resolves when the Paywall closes, to true if the user is then a subscriber. A subscriber sees no Paywall. */
  showPaywall: (placement: PaywallPlacement) => Promise<boolean>;
  restorePurchases: () => Promise<BillingOutcome>;
}

/** `openPaywall` resolves when the Paywall closes. */
export function createEntitlementService(
  scope: AccountScope,
  openPaywall: (placement: PaywallPlacement) => Promise<void>,
): EntitlementService {
  return {
    async getStatus() {
      const refresh = refreshAccount(scope);
      if (readCachedStatus(scope).isRenewalUnknown) {
        await waitWithTimeout(scope.services.clock, GATE_TIMEOUT_MS, refresh);
      }
      return readCachedStatus(scope);
    },
    async showPaywall(placement) {
      if (!readCachedStatus(scope).isSubscriber) await openPaywall(placement);
      return readCachedStatus(scope).isSubscriber;
    },
    restorePurchases: () => restorePurchases(scope),
  };
}
