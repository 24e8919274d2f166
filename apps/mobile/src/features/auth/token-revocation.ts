import { useEffect } from 'react';
import { createApiClient } from '../../api/api-client';
import { getErrorCode } from '../../api/api-error';
import { revokeToken } from '../../api/auth-api';
import { subscribeToSyncTriggers } from '../../api/sync-triggers';
import { useServices } from '../../app/services-context';
import type { AppServices } from '../../services/app-services';
import { eraseUserData } from '../../storage/user-data';
import { useAuthStore } from './auth-context';
import { createCredentialStorage } from './credential-storage';

/** Revokes and deletes the token that a sign-out or a reinstall left. It stays stored if the server is unreachable. */
export async function revokeStoredToken(services: AppServices): Promise<void> {
  const token = services.tokenStore.readToken();
  if (token === null) return;
  const credentialStorage = createCredentialStorage(services);
  const ownerId = credentialStorage.readTokenOwnerId();

  try {
    await revokeToken(createApiClient(services, { token, onTokenRejected: () => undefined }));
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'unauthorized' && code !== 'account_deleted') return;
    if (code === 'account_deleted' && ownerId !== undefined) eraseUserData(services, ownerId);
  }
  // A sign-in during the request replaces the stored token.
  if (services.tokenStore.readToken() === token) await credentialStorage.deleteToken();
}

/** Runs `revokeStoredToken` on mount, resume and reconnection, while no user is signed in. */
export function useTokenRevocation(): void {
  const services = useServices();
  const authStore = useAuthStore();

  useEffect(() => {
    function startRevocation(): void {
      if (authStore.getState().credentials === null) void revokeStoredToken(services);
    }

    startRevocation();
    return subscribeToSyncTriggers(services, startRevocation);
  }, [services, authStore]);
}
