import { useState, type ReactElement } from 'react';
import { createApiClient } from '../api/api-client';
import { useAuditionSync } from '../features/auditions/use-audition-sync';
import { useAuthStore } from '../features/auth/auth-context';
import { useEntitlementSync } from '../features/subscription/use-entitlement-sync';
import { useTakeRecovery } from '../features/takes/use-take-recovery';
import { useExportCleanup } from '../features/tape-export/output/use-export-cleanup';
import { openUserStorage } from '../storage/user-data';
import { RootNavigator } from './RootNavigator';
import { useServices } from './services-context';
import { UserScopeContext, type UserScope } from './user-scope';

/** Runs the work that continues on every screen. */
function BackgroundTasks(): null {
  useEntitlementSync();
  useAuditionSync();
  useTakeRecovery();
  useExportCleanup();
  return null;
}

export function SignedInApp({ userId, token }: { userId: string; token: string }): ReactElement {
  const services = useServices();
  const authStore = useAuthStore();
  const [scope] = useState<UserScope>(() => ({
    userId,
    services,
    api: createApiClient(services, { token, onTokenRejected: (code) => authStore.getState().rejectToken(token, code) }),
    storage: openUserStorage(services.keyValueStores, userId),
  }));

  return (
    <UserScopeContext value={scope}>
      <BackgroundTasks />
      <RootNavigator />
    </UserScopeContext>
  );
}
