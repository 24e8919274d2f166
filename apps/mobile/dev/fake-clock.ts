import type { Clock } from '../src/services/clock';

interface Timer {
  dueTimeMs: number;
  onElapsed: () => void;
}

interface FakeClock extends Clock {
  /** Runs each timer that becomes due, in order, including those that the callbacks start. */
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(startTimeMs = Date.now()): FakeClock {
  let timeMs = startTimeMs;
  const timers = new Set<Timer>();

  function findDueTimer(endTimeMs: number): Timer | undefined {
    return [...timers].filter((timer) => timer.dueTimeMs <= endTimeMs).sort((a, b) => a.dueTimeMs - b.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    startTimer(delayMs, onElapsed) {
      const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), onElapsed };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      for (let timer = findDueTimer(endTimeMs); timer; timer = findDueTimer(endTimeMs)) {
        timers.delete(timer);
        timeMs = timer.dueTimeMs;
        timer.onElapsed();
      }
      timeMs = endTimeMs;
    },
  };
}
