import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Has one synchronous connection, so every query inside `transaction` is part of it. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;

export interface SqliteConnection {
  database: SqliteDatabase;
  close: () => Promise<void>;
}

/** Every driver must pass this to `drizzle`. */
export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** A checkpoint waits for the disk: after 2 MB it blocks briefly, and after 32 MB it blocks seldom. */
export const CHECKPOINT_PRAGMAS = {
  frequent: 'pragma wal_autocheckpoint = 125',
  infrequent: 'pragma wal_autocheckpoint = 2000',
};

export const LOG_DATABASE_PRAGMAS = [
  // The change of one workout nearly fills a default page of 4 kB. This applies only to a new file.
  'pragma page_size = 16384',
  // With these two, a commit survives the end of the process without waiting for the disk.
  'pragma journal_mode = wal',
  'pragma synchronous = normal',
  CHECKPOINT_PRAGMAS.frequent,
  // 16 MB of cache holds one slice of an import.
  'pragma cache_size = -16000',
].join(';');
