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
