import type { KeyValueStore, KeyValueStores } from '../src/services/key-value-store';

export interface FakeKeyValueStores extends KeyValueStores {
  /** While the disk is full, each write throws. */
  setDiskFull: (isDiskFull: boolean) => void;
}

export function createMemoryStore(): KeyValueStore {
  const valueByKey = new Map<string, string>();

  return {
    getString: (key) => valueByKey.get(key),
    setString: (key, value) => valueByKey.set(key, value),
    deleteKey: (key) => valueByKey.delete(key),
    listKeys: () => [...valueByKey.keys()],
  };
}

/** Keeps every store in `backingStore`, under the key prefix `storeId:`. */
export function createFakeKeyValueStores(backingStore = createMemoryStore()): FakeKeyValueStores {
  const deletedStoreIds = new Set<string>();
  let isFull = false;

  function openStore(storeId: string): KeyValueStore {
    const keyPrefix = `${storeId}:`;
    deletedStoreIds.delete(storeId);

    return {
      getString: (key) => backingStore.getString(keyPrefix + key),
      setString(key, value) {
        if (isFull) throw new Error(`cannot write key ${key} of store ${storeId}: the disk is full`);
        if (!deletedStoreIds.has(storeId)) backingStore.setString(keyPrefix + key, value);
      },
      deleteKey: (key) => backingStore.deleteKey(keyPrefix + key),
      listKeys: () =>
        backingStore
          .listKeys()
          .filter((key) => key.startsWith(keyPrefix))
          .map((key) => key.slice(keyPrefix.length)),
    };
  }

  return {
    openStore,
    deleteStore(storeId) {
      const store = openStore(storeId);
      for (const key of store.listKeys()) store.deleteKey(key);
      deletedStoreIds.add(storeId);
    },
    setDiskFull(isDiskFull) {
      isFull = isDiskFull;
    },
  };
}
