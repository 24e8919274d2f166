import type * as Iap from 'expo-iap';
import type { SubscriptionPlan } from '../services/store-billing';

export type PurchaseModule = Pick<typeof Iap, 'purchaseErrorListener' | 'purchaseUpdatedListener' | 'requestPurchase'>;

interface ActiveRequest {
  productId: string;
  resolve: (purchase: Iap.Purchase) => void;
  reject: (error: Error) => void;
}

function createPurchaseRequest(
  { productId: sku, offerToken }: SubscriptionPlan,
  userId: string,
): Iap.RequestPurchaseProps {
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
    },
  };
}

/**
 * Registers the library's listeners, and returns a function that runs one payment sheet to its outcome.
 * The library reports an outcome through a listener, the promise of `requestPurchase`, or both. The first one counts.
 */
export function createPurchaseFlow(
  iapModule: PurchaseModule,
  onUnrequestedPurchase: (purchase: Iap.Purchase) => void,
): (plan: SubscriptionPlan, userId: string) => Promise<Iap.Purchase> {
  let activeRequest: ActiveRequest | null = null;

  iapModule.purchaseErrorListener((error) => activeRequest?.reject(error));
  iapModule.purchaseUpdatedListener((purchase) => {
    if (activeRequest?.productId === purchase.productId) {
      activeRequest.resolve(purchase);
      activeRequest = null;
    } else {
      onUnrequestedPurchase(purchase);
    }
  });

  return (plan, userId) =>
    new Promise<Iap.Purchase>((resolve, reject) => {
      activeRequest = { productId: plan.productId, resolve, reject };
      iapModule.requestPurchase(createPurchaseRequest(plan, userId)).then((result) => {
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) resolve(purchase);
      }, reject);
    }).finally(() => {
      activeRequest = null;
    });
}
