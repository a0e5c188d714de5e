import type { NewRecord, PersonalRecord } from '@workout-meal-log/domain/records';

import { useLogQuery } from '../../account/useLogQuery';
import { readNewRecords, readRecords, RECORD_DEPENDENCIES } from '../records';

/** Returns every record, newest first. */
export function useRecords(): PersonalRecord[] {
  return useLogQuery({ key: ['records'], dependsOn: RECORD_DEPENDENCIES, read: readRecords });
}

/** Returns the records that a workout set against earlier ones. */
export function useNewRecords(workoutId: string): NewRecord[] {
  return useLogQuery({
    key: ['newRecords', workoutId],
    dependsOn: RECORD_DEPENDENCIES,
    read: (database) => readNewRecords(database, workoutId),
  });
}
