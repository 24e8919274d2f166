import type { AppServices } from '../services/app-services';
import type { KeyValueStore, KeyValueStores } from '../services/key-value-store';
import { migrateStore } from './migrations';

function getUserStoreId(userId: string): string {
  return `user-${userId}`;
}

function openMigratedStore(keyValueStores: KeyValueStores, storeId: string): KeyValueStore {
  const store = keyValueStores.openStore(storeId);
  migrateStore(store);
  return store;
}

/** Opens the records that belong to no user, such as who is signed in. */
export function openDeviceStorage(keyValueStores: KeyValueStores): KeyValueStore {
  return openMigratedStore(keyValueStores, 'device');
}

export function openUserStorage(keyValueStores: KeyValueStores, userId: string): KeyValueStore {
  return openMigratedStore(keyValueStores, getUserStoreId(userId));
}

/** Returns the `FileSystem` path under which all of the user's files are stored. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Deletes every file and record of the user from this phone. It is idempotent. */
export function eraseUserData({ fileSystem, keyValueStores }: AppServices, userId: string): void {
  fileSystem.deleteDirectory(getUserDirectory(userId));
  keyValueStores.deleteStore(getUserStoreId(userId));
}
