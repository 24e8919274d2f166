import { createNetworkMonitor } from './network-monitor';

test.each([
  [[false], 0],
  [[true, true], 1],
  [[true, false, true], 2],
])('reports the reachability sequence %j as %d reconnections', (reachabilityValues, expectedCount) => {
  const addNetworkStateListener = jest.fn();
  const onReconnect = jest.fn();
  createNetworkMonitor({ addNetworkStateListener }).subscribeToReconnect(onReconnect);

  for (const isInternetReachable of reachabilityValues)
    addNetworkStateListener.mock.lastCall[0]({ isInternetReachable });

  expect(onReconnect).toHaveBeenCalledTimes(expectedCount);
});
