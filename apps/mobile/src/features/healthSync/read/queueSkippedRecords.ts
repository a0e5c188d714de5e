import type { RowReference } from '@workout-meal-log/domain/changes';

import type { RowWrite } from '../../../database/Log';
import type { SqliteDatabase } from '../../../services/SqliteDatabase';
import { deleteCursor } from '../connectionQueries';
import { readRowHistory } from '../rowHistory';
import { queueCopiesOfWorkouts, selectWorkoutIdsWithCopy } from './workoutQueue';

/** Whether an undo removed the row, or a rollback, which leaves no change. */
function isReverted(database: SqliteDatabase, reference: RowReference): boolean {
  const lastChange = readRowHistory(database, reference).at(-1);
  return lastChange ? lastChange.undoesChangeId !== null : true;
}

function isImportedBodyMetric({ entity, before }: RowWrite): boolean {
  return (
    entity === 'bodyMetric' && before !== null && 'source' in before && before.source === 'import'
  );
}

function queueSkippedWorkouts(database: SqliteDatabase, deletions: RowWrite[]): void {
  const workoutIds = deletions
    .filter(({ entity }) => entity === 'workout')
    .map(({ entityId }) => entityId);
  if (workoutIds.length === 0) return;

  const revertedIds = selectWorkoutIdsWithCopy(database, workoutIds).filter((entityId) =>
    isReverted(database, { entity: 'workout', entityId }),
  );
  queueCopiesOfWorkouts(database, revertedIds);
}

/**
 * A read skips a record that is already logged, for example by an import. This `CommitHandler` has
 * the record read again when that entry is undone, but not when the user deletes it.
 */
export function queueSkippedRecords(database: SqliteDatabase, rowWrites: RowWrite[]): void {
  const deletions = rowWrites.filter(({ after }) => after === null);
  queueSkippedWorkouts(database, deletions);
  if (deletions.some((write) => isImportedBodyMetric(write) && isReverted(database, write))) {
    deleteCursor(database, 'weighIns');
  }
}
