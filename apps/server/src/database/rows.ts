import {
  type EntityName,
  getRowKey,
  type Row,
  type RowReference,
} from '@workout-meal-log/domain/changes';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';

import type { QueryExecutor } from './connection';
import { ENTITY_TABLES } from './entityTables';

/** Rows by `getRowKey`. A missing row is absent or `null`. */
export type RowsByKey = Map<string, Row | null>;

function groupIdsByEntity(references: RowReference[]): [EntityName, string[]][] {
  return uniq(references.map(({ entity }) => entity)).map((entity) => {
    const entityReferences = references.filter((reference) => reference.entity === entity);
    return [entity, uniq(entityReferences.map(({ entityId }) => entityId))];
  });
}

function matchRows(userId: string, entity: EntityName, ids: string[]): SQL | undefined {
  const table = ENTITY_TABLES[entity];
  return and(eq(table.userId, userId), inArray(table.id, ids));
}

export async function readRows(
  executor: QueryExecutor,
  userId: string,
  references: RowReference[],
): Promise<RowsByKey> {
  const rowsByKey: RowsByKey = new Map();
  for (const [entity, ids] of groupIdsByEntity(references)) {
    const table = ENTITY_TABLES[entity];
    const rows = await executor
      .select(omit(getTableColumns(table), ['userId']))
      .from(table)
      .where(matchRows(userId, entity, ids));
    // Drizzle types a union of tables by their common columns; ENTITY_TABLES checks the full rows.
    for (const row of rows as Row[]) rowsByKey.set(getRowKey({ entity, entityId: row.id }), row);
  }
  return rowsByKey;
}

/** Makes each referenced row equal to its entry in `rowsByKey`. */
export async function replaceRows(
  executor: QueryExecutor,
  userId: string,
  references: RowReference[],
  rowsByKey: RowsByKey,
): Promise<void> {
  for (const [entity, ids] of groupIdsByEntity(references)) {
    const table = ENTITY_TABLES[entity];
    const rows = ids.flatMap((entityId) => rowsByKey.get(getRowKey({ entity, entityId })) ?? []);
    await executor.delete(table).where(matchRows(userId, entity, ids));
    if (rows.length > 0)
      await executor.insert(table).values(rows.map((row) => ({ ...row, userId })));
  }
}
