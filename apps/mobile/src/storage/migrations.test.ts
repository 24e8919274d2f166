import { createFakeKeyValueStores } from '../../dev/fake-key-value-stores';
import { migrateStore, UnsupportedFormatError } from './migrations';

function createStoreAtVersion(formatVersion) {
  const store = createFakeKeyValueStores().openStore('test');
  store.setString('format-version', formatVersion);
  return store;
}

function createLoggingMigration(entry) {
  return (store) => store.setString('log', (store.getString('log') ?? '') + entry);
}

function failMigration() {
  throw new Error('disk is full');
}

test('records the format version of a new store', () => {
  const store = createFakeKeyValueStores().openStore('test');

  migrateStore(store, []);

  expect(store.getString('format-version')).toBe('1');
});

test('applies only the pending migrations, in order', () => {
  const store = createStoreAtVersion('2');

  migrateStore(store, ['a', 'b', 'c'].map(createLoggingMigration));

  expect(store.getString('log')).toBe('bc');
  expect(store.getString('format-version')).toBe('4');
});

test('stays at the last completed version when a migration fails', () => {
  const store = createStoreAtVersion('1');

  expect(() => migrateStore(store, [createLoggingMigration('a'), failMigration])).toThrow('disk is full');
  expect(store.getString('format-version')).toBe('2');
});

test('leaves a store from a newer version unchanged', () => {
  const store = createStoreAtVersion('7');

  expect(() => migrateStore(store, [])).toThrow(UnsupportedFormatError);
  expect(store.getString('format-version')).toBe('7');
});
