import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { RowWrite } from '../../database/Log';
import { readRow } from '../../database/rows';
import { exerciseResults } from '../../database/tables/records';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { refreshRecord } from './refreshRecord';
import { deleteWorkoutResults, insertWorkoutResults } from './workoutResults';

function listAffectedWorkoutIds(database: SqliteDatabase, write: RowWrite): string[] {
  if (write.entity === 'workout' || write.entity === 'workoutSamples') return [write.entityId];
  if (write.entity !== 'customExercise') return [];
  return database
    .select({ workoutId: exerciseResults.workoutId })
    .from(exerciseResults)
    .where(eq(exerciseResults.exerciseId, write.entityId))
    .all()
    .map(({ workoutId }) => workoutId);
}

/** Returns the keys of the categories whose candidates were deleted or inserted. */
function replaceWorkoutResults(database: SqliteDatabase, workoutId: string): string[] {
  const deletedKeys = deleteWorkoutResults(database, workoutId);
  const workout = readRow(database, 'workout', workoutId);
  return workout ? [...deletedKeys, ...insertWorkoutResults(database, workout)] : deletedKeys;
}

/** The `CommitHandler` that keeps exercise results and records consistent with the workouts. */
export function updateRecordTables(database: SqliteDatabase, rowWrites: RowWrite[]): void {
  const workoutIds = uniq(rowWrites.flatMap((write) => listAffectedWorkoutIds(database, write)));
  const categoryKeys = uniq(workoutIds.flatMap((id) => replaceWorkoutResults(database, id)));
  for (const categoryKey of categoryKeys) refreshRecord(database, categoryKey);
}
