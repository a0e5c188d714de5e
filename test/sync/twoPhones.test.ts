import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import {
  retryRejectedChange,
  undoChanges,
} from '@workout-meal-log/mobile/src/database/undoChanges';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { buildSleepNight } from '../builders/sleep';
import { buildWorkout } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone, type TestPhone } from '../support/testPhone';
import type { TestUser } from '../support/testUser';

const workout = buildWorkout({ title: 'Upper body', notes: '' });

async function synchronizeInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.synchronize();
}

async function startPhones(user: TestUser) {
  return { phoneA: await startTestPhone(user), phoneB: await startTestPhone(user) };
}

async function startPhonesWithWorkout(user: TestUser) {
  const { phoneA, phoneB } = await startPhones(user);
  phoneA.commit(draftCreate('workout', workout));
  await synchronizeInOrder(phoneA, phoneB);
  return { phoneA, phoneB };
}

function readRejectedChanges(phone: TestPhone) {
  return readAllChanges(phone.log).filter(({ status }) => status === 'rejected');
}

test('keeps the workouts that two phones added offline', async ({ user }) => {
  const { phoneA, phoneB } = await startPhones(user);
  phoneA.commit(draftCreate('workout', buildWorkout()));
  phoneB.commit(draftCreate('workout', buildWorkout()));

  await synchronizeInOrder(phoneA, phoneB, phoneA);

  expect(readAllRows(phoneA.log, 'workout')).toHaveLength(2);
  expect(readAllRows(phoneB.log, 'workout')).toEqual(readAllRows(phoneA.log, 'workout'));
});

test('does not restore a deleted entry from an unchanged copy', async ({ user }) => {
  const { phoneA, phoneB } = await startPhonesWithWorkout(user);
  phoneA.commit(draftDelete('workout', workout));

  await synchronizeInOrder(phoneA, phoneB, phoneA);

  expect(readAllRows(phoneA.log, 'workout')).toEqual([]);
  expect(readAllRows(phoneB.log, 'workout')).toEqual([]);
});

test('merges concurrent edits of different fields', async ({ user }) => {
  const { phoneA, phoneB } = await startPhonesWithWorkout(user);
  phoneA.commit(draftSave('workout', workout, { ...workout, title: 'Push day' }));
  phoneB.commit(draftSave('workout', workout, { ...workout, notes: 'Felt strong' }));

  await synchronizeInOrder(phoneA, phoneB, phoneA);

  expect(readAllRows(phoneA.log, 'workout')).toMatchObject([
    { title: 'Push day', notes: 'Felt strong' },
  ]);
});

test('keeps the values of an edit that lost to a delete', async ({ user }) => {
  const { phoneA, phoneB } = await startPhonesWithWorkout(user);
  phoneA.commit(draftDelete('workout', workout));
  phoneB.commit(draftSave('workout', workout, { ...workout, notes: 'Felt strong' }));

  await synchronizeInOrder(phoneA, phoneB);

  expect(readRejectedChanges(phoneB)).toMatchObject([
    { rejectionReason: 'rowDeleted', after: { notes: 'Felt strong' } },
  ]);
});

test('replaces the night of another phone when its own is retried', async ({ user }) => {
  const { phoneA, phoneB } = await startPhones(user);
  phoneA.commit(draftCreate('sleepNight', buildSleepNight({ unstagedMin: 400 })));
  phoneB.commit(draftCreate('sleepNight', buildSleepNight({ unstagedMin: 450 })));
  await synchronizeInOrder(phoneA, phoneB);

  for (const change of readRejectedChanges(phoneB)) retryRejectedChange(phoneB.log, change);
  await synchronizeInOrder(phoneB, phoneA);

  expect(readAllRows(phoneA.log, 'sleepNight')).toMatchObject([{ unstagedMin: 450 }]);
});

test('restores the row when the server rejects its undo', async ({ user }) => {
  const { phoneA, phoneB } = await startPhonesWithWorkout(user);
  phoneA.commit(draftSave('workout', workout, { ...workout, title: 'Push day' }));
  undoChanges(phoneB.log, readAllChanges(phoneB.log));

  await synchronizeInOrder(phoneA, phoneB);

  expect(readAllRows(phoneB.log, 'workout')).toMatchObject([{ title: 'Push day' }]);
});

test('syncs a queue of several pages', async ({ user }) => {
  const { phoneA, phoneB } = await startPhones(user);
  phoneA.commit(...range(1200).map(() => draftCreate('foodEntry', buildFoodEntry())));

  await synchronizeInOrder(phoneA, phoneB);

  expect(readAllRows(phoneB.log, 'foodEntry')).toHaveLength(1200);
});
