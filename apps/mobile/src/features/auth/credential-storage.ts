import { userSchema, type SignInResponse, type User } from '@rehearsal-reader/contracts';
import type { AppServices } from '../../services/app-services';
import { createRecordCollection } from '../../storage/record-collection';
import { openDeviceStorage } from '../../storage/user-data';

const ACCOUNT_RECORD_ID = 'signed-in';
const TOKEN_OWNER_KEY = 'token-owner-id';

interface CredentialStorage {
  readCredentials: () => SignInResponse | null;
  /** Throws when the disk is full. */
  writeCredentials: (credentials: SignInResponse) => void;
  cacheAccount: (user: User) => void;
  deleteAccountRecord: () => void;
  /** Returns the id of the stored token's user, which outlives the account record. */
  readTokenOwnerId: () => string | undefined;
  deleteToken: () => Promise<void>;
}

/** Keeps the token in the secure store, and the account in the device's records. */
export function createCredentialStorage({ tokenStore, keyValueStores }: AppServices): CredentialStorage {
  const deviceStorage = openDeviceStorage(keyValueStores);
  const accounts = createRecordCollection(deviceStorage, 'account', userSchema);

  return {
    readCredentials() {
      const user = accounts.readRecord(ACCOUNT_RECORD_ID);
      const token = tokenStore.readToken();
      if (user !== null && token !== null) return { user, token };
      // A reinstall on iOS keeps only the token, and a restored backup keeps only the account. Neither is a sign-in.
      accounts.deleteRecord(ACCOUNT_RECORD_ID);
      return null;
    },
    writeCredentials({ token, user }) {
      // After a failed write, the stored id must not name the owner of a different token.
      deviceStorage.deleteKey(TOKEN_OWNER_KEY);
      tokenStore.writeToken(token);
      deviceStorage.setString(TOKEN_OWNER_KEY, user.id);
      accounts.writeRecord(ACCOUNT_RECORD_ID, user);
    },
    cacheAccount(user) {
      try {
        accounts.writeRecord(ACCOUNT_RECORD_ID, user);
      } catch {
        // A full disk must not fail a purchase. The next launch fetches the account again.
      }
    },
    deleteAccountRecord: () => accounts.deleteRecord(ACCOUNT_RECORD_ID),
    readTokenOwnerId: () => deviceStorage.getString(TOKEN_OWNER_KEY),
    deleteToken() {
      deviceStorage.deleteKey(TOKEN_OWNER_KEY);
      return tokenStore.deleteToken();
    },
  };
}
