import type { SetLog, Workout } from '@workout-meal-log/domain/workouts';
import { desc, eq, sql } from 'drizzle-orm';

import type { Page } from '../../account/usePagedLogQuery';
import { cachePerDatabase } from '../../database/cachePerDatabase';
import { exerciseResults } from '../../database/tables/records';
import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** A workout with only the completed sets of one exercise. */
export type ExerciseHistoryEntry = Pick<Workout, 'id' | 'title' | 'date' | 'sets'>;

const getHistoryStatement = cachePerDatabase((database) =>
  database
    .select({ id: workouts.id, title: workouts.title, date: workouts.date, sets: workouts.sets })
    .from(exerciseResults)
    .innerJoin(workouts, eq(workouts.id, exerciseResults.workoutId))
    .where(eq(exerciseResults.exerciseId, sql.placeholder('exerciseId')))
    .orderBy(desc(exerciseResults.startedAt))
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare(),
);

/** Returns the workouts in which an exercise was performed, newest first. */
export function readExerciseHistoryPage(
  database: SqliteDatabase,
  exerciseId: string,
  page: Page,
): ExerciseHistoryEntry[] {
  return getHistoryStatement(database)
    .all({ exerciseId, ...page })
    .map((workout) => ({
      ...workout,
      sets: workout.sets.filter((set) => set.exerciseId === exerciseId && set.done),
    }));
}

/**
 * Maps each exercise id to its completed sets, warm-ups included, in the last workout in which it
 * was performed. An exercise without history maps to an empty array.
 */
export function readPreviousSets(
  database: SqliteDatabase,
  exerciseIds: readonly string[],
): Map<string, SetLog[]> {
  return new Map(
    exerciseIds.map((exerciseId) => {
      const [lastEntry] = readExerciseHistoryPage(database, exerciseId, { offset: 0, limit: 1 });
      return [exerciseId, lastEntry?.sets ?? []];
    }),
  );
}
