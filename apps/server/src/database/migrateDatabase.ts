import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { migrateJobQueue } from '../jobs/jobQueue';
import type { Database } from './connection';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

// Any number that all instances share.
const MIGRATION_LOCK_KEY = 7_420_001;

/** Safe to call from several instances at once: an advisory lock serializes them. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    const connection = drizzle({ client });
    await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue(connection);
  } finally {
    // Destroying the connection releases the lock, also after a failure.
    client.release(true);
  }
}
