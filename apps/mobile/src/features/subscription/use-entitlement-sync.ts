import { useEffect } from 'react';
import { fetchAccount } from '../../api/account-api';
import { useUserScope } from '../../app/user-scope';
import { useAuthStore } from '../auth/auth-context';

// SKELETON: also resubmit unfinished purchases.
export function useEntitlementSync(): void {
  const { api, services } = useUserScope();
  const authStore = useAuthStore();

  useEffect(() => {
    function refreshAccount(): void {
      fetchAccount(api).then(authStore.getState().updateUser, () => undefined);
    }
    refreshAccount();
    return services.appLifecycle.subscribeToResume(refreshAccount);
  }, [api, services, authStore]);
}
