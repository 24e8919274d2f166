import { useEffect, useState } from 'react';
import { useServices } from '../../app/services-context';

/** Assumes that the calling component mounts in the foreground. */
export function useIsInForeground(): boolean {
  const { appLifecycle } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);

  useEffect(() => appLifecycle.subscribeToBackground(() => setIsInForeground(false)), [appLifecycle]);
  useEffect(() => appLifecycle.subscribeToResume(() => setIsInForeground(true)), [appLifecycle]);

  return isInForeground;
}
