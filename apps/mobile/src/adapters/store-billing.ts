import type * as Iap from 'expo-iap';
import type { PlatformOSType } from 'react-native';
import type { PurchaseResult, StoreBilling, StorePurchase } from '../services/store-billing';
import { getNativeErrorCode } from './native-error-code';
import { fetchStorePlans, type ProductModule } from './store-plans';
import { createPurchaseFlow, type PurchaseModule } from './store-purchase-flow';

type IapModule = ProductModule &
  PurchaseModule &
  Pick<
    typeof Iap,
    | 'ErrorCode'
    | 'finishTransaction'
    | 'getAvailablePurchases'
    | 'getPendingTransactionsIOS'
    | 'initConnection'
    | 'restorePurchases'
  >;

function isPaid(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function isAcknowledged(purchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Omits each purchase that is not paid for. */
function convertPurchases(iapModule: IapModule, purchases: Iap.Purchase[]): StorePurchase[] {
  return purchases.filter(isPaid).flatMap((purchase) => {
    async function finishPurchase(): Promise<void> {
      if (!isAcknowledged(purchase)) await iapModule.finishTransaction({ purchase, isConsumable: false });
    }
    return purchase.purchaseToken ? { purchaseToken: purchase.purchaseToken, finishPurchase } : [];
  });
}

/** Rethrows an `error` that is a failure. */
function convertPurchaseError({ ErrorCode }: IapModule, error: unknown): PurchaseResult {
  const code = getNativeErrorCode(error);
  if (code === ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return { status: 'pending' };
  if (code === ErrorCode.AlreadyOwned) return { status: 'already_owned' };
  throw error;
}

async function restoreStorePurchases(iapModule: IapModule): Promise<StorePurchase[] | null> {
  try {
    await iapModule.restorePurchases();
  } catch (error) {
    if (getNativeErrorCode(error) === iapModule.ErrorCode.UserCancelled) return null;
    throw error;
  }
  // iOS does not count a subscription in its grace period as active.
  return convertPurchases(iapModule, await iapModule.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false }));
}

/** Call it once per launch, because it registers the library's listeners. */
export function createStoreBilling(iapModule: IapModule, platformName: PlatformOSType): StoreBilling {
  const isAppStore = platformName === 'ios';
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const runPurchaseFlow = createPurchaseFlow(iapModule, (unrequestedPurchase) => {
    const [purchase] = convertPurchases(iapModule, [unrequestedPurchase]);
    if (purchase) listeners.forEach((listener) => listener(purchase));
  });
  let connection: Promise<boolean> | null = null;

  /** Connects on first use, and again after any failure. */
  async function runConnected<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= iapModule.initConnection();
      await connection;
      return await runOperation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    store: isAppStore ? 'apple' : 'google',
    fetchPlans: () => runConnected(() => fetchStorePlans(iapModule)),
    restorePurchases: () => runConnected(() => restoreStorePurchases(iapModule)),

    requestPurchase: (plan, userId) =>
      runConnected(async () => {
        // Google Play has no subscription groups, so it would bill a second plan beside the first.
        const [ownedPurchase] = isAppStore ? [] : await iapModule.getAvailablePurchases();
        if (ownedPurchase) return { status: isPaid(ownedPurchase) ? 'already_owned' : 'pending' };
        try {
          const [purchase] = convertPurchases(iapModule, [await runPurchaseFlow(plan, userId)]);
          return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
        } catch (error) {
          return convertPurchaseError(iapModule, error);
        }
      }),

    listUnfinishedPurchases: () =>
      runConnected(async () => {
        const purchases = await (isAppStore
          ? iapModule.getPendingTransactionsIOS()
          : iapModule.getAvailablePurchases());
        const unfinishedPurchases = purchases.filter((purchase) => !isAcknowledged(purchase));
        return convertPurchases(iapModule, unfinishedPurchases);
      }),

    subscribeToPurchases(onPurchase) {
      listeners.add(onPurchase);
      return () => listeners.delete(onPurchase);
    },
  };
}
