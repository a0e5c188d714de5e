import { findBuiltInExercise } from '@workout-meal-log/domain/exercises';
import {
  computeExerciseResult,
  type ExerciseTraits,
  isHold,
  listExerciseCandidates,
  listWorkoutCandidates,
  type RecordCandidate,
} from '@workout-meal-log/domain/records';
import {
  groupSetsByExercise,
  isPerformedSet,
  type SetLog,
  type Workout,
} from '@workout-meal-log/domain/workouts';
import { and, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { prepareInsert, readRow } from '../../database/rows';
import { exerciseResults } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { deleteWorkoutCandidates, insertCandidate } from './candidateQueries';

// The weight of an unknown exercise may be assistance, so it sets no record until its row arrives.
const UNKNOWN_EXERCISE: ExerciseTraits = {
  loadType: 'assisted',
  measure: 'reps',
  category: 'other',
};

const getStatements = cachePerDatabase((database) => ({
  insertResult: prepareInsert(database, exerciseResults),
  deleteResult: database
    .delete(exerciseResults)
    .where(
      and(
        eq(exerciseResults.exerciseId, sql.placeholder('exerciseId')),
        eq(exerciseResults.startedAt, sql.placeholder('startedAt')),
        eq(exerciseResults.workoutId, sql.placeholder('workoutId')),
      ),
    )
    .prepare(),
}));

function readExerciseTraits(database: SqliteDatabase, id: string): ExerciseTraits {
  return findBuiltInExercise(id) ?? readRow(database, 'customExercise', id) ?? UNKNOWN_EXERCISE;
}

function listHoldCandidates(sets: SetLog[], exercise: ExerciseTraits): RecordCandidate[] {
  if (!isHold(exercise)) return [];
  return listExerciseCandidates(sets, exercise).filter(({ metric }) => metric === 'longest');
}

/** Returns the category keys of the inserted candidates, which exclude those of `heaviest`. */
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
  return candidates.map((candidate) => insertCandidate(database, workout, candidate));
}

/** Deletes the exercise results and record candidates of `workout`; returns their category keys. */
export function deleteWorkoutResults(database: SqliteDatabase, workout: Workout): string[] {
  const { id: workoutId, startedAt, sets } = workout;
  for (const exerciseId of uniq(sets.map((set) => set.exerciseId))) {
    getStatements(database).deleteResult.run({ exerciseId, startedAt, workoutId });
  }
  return deleteWorkoutCandidates(database, workout);
}
