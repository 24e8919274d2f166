import { useEffect, useEffectEvent } from 'react';

const POLL_INTERVAL_MS = 250;

/** The panel observes the app from outside, so that the app needs no code for it. */
export function usePolling(onPoll: () => void): void {
  const handlePoll = useEffectEvent(onPoll);

  useEffect(() => {
    const intervalId = setInterval(() => handlePoll(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
