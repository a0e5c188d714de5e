import {
  type Actor,
  type EntityName,
  isChangeOf,
  type Operation,
} from '@workout-meal-log/domain/changes';
import type { ImportBatch } from '@workout-meal-log/domain/importBatches';
import { and, count, desc, eq, isNull, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { sumBy } from 'es-toolkit';

import type { Page } from '../../account/usePagedLogQuery';
import { cachePerDatabase } from '../../database/cachePerDatabase';
import { readBatchChanges, type StoredChange } from '../../database/changeLog';
import { readOpenBatchIds } from '../../database/commitInSlices';
import { ONE_ROW } from '../../database/oneRow';
import { changes } from '../../database/tables/changes';
import type { SqliteDatabase } from '../../services/SqliteDatabase';
import { isApplied, isAppliedEntry } from './changeQueries';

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

export interface ImportBatchSummary extends ImportBatch {
  /** `pending` while this phone writes the batch or rolls it back. */
  status: 'pending' | 'applied' | 'partlyUndone' | 'undone';
}

interface ChangeGroup {
  entity: EntityName;
  operation: Operation;
  changeCount: number;
  /** The number of its changes that are not undone. */
  remainingCount: number;
}

/** The changes of one commit. */
export interface BatchSummary {
  /** The first counted change. It has the batch's id, actor and time. */
  mainChange: StoredChange;
  /** The counted changes. */
  groups: ChangeGroup[];
  entryCount: number;
  /** The number of counted changes that are not undone. */
  remainingCount: number;
  /** Whether `mainChange` deletes a workout whose samples move to another copy of that session. */
  isMerge: boolean;
  /** Whether `mainChange` combines the two changes that move a night to another date. */
  isMove: boolean;
  isUndone: boolean;
  importBatch: ImportBatchSummary | null;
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
      .select({
        entity: changes.entity,
        operation: changes.operation,
        changeCount: count(),
        remainingCount: sql<number>`sum(${notExists(undoQuery)})`,
      })
      .from(changes)
      .where(isInBatch)
      .groupBy(changes.entity, changes.operation)
      .prepare(),
    selectFirstChange: database
      .select()
      .from(changes)
      .where(matchesBatchId)
      .orderBy(changes.localIndex)
      .limit(ONE_ROW)
      .prepare(),
    selectFirstOfEntity: database
      .select()
      .from(changes)
      .where(and(isInBatch, eq(changes.entity, sql.placeholder('entity'))))
      .orderBy(changes.localIndex)
      .limit(ONE_ROW)
      .prepare(),
  };
});

/**
 * The id of a night is derived from its date, so a move saves one row and deletes another. Returns
 * the two as one update, or `null` when the batch is not a move.
 */
function readNightMove(database: SqliteDatabase, batchId: string): StoredChange | null {
  const [save, deletion] = readBatchChanges(database, batchId);
  const isMove =
    save?.actor === 'user' &&
    save.after !== null &&
    deletion?.entity === 'sleepNight' &&
    deletion.operation === 'delete';
  return isMove ? { ...save, operation: 'update', before: deletion.before } : null;
}

type UndoProgress = Pick<BatchSummary, 'entryCount' | 'remainingCount' | 'isUndone'>;

function readImportBatch(
  database: SqliteDatabase,
  batchId: string,
  { entryCount, remainingCount, isUndone }: UndoProgress,
): ImportBatchSummary | null {
  const change = getBatchStatements(database).selectFirstChange.get({ batchId });
  if (!change || !isChangeOf(change, 'importBatch') || !change.after) return null;

  if (readOpenBatchIds(database).includes(batchId)) return { ...change.after, status: 'pending' };
  if (isUndone) return { ...change.after, status: 'undone' };
  return { ...change.after, status: remainingCount < entryCount ? 'partlyUndone' : 'applied' };
}

function omitDependentGroups(groups: ChangeGroup[]): ChangeGroup[] {
  return groups.filter(
    (group) => !groups.some(({ entity }) => entity === PARENT_ENTITIES[group.entity]),
  );
}

/** The user saves one workout at a time. A deletion beside it removes a recording of that session. */
function omitReplacedRecording(groups: ChangeGroup[], mainChange: StoredChange): ChangeGroup[] {
  const { actor, entity, operation } = mainChange;
  const isNewWorkout = actor === 'user' && entity === 'workout' && operation === 'create';
  return isNewWorkout ? groups.filter((group) => group.operation !== 'delete') : groups;
}

function isSamplesSave({ entity, operation }: ChangeGroup): boolean {
  return entity === 'workoutSamples' && operation !== 'delete';
}

/** Returns `null` when no change of the batch was applied. */
export function readBatchSummary(database: SqliteDatabase, batchId: string): BatchSummary | null {
  const { selectGroups, selectFirstOfEntity } = getBatchStatements(database);
  const allGroups = selectGroups.all({ batchId });
  const independentGroups = omitDependentGroups(allGroups);
  const [mainGroup] = independentGroups;
  const mainChange = mainGroup && selectFirstOfEntity.get({ batchId, entity: mainGroup.entity });
  if (!mainChange) return null;

  const groups = omitReplacedRecording(independentGroups, mainChange);
  const entryCount = sumBy(groups, ({ changeCount }) => changeCount);
  const mayBeMove = mainChange.entity === 'sleepNight' && entryCount === MOVE_CHANGE_COUNT;
  const move = mayBeMove ? readNightMove(database, batchId) : null;
  const remainingCount = sumBy(groups, (group) => group.remainingCount);
  const isUndone = allGroups.every((group) => group.remainingCount === 0);
  return {
    mainChange: move ?? mainChange,
    groups,
    entryCount: move ? 1 : entryCount,
    remainingCount,
    isMerge: mainChange.operation === 'delete' && allGroups.some(isSamplesSave),
    isMove: move !== null,
    isUndone,
    importBatch: readImportBatch(database, batchId, { entryCount, remainingCount, isUndone }),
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
