import type { Actor, EntityName } from '@workout-meal-log/domain/changes';
import { and, count, desc, eq, isNull, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { sumBy } from 'es-toolkit';

import type { Page } from '../../account/usePagedLogQuery';
import { cachePerDatabase } from '../../database/cachePerDatabase';
import { isChangeUndone, type StoredChange } from '../../database/changeLog';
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
}

export interface ChangeItem {
  change: StoredChange;
  isUndone: boolean;
}

// A page runs each of these once for every batch.
const getBatchStatements = cachePerDatabase((database) => {
  const isInBatch = and(eq(changes.batchId, sql.placeholder('batchId')), isApplied);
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

/** Returns `null` when no change of the batch was applied. */
export function readBatchSummary(database: SqliteDatabase, batchId: string): BatchSummary | null {
  const { selectGroups, selectFirstChange, selectChangeInEffect } = getBatchStatements(database);
  const groups = selectGroups.all({ batchId });
  const countedGroups = groups.filter(
    (group) => !groups.some(({ entity }) => entity === PARENT_ENTITIES[group.entity]),
  );
  const [mainGroup] = countedGroups;
  const mainChange = mainGroup && selectFirstChange.get({ batchId, entity: mainGroup.entity });
  if (!mainChange) return null;

  const entryCount = sumBy(countedGroups, ({ changeCount }) => changeCount);
  const mayBeMove = mainChange.entity === 'sleepNight' && entryCount === MOVE_CHANGE_COUNT;
  const move = mayBeMove ? readNightMove(database, batchId) : null;
  return {
    mainChange: move ?? mainChange,
    entryCount: move ? 1 : entryCount,
    isMove: move !== null,
    isUniform: countedGroups.length === 1,
    isUndone: selectChangeInEffect.get({ batchId }) === undefined,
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
    .where(and(eq(changes.batchId, batchId), isApplied))
    .orderBy(changes.localIndex)
    .limit(page.limit)
    .offset(page.offset)
    .all()
    .map((change) => ({ change, isUndone: isChangeUndone(database, change.id) }));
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
