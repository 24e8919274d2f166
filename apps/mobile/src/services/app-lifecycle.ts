import type { Unsubscribe } from './unsubscribe';

/** A system dialog causes neither event on iOS. On Android, a permission dialog or a picker causes both. */
export interface AppLifecycle {
  subscribeToBackground: (onBackground: () => void) => Unsubscribe;
  subscribeToResume: (onResume: () => void) => Unsubscribe;
}
