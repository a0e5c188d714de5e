import {
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { mapValues } from 'es-toolkit';
import { Linking } from 'react-native';

import type { HealthAccess, HealthStore } from '../../../services/HealthServices';
import { OBSERVED_TYPES, startObserving, stopObserving } from './backgroundDelivery';
import { readSleepChanges, readWeighInChanges } from './readSamples';
import { readWorkout, readWorkoutChanges } from './readWorkouts';
import {
  canWrite,
  deleteEntry,
  WRITE_TYPES,
  WRITE_TYPES_BY_ENTITY,
  writeEntry,
} from './writeSamples';

const HEALTH_APP_URL = 'x-apple-health://';
const READ_TYPES = [...OBSERVED_TYPES, 'HKQuantityTypeIdentifierHeartRate'] as const;

function getAccess(): Promise<HealthAccess> {
  return Promise.resolve({
    read: { workouts: 'unknown', heartRate: 'unknown', sleep: 'unknown', weighIns: 'unknown' },
    write: mapValues(WRITE_TYPES_BY_ENTITY, (types) =>
      types.some(canWrite) ? 'granted' : 'denied',
    ),
  });
}

export const healthKitStore: HealthStore = {
  name: 'Apple Health',
  settingsHint: 'In the Health app, tap your picture, then Apps, then Workout Meal Log.',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unavailable'),
  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },
  async requestAccess() {
    await requestAuthorization({ toRead: READ_TYPES, toShare: WRITE_TYPES });
  },
  getAccess,
  canReadNow: () => isProtectedDataAvailableAsync(),
  readWorkoutChanges,
  readSleepChanges,
  readWeighInChanges,
  readWorkout,
  writeEntry,
  deleteEntry,
  startObserving,
  stopObserving,
};
