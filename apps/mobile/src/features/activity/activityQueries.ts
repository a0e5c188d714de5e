import {
  type Actor,
  type EntityName,
  isChangeOf,
  listLinkedChanges,
} from '@workout-meal-log/domain/changes';
import type { ImportBatch } from '@workout-meal-log/domain/importBatches';
import { and, count, desc, eq, isNull, ne, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { sumBy } from 'es-toolkit';

import type { Page } from '../../account/usePagedLogQuery';
import { cachePerDatabase } from '../../database/cachePerDatabase';
import { isChangeUndone, type StoredChange } from '../../database/changeLog';
import { readOpenBatchIds } from '../../database/commitInSlices';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// A change of the key follows from a change of the value in the same batch, so it is not counted.
const PARENT_ENTITIES: Partial<Record<EntityName, EntityName>> = {
  workoutSamples: 'workout',
  plannedWorkout: 'workout',
  routine: 'workout',
  customExercise: 'workout',
  savedFood: 'foodEntry',
  dailyTarget: 'profile',
};

const MOVE_CHANGE_COUNT = 2;

const isApplied = ne(changes.status, 'rejected');

// The change that names the file of an import describes its batch, and is not one of its entries.
const isAppliedEntry = and(isApplied, ne(changes.entity, 'importBatch'));

export interface ImportBatchSummary extends ImportBatch {
  /** `pending` while this phone writes the batch or rolls it back. */
  status: 'pending' | 'applied' | 'undone';
}

/** The changes of one commit. */
export interface BatchSummary {
  /** The first counted change. It has the batch's id, actor and time. */
  mainChange: StoredChange;
  entryCount: number;
  /** Whether all counted changes have the same entity and operation. */
  isUniform: boolean;
  /** Whether `mainChange` combines the two changes that move a night to another date. */
  isMove: boolean;
  isUndone: boolean;
  importBatch: ImportBatchSummary | null;
}

export interface ChangeItem {
  change: StoredChange;
  isUndone: boolean;
}

// A page runs each of these once for every batch.
const getBatchStatements = cachePerDatabase((database) => {
  const matchesBatchId = eq(changes.batchId, sql.placeholder('batchId'));
  const isInBatch = and(matchesBatchId, isAppliedEntry);
  const undos = alias(changes, 'undos');
  const undoQuery = database
    .select({ id: undos.id })
    .from(undos)
    .where(and(eq(undos.undoesChangeId, changes.id), ne(undos.status, 'rejected')));
  return {
    selectGroups: database
      .select({ entity: changes.entity, changeCount: count() })
      .from(changes)
      .where(isInBatch)
      .groupBy(changes.entity, changes.operation)
      .prepare(),
    selectFirstChange: database
      .select()
      .from(changes)
      .where(matchesBatchId)
      .orderBy(changes.localIndex)
      .limit(1)
      .prepare(),
    selectFirstOfEntity: database
      .select()
      .from(changes)
      .where(and(isInBatch, eq(changes.entity, sql.placeholder('entity'))))
      .orderBy(changes.localIndex)
      .limit(1)
      .prepare(),
    selectChangeInEffect: database
      .select({ id: changes.id })
      .from(changes)
      .where(and(isInBatch, notExists(undoQuery)))
      .limit(1)
      .prepare(),
  };
});

/**
 * The id of a night is derived from its date, so a move saves one row and deletes another. Returns
 * the two as one update, or `null` when the batch is not a move.
 */
function readNightMove(database: SqliteDatabase, batchId: string): StoredChange | null {
  const items = readChangePage(database, batchId, { limit: MOVE_CHANGE_COUNT, offset: 0 });
  const [save, deletion] = items.map(({ change }) => change);
  const isMove =
    save?.actor === 'user' &&
    save.after !== null &&
    deletion?.entity === 'sleepNight' &&
    deletion.operation === 'delete';
  return isMove ? { ...save, operation: 'update', before: deletion.before } : null;
}

function readImportBatch(
  database: SqliteDatabase,
  batchId: string,
  isUndone: boolean,
): ImportBatchSummary | null {
  const change = getBatchStatements(database).selectFirstChange.get({ batchId });
  if (!change || !isChangeOf(change, 'importBatch') || !change.after) return null;

  if (readOpenBatchIds(database).includes(batchId)) return { ...change.after, status: 'pending' };
  return { ...change.after, status: isUndone ? 'undone' : 'applied' };
}

/** Returns `null` when no change of the batch was applied. */
export function readBatchSummary(database: SqliteDatabase, batchId: string): BatchSummary | null {
  const { selectGroups, selectFirstOfEntity, selectChangeInEffect } = getBatchStatements(database);
  const groups = selectGroups.all({ batchId });
  const countedGroups = groups.filter(
    (group) => !groups.some(({ entity }) => entity === PARENT_ENTITIES[group.entity]),
  );
  const [mainGroup] = countedGroups;
  const mainChange = mainGroup && selectFirstOfEntity.get({ batchId, entity: mainGroup.entity });
  if (!mainChange) return null;

  const entryCount = sumBy(countedGroups, ({ changeCount }) => changeCount);
  const mayBeMove = mainChange.entity === 'sleepNight' && entryCount === MOVE_CHANGE_COUNT;
  const move = mayBeMove ? readNightMove(database, batchId) : null;
  const isUndone = selectChangeInEffect.get({ batchId }) === undefined;
  return {
    mainChange: move ?? mainChange,
    entryCount: move ? 1 : entryCount,
    isMove: move !== null,
    isUniform: countedGroups.length === 1,
    isUndone,
    importBatch: readImportBatch(database, batchId, isUndone),
  };
}

/** Newest first. An undo is not listed: it marks its original as undone. */
export function readBatchPage(
  database: SqliteDatabase,
  actor: Actor | null,
  page: Page,
): BatchSummary[] {
  return database
    .select({ batchId: changes.batchId })
    .from(changes)
    .where(
      and(isNull(changes.undoesChangeId), isApplied, actor ? eq(changes.actor, actor) : undefined),
    )
    .groupBy(changes.createdAt, changes.batchId)
    .orderBy(desc(changes.createdAt), desc(changes.batchId))
    .limit(page.limit)
    .offset(page.offset)
    .all()
    .flatMap(({ batchId }) => readBatchSummary(database, batchId) ?? []);
}

export function readChangePage(
  database: SqliteDatabase,
  batchId: string,
  page: Page,
): ChangeItem[] {
  return database
    .select()
    .from(changes)
    .where(and(eq(changes.batchId, batchId), isAppliedEntry))
    .orderBy(changes.localIndex)
    .limit(page.limit)
    .offset(page.offset)
    .all()
    .map((change) => ({ change, isUndone: isChangeUndone(database, change.id) }));
}

/** Returns the changes that can only be undone together with `change`, including it. */
export function readLinkedChanges(database: SqliteDatabase, change: StoredChange): StoredChange[] {
  // A workout shares its id with its samples. Only its plan, or a plan's workout, has another id.
  const mayBeLinked =
    change.entity === 'plannedWorkout'
      ? undefined
      : or(eq(changes.entityId, change.entityId), eq(changes.entity, 'plannedWorkout'));
  const candidates = database
    .select()
    .from(changes)
    .where(and(eq(changes.batchId, change.batchId), mayBeLinked))
    .orderBy(changes.localIndex)
    .all();
  return listLinkedChanges(change, candidates);
}

export function readRejectedChanges(database: SqliteDatabase, limit: number): StoredChange[] {
  return database
    .select()
    .from(changes)
    .where(eq(changes.status, 'rejected'))
    .orderBy(changes.localIndex)
    .limit(limit)
    .all();
}
