import { useMemo } from 'react';
import { fetchAccount } from '../../api/account-api';
import { useUserScope, type UserScope } from '../../app/user-scope';
import { useAuthStore } from '../auth/auth-context';
import type { AuthStore } from '../auth/auth-store';
import { calculateEntitlementStatus, type EntitlementStatus } from './entitlement-status';

const SIGNED_OUT_STATUS: EntitlementStatus = {
  isSubscriber: false,
  isRenewalUnknown: false,
  remainingFreeImportCount: 0,
  canImport: false,
};

export interface AccountScope extends UserScope {
  /** Caches the account that the server last returned. */
  authStore: AuthStore;
}

export function useAccountScope(): AccountScope {
  const userScope = useUserScope();
  const authStore = useAuthStore();

  return useMemo(() => ({ ...userScope, authStore }), [userScope, authStore]);
}

export function readCachedStatus({ authStore, services, userId }: AccountScope): EntitlementStatus {
  const user = authStore.getState().credentials?.user;
  return user?.id === userId ? calculateEntitlementStatus(user, services.clock.getTimeMs()) : SIGNED_OUT_STATUS;
}

/** Replaces the cached account with the server's. Resolves to false, with the cache unchanged, if the request fails. */
export async function refreshAccount({ api, authStore }: AccountScope): Promise<boolean> {
  const credentialsBeforeRequest = authStore.getState().credentials;
  const user = await fetchAccount(api).catch(() => null);
  const { credentials, updateUser } = authStore.getState();
  // A purchase or import that updated the cache during the request can be newer than this response.
  if (user && credentials === credentialsBeforeRequest) updateUser(user);
  return user !== null;
}
