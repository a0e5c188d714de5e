import { createExerciseCatalog, type ExerciseCatalog } from '@workout-meal-log/domain/exercises';

import { customExercises } from '../../database/tables/exercises';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

/** Reads every custom exercise; their number does not grow with the workout history. */
export function readExerciseCatalog(database: SqliteDatabase): ExerciseCatalog {
  return createExerciseCatalog(database.select().from(customExercises).all());
}
