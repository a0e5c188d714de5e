import { beforeEach, expect, jest, test } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deleteLogDatabase, openLogDatabase } from './logDatabase';

const executeSync = jest.fn<(values: unknown[]) => object>().mockReturnValue({});
const mockClient = {
  prepareSync: jest.fn().mockReturnValue({ executeSync }),
  execAsync: jest.fn(),
  closeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({ ...mockClient })) }));

beforeEach(() => void jest.clearAllMocks());

test('names the file by the user id', async () => {
  await openLogDatabase('user-1');

  expect(openDatabaseAsync).toHaveBeenCalledWith('log-user-1.db');
});

test('enables write-ahead logging', async () => {
  await openLogDatabase('user-1');

  expect(mockClient.execAsync).toHaveBeenCalledWith(expect.stringContaining('journal_mode = wal'));
});

test('reuses one native statement for queries that differ only in their values', async () => {
  const { database } = await openLogDatabase('user-1');

  database.run(sql`delete from changes where id = ${'first'}`);
  database.run(sql`delete from changes where id = ${'second'}`);

  expect(mockClient.prepareSync).toHaveBeenCalledTimes(1);
  expect(executeSync.mock.calls).toEqual([[['first']], [['second']]]);
});

test('closes the native connection', async () => {
  const connection = await openLogDatabase('user-1');

  await connection.close();

  expect(mockClient.closeAsync).toHaveBeenCalledTimes(1);
});

test('deletes the database and write-ahead log of one user only', async () => {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create();
  for (const name of ['log-user-1.db', 'log-user-1.db-wal', 'log-user-2.db']) {
    new File(directory, name).create();
  }

  await deleteLogDatabase('user-1');

  expect(directory.list().map(({ name }) => name)).toEqual(['log-user-2.db']);
});
