import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import { ENTITY_TABLES } from '@workout-meal-log/mobile/src/database/entityTables';
import type { Log } from '@workout-meal-log/mobile/src/database/Log';
import { migrateDatabase } from '@workout-meal-log/mobile/src/database/migrateDatabase';
import { changes } from '@workout-meal-log/mobile/src/database/tables/changes';
import { COMMIT_HANDLERS } from '@workout-meal-log/mobile/src/runtime/commitHandlers';
import type { SqliteDatabase } from '@workout-meal-log/mobile/src/services/SqliteDatabase';
import { noop } from 'es-toolkit';

import { createTestServices, openSqliteDatabase, type TestServiceOptions } from './testServices';

/** A phone's log without React or sync, for tests and benchmarks of queries and writes. */
export function createTestLog(
  options: TestServiceOptions & { database?: SqliteDatabase } = {},
): Log {
  const { database = openSqliteDatabase() } = options;
  const { clock, createId } = createTestServices(options);
  migrateDatabase(database);
  return {
    database,
    clock,
    createId,
    commitHandlers: COMMIT_HANDLERS,
    onWrite: noop,
    onCommit: noop,
  };
}

export function readAllRows<Entity extends EntityName>({ database }: Log, entity: Entity) {
  const table = ENTITY_TABLES[entity];
  return database.select().from(table).orderBy(table.id).all() as RowByEntity[Entity][];
}

export function readAllChanges({ database }: Log) {
  return database.select().from(changes).orderBy(changes.localIndex).all();
}

/** Makes SQLite refuse every further write, as it does when the disk is full. */
export function disableWrites({ database }: Log): void {
  database.run('pragma query_only = on');
}

/** Makes SQLite refuse every write that needs a new page. */
export function fillDisk({ database }: Log): void {
  database.get('pragma max_page_count = 1');
}

export function freeDisk({ database }: Log): void {
  database.get('pragma max_page_count = 1000000');
}
