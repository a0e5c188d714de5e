import {
  type Change,
  type EntityName,
  getRowKey,
  type Row,
  type RowReference,
} from '@workout-meal-log/domain/changes';
import { getTableColumns } from 'drizzle-orm';
import { memoize, omit, uniq } from 'es-toolkit';

import type { QueryExecutor } from './connection';
import { ENTITY_TABLES } from './entityTables';
import { cacheStatement, matchUserRows, selectJsonRows } from './statements';

/** Rows by `getRowKey`. A missing row is absent or `null`. */
export type RowsByKey = Map<string, Row | null>;

function groupIdsByEntity(references: RowReference[]): [EntityName, string[]][] {
  return uniq(references.map(({ entity }) => entity)).map((entity) => {
    const entityReferences = references.filter((reference) => reference.entity === entity);
    return [entity, uniq(entityReferences.map(({ entityId }) => entityId))];
  });
}

const getRowStatements = memoize((entity: EntityName) => {
  const table = ENTITY_TABLES[entity];
  const rowColumns = omit(getTableColumns(table), ['userId']);
  return {
    getSelect: cacheStatement((executor) =>
      executor.select(rowColumns).from(table).where(matchUserRows(table)),
    ),
    getDelete: cacheStatement((executor) => executor.delete(table).where(matchUserRows(table))),
    getInsert: cacheStatement((executor) => executor.insert(table).select(selectJsonRows(table))),
  };
});

export async function readRows(
  executor: QueryExecutor,
  userId: string,
  references: RowReference[],
): Promise<RowsByKey> {
  const rowsByKey: RowsByKey = new Map();
  for (const [entity, ids] of groupIdsByEntity(references)) {
    const rows = await getRowStatements(entity).getSelect(executor).execute({ userId, ids });
    // Drizzle types a union of tables by their common columns; ENTITY_TABLES checks the full rows.
    for (const row of rows as Row[]) rowsByKey.set(getRowKey({ entity, entityId: row.id }), row);
  }
  return rowsByKey;
}

/** Makes the row of each applied change equal to its entry in `rowsByKey`. */
export async function replaceRows(
  executor: QueryExecutor,
  userId: string,
  appliedChanges: Change[],
  rowsByKey: RowsByKey,
): Promise<void> {
  for (const [entity, ids] of groupIdsByEntity(appliedChanges.filter(({ before }) => before))) {
    await getRowStatements(entity).getDelete(executor).execute({ userId, ids });
  }
  for (const [entity, ids] of groupIdsByEntity(appliedChanges.filter(({ after }) => after))) {
    const rows = ids.flatMap((entityId) => rowsByKey.get(getRowKey({ entity, entityId })) ?? []);
    const rowsJson = JSON.stringify(rows.map((row) => ({ ...row, userId })));
    await getRowStatements(entity).getInsert(executor).execute({ rowsJson });
  }
}
