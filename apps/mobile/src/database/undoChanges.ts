import {
  canUndoChange,
  draftUndo,
  findParentChanges,
  getRowKey,
  inferOperation,
  type Row,
} from '@workout-meal-log/domain/changes';
import { isEqual, uniqBy } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { deleteChange, isChangeUndone, type StoredChange } from './changeLog';
import { commitChanges } from './commitChanges';
import type { Log } from './Log';
import { readRow } from './rows';

/** Both lists are in the order of the input. */
export interface UndoPlan {
  undoableChanges: StoredChange[];
  /** The changes whose row was changed again later. */
  blockedChanges: StoredChange[];
}

function planUndo(database: SqliteDatabase, changes: StoredChange[]): UndoPlan {
  const undoableChanges: StoredChange[] = [];
  const blockedChanges: StoredChange[] = [];
  // A batch can change one row twice, so each check sees the row as the preceding undo leaves it.
  const restoredRows = new Map<string, Row | null>();

  for (const change of [...changes].reverse()) {
    if (change.status === 'rejected' || isChangeUndone(database, change.id)) continue;

    let row = restoredRows.get(getRowKey(change));
    if (row === undefined) row = readRow(database, change.entity, change.entityId);

    if (canUndoChange(change, row)) {
      undoableChanges.push(change);
      restoredRows.set(getRowKey(change), change.before);
    } else {
      blockedChanges.push(change);
    }
  }

  const parentsById = findParentChanges(changes);
  const blockedIds = new Set<string | undefined>(blockedChanges.map(({ id }) => id));
  const independentChanges = undoableChanges.filter(
    ({ id }) => !blockedIds.has(parentsById.get(id)?.id),
  );
  return {
    undoableChanges: independentChanges.reverse(),
    blockedChanges: blockedChanges.reverse(),
  };
}

/** Undoes `changes` in reverse order as a new batch. Writes nothing when any of them is blocked. */
export function undoChanges(log: Log, changes: StoredChange[]): UndoPlan {
  const plan = planUndo(log.database, changes);
  if (plan.blockedChanges.length === 0) {
    commitChanges(log, plan.undoableChanges.map(draftUndo).reverse());
  }
  return plan;
}

/** Commits undone changes again. Writes nothing and returns `false` when a row has changed since. */
export function redoChanges(log: Log, changes: StoredChange[]): boolean {
  const appliedChanges = changes.filter(({ status }) => status !== 'rejected');
  const areRowsUnchanged = uniqBy(appliedChanges, getRowKey).every(({ entity, entityId, before }) =>
    isEqual(readRow(log.database, entity, entityId), before),
  );
  if (areRowsUnchanged) commitChanges(log, appliedChanges);
  return areRowsUnchanged;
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
