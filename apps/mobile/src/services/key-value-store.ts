/** Each write is atomic, and is durable when the call returns. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  deleteKey: (key: string) => void;
  listKeys: () => string[];
}

export interface KeyValueStores {
  /** Creates the store if it does not exist. */
  openStore: (storeId: string) => KeyValueStore;
  /** Deletes the store's file. A handle that was opened earlier then reads as empty and ignores writes. */
  deleteStore: (storeId: string) => void;
}
