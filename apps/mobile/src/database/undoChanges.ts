import { inferOperation } from '@workout-meal-log/domain/changes';

import { deleteChange, type StoredChange } from './changeLog';
import { commitChanges } from './commitChanges';
import type { Log } from './Log';
import { readRow } from './rows';
import { createUndoPlanner, draftUndos, type UndoPlan } from './undoPlan';

/** Undoes `changes` in reverse order as a new batch. Writes nothing when any of them is blocked. */
export function undoChanges(log: Log, changes: StoredChange[]): UndoPlan {
  const planner = createUndoPlanner(log.database);
  planner.checkChanges([...changes].reverse());
  const plan = planner.getPlan();
  if (plan.blockedChanges.length === 0) {
    commitChanges(log, draftUndos(log.database, plan.undoableChanges).reverse());
  }
  return plan;
}

export function dismissRejectedChange(log: Log, change: StoredChange): void {
  deleteChange(log.database, change.id);
  log.onWrite([]);
}

/** Sets the row to the `after` of a rejected change, as a new change by the user. */
export function retryRejectedChange(log: Log, change: StoredChange): void {
  const { entity, entityId, after } = change;
  const rows = { before: readRow(log.database, entity, entityId), after };
  const operation = inferOperation(rows);
  commitChanges(log, [{ entity, entityId, operation, ...rows, undoesChangeId: null }]);
  dismissRejectedChange(log, change);
}
