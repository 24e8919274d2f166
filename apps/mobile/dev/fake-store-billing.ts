import type { StoreBilling, StorePurchase, SubscriptionPlan } from '../src/services/store-billing';

const SANDBOX_PLANS: SubscriptionPlan[] = [
  {
    productId: 'rehearsal_reader_monthly',
    title: 'Monthly',
    displayPrice: '$9.99',
    priceAmount: 9.99,
    period: { unit: 'month', unitCount: 1 },
    freeTrialPeriod: null,
    offerToken: null,
  },
  {
    productId: 'rehearsal_reader_yearly',
    title: 'Yearly',
    displayPrice: '$69.99',
    priceAmount: 69.99,
    period: { unit: 'year', unitCount: 1 },
    freeTrialPeriod: { unit: 'week', unitCount: 1 },
    offerToken: null,
  },
];

export const PAYMENT_RESULTS = ['purchased', 'cancelled', 'pending', 'already_owned', 'declined'] as const;
export type PaymentResult = (typeof PAYMENT_RESULTS)[number];

/** One store account. The dev server accepts its purchase tokens. */
export interface FakeStoreBilling extends StoreBilling {
  /** The token of every purchase that was paid for, in order. */
  paidPurchaseTokens: string[];
  /** Sets how the payment sheet ends. The default is `purchased`. */
  setPaymentResult: (paymentResult: PaymentResult) => void;
  approvePendingPayment: () => void;
  /** While the store is unavailable, each request rejects. */
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeStoreBilling(store: StoreBilling['store'], createUuid: () => string): FakeStoreBilling {
  const paidPurchaseTokens: string[] = [];
  const unfinishedTokens = new Set<string>();
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let nextPaymentResult: PaymentResult = 'purchased';
  let pendingProductId: string | null = null;
  let isStoreAvailable = true;

  function connectToStore(): Promise<void> {
    return isStoreAvailable ? Promise.resolve() : Promise.reject(new Error(`store ${store} is unavailable`));
  }

  function createPurchase(purchaseToken: string): StorePurchase {
    async function finishPurchase(): Promise<void> {
      await connectToStore();
      unfinishedTokens.delete(purchaseToken);
    }
    return { purchaseToken, finishPurchase };
  }

  function payForProduct(productId: string): StorePurchase {
    const purchaseToken = `sandbox:${productId}:${createUuid()}`;
    paidPurchaseTokens.push(purchaseToken);
    unfinishedTokens.add(purchaseToken);
    return createPurchase(purchaseToken);
  }

  return {
    store,
    paidPurchaseTokens,
    fetchPlans: () => connectToStore().then(() => SANDBOX_PLANS),
    async requestPurchase({ productId }) {
      await connectToStore();
      if (nextPaymentResult === 'declined') throw new Error(`the payment for productId ${productId} was declined`);
      if (nextPaymentResult === 'purchased') return { status: 'purchased', purchase: payForProduct(productId) };
      if (nextPaymentResult === 'pending') pendingProductId = productId;
      return { status: nextPaymentResult };
    },
    listUnfinishedPurchases: () => connectToStore().then(() => [...unfinishedTokens].map(createPurchase)),
    restorePurchases: () => connectToStore().then(() => paidPurchaseTokens.map(createPurchase)),
    subscribeToPurchases(onPurchase) {
      listeners.add(onPurchase);
      return () => listeners.delete(onPurchase);
    },
    setPaymentResult(paymentResult) {
      nextPaymentResult = paymentResult;
    },
    approvePendingPayment() {
      if (pendingProductId === null) return;
      const purchase = payForProduct(pendingProductId);
      pendingProductId = null;
      for (const listener of listeners) listener(purchase);
    },
    setAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },
  };
}
