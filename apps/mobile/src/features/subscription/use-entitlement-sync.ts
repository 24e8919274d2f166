import { useEffect } from 'react';
import { refreshAccount, useAccountScope } from './account-cache';
import { redeemPurchase, redeemUnfinishedPurchases } from './purchases';

/** Refreshes the account and redeems the store's purchases at launch, on resume and on reconnection. */
export function useEntitlementSync(): void {
  const scope = useAccountScope();

  useEffect(() => {
    const { appLifecycle, networkMonitor, storeBilling } = scope.services;

    function syncEntitlement(): void {
      void refreshAccount(scope);
      void redeemUnfinishedPurchases(scope);
    }

    const unsubscribeFunctions = [
      storeBilling.subscribeToPurchases((purchase) => void redeemPurchase(scope, purchase)),
      appLifecycle.subscribeToResume(syncEntitlement),
      networkMonitor.subscribeToReconnect(syncEntitlement),
    ];
    syncEntitlement();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [scope]);
}
