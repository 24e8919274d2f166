import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services-context';

const MINUTE_MS = 60_000;

/** Returns the time in milliseconds, updated at the start of each minute and on resume. */
export function useCurrentTime(): number {
  const { clock, appLifecycle } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const cancelTimer = clock.startTimer(MINUTE_MS - (timeMs % MINUTE_MS), updateTime);
    const unsubscribe = appLifecycle.subscribeToResume(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appLifecycle, timeMs]);

  return timeMs;
}
