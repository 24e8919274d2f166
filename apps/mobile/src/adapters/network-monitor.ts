import type * as Network from 'expo-network';
import type { NetworkMonitor } from '../services/network-monitor';

export function createNetworkMonitor(networkModule: Pick<typeof Network, 'addNetworkStateListener'>): NetworkMonitor {
  return {
    subscribeToReconnect(onReconnect) {
      // Android emits nothing when the app starts offline, and repeats a state whenever the signal strength changes.
      let wasReachable = false;
      const subscription = networkModule.addNetworkStateListener(({ isInternetReachable = false }) => {
        if (isInternetReachable && !wasReachable) onReconnect();
        wasReachable = isInternetReachable;
      });
      return () => subscription.remove();
    },
  };
}
