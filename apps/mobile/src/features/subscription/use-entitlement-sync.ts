import { useEffect } from 'react';
import { subscribeToSyncTriggers } from '../../api/sync-triggers';
import { refreshAccount, useAccountScope } from './account-cache';
import { redeemPurchase, redeemUnfinishedPurchases } from './purchases';

/** Refreshes the account and redeems the store's purchases at launch, on resume and on reconnection. */
export function useEntitlementSync(): void {
  const scope = useAccountScope();

  useEffect(() => {
    function syncEntitlement(): void {
      void refreshAccount(scope);
      void redeemUnfinishedPurchases(scope);
    }

    const unsubscribeFunctions = [
      scope.services.storeBilling.subscribeToPurchases((purchase) => void redeemPurchase(scope, purchase)),
      subscribeToSyncTriggers(scope.services, syncEntitlement),
    ];
    syncEntitlement();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [scope]);
}
