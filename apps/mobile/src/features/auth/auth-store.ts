import { userSchema, type SignInResponse, type User } from '@rehearsal-reader/contracts';
import { createStore, type StoreApi } from 'zustand';
import type { TokenRejectionCode } from '../../api/api-client';
import type { AppServices } from '../../services/app-services';
import { createRecordCollection } from '../../storage/record-collection';
import { eraseUserData, openDeviceStorage } from '../../storage/user-data';

const ACCOUNT_RECORD_ID = 'signed-in';

interface AuthState {
  /** The token and the last account that the server returned. Null while signed out. */
  credentials: SignInResponse | null;
  completeSignIn: (credentials: SignInResponse) => void;
  /** Has no effect unless `changes.id` is the signed-in user, so a late response cannot alter another account. */
  updateUser: (changes: Pick<User, 'id'> & Partial<User>) => void;
  /** Returns to Sign-in and keeps the user's data. */
  clearCredentials: () => void;
  /** Returns to Sign-in once no deferral is active. Only `account_deleted` erases the user's data. */
  rejectToken: (token: string, code: TokenRejectionCode) => void;
  /** Postpones the effect of `rejectToken` until the returned function is called. */
  deferSignOut: () => () => void;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(services: AppServices): AuthStore {
  const { tokenStore, keyValueStores } = services;
  const accounts = createRecordCollection(openDeviceStorage(keyValueStores), 'account', userSchema);
  let deferralCount = 0;
  let pendingRejectionCode: TokenRejectionCode | null = null;

  function deleteStoredCredentials(): void {
    accounts.deleteRecord(ACCOUNT_RECORD_ID);
    void tokenStore.deleteToken();
  }

  // A reinstall on iOS keeps only the token, and a restored backup keeps only the account. Neither is a sign-in.
  function readStoredCredentials(): SignInResponse | null {
    const user = accounts.readRecord(ACCOUNT_RECORD_ID);
    const token = tokenStore.readToken();
    if (user !== null && token !== null) return { user, token };
    deleteStoredCredentials();
    return null;
  }

  return createStore<AuthState>((setState, getState) => {
    function applyPendingRejection(): void {
      const { credentials, clearCredentials } = getState();
      if (credentials === null || pendingRejectionCode === null || deferralCount > 0) return;
      // The token outlives the data, so that the next launch repeats an erasure that was interrupted.
      if (pendingRejectionCode === 'account_deleted') eraseUserData(services, credentials.user.id);
      clearCredentials();
    }

    return {
      credentials: readStoredCredentials(),
      completeSignIn(credentials) {
        tokenStore.writeToken(credentials.token);
        accounts.writeRecord(ACCOUNT_RECORD_ID, credentials.user);
        setState({ credentials });
      },
      updateUser(changes) {
        const { credentials } = getState();
        if (credentials?.user.id !== changes.id) return;
        const user = { ...credentials.user, ...changes };
        setState({ credentials: { ...credentials, user } });
        accounts.writeRecord(ACCOUNT_RECORD_ID, user);
      },
      clearCredentials() {
        pendingRejectionCode = null;
        deleteStoredCredentials();
        setState({ credentials: null });
      },
      rejectToken(token, code) {
        if (getState().credentials?.token !== token) return;
        pendingRejectionCode = code;
        applyPendingRejection();
      },
      deferSignOut() {
        deferralCount += 1;
        return () => {
          deferralCount -= 1;
          applyPendingRejection();
        };
      },
    };
  });
}
