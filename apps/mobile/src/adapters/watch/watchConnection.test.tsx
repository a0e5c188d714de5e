import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import {
  startWatchApp,
  WorkoutActivityType,
  WorkoutSessionLocationType,
} from '@kingstinct/react-native-healthkit';
import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import { Platform } from 'react-native';
import { sendMessage, updateApplicationContext } from 'react-native-watch-connectivity';

import { createNativeWatchServices } from './createNativeWatchServices';
import { watchConnection } from './watchConnection';

const { cycling, running, traditionalStrengthTraining } = WorkoutActivityType;
const { indoor, outdoor } = WorkoutSessionLocationType;

const mockListeners = new Map<string, (payload: unknown) => void>();
let mockSession = { isPaired: true, isInstalled: true, isReachable: true };

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual<object>('@kingstinct/react-native-healthkit/types'),
  startWatchApp: jest.fn(),
}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: async () => mockSession.isPaired,
  getIsWatchAppInstalled: async () => mockSession.isInstalled,
  getReachability: async () => mockSession.isReachable,
  sendMessage: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: {
    on(eventName: string, listener: () => void) {
      mockListeners.set(eventName, listener);
      return () => mockListeners.delete(eventName);
    },
  },
}));

beforeEach(() => mockListeners.clear());
afterEach(() => void jest.restoreAllMocks());

function subscribeListener() {
  const listener = { onAvailabilityChange: jest.fn(), onMessage: jest.fn(), onError: jest.fn() };
  return { ...listener, unsubscribe: watchConnection.subscribe(listener) };
}

function emitEvent(eventName: string, payload: unknown) {
  mockListeners.get(eventName)?.(payload);
}

test('is provided on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createNativeWatchServices().watchConnection).toBe(watchConnection);
});

test('is not provided on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createNativeWatchServices().watchConnection).toBeNull();
});

test.each([
  ['notPaired', { isPaired: false, isInstalled: false, isReachable: false }],
  ['notInstalled', { isPaired: true, isInstalled: false, isReachable: false }],
  ['unreachable', { isPaired: true, isInstalled: true, isReachable: false }],
  ['reachable', { isPaired: true, isInstalled: true, isReachable: true }],
])('reports the availability %s', async (expectedAvailability, session) => {
  mockSession = session;

  expect(await watchConnection.getAvailability()).toBe(expectedAvailability);
});

test('sends a snapshot both as a message and as the application context', () => {
  watchConnection.sendSnapshot('{}');

  expect(jest.mocked(sendMessage).mock.lastCall?.[0]).toEqual({ json: '{}' });
  expect(updateApplicationContext).toHaveBeenLastCalledWith({ json: '{}' });
});

test('delivers a message', () => {
  const { onMessage } = subscribeListener();

  emitEvent('message', { json: '{}' });

  expect(onMessage.mock.calls).toEqual([['{}']]);
});

test('delivers each queued transfer', () => {
  const { onMessage } = subscribeListener();

  emitEvent('user-info', [{ json: '1' }, { json: '2' }]);

  expect(onMessage.mock.calls).toEqual([['1'], ['2']]);
});

test.each(['paired', 'installed', 'reachability'])('reports a change of %s', (eventName) => {
  const { onAvailabilityChange } = subscribeListener();

  emitEvent(eventName, true);

  expect(onAvailabilityChange).toHaveBeenCalledTimes(1);
});

test('reports an application context that was refused', () => {
  const { onError } = subscribeListener();

  emitEvent('application-context-error', { error: { code: 7009 } });

  expect(onError.mock.lastCall?.[0]).toHaveProperty('cause', { code: 7009 });
});

test('removes every listener', () => {
  subscribeListener().unsubscribe();

  expect(mockListeners.size).toBe(0);
});

test.each<[{ type: WorkoutType; isIndoor: boolean }, object]>([
  [
    { type: 'run', isIndoor: false },
    { activityType: running, locationType: outdoor },
  ],
  [
    { type: 'ride', isIndoor: true },
    { activityType: cycling, locationType: indoor },
  ],
  [
    { type: 'strength', isIndoor: false },
    { activityType: traditionalStrengthTraining, locationType: indoor },
  ],
])('launches the watch app for %j', async (workout, expectedConfiguration) => {
  await watchConnection.launchApp(workout);

  expect(jest.mocked(startWatchApp).mock.lastCall).toEqual([expectedConfiguration]);
});
