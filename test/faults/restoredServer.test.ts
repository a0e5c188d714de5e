import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import { commitChanges } from '@workout-meal-log/server/src/database/commitChanges';
import { changes } from '@workout-meal-log/server/src/database/tables/changes';
import { foodEntries } from '@workout-meal-log/server/src/database/tables/food';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { buildFoodEntry } from '../builders/food';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone, type TestPhone } from '../support/testPhone';
import { readServerRows, type TestServer } from '../support/testServer';
import { pushDrafts, type TestUser } from '../support/testUser';

const entry = buildFoodEntry();

async function startPhoneWithSyncedMeal(user: TestUser): Promise<TestPhone> {
  const phone = await startTestPhone(user);
  phone.commit(draftCreate('foodEntry', entry));
  await phone.synchronize();
  return phone;
}

/** Leaves the server with the user's first `changeCount` changes, as an old backup would. */
async function restoreBackup({ services }: TestServer, user: TestUser, changeCount: number) {
  const { userId } = user.session;
  const backup = (await user.pullChangesOf('foodEntry')).slice(0, changeCount);
  for (const table of [changes, foodEntries]) {
    await services.database.delete(table).where(eq(table.userId, userId));
  }
  await commitChanges(services, userId, backup);
}

test('uploads an edit again that the backup lacks', async ({ server, user }) => {
  const phone = await startPhoneWithSyncedMeal(user);
  phone.commit(draftSave('foodEntry', entry, { ...entry, kcal: 321 }));
  await phone.synchronize();
  await restoreBackup(server, user, 1);

  await phone.synchronize();

  expect(await readServerRows(server, user, 'foodEntry')).toMatchObject([{ kcal: 321 }]);
});

test('pulls a meal that took the sequence of a lost change', async ({ server, user }) => {
  const phone = await startPhoneWithSyncedMeal(user);
  await restoreBackup(server, user, 0);
  await pushDrafts(user, [draftCreate('foodEntry', buildFoodEntry())]);

  await phone.synchronize();

  expect(readAllRows(phone.log, 'foodEntry')).toHaveLength(2);
});

test('applies a queued deletion after the lost creation', async ({ server, user }) => {
  const phone = await startPhoneWithSyncedMeal(user);
  phone.commit(draftDelete('foodEntry', entry));
  await restoreBackup(server, user, 0);

  await phone.synchronize();

  expect(await user.pullChangesOf('foodEntry')).toMatchObject([
    { operation: 'create' },
    { operation: 'delete' },
  ]);
  expect(readAllRows(phone.log, 'foodEntry')).toEqual([]);
});

test('stores a lost meal once when two phones upload it', async ({ server, user }) => {
  const firstPhone = await startPhoneWithSyncedMeal(user);
  const secondPhone = await startTestPhone(user);
  await secondPhone.synchronize();
  await restoreBackup(server, user, 0);

  await Promise.all([firstPhone.synchronize(), secondPhone.synchronize()]);

  expect(await user.pullChangesOf('foodEntry')).toHaveLength(1);
});

test('keeps a lost change of an assistant for Retry', async ({ server, user }) => {
  const change = buildChange(draftCreate('foodEntry', entry), { actor: 'assistant' });
  await commitChanges(server.services, user.session.userId, [change]);
  const phone = await startTestPhone(user);
  await phone.synchronize();
  await restoreBackup(server, user, 0);

  await phone.synchronize();

  expect(readAllChanges(phone.log)).toMatchObject([{ status: 'rejected', after: entry }]);
});
