import type { PaywallPlacement } from '../../app/routes';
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

function refreshAccountWithTimeout(scope: AccountScope): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimeout = scope.services.clock.startTimer(GATE_TIMEOUT_MS, resolve);
    void refreshAccount(scope).then(cancelTimeout).then(resolve);
  });
}

/** `openPaywall` resolves when the Paywall closes. */
export function createEntitlementService(
  scope: AccountScope,
  openPaywall: (placement: PaywallPlacement) => Promise<void>,
): EntitlementService {
  return {
    async getStatus() {
      if (readCachedStatus(scope).isRenewalUnknown) await refreshAccountWithTimeout(scope);
      else void refreshAccount(scope);
      return readCachedStatus(scope);
    },
    async showPaywall(placement) {
      if (!readCachedStatus(scope).isSubscriber) await openPaywall(placement);
      return readCachedStatus(scope).isSubscriber;
    },
    restorePurchases: () => restorePurchases(scope),
  };
}
