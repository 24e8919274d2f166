import type * as KeepAwake from 'expo-keep-awake';
import type { WakeLock } from '../services/wake-lock';

// Both calls reject when Android has no current activity, and then no screen exists to keep on.
function logFailure(error: unknown): void {
  console.warn('expo-keep-awake call failed', error);
}

export function createWakeLock(
  keepAwakeModule: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
): WakeLock {
  let lockCount = 0;

  return {
    acquireLock() {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      keepAwakeModule.activateKeepAwakeAsync(tag).catch(logFailure);
      return () => void keepAwakeModule.deactivateKeepAwake(tag).catch(logFailure);
    },
  };
}
