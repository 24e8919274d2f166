import { onTestFinished, vi } from 'vitest';

/** Moves `Date` forward and stops it there until the current test finishes. Timers are unaffected. */
export function advanceSystemTime(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

/** Until the current test finishes, a timeout elapses only through `vi.advanceTimersByTime`. */
export function installFakeTimeouts(): void {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
