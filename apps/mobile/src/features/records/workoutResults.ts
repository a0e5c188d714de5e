import { findBuiltInExercise } from '@workout-meal-log/domain/exercises';
import {
  computeExerciseResult,
  type ExerciseTraits,
  getCategoryKey,
  isHold,
  listExerciseCandidates,
  listWorkoutCandidates,
  type RecordCandidate,
  toSortValue,
} from '@workout-meal-log/domain/records';
import {
  groupSetsByExercise,
  isPerformedSet,
  type SetLog,
  type Workout,
} from '@workout-meal-log/domain/workouts';
import { and, eq, sql } from 'drizzle-orm';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { prepareInsert, readRow } from '../../database/rows';
import { exerciseResults, storedCandidates } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// The weight of an unknown exercise may be assistance, so it sets no record until its row arrives.
const UNKNOWN_EXERCISE: ExerciseTraits = {
  loadType: 'assisted',
  measure: 'reps',
  category: 'other',
};

const getStatements = cachePerDatabase((database) => {
  const workoutId = sql.placeholder('workoutId');
  const startedAt = sql.placeholder('startedAt');
  const matchesCandidate = and(
    eq(storedCandidates.achievedAt, startedAt),
    eq(storedCandidates.workoutId, workoutId),
  );
  const matchesResult = and(
    eq(exerciseResults.startedAt, startedAt),
    eq(exerciseResults.workoutId, workoutId),
  );
  return {
    selectCategoryKeys: database
      .select({ categoryKey: storedCandidates.categoryKey })
      .from(storedCandidates)
      .where(matchesCandidate)
      .prepare(),
    deleteCandidates: database.delete(storedCandidates).where(matchesCandidate).prepare(),
    deleteResults: database.delete(exerciseResults).where(matchesResult).prepare(),
    insertCandidate: prepareInsert(database, storedCandidates),
    insertResult: prepareInsert(database, exerciseResults),
  };
});

function readExerciseTraits(database: SqliteDatabase, id: string): ExerciseTraits {
  return findBuiltInExercise(id) ?? readRow(database, 'customExercise', id) ?? UNKNOWN_EXERCISE;
}

function listHoldCandidates(sets: SetLog[], exercise: ExerciseTraits): RecordCandidate[] {
  if (!isHold(exercise)) return [];
  return listExerciseCandidates(sets, exercise).filter(({ metric }) => metric === 'longest');
}

/** The category key of a heaviest set is the id of its exercise. */
function listHeaviestKeys({ sets }: Workout): string[] {
  return sets.map(({ exerciseId }) => exerciseId);
}

/** Returns the category key of the inserted row. */
function insertCandidate(
  database: SqliteDatabase,
  workout: Workout,
  candidate: RecordCandidate,
): string {
  const categoryKey = getCategoryKey(candidate);
  getStatements(database).insertCandidate({
    categoryKey,
    sortValue: toSortValue(candidate.metric, candidate.value),
    workoutId: workout.id,
    date: workout.date,
    achievedAt: workout.startedAt,
    ...candidate,
  });
  return categoryKey;
}

/** Inserts the exercise results and record candidates of `workout`; returns their category keys. */
export function insertWorkoutResults(database: SqliteDatabase, workout: Workout): string[] {
  const { id: workoutId, date, startedAt } = workout;
  const route = readRow(database, 'workoutSamples', workoutId)?.route ?? [];
  const candidates = listWorkoutCandidates(workout, route);

  for (const { exerciseId, sets } of groupSetsByExercise(workout.sets.filter(isPerformedSet))) {
    const exercise = readExerciseTraits(database, exerciseId);
    const result = computeExerciseResult(sets, exercise);
    getStatements(database).insertResult({ workoutId, exerciseId, date, startedAt, ...result });
    candidates.push(...listHoldCandidates(sets, exercise));
  }
  const storedKeys = candidates.map((candidate) => insertCandidate(database, workout, candidate));
  return [...storedKeys, ...listHeaviestKeys(workout)];
}

/** Deletes what `insertWorkoutResults` inserted; returns the category keys of the deleted rows. */
export function deleteWorkoutResults(database: SqliteDatabase, workout: Workout): string[] {
  const workoutKey = { workoutId: workout.id, startedAt: workout.startedAt };
  const { selectCategoryKeys, deleteCandidates, deleteResults } = getStatements(database);
  const candidates = selectCategoryKeys.all(workoutKey);
  deleteCandidates.run(workoutKey);
  deleteResults.run(workoutKey);
  return [...candidates.map(({ categoryKey }) => categoryKey), ...listHeaviestKeys(workout)];
}
