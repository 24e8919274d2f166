import { useEffect, useState } from 'react';
import { useServices } from '../../app/services-context';

const SECOND_MS = 1000;

/** Counts down from mount. It reads the clock on each tick, because timers stop while the app is in the background. */
export function useCountdown(durationSec: number): { remainingSec: number; restartCountdown: () => void } {
  const { clock } = useServices();
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const endTimeMs = clock.getTimeMs() + durationSec * SECOND_MS;
    let cancelTimer = clock.startTimer(SECOND_MS, handleTick);

    function handleTick(): void {
      setRemainingSec(Math.max(0, Math.ceil((endTimeMs - clock.getTimeMs()) / SECOND_MS)));
      cancelTimer = clock.startTimer(SECOND_MS, handleTick);
    }

    return () => cancelTimer();
  }, [clock, durationSec, isRunning]);

  return { remainingSec, restartCountdown: () => setRemainingSec(durationSec) };
}
