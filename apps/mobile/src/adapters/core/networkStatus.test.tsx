import { expect, jest, test } from '@jest/globals';
import { createTestServices } from '@workout-meal-log/test/support/testServices';

import { createNetworkStatus } from './networkStatus';

type Listener = (state: { isConnected: boolean | null }) => void;

let mockEmitState: Listener;

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener: Listener) {
    mockEmitState = listener;
  },
  refresh: async () => mockEmitState({ isConnected: true }),
}));

test('is offline without a connection', () => {
  const networkStatus = createNetworkStatus(createTestServices().appLifecycle);

  mockEmitState({ isConnected: false });

  expect(networkStatus.isOnline()).toBe(false);
});

test('is online while the connection is unknown', () => {
  const networkStatus = createNetworkStatus(createTestServices().appLifecycle);

  mockEmitState({ isConnected: null });

  expect(networkStatus.isOnline()).toBe(true);
});

test('detects a connection that returned while the app was in the background', () => {
  const { appLifecycle, device } = createTestServices();
  const networkStatus = createNetworkStatus(appLifecycle);
  device.setState({ isInForeground: false });
  mockEmitState({ isConnected: false });

  device.setState({ isInForeground: true });

  expect(networkStatus.isOnline()).toBe(true);
});
