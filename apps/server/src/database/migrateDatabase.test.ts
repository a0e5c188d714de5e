import { createTemporaryDatabase, dropDatabase } from '@workout-meal-log/dev/server/databases';
import { noop, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { createLogger } from '../logger';
import { connectDatabase } from './connection';
import { migrateDatabase } from './migrateDatabase';

test('lets three instances migrate an empty database at once', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = connectDatabase(databaseUrl, createLogger({ write: noop }));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });

  const results = await Promise.allSettled(range(3).map(() => migrateDatabase(database)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
