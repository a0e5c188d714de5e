import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Has one synchronous connection, so every query inside `transaction` is part of it. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;

export interface SqliteConnection {
  database: SqliteDatabase;
  close: () => Promise<void>;
}

/** Every driver must pass this to `drizzle`. */
export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** With these settings, a commit survives the end of the process without waiting for the disk. */
export const LOG_DATABASE_PRAGMAS = 'pragma journal_mode = wal; pragma synchronous = normal;';
