import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import { eq, getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues, memoize } from 'es-toolkit';

import type { SqliteDatabase } from '../services/SqliteDatabase';
import { cachePerDatabase } from './cachePerDatabase';
import { ENTITY_TABLES } from './entityTables';
import type { RowWrite } from './Log';

// Drizzle encodes the value of a column's placeholder on every run, which takes longer than the
// insert. Inside an `sql` template it passes the value on unchanged, which suits text and numbers.
function createPlaceholder({ dataType }: SQLiteColumn, field: string): Placeholder | SQL {
  const placeholder = sql.placeholder(field);
  return dataType === 'string' || dataType === 'number' ? sql`${placeholder}` : placeholder;
}

/** Returns a function that inserts one row, which must have a value for every column. */
export function prepareInsert(
  database: SqliteDatabase,
  table: SQLiteTable,
): (row: Record<string, unknown>) => void {
  const placeholders = mapValues(getTableColumns(table), createPlaceholder);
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
export function writeRow(database: SqliteDatabase, write: RowWrite): void {
  const statements = getRowStatements(database)(write.entity);
  if (write.before) statements.delete.run({ id: write.entityId });
  if (write.after) statements.insertRow(write.after);
}
