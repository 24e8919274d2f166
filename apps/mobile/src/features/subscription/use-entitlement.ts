import { useEffect, useMemo } from 'react';
import { useRootNavigation } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { useUserScope } from '../../app/user-scope';
import { useUser } from '../auth/auth-context';
import { refreshAccount, useAccountScope } from './account-cache';
import { createEntitlementService, type EntitlementService } from './entitlement-service';
import { calculateEntitlementStatus, type EntitlementStatus } from './entitlement-status';
import { getPaywallCloseSignal } from './paywall-close-signal';

/** The cached status, for display. */
export function useEntitlementStatus(): EntitlementStatus {
  return calculateEntitlementStatus(useUser(), useServices().clock.getTimeMs());
}

/** Refreshes the account whenever the calling screen gains focus, so that its gate is current without waiting. */
export function useEntitlementService(): EntitlementService {
  const scope = useAccountScope();
  const closeSignal = getPaywallCloseSignal(useUserScope());
  const navigation = useRootNavigation();

  useEffect(() => navigation.addListener('focus', () => void refreshAccount(scope)), [navigation, scope]);

  return useMemo(
    () =>
      createEntitlementService(scope, (placement) => {
        navigation.navigate('Paywall', { placement });
        return closeSignal.waitForClose();
      }),
    [scope, closeSignal, navigation],
  );
}
