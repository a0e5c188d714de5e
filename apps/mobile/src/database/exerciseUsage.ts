import { eq } from 'drizzle-orm';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { type ChangeReference, readChanges, type StoredChange } from './changeLog';
import { plannedWorkouts, routines } from './tables/plans';
import { exerciseResults } from './tables/records';

export function readWorkoutIdsOfExercise(database: SqliteDatabase, exerciseId: string): string[] {
  return database
    .select({ workoutId: exerciseResults.workoutId })
    .from(exerciseResults)
    .where(eq(exerciseResults.exerciseId, exerciseId))
    .all()
    .map(({ workoutId }) => workoutId);
}

/**
 * Returns those of `changes` that created a custom exercise which a workout, routine or plan
 * outside `changes` uses. Undoing one would leave that row with an exercise that has no name.
 */
export function findUsedExerciseCreations(
  database: SqliteDatabase,
  changes: ChangeReference[],
): StoredChange[] {
  const creations = changes.filter(
    ({ entity, operation }) => entity === 'customExercise' && operation === 'create',
  );
  if (creations.length === 0) return [];

  const changedIds = new Set(changes.map(({ entityId }) => entityId));
  const otherPlans = [routines, plannedWorkouts]
    .flatMap((table) => database.select({ id: table.id, steps: table.steps }).from(table).all())
    .filter(({ id }) => !changedIds.has(id));
  const plannedExerciseIds = new Set(
    otherPlans.flatMap(({ steps }) => steps.map(({ exerciseId }) => exerciseId)),
  );
  return readChanges(database, creations).filter(
    ({ entityId }) =>
      plannedExerciseIds.has(entityId) ||
      readWorkoutIdsOfExercise(database, entityId).some((workoutId) => !changedIds.has(workoutId)),
  );
}
