import type * as Mmkv from 'react-native-mmkv';
import type { KeyValueStores } from '../services/key-value-store';

const DELETED_STORES_ID = 'deleted-stores';

/**
 * `deleteMMKV` frees the native instance, but the library's own `AppState` listeners keep calling it, which would
 * crash on the next resume. So `deleteStore` empties the store at once, and the next launch deletes the empty file.
 */
export function createKeyValueStores(mmkvModule: Pick<typeof Mmkv, 'createMMKV' | 'deleteMMKV'>): KeyValueStores {
  const openInstances = new Map<string, Mmkv.MMKV>();

  function openInstance(storeId: string): Mmkv.MMKV {
    // The default `recoveryStrategy` discards the whole store after a checksum error.
    const instance =
      openInstances.get(storeId) ?? mmkvModule.createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
    openInstances.set(storeId, instance);
    return instance;
  }

  const deletedStoreIds = openInstance(DELETED_STORES_ID);
  for (const storeId of deletedStoreIds.getAllKeys()) {
    mmkvModule.deleteMMKV(storeId);
    deletedStoreIds.remove(storeId);
  }

  return {
    openStore(storeId) {
      deletedStoreIds.remove(storeId);
      const instance = openInstance(storeId);
      const getOpenInstance = (): Mmkv.MMKV | null => (openInstances.get(storeId) === instance ? instance : null);
      return {
        getString: (key) => getOpenInstance()?.getString(key),
        setString: (key, value) => getOpenInstance()?.set(key, value),
        deleteKey: (key) => getOpenInstance()?.remove(key),
        listKeys: () => getOpenInstance()?.getAllKeys() ?? [],
      };
    },

    deleteStore(storeId) {
      openInstance(storeId).clearAll();
      openInstances.delete(storeId);
      deletedStoreIds.set(storeId, true);
    },
  };
}
