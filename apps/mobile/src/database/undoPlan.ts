import {
  canUndoChange,
  type ChangeDraft,
  draftUndo,
  findParentChanges,
  getRowKey,
  type Row,
} from '@workout-meal-log/domain/changes';
import { difference } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { countRowChanges, isChangeUndone, type StoredChange } from './changeLog';
import { findUsedExerciseCreations } from './exerciseUsage';
import { readRow } from './rows';

export interface UndoPlan {
  /** Oldest first. */
  undoableChanges: StoredChange[];
  /** The changes whose row was changed again later, then those whose row is still in use. */
  blockedChanges: StoredChange[];
}

interface UndoPlanner {
  /** Takes the changes newest first, in one call or in several. */
  checkChanges: (changes: StoredChange[]) => void;
  getPlan: () => UndoPlan;
}

/** Keeps what the blocked changes and the rest of the log depend on. */
function keepDependencies(database: SqliteDatabase, plan: UndoPlan): UndoPlan {
  const parentsById = findParentChanges([...plan.undoableChanges, ...plan.blockedChanges]);
  const blockedIds = new Set<string | undefined>(plan.blockedChanges.map(({ id }) => id));
  const independentChanges = plan.undoableChanges.filter(
    ({ id }) => !blockedIds.has(parentsById.get(id)?.id),
  );

  const usedExerciseCreations = findUsedExerciseCreations(database, independentChanges);
  const blockedChanges = [...plan.blockedChanges, ...usedExerciseCreations];
  const undoableChanges = difference(independentChanges, usedExerciseCreations).filter(
    ({ entity }) => entity !== 'importBatch' || blockedChanges.length === 0,
  );
  return { undoableChanges, blockedChanges };
}

export function createUndoPlanner(database: SqliteDatabase): UndoPlanner {
  const undoableChanges: StoredChange[] = [];
  const blockedChanges: StoredChange[] = [];
  // A batch can change one row twice, so each check sees the row as the preceding undo leaves it.
  const restoredRows = new Map<string, Row | null>();

  function checkChange(change: StoredChange): void {
    if (change.status === 'rejected') return;
    // A row that has no other change is as this one left it, which saves reading most of an import.
    if (countRowChanges(database, change) === 1) {
      undoableChanges.push(change);
      return;
    }
    if (isChangeUndone(database, change.id)) return;

    let row = restoredRows.get(getRowKey(change));
    if (row === undefined) row = readRow(database, change.entity, change.entityId);

    if (canUndoChange(change, row)) {
      undoableChanges.push(change);
      restoredRows.set(getRowKey(change), change.before);
    } else {
      blockedChanges.push(change);
    }
  }

  return {
    checkChanges: (changes) => changes.forEach(checkChange),
    getPlan: () =>
      keepDependencies(database, {
        undoableChanges: [...undoableChanges].reverse(),
        blockedChanges: [...blockedChanges].reverse(),
      }),
  };
}

export function draftUndoPlan({ undoableChanges }: UndoPlan): ChangeDraft[] {
  return undoableChanges.map(draftUndo).reverse();
}
