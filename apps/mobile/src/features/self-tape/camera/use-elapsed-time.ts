import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services-context';

/** Returns the time since the calling component mounted, updated every `intervalMs`. */
export function useElapsedTimeMs(intervalMs: number): number {
  const { clock } = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startTimeMs = clock.getTimeMs();
    let cancelTimer = clock.startTimer(intervalMs, updateElapsedTime);
    function updateElapsedTime(): void {
      const currentElapsedMs = clock.getTimeMs() - startTimeMs;
      setElapsedMs(currentElapsedMs);
      cancelTimer = clock.startTimer(intervalMs - (currentElapsedMs % intervalMs), updateElapsedTime);
    }
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return elapsedMs;
}
