import { createExerciseCatalog, type ExerciseCatalog } from '@workout-meal-log/domain/exercises';
import { isPerformedSet } from '@workout-meal-log/domain/workouts';
import { desc } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { customExercises } from '../../database/tables/exercises';
import { workouts } from '../../database/tables/workouts';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

const RECENT_WORKOUT_COUNT = 20;

/** Reads every custom exercise; their number does not grow with the workout history. */
export function readExerciseCatalog(database: SqliteDatabase): ExerciseCatalog {
  return createExerciseCatalog(database.select().from(customExercises).all());
}

/** Returns the exercises of the latest workouts, the most recently performed first. */
export function readRecentExerciseIds(database: SqliteDatabase): string[] {
  const sets = database
    .select({ sets: workouts.sets })
    .from(workouts)
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(RECENT_WORKOUT_COUNT)
    .all()
    .flatMap((workout) => workout.sets);
  return uniq(sets.filter(isPerformedSet).map(({ exerciseId }) => exerciseId));
}
