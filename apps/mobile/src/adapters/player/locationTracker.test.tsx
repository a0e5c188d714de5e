import { beforeEach, expect, jest, test } from '@jest/globals';
import { noop } from 'es-toolkit';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { locationTracker } from './locationTracker';

let mockPermission: { status: string; granted: boolean };

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: async () => mockPermission,
  requestForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => {
  mockPermission = { status: 'granted', granted: true };
  // Not clearAllMocks: `defineTask` is called only once, when the module loads.
  jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
});

async function runLocationTask(locations: unknown[]) {
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0] ?? [];
  const executionInfo = { eventId: '1', taskName: 'record-route' };
  await executeTask?.({ data: { locations }, error: null, executionInfo });
}

test('starts updates that continue with the screen locked', async () => {
  await locationTracker.start(noop);

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording your route' },
  });
});

test('delivers the locations of the background task as fixes', async () => {
  const onFix = jest.fn();
  await locationTracker.start(onFix);

  await runLocationTask([
    { timestamp: 1000, coords: { latitude: 52.5, longitude: 13.4, accuracy: 8 } },
  ]);

  expect(onFix.mock.calls).toEqual([
    [{ timeMs: 1000, latitude: 52.5, longitude: 13.4, accuracyM: 8 }],
  ]);
});

test('stops the task', async () => {
  await locationTracker.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('record-route');
});

test('requests a permission that is undetermined', async () => {
  mockPermission = { status: 'undetermined', granted: false };

  await locationTracker.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('does not request a permission that is already granted', async () => {
  await locationTracker.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports the permission as denied while location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  expect(await locationTracker.requestPermission()).toBe('denied');
});
