import { cpSync } from 'node:fs';
import path from 'node:path';

import { draftCreate } from '@workout-meal-log/domain/changes';
import { commitChanges } from '@workout-meal-log/mobile/src/database/commitChanges';
import { readBatchSummary } from '@workout-meal-log/mobile/src/features/activity/batchQueries';
import { readRecords } from '@workout-meal-log/mobile/src/features/records';
import { openAccount } from '@workout-meal-log/mobile/src/runtime/openAccount';
import { exchangeChanges } from '@workout-meal-log/mobile/src/sync/exchangeChanges';
import { pushChanges } from '@workout-meal-log/mobile/src/sync/pushChanges';
import { asyncNoop, noop } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { buildBodyMetric } from '../builders/body';
import { buildHevyCsv, buildHevyHistory } from '../builders/importFiles';
import { importCsv, undoBatch } from '../support/importLog';
import { test } from '../support/serverTest';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createTestLog, readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { createTestServices, openSqliteDatabase } from '../support/testServices';

const TWO_SLICE_CSV = buildHevyCsv(buildHevyHistory(600));

/** Returns a database with one weigh-in, as a process that was killed mid-import leaves its files. */
async function createInterruptedDatabase() {
  const directory = createTemporaryDirectory();
  const copyDirectory = createTemporaryDirectory();
  const log = createTestLog({ database: openSqliteDatabase(path.join(directory, 'log.db')) });
  commitChanges(log, [draftCreate('bodyMetric', buildBodyMetric())]);
  await importCsv(log, TWO_SLICE_CSV, {
    onProgress: () => cpSync(directory, copyDirectory, { recursive: true }),
  });
  return openSqliteDatabase(path.join(copyDirectory, 'log.db'));
}

test('shows an import as pending until its last slice is committed', async () => {
  const log = createTestLog({ database: await createInterruptedDatabase() });
  const batchId = readAllChanges(log).at(-1)?.batchId ?? '';

  expect(readBatchSummary(log.database, batchId)).toMatchObject({
    entryCount: 499,
    importBatch: { status: 'pending' },
  });
});

test('rolls back an import at the launch after the app was killed', async ({ user }) => {
  const database = await createInterruptedDatabase();
  const services = createTestServices({
    openLogDatabase: async () => ({ database, close: asyncNoop }),
  });
  services.device.setState({ isOnline: false });

  const { log, close } = await openAccount(user.session, services);
  await close();

  expect(readAllChanges(log)).toMatchObject([{ entity: 'bodyMetric' }]);
  expect(readAllRows(log, 'workout')).toEqual([]);
  expect(readRecords(log.database)).toEqual([]);
});

test('pushes nothing while an import runs', async ({ user }) => {
  const log = createTestLog();
  const pushes: Promise<void>[] = [];

  await importCsv(log, TWO_SLICE_CSV, {
    onProgress: () => pushes.push(pushChanges(log, user.api)),
  });

  expect(await Promise.all(pushes)).toHaveLength(1);
  expect(await user.pullChangesOf('workout')).toEqual([]);
});

test('shows the file of an import on another phone', async ({ user }) => {
  const [phoneA, phoneB] = await Promise.all([startTestPhone(user), startTestPhone(user)]);
  const batchId = await importCsv(phoneA.log, TWO_SLICE_CSV);

  await phoneA.synchronize();
  await phoneB.synchronize();

  expect(readBatchSummary(phoneB.log.database, batchId)).toMatchObject({
    entryCount: 600,
    importBatch: { fileName: 'workouts.csv', rowCount: 12_000, status: 'applied' },
  });
});

test('shows an import as undone on another phone', async ({ user }) => {
  const [phoneA, phoneB] = await Promise.all([startTestPhone(user), startTestPhone(user)]);
  const batchId = await importCsv(phoneA.log, buildHevyCsv(buildHevyHistory(3)));
  await undoBatch(phoneA.log, batchId);

  await phoneA.synchronize();
  await phoneB.synchronize();

  expect(readBatchSummary(phoneB.log.database, batchId)?.importBatch?.status).toBe('undone');
  expect(readAllRows(phoneB.log, 'workout')).toEqual([]);
});

test('does not push again what an interrupted sync has delivered', async ({ user }) => {
  const log = createTestLog();
  await importCsv(log, TWO_SLICE_CSV);
  await pushChanges(log, user.api);
  const request = vi.spyOn(user.api, 'request');

  await exchangeChanges(log, user.api, noop);

  expect(request.mock.calls.map(([endpoint]) => endpoint)).not.toContain('POST /api/changes');
});
