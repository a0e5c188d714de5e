import {
  canUndoChange,
  type ChangeDraft,
  draftUndo,
  getBatchRowKey,
  getRowKey,
  listDependentRowKeys,
  type Row,
} from '@workout-meal-log/domain/changes';
import { differenceBy } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import {
  type ChangeReference,
  countRowChanges,
  isChangeUndone,
  readChange,
  readChanges,
  type StoredChange,
} from './changeLog';
import { findUsedExerciseCreations } from './exerciseUsage';
import { readRow } from './rows';

export interface UndoPlan {
  /** Oldest first. */
  undoableChanges: ChangeReference[];
  /** The changes whose row was changed again later, then those whose row is still in use. */
  blockedChanges: StoredChange[];
}

interface UndoPlanner {
  /** Takes the changes newest first, in one call or in several. */
  checkChanges: (references: ChangeReference[]) => void;
  getPlan: () => UndoPlan;
}

/** Keeps what the blocked changes and the rest of the log depend on. */
function keepDependencies(database: SqliteDatabase, plan: UndoPlan): UndoPlan {
  const keptRowKeys = new Set(plan.blockedChanges.flatMap(listDependentRowKeys));
  const independentChanges = plan.undoableChanges.filter(
    (change) => !keptRowKeys.has(getBatchRowKey(change.batchId, change)),
  );

  const usedExerciseCreations = findUsedExerciseCreations(database, independentChanges);
  const blockedChanges = [...plan.blockedChanges, ...usedExerciseCreations];
  const unblockedChanges = differenceBy(independentChanges, usedExerciseCreations, ({ id }) => id);
  const undoableChanges = unblockedChanges.filter(
    ({ entity }) => entity !== 'importBatch' || blockedChanges.length === 0,
  );
  return { undoableChanges, blockedChanges };
}

export function createUndoPlanner(database: SqliteDatabase): UndoPlanner {
  const undoableChanges: ChangeReference[] = [];
  const blockedChanges: StoredChange[] = [];
  const undoneIdsByRowKey = new Map<string, string>();

  // A batch can change one row twice, so each check sees the row as the preceding undo leaves it.
  function readPlannedRow(change: StoredChange): Row | null {
    const undoneId = undoneIdsByRowKey.get(getRowKey(change));
    if (undoneId === undefined) return readRow(database, change.entity, change.entityId);
    return readChange(database, undoneId)?.before ?? null;
  }

  function checkChange(reference: ChangeReference): void {
    if (reference.status === 'rejected') return;
    // A row that has no other change is as this one left it, which saves reading most of an import.
    if (countRowChanges(database, reference) === 1) {
      undoableChanges.push(reference);
      return;
    }
    const change = readChange(database, reference.id);
    if (!change || isChangeUndone(database, change.id)) return;

    if (canUndoChange(change, readPlannedRow(change))) {
      undoableChanges.push(reference);
      undoneIdsByRowKey.set(getRowKey(change), change.id);
    } else {
      blockedChanges.push(change);
    }
  }

  return {
    checkChanges: (references) => references.forEach(checkChange),
    getPlan: () =>
      keepDependencies(database, {
        undoableChanges: [...undoableChanges].reverse(),
        blockedChanges: [...blockedChanges].reverse(),
      }),
  };
}

/** The commit fills in `before` from the stored row, so the change itself need not be read. */
function draftCreationUndo({ id, entity, entityId }: ChangeReference): ChangeDraft {
  return { entity, entityId, operation: 'delete', before: null, after: null, undoesChangeId: id };
}

export function draftUndos(database: SqliteDatabase, references: ChangeReference[]): ChangeDraft[] {
  return references.flatMap((reference) =>
    reference.operation === 'create'
      ? draftCreationUndo(reference)
      : readChanges(database, [reference]).map(draftUndo),
  );
}
