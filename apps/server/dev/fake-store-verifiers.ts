import { SUBSCRIPTION_PRODUCT_IDS, type PurchaseSubmission } from '@rehearsal-reader/contracts';
import { DAY_MS, getDateAfter } from '../src/durations';
import { ApiError } from '../src/http/api-error';
import type { Providers } from '../src/server-dependencies';
import type { AppleStoreVerifier, GoogleStoreVerifier } from '../src/subscriptions/store-verifier';

const SANDBOX_PURCHASE_TOKEN = /^sandbox:([^:]+):([^\0]{1,200})$/;
const SANDBOX_PERIOD_MS = 30 * DAY_MS;

function createFakeStoreVerifier(store: PurchaseSubmission['store']): AppleStoreVerifier & GoogleStoreVerifier {
  return {
    verifyPurchase(purchaseToken) {
      const [, productId = '', purchaseId] = SANDBOX_PURCHASE_TOKEN.exec(purchaseToken) ?? [];
      if (purchaseId === undefined || !SUBSCRIPTION_PRODUCT_IDS.includes(productId)) {
        const message = 'purchaseToken does not match sandbox:PRODUCT_ID:PURCHASE_ID';
        return Promise.reject(new ApiError('invalid_purchase', message));
      }
      return Promise.resolve({
        key: { store, environment: 'sandbox', id: purchaseId },
        accessExpiresAt: getDateAfter(SANDBOX_PERIOD_MS),
        periodStartedAt: new Date(),
        observedAt: new Date(),
      });
    },
    verifyNotification: () => Promise.resolve(null),
  };
}

/** Both accept `sandbox:PRODUCT_ID:PURCHASE_ID` as an active 30-day subscription, and ignore notifications. */
export function createFakeStoreVerifiers(): Providers['storeVerifiers'] {
  return { apple: createFakeStoreVerifier('apple'), google: createFakeStoreVerifier('google') };
}
