import { draftCreate } from '@workout-meal-log/domain/changes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { test } from '../support/serverTest';
import { fillDisk, freeDisk, readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { readServerRows } from '../support/testServer';
import { pushDrafts } from '../support/testUser';

function draftMeals(mealCount: number) {
  return range(mealCount).map(() => draftCreate('foodEntry', buildFoodEntry()));
}

test('writes no part of a batch that does not fit on the disk', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...draftMeals(1));
  fillDisk(phone.log);

  expect(() => phone.commit(...draftMeals(200))).toThrow('disk is full');

  expect(readAllRows(phone.log, 'foodEntry')).toHaveLength(1);
  expect(readAllChanges(phone.log)).toHaveLength(1);
});

test('uploads the queue while the disk is full', async ({ server, user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...draftMeals(200));
  fillDisk(phone.log);

  await phone.synchronize();

  expect(await readServerRows(server, user, 'foodEntry')).toHaveLength(200);
});

test('completes a pull that failed on a full disk once there is space', async ({ user }) => {
  await pushDrafts(user, draftMeals(200));
  const phone = await startTestPhone(user);
  fillDisk(phone.log);
  const { problem } = await phone.synchronize();

  freeDisk(phone.log);
  await phone.synchronize();

  expect(problem).toBe('failed');
  expect(readAllRows(phone.log, 'foodEntry')).toHaveLength(200);
});
