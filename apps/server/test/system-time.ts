import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward and stops it there until the current test finishes. Timers are unaffected. */
export function advanceSystemTime(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
