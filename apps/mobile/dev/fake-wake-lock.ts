import type { WakeLock } from '../src/services/wake-lock';

export interface FakeWakeLock extends WakeLock {
  isLocked: () => boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const locks = new Set<symbol>();

  return {
    acquireLock() {
      const lock = Symbol();
      locks.add(lock);
      return () => locks.delete(lock);
    },
    isLocked: () => locks.size > 0,
  };
}
