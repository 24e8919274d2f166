import type { KeyValueStore } from '../src/services/key-value-store';
import type { TokenStore } from '../src/services/token-store';

const TOKEN_KEY = 'token';

export function createFakeTokenStore(backingStore: KeyValueStore): TokenStore {
  return {
    readToken: () => backingStore.getString(TOKEN_KEY) ?? null,
    writeToken: (token) => backingStore.setString(TOKEN_KEY, token),
    deleteToken() {
      backingStore.deleteKey(TOKEN_KEY);
      return Promise.resolve();
    },
  };
}
