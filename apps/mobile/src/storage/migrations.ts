import type { KeyValueStore } from '../services/key-value-store';

const FORMAT_VERSION_KEY = 'format-version';

/** The app can close between a migration and the version write that follows it, so each one must be idempotent. */
type Migration = (store: KeyValueStore) => void;

/** The element at index `i` upgrades format version `i + 1` to `i + 2`. */
const MIGRATIONS: readonly Migration[] = [];

export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';
}

/** Upgrades `store` to the current format. Throws `UnsupportedFormatError`, and writes nothing, for a newer one. */
export function migrateStore(store: KeyValueStore, migrations = MIGRATIONS): void {
  const currentVersion = migrations.length + 1;
  const versionText = store.getString(FORMAT_VERSION_KEY) ?? '1';
  const storedVersion = Number(versionText);
  if (!Number.isInteger(storedVersion) || storedVersion < 1 || storedVersion > currentVersion) {
    throw new UnsupportedFormatError(`stored format version ${versionText} is not in the range 1 to ${currentVersion}`);
  }

  store.setString(FORMAT_VERSION_KEY, versionText);
  migrations.slice(storedVersion - 1).forEach((applyMigration, pendingIndex) => {
    applyMigration(store);
    store.setString(FORMAT_VERSION_KEY, String(storedVersion + pendingIndex + 1));
  });
}
