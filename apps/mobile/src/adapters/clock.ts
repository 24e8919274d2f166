import type { Clock } from '../services/clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, onElapsed) {
    const timerId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timerId);
  },
};
