import { EXPORT_TABLES } from '@workout-meal-log/domain/export';
import { pushChanges } from '@workout-meal-log/mobile/src/sync/pushChanges';
import { expect } from 'vitest';

import { draftCompleteLog } from '../builders/completeLog';
import { downloadExport } from '../support/accountClient';
import { importCsv } from '../support/importLog';
import { test } from '../support/serverTest';
import { createTestLog } from '../support/testLog';
import { readServerRows, type TestServer } from '../support/testServer';
import { createTestUser, pushDrafts, type TestUser } from '../support/testUser';

async function downloadCsvFiles(user: TestUser): Promise<string[]> {
  const files = Object.entries(await downloadExport(user));
  return files.filter(([name]) => name.endsWith('.csv')).map(([, content]) => String(content));
}

async function importIntoNewAccount(server: TestServer, csvFiles: string[]): Promise<TestUser> {
  const user = await createTestUser(server.url);
  const log = createTestLog();
  for (const csv of csvFiles) await importCsv(log, csv);
  await pushChanges(log, user.api);
  return user;
}

function readEntries(server: TestServer, user: TestUser) {
  return Promise.all(EXPORT_TABLES.map(({ entity }) => readServerRows(server, user, entity)));
}

// Between them, the two orders put each file before and after every other.
test.for(['forward', 'reverse'])(
  'imports the CSV files in %s order with equal entries',
  async (order, { server, user }) => {
    await pushDrafts(user, draftCompleteLog());
    const csvFiles = await downloadCsvFiles(user);
    if (order === 'reverse') csvFiles.reverse();

    const newUser = await importIntoNewAccount(server, csvFiles);

    expect(await readEntries(server, newUser)).toEqual(await readEntries(server, user));
  },
);

test('imports six months of history with equal entries', async ({ server }) => {
  const demo = { now: '2026-06-10T10:00:00.000Z', timeZone: 'Europe/Berlin' };
  const user = await createTestUser(server.url, { demo });
  const filledFiles = (await downloadCsvFiles(user)).filter((csv) => csv.trim().includes('\n'));

  const newUser = await importIntoNewAccount(server, filledFiles.reverse());

  expect(await readEntries(server, newUser)).toEqual(await readEntries(server, user));
});
