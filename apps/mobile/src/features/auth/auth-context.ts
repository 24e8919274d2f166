import type { User } from '@rehearsal-reader/contracts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../app/required-context';
import type { AuthStore } from './auth-store';

export const [AuthStoreContext, useAuthStore] = createRequiredContext<AuthStore>('AuthStoreContext');

/** Returns the signed-in account, as the server last reported it. */
export function useUser(): User {
  const user = useStore(useAuthStore(), (state) => state.credentials?.user);
  if (!user) throw new Error('useUser was called while signed out');
  return user;
}

/** While the calling component is mounted, a rejected token does not return the app to Sign-in. */
export function useSignOutDeferral(): void {
  const authStore = useAuthStore();

  useEffect(() => authStore.getState().deferSignOut(), [authStore]);
}
