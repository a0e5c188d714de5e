import { mapValues } from 'es-toolkit';
import {
  getGrantedPermissions,
  type Permission,
  type RecordType,
  requestPermission,
} from 'react-native-health-connect';

import type { HealthAccess, HealthGrant } from '../../../services/HealthServices';
import { appLifecycle } from '../../core/appLifecycle';

// A session has no totals of its own, so they are separate records.
const WORKOUT_TOTAL_TYPES: RecordType[] = ['Distance', 'ActiveCaloriesBurned'];

const MAIN_READ_TYPES: Record<keyof HealthAccess['read'], RecordType> = {
  workouts: 'ExerciseSession',
  heartRate: 'HeartRate',
  sleep: 'SleepSession',
  weighIns: 'Weight',
};

const MAIN_WRITE_TYPES: Record<keyof HealthAccess['write'], RecordType> = {
  workout: 'ExerciseSession',
  foodEntry: 'Nutrition',
  bodyMetric: 'Weight',
};

// app.config.ts declares a permission for each of these types.
const READ_TYPES: RecordType[] = [...Object.values(MAIN_READ_TYPES), ...WORKOUT_TOTAL_TYPES];
export const WRITE_TYPES: RecordType[] = [
  ...Object.values(MAIN_WRITE_TYPES),
  ...WORKOUT_TOTAL_TYPES,
  'BodyFat',
];

export async function getGrantedTypes(accessType: Permission['accessType']): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter((permission) => permission.accessType === accessType)
    .map(({ recordType }) => recordType);
}

export async function requestAccess(): Promise<void> {
  await requestPermission([
    ...READ_TYPES.map((recordType): Permission => ({ accessType: 'read', recordType })),
    ...WRITE_TYPES.map((recordType): Permission => ({ accessType: 'write', recordType })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
}

function getGrant(grantedTypes: string[], recordType: RecordType): HealthGrant {
  return grantedTypes.includes(recordType) ? 'granted' : 'denied';
}

export async function getAccess(): Promise<HealthAccess> {
  const readableTypes = await getGrantedTypes('read');
  const writableTypes = await getGrantedTypes('write');
  return {
    read: mapValues(MAIN_READ_TYPES, (recordType) => getGrant(readableTypes, recordType)),
    write: mapValues(MAIN_WRITE_TYPES, (recordType) => getGrant(writableTypes, recordType)),
  };
}

export async function canReadNow(): Promise<boolean> {
  if (appLifecycle.isInForeground()) return true;
  return (await getGrantedTypes('read')).includes('BackgroundAccessPermission');
}
