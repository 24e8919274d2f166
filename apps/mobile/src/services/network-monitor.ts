import type { Unsubscribe } from './unsubscribe';

export interface NetworkMonitor {
  /** A reconnection is a reason to retry. It does not prove that the server is reachable. */
  subscribeToReconnect: (onReconnect: () => void) => Unsubscribe;
}
