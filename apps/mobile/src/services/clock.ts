export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
  startTimer: (delayMs: number, onElapsed: () => void) => CancelTimer;
}

/** Returns the current instant as ISO 8601 in UTC. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

/** Waits for `operation`, but no longer than `timeoutMs`. A timeout resolves the result, and `operation` continues. */
export function waitWithTimeout(clock: Clock, timeoutMs: number, operation: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, resolve);
    operation.finally(cancelTimer).then(() => resolve(), reject);
  });
}
