import type * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/token-store';

const TOKEN_KEY = 'bearer-token';

type SecureStoreModule = Pick<
  typeof SecureStore,
  'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY' | 'deleteItemAsync' | 'getItem' | 'setItem'
>;

export function createTokenStore(secureStore: SecureStoreModule): TokenStore {
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    readToken() {
      try {
        return secureStore.getItem(TOKEN_KEY, options);
      } catch (error) {
        // A token that the Keystore cannot decrypt would otherwise fail every launch. The next sign-in replaces it.
        console.warn(`getItem failed for key ${TOKEN_KEY}`, error);
        return null;
      }
    },
    writeToken: (token) => secureStore.setItem(TOKEN_KEY, token, options),
    deleteToken: () => secureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
