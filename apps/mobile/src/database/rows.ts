import type { EntityName, Row, RowByEntity, RowReference } from '@workout-meal-log/domain/changes';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues, memoize } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { cachePerDatabase } from './cachePerDatabase';
import { ENTITY_TABLES } from './entityTables';

/** Returns a function that inserts one row, which must have a value for every column. */
export function prepareInsert(
  database: SqliteDatabase,
  table: SQLiteTable,
): (row: Record<string, unknown>) => void {
  const placeholders = mapValues(getTableColumns(table), (_, field) => sql.placeholder(field));
  const statement = database.insert(table).values(placeholders).prepare();
  return (row) => statement.run(row);
}

const getRowStatements = cachePerDatabase((database) =>
  memoize((entity: EntityName) => {
    const table = ENTITY_TABLES[entity];
    const matchesId = eq(table.id, sql.placeholder('id'));
    return {
      select: database.select().from(table).where(matchesId).prepare(),
      delete: database.delete(table).where(matchesId).prepare(),
      insertRow: prepareInsert(database, table),
    };
  }),
);

export function readRow<Entity extends EntityName>(
  database: SqliteDatabase,
  entity: Entity,
  id: string,
): RowByEntity[Entity] | null {
  const row = getRowStatements(database)(entity).select.get({ id });
  // ENTITY_TABLES checks that the table of each entity holds its row type.
  return (row ?? null) as RowByEntity[Entity] | null;
}

/** Replaces or deletes a row. Features write through `commitChanges`, never through this. */
export function writeRow(database: SqliteDatabase, reference: RowReference, row: Row | null): void {
  const statements = getRowStatements(database)(reference.entity);
  statements.delete.run({ id: reference.entityId });
  if (row) statements.insertRow(row);
}
