import { drizzle } from 'drizzle-orm/expo-sqlite';
import { memoize } from 'es-toolkit';
import type { SQLiteDatabase } from 'expo-sqlite';

import { DRIZZLE_CONFIG, type SqliteDatabase } from '../../services/SqliteDatabase';

/**
 * Drizzle prepares a native statement for every query and never finalizes it, and neither does the
 * garbage collector. One statement per SQL text bounds that memory, because values are parameters.
 * Sharing is safe: Drizzle has read the result before it returns.
 */
export function createDrizzleDatabase(client: SQLiteDatabase): SqliteDatabase {
  client.prepareSync = memoize(client.prepareSync.bind(client));
  return drizzle(client, DRIZZLE_CONFIG);
}
