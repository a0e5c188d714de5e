import { Linking } from 'react-native';
import {
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAvailability, HealthStore } from '../../../services/HealthServices';
import { startObserving, stopObserving } from './backgroundTask';
import { canReadNow, getAccess, requestAccess } from './permissions';
import { requestRouteConsent } from './readRoute';
import { readSleepChanges, readWeighInChanges } from './readSamples';
import { readWorkout, readWorkoutChanges } from './readWorkouts';
import { deleteEntry, writeEntry } from './writeRecords';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** Also initializes the client, which every other call needs. */
async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return 'updateRequired';
  }
  const isAvailable = status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
  return isAvailable ? 'available' : 'unavailable';
}

async function openSettings(): Promise<void> {
  if ((await getAvailability()) === 'available') openHealthConnectSettings();
  else await Linking.openURL(PLAY_STORE_URL);
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  settingsHint: 'In Health Connect, tap App permissions, then Workout Meal Log.',
  getAvailability,
  openSettings,
  requestAccess,
  getAccess,
  requestRouteConsent,
  canReadNow,
  readWorkoutChanges,
  readSleepChanges,
  readWeighInChanges,
  readWorkout,
  writeEntry,
  deleteEntry,
  startObserving,
  stopObserving,
};
