import type { AppServices } from '../services/app-services';
import type { Unsubscribe } from '../services/unsubscribe';

/** Calls `onTrigger` on resume and on reconnection, when the server may have changes or be reachable again. */
export function subscribeToSyncTriggers(
  { appLifecycle, networkMonitor }: AppServices,
  onTrigger: () => void,
): Unsubscribe {
  const unsubscribeFromResume = appLifecycle.subscribeToResume(onTrigger);
  const unsubscribeFromReconnect = networkMonitor.subscribeToReconnect(onTrigger);
  return () => {
    unsubscribeFromResume();
    unsubscribeFromReconnect();
  };
}
