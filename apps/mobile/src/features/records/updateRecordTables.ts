import type { Instant } from '@workout-meal-log/domain/dates';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { compact, sortBy, uniq } from 'es-toolkit';

import { readWorkoutIdsOfExercise } from '../../database/exerciseUsage';
import type { RowWrite } from '../../database/Log';
import { readRow } from '../../database/rows';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { refreshHeaviestCandidates } from './refreshHeaviestCandidates';
import { refreshRecord } from './refreshRecord';
import { deleteWorkoutResults, insertWorkoutResults } from './workoutResults';

/** A workout at the start and at the end of a transaction. */
interface WorkoutVersions {
  before: Workout | null;
  after: Workout | null;
}

function isWorkoutWrite(write: RowWrite): write is RowWrite & WorkoutVersions {
  return write.entity === 'workout';
}

/** Returns the workouts whose results depend on the written samples or custom exercise. */
function listDependentWorkoutIds(database: SqliteDatabase, write: RowWrite): string[] {
  if (write.entity === 'workoutSamples') return [write.entityId];
  if (write.entity === 'customExercise') return readWorkoutIdsOfExercise(database, write.entityId);
  return [];
}

function listAffectedWorkouts(database: SqliteDatabase, rowWrites: RowWrite[]): WorkoutVersions[] {
  const versionsById = new Map<string, WorkoutVersions>();
  for (const write of rowWrites.filter(isWorkoutWrite)) {
    const { before } = versionsById.get(write.entityId) ?? write;
    versionsById.set(write.entityId, { before, after: write.after });
  }

  for (const workoutId of rowWrites.flatMap((write) => listDependentWorkoutIds(database, write))) {
    if (versionsById.has(workoutId)) continue;
    const workout = readRow(database, 'workout', workoutId);
    versionsById.set(workoutId, { before: workout, after: workout });
  }
  return [...versionsById.values()];
}

/** Returns the keys of the categories whose candidates were deleted or inserted. */
function replaceWorkoutResults(database: SqliteDatabase, workout: WorkoutVersions): string[] {
  const deletedKeys = workout.before ? deleteWorkoutResults(database, workout.before) : [];
  const insertedKeys = workout.after ? insertWorkoutResults(database, workout.after) : [];
  return [...deletedKeys, ...insertedKeys];
}

/** Maps each exercise of `workouts` to the start of the earliest one that has it. */
function findEarliestStarts(workouts: Workout[]): Map<string, Instant> {
  const startsByExerciseId = new Map<string, Instant>();
  for (const { sets, startedAt } of sortBy(workouts, ['startedAt'])) {
    for (const { exerciseId } of sets) {
      if (!startsByExerciseId.has(exerciseId)) startsByExerciseId.set(exerciseId, startedAt);
    }
  }
  return startsByExerciseId;
}

/** The `CommitHandler` that keeps exercise results and records consistent with the workouts. */
export function updateRecordTables(database: SqliteDatabase, rowWrites: RowWrite[]): void {
  const workouts = listAffectedWorkouts(database, rowWrites);
  const categoryKeys = workouts.flatMap((workout) => replaceWorkoutResults(database, workout));
  const versions = compact(workouts.flatMap(({ before, after }) => [before, after]));
  for (const [exerciseId, startedAt] of findEarliestStarts(versions)) {
    categoryKeys.push(refreshHeaviestCandidates(database, exerciseId, startedAt));
  }
  for (const categoryKey of uniq(categoryKeys)) refreshRecord(database, categoryKey);
}
