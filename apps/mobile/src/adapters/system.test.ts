import { getNetworkStateAsync } from 'expo-network';

import { appLifecycle, networkMonitor, wakeLock } from './system';
import { appState } from './testing/appStateDouble';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-keep-awake', () => ({
  deactivateKeepAwake: () => Promise.reject(new Error('The current activity is not available')),
}));

beforeEach(appState.resetState);

it('takes a network without internet access for a connection', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await new Promise((resolve) => networkMonitor.subscribe(resolve))).toBe(true);
});

it('reads the network state again on return to the foreground', async () => {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  networkMonitor.subscribe(listener);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  appState.setState('active');
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not take a system dialog for the background', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  appState.setState('inactive');

  expect(listener).not.toHaveBeenCalled();
});

it('releases the wake lock without rejecting when Android has no activity', async () => {
  await expect(wakeLock.release()).resolves.toBeUndefined();
});
