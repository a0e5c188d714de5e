import type { Instant } from '@workout-meal-log/domain/dates';
import {
  getCategoryKey,
  type PersonalRecord,
  type RecordCandidate,
  toSortValue,
} from '@workout-meal-log/domain/records';
import type { Workout } from '@workout-meal-log/domain/workouts';
import { and, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { cachePerDatabase } from '../../database/cachePerDatabase';
import { ONE_ROW } from '../../database/oneRow';
import { prepareInsert } from '../../database/rows';
import { recordCandidates } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

type WorkoutReference = Pick<Workout, 'id' | 'date' | 'startedAt'>;

const getStatements = cachePerDatabase((database) => {
  const { categoryKey, sortValue, achievedAt, workoutId, value } = recordCandidates;
  const matchesCategory = eq(categoryKey, sql.placeholder('categoryKey'));
  const matchesWorkout = and(
    eq(achievedAt, sql.placeholder('startedAt')),
    eq(workoutId, sql.placeholder('id')),
  );
  return {
    insertRow: prepareInsert(database, recordCandidates),
    selectOfWorkout: database
      .select(omit(getTableColumns(recordCandidates), ['categoryKey', 'sortValue']))
      .from(recordCandidates)
      .where(matchesWorkout)
      .prepare(),
    deleteOfWorkout: database
      .delete(recordCandidates)
      .where(matchesWorkout)
      .returning({ categoryKey })
      .prepare(),
    selectEarlierBest: database
      .select({ value })
      .from(recordCandidates)
      .where(and(matchesCategory, lt(achievedAt, sql.placeholder('instant'))))
      .orderBy(sortValue)
      .limit(ONE_ROW)
      .prepare(),
    deleteBetter: database
      .delete(recordCandidates)
      .where(and(matchesCategory, lt(sortValue, sql.placeholder('sortValue'))))
      .prepare(),
  };
});

/** Returns the category key of the inserted row. */
export function insertCandidate(
  database: SqliteDatabase,
  workout: WorkoutReference,
  candidate: RecordCandidate,
): string {
  const categoryKey = getCategoryKey(candidate);
  getStatements(database).insertRow({
    categoryKey,
    sortValue: toSortValue(candidate.metric, candidate.value),
    workoutId: workout.id,
    date: workout.date,
    achievedAt: workout.startedAt,
    ...candidate,
  });
  return categoryKey;
}

export function readWorkoutCandidates(
  database: SqliteDatabase,
  { id, startedAt }: WorkoutReference,
): PersonalRecord[] {
  return getStatements(database).selectOfWorkout.all({ id, startedAt });
}

/** Returns the category keys of the deleted rows. */
export function deleteWorkoutCandidates(
  database: SqliteDatabase,
  { id, startedAt }: WorkoutReference,
): string[] {
  const deletedRows = getStatements(database).deleteOfWorkout.all({ id, startedAt });
  return deletedRows.map(({ categoryKey }) => categoryKey);
}

/** Returns the best value of a category among the workouts that started before `instant`. */
export function readEarlierBest(
  database: SqliteDatabase,
  categoryKey: string,
  instant: Instant,
): number | null {
  return getStatements(database).selectEarlierBest.get({ categoryKey, instant })?.value ?? null;
}

export function deleteBetterCandidates(database: SqliteDatabase, candidate: RecordCandidate): void {
  getStatements(database).deleteBetter.run({
    categoryKey: getCategoryKey(candidate),
    sortValue: toSortValue(candidate.metric, candidate.value),
  });
}
