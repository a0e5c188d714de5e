import type { HealthRecord } from './healthRecords';

const WRITE_BACK_PREFIX = 'workout-meal-log/log/';
// The Apple Watch target saves its workouts with this prefix.
const WATCH_PREFIX = 'workout-meal-log/watch/';
const GARMIN_SOURCE_ID_PREFIX = 'com.garmin.';

/** Returns the id under which a row of the log is written to the health store. */
export function createSyncIdentifier(rowId: string): string {
  return `${WRITE_BACK_PREFIX}${rowId}`;
}

export function isWrittenBack({ syncIdentifier }: HealthRecord): boolean {
  return syncIdentifier?.startsWith(WRITE_BACK_PREFIX) ?? false;
}

/** Returns the id of the logged workout when our Apple Watch app saved the record. */
export function getWatchWorkoutId({ syncIdentifier }: HealthRecord): string | null {
  return syncIdentifier?.startsWith(WATCH_PREFIX)
    ? syncIdentifier.slice(WATCH_PREFIX.length)
    : null;
}

export function isGarminCopy({ sourceId }: HealthRecord): boolean {
  return sourceId.startsWith(GARMIN_SOURCE_ID_PREFIX);
}
