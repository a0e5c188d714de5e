import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { LOG_DATABASE_PRAGMAS, type SqliteConnection } from '../../services/SqliteDatabase';
import { createDrizzleDatabase } from './drizzleDatabase';

// The default directory of expo-sqlite, below the document directory.
const DIRECTORY_NAME = 'SQLite';
const FILE_SUFFIXES = ['-wal', '-shm', ''];

function getFileName(userId: string): string {
  return `log-${userId}.db`;
}

export async function openLogDatabase(userId: string): Promise<SqliteConnection> {
  const client = await openDatabaseAsync(getFileName(userId));
  await client.execAsync(LOG_DATABASE_PRAGMAS);
  return { database: createDrizzleDatabase(client), close: () => client.closeAsync() };
}

/** `deleteDatabaseAsync` of expo-sqlite would leave the write-ahead log, which holds rows too. */
export function deleteLogDatabase(userId: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const file = new File(Paths.document, DIRECTORY_NAME, `${getFileName(userId)}${suffix}`);
    if (file.exists) file.delete();
  }
  return Promise.resolve();
}
