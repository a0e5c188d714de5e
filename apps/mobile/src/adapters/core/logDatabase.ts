import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import {
  DRIZZLE_CONFIG,
  LOG_DATABASE_PRAGMAS,
  type SqliteConnection,
} from '../../services/SqliteDatabase';

export async function openLogDatabase(userId: string): Promise<SqliteConnection> {
  const client = await openDatabaseAsync(`log-${userId}.db`);
  await client.execAsync(LOG_DATABASE_PRAGMAS);
  return { database: drizzle(client, DRIZZLE_CONFIG), close: () => client.closeAsync() };
}
