import type { LocationFix } from '@workout-meal-log/domain/player';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { PermissionStatus } from '../../services/PermissionStatus';
import type { LocationTracker } from '../../services/PlayerServices';
import { appLifecycle } from '../core/appLifecycle';
import { reportError } from '../reportError';

const TASK_NAME = 'record-route';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: 1000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your route',
    notificationBody: 'It stops when you finish or discard the workout.',
  },
};

let fixListener: ((fix: LocationFix) => void) | null = null;

function toLocationFix({ timestamp, coords }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  return { timeMs: timestamp, latitude, longitude, accuracyM: accuracy };
}

// The system may start the app in the background to run the task, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
  if (error) reportError(error);
  else for (const fix of data.locations.map(toLocationFix)) fixListener?.(fix);
  return Promise.resolve();
});

async function getPermission(): Promise<PermissionStatus> {
  if (!(await Location.hasServicesEnabledAsync())) return 'denied';
  return (await Location.getForegroundPermissionsAsync()).status;
}

export const locationTracker: LocationTracker = {
  getPermission,

  async requestPermission() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    // On Android a request pauses and resumes the app, even when the permission is already granted.
    // The player calls this on every resume, so an unconditional request would repeat forever.
    if (!granted && appLifecycle.isInForeground()) {
      await Location.requestForegroundPermissionsAsync();
    }
    return getPermission();
  },

  async start(onFix) {
    fixListener = onFix;
    // Android refuses a start from the background. The task of the last process is then still active.
    if (appLifecycle.isInForeground()) {
      await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    }
  },

  async stop() {
    fixListener = null;
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
