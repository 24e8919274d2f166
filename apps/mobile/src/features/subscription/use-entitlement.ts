import { useMemo } from 'react';
import { useRootNavigation, type PaywallPlacement } from '../../app/routes';
import { useServices } from '../../app/services-context';
import { useAuthStore, useUser } from '../auth/auth-context';
import { calculateEntitlementStatus, type EntitlementStatus } from './entitlement-status';

interface EntitlementService {
  /** The status on which a gate decides. */
  getStatus: () => Promise<EntitlementStatus>;
  /** Resolves when the Paywall closes, to true if the user is then a subscriber. */
  showPaywall: (placement: PaywallPlacement) => Promise<boolean>;
}

/** The cached status, for display. */
export function useEntitlementStatus(): EntitlementStatus {
  return calculateEntitlementStatus(useUser(), useServices().clock.getTimeMs());
}

// SKELETON: complete this service.
export function useEntitlementService(): EntitlementService {
  const { clock } = useServices();
  const authStore = useAuthStore();
  const navigation = useRootNavigation();

  return useMemo(() => {
    const readStatus = (): EntitlementStatus =>
      calculateEntitlementStatus(authStore.getState().credentials!.user, clock.getTimeMs());
    return {
      getStatus: () => Promise.resolve(readStatus()),
      showPaywall: (placement) =>
        new Promise((resolve) => {
          const unsubscribe = navigation.addListener('focus', () => {
            unsubscribe();
            resolve(readStatus().isSubscriber);
          });
          navigation.navigate('Paywall', { placement });
        }),
    };
  }, [authStore, clock, navigation]);
}
