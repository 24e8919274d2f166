import { createKeyValueStores } from './key-value-stores';

let module, stores;

/** As in MMKV, all instances with the same `id` share their values. */
function createScriptedModule() {
  const valuesByStoreId = new Map();

  return {
    createMMKV: jest.fn(({ id }) => {
      const values = valuesByStoreId.get(id) ?? new Map();
      valuesByStoreId.set(id, values);
      return {
        getString: (key) => values.get(key),
        set: (key, value) => values.set(key, value),
        remove: (key) => values.delete(key),
        getAllKeys: () => [...values.keys()],
        clearAll: () => values.clear(),
      };
    }),
    deleteMMKV: jest.fn((id) => valuesByStoreId.delete(id)),
  };
}

beforeEach(() => {
  module = createScriptedModule();
  stores = createKeyValueStores(module);
});

test('opens a store so that corruption does not discard it', () => {
  stores.openStore('user-1');

  expect(module.createMMKV).toHaveBeenLastCalledWith({ id: 'user-1', recoveryStrategy: 'recover-on-error' });
});

test('empties a deleted store at once', () => {
  stores.openStore('user-1').setString('script', 'text');

  stores.deleteStore('user-1');

  expect(stores.openStore('user-1').listKeys()).toEqual([]);
});

test('ignores a write through a handle of a deleted store', () => {
  const staleHandle = stores.openStore('user-1');
  stores.deleteStore('user-1');
  const newHandle = stores.openStore('user-1');

  staleHandle.setString('script', 'text');

  expect(newHandle.listKeys()).toEqual([]);
});

test('deletes the file only at the next launch, when no native instance refers to it', () => {
  stores.deleteStore('user-1');
  expect(module.deleteMMKV).not.toHaveBeenCalled();

  createKeyValueStores(module);
  expect(module.deleteMMKV.mock.calls).toEqual([['user-1']]);
});

test('keeps a store that was opened again after its deletion', () => {
  stores.deleteStore('user-1');
  stores.openStore('user-1').setString('script', 'text');

  const relaunchedStores = createKeyValueStores(module);

  expect(relaunchedStores.openStore('user-1').getString('script')).toBe('text');
});
