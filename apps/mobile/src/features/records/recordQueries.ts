import type { EntityName } from '@workout-meal-log/domain/changes';
import {
  compareRecords,
  type ExerciseBest,
  getCategoryKey,
  isBetterValue,
  type NewRecord,
  type PersonalRecord,
} from '@workout-meal-log/domain/records';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { readRow } from '../../database/rows';
import { personalRecords } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { readEarlierBest, readWorkoutCandidates } from './candidateQueries';

/** The `dependsOn` of every query that reads records or exercise results. */
export const RECORD_DEPENDENCIES: EntityName[] = ['workout', 'workoutSamples', 'customExercise'];

const getStatements = cachePerDatabase((database) => {
  const recordColumns = omit(getTableColumns(personalRecords), ['categoryKey']);
  return {
    selectRecords: database.select(recordColumns).from(personalRecords).prepare(),
    selectExerciseRecords: database
      .select(recordColumns)
      .from(personalRecords)
      .where(eq(personalRecords.exerciseId, sql.placeholder('exerciseId')))
      .prepare(),
  };
});

/** Returns the record of every category, newest first. Categories do not grow with the history. */
export function readRecords(database: SqliteDatabase): PersonalRecord[] {
  return getStatements(database).selectRecords.all().sort(compareRecords);
}

export function readExerciseRecords(
  database: SqliteDatabase,
  exerciseId: string,
): PersonalRecord[] {
  return getStatements(database).selectExerciseRecords.all({ exerciseId }).sort(compareRecords);
}

export function readExerciseBest(database: SqliteDatabase, exerciseId: string): ExerciseBest {
  const records = readExerciseRecords(database, exerciseId);
  return {
    heaviest: records.find(({ metric }) => metric === 'heaviest')?.value ?? null,
    longest: records.find(({ metric }) => metric === 'longest')?.value ?? null,
  };
}

/**
 * Returns the records that a workout set against the workouts that started before it, the most
 * notable first. The first value of a category beats nothing, so it is not among them.
 */
export function readNewRecords(database: SqliteDatabase, workoutId: string): NewRecord[] {
  const workout = readRow(database, 'workout', workoutId);
  if (!workout) return [];

  return readWorkoutCandidates(database, workout)
    .flatMap((record) => {
      const previousValue = readEarlierBest(database, getCategoryKey(record), record.achievedAt);
      const isNewRecord =
        previousValue !== null && isBetterValue(record.metric, record.value, previousValue);
      return isNewRecord ? [{ ...record, previousValue }] : [];
    })
    .sort(compareRecords);
}
