import { test } from '@workout-meal-log/test/support/serverTest';
import { asyncNoop } from 'es-toolkit';
import { expect } from 'vitest';

import { connectDatabase } from './connection';

test('releases a connection that was dropped before its transaction began', async ({ server }) => {
  const { database: serverDatabase, logger } = server.services;
  const database = connectDatabase(String(serverDatabase.$client.options.connectionString), logger);
  database.$client.on('acquire', (client) => client.connection.stream.destroy());

  await expect(database.transaction(asyncNoop)).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
