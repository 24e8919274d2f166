import type { Clock } from '../../../services/clock';

// A timer can wait for the next frame, so a yield costs up to 17 ms.
const YIELD_INTERVAL_MS = 100;

/**
 * Returns a function that calls `onProgress` and then waits for a macrotask, in which the UI renders and handles taps.
 * It does so at its first call, and then at most once per `YIELD_INTERVAL_MS`.
 */
export function createProgressReporter(
  clock: Clock,
  onProgress: (fraction: number) => void,
): (fraction: number) => Promise<void> {
  let lastYieldTimeMs = -Infinity;

  return async (fraction) => {
    if (clock.getTimeMs() - lastYieldTimeMs < YIELD_INTERVAL_MS) return;
    onProgress(fraction);
    await new Promise<void>((resolve) => clock.startTimer(0, resolve));
    lastYieldTimeMs = clock.getTimeMs();
  };
}
