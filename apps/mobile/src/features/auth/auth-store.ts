import type { SignInResponse, User } from '@rehearsal-reader/contracts';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { TokenRejectionCode } from '../../api/api-client';
import type { AppServices } from '../../services/app-services';
import { eraseUserData } from '../../storage/user-data';
import { createCredentialStorage } from './credential-storage';

interface AuthState {
  /** The token and the last account that the server returned. Null while signed out. */
  credentials: SignInResponse | null;
  /** Why the server ended the last sign-in. Null if it did not. */
  rejectionCode: TokenRejectionCode | null;
  completeSignIn: (credentials: SignInResponse) => void;
  /** Has no effect unless `changes.id` is the signed-in user, so a late response cannot alter another account. */
  updateUser: (changes: Pick<User, 'id'> & Partial<User>) => void;
  /** Returns to Sign-in and keeps the user's data. The token stays stored until `revokeStoredToken` succeeds. */
  clearCredentials: () => void;
  /** Returns to Sign-in once no deferral is active. Only `account_deleted` erases the user's data. */
  rejectToken: (token: string, code: TokenRejectionCode) => void;
  /** Postpones the effect of `rejectToken` until the returned function is called. */
  deferSignOut: () => () => void;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(services: AppServices): AuthStore {
  const credentialStorage = createCredentialStorage(services);
  let deferralCount = 0;

  return createStore<AuthState>((setState, getState) => {
    function applyRejection(): void {
      const { credentials, rejectionCode, clearCredentials } = getState();
      if (credentials === null || rejectionCode === null || deferralCount > 0) return;
      // The token outlives the data, so that the next launch repeats an erasure that was interrupted.
      if (rejectionCode === 'account_deleted') eraseUserData(services, credentials.user.id);
      void credentialStorage.deleteToken();
      clearCredentials();
    }

    return {
      credentials: credentialStorage.readCredentials(),
      rejectionCode: null,
      completeSignIn(credentials) {
        credentialStorage.writeCredentials(credentials);
        setState({ credentials, rejectionCode: null });
      },
      updateUser(changes) {
        const { credentials } = getState();
        if (credentials?.user.id !== changes.id) return;
        const user = { ...credentials.user, ...changes };
        if (shallow(user, credentials.user)) return;
        credentialStorage.cacheAccount(user);
        setState({ credentials: { ...credentials, user } });
      },
      clearCredentials() {
        credentialStorage.deleteAccountRecord();
        setState({ credentials: null });
      },
      rejectToken(token, rejectionCode) {
        if (getState().credentials?.token !== token) return;
        setState({ rejectionCode });
        applyRejection();
      },
      deferSignOut() {
        deferralCount += 1;
        return () => {
          deferralCount -= 1;
          applyRejection();
        };
      },
    };
  });
}
