import type { StoreBilling } from '../src/services/store-billing';

export type FakeStoreBilling = StoreBilling;

export function createFakeStoreBilling(store: StoreBilling['store'], _createUuid: () => string): FakeStoreBilling {
  return { store };
}
