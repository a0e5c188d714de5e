import type { Change, RowReference } from '@workout-meal-log/domain/changes';
import { and, count, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { cachePerDatabase } from './cachePerDatabase';
import { ONE_ROW } from './oneRow';
import { prepareInsert } from './rows';
import { changes } from './tables/changes';

export type StoredChange = typeof changes.$inferSelect;

const REFERENCE_FIELDS = ['id', 'batchId', 'status', 'entity', 'entityId', 'operation'] as const;

/** A change without its rows, which for a whole batch may not fit in memory. */
export type ChangeReference = Pick<StoredChange, (typeof REFERENCE_FIELDS)[number]>;

/** Takes the placeholder values `entity` and `entityId`. */
export const matchesRowReference = and(
  eq(changes.entityId, sql.placeholder('entityId')),
  eq(changes.entity, sql.placeholder('entity')),
);

const getStatements = cachePerDatabase((database) => ({
  insertChange: prepareInsert(database, changes),
  selectById: database
    .select()
    .from(changes)
    .where(eq(changes.id, sql.placeholder('id')))
    .prepare(),
  deleteById: database
    .delete(changes)
    .where(eq(changes.id, sql.placeholder('id')))
    .prepare(),
  selectAnyOfRow: database
    .select({ id: changes.id })
    .from(changes)
    .where(matchesRowReference)
    .limit(ONE_ROW)
    .prepare(),
  countOfRow: database
    .select({ changeCount: count() })
    .from(changes)
    .where(matchesRowReference)
    .prepare(),
  selectUndo: database
    .select({ id: changes.id })
    .from(changes)
    .where(and(eq(changes.undoesChangeId, sql.placeholder('id')), ne(changes.status, 'rejected')))
    .prepare(),
}));

/** Stores `change` as confirmed, or as pending when `sequence` is `null`. */
export function appendChange(
  database: SqliteDatabase,
  change: Change,
  sequence: number | null,
): void {
  const status = sequence === null ? 'pending' : 'confirmed';
  const row = { sequence, status, localIndex: null, rejectionReason: null, ...change };
  getStatements(database).insertChange(row);
}

export function readChange(database: SqliteDatabase, id: string): StoredChange | null {
  return getStatements(database).selectById.get({ id }) ?? null;
}

export function readBatchChanges(database: SqliteDatabase, batchId: string): StoredChange[] {
  return database
    .select()
    .from(changes)
    .where(eq(changes.batchId, batchId))
    .orderBy(changes.localIndex)
    .all();
}

/** Lists the changes of a batch in order, without the cost of parsing their rows. */
export function readBatchReferences(database: SqliteDatabase, batchId: string): ChangeReference[] {
  return database
    .select(pick(getTableColumns(changes), REFERENCE_FIELDS))
    .from(changes)
    .where(eq(changes.batchId, batchId))
    .orderBy(changes.localIndex)
    .all();
}

export function readChanges(
  database: SqliteDatabase,
  references: ChangeReference[],
): StoredChange[] {
  return references.flatMap(({ id }) => readChange(database, id) ?? []);
}

export function deleteChange(database: SqliteDatabase, id: string): void {
  getStatements(database).deleteById.run({ id });
}

export function hasRowHistory(
  database: SqliteDatabase,
  { entity, entityId }: RowReference,
): boolean {
  return getStatements(database).selectAnyOfRow.get({ entity, entityId }) !== undefined;
}

export function countRowChanges(
  database: SqliteDatabase,
  { entity, entityId }: RowReference,
): number {
  return getStatements(database).countOfRow.get({ entity, entityId })?.changeCount ?? 0;
}

/** Derived, not stored, so that a rejected undo leaves its original in effect. */
export function isChangeUndone(database: SqliteDatabase, id: string): boolean {
  return getStatements(database).selectUndo.get({ id }) !== undefined;
}

export function countChanges(database: SqliteDatabase, status: StoredChange['status']): number {
  const result = database
    .select({ changeCount: count() })
    .from(changes)
    .where(eq(changes.status, status))
    .get();
  return result?.changeCount ?? 0;
}
