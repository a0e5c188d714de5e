import { openDatabaseAsync } from 'expo-sqlite';

import { LOG_DATABASE_PRAGMAS, type SqliteConnection } from '../../services/SqliteDatabase';
import { createDrizzleDatabase } from './drizzleDatabase';

export async function openLogDatabase(userId: string): Promise<SqliteConnection> {
  const client = await openDatabaseAsync(`log-${userId}.db`);
  await client.execAsync(LOG_DATABASE_PRAGMAS);
  return { database: createDrizzleDatabase(client), close: () => client.closeAsync() };
}
