import { ErrorCode } from 'expo-iap';

/** Stands in for expo-iap. `emitPurchase` and `emitError` call the listeners that the adapter registered. */
export function createScriptedIapModule() {
  const purchaseUpdatedListener = jest.fn();
  const purchaseErrorListener = jest.fn();

  return {
    ErrorCode,
    purchaseUpdatedListener,
    purchaseErrorListener,
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([]),
    isEligibleForIntroOfferIOS: jest.fn().mockResolvedValue(true),
    requestPurchase: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    getPendingTransactionsIOS: jest.fn().mockResolvedValue([]),
    emitPurchase: (purchase) => purchaseUpdatedListener.mock.lastCall[0](purchase),
    emitError: (error) => purchaseErrorListener.mock.lastCall[0](error),
  };
}
