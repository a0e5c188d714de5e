import type { Actor, EntityName } from '@workout-meal-log/domain/changes';
import { and, count, desc, eq, isNull, ne, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { sumBy } from 'es-toolkit';

import type { Page } from '../../account/usePagedLogQuery';
import { isChangeUndone, type StoredChange } from '../../database/changeLog';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';

// A change of the key follows from a change of the value in the same batch, so it is not counted.
const PARENT_ENTITIES: Partial<Record<EntityName, EntityName>> = {
  workoutSamples: 'workout',
  plannedWorkout: 'workout',
  customExercise: 'workout',
  savedFood: 'foodEntry',
  dailyTarget: 'profile',
};

const isApplied = ne(changes.status, 'rejected');

/** The changes of one commit. */
export interface BatchSummary {
  /** The first counted change. It has the batch's id, actor and time. */
  mainChange: StoredChange;
  entryCount: number;
  /** Whether all counted changes have the same entity and operation. */
  isUniform: boolean;
  isUndone: boolean;
}

export interface ChangeItem {
  change: StoredChange;
  isUndone: boolean;
}

function isBatchUndone(database: SqliteDatabase, batchId: string): boolean {
  const undos = alias(changes, 'undos');
  const undoQuery = database
    .select({ id: undos.id })
    .from(undos)
    .where(and(eq(undos.undoesChangeId, changes.id), ne(undos.status, 'rejected')));
  const changeInEffect = database
    .select({ id: changes.id })
    .from(changes)
    .where(and(eq(changes.batchId, batchId), isApplied, notExists(undoQuery)))
    .limit(1)
    .get();
  return changeInEffect === undefined;
}

/** Returns `null` when no change of the batch was applied. */
export function readBatchSummary(database: SqliteDatabase, batchId: string): BatchSummary | null {
  const groups = database
    .select({ entity: changes.entity, changeCount: count() })
    .from(changes)
    .where(and(eq(changes.batchId, batchId), isApplied))
    .groupBy(changes.entity, changes.operation)
    .all();
  const countedGroups = groups.filter(
    (group) => !groups.some(({ entity }) => entity === PARENT_ENTITIES[group.entity]),
  );
  const [mainGroup] = countedGroups;
  const mainChange =
    mainGroup &&
    database
      .select()
      .from(changes)
      .where(and(eq(changes.batchId, batchId), eq(changes.entity, mainGroup.entity), isApplied))
      .orderBy(changes.localIndex)
      .limit(1)
      .get();
  if (!mainChange) return null;

  return {
    mainChange,
    entryCount: sumBy(countedGroups, ({ changeCount }) => changeCount),
    isUniform: countedGroups.length === 1,
    isUndone: isBatchUndone(database, batchId),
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
