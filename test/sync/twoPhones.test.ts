import { draftCreate, draftDelete, draftSave } from '@workout-meal-log/domain/changes';
import {
  retryRejectedChange,
  undoChanges,
} from '@workout-meal-log/mobile/src/database/undoChanges';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { buildSleepNight } from '../builders/sleep';
import { buildSet, buildWorkout } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone, type TestPhone } from '../support/testPhone';
import { readServerRows } from '../support/testServer';
import type { TestUser } from '../support/testUser';

const workout = buildWorkout({ title: 'Upper body', notes: '' });

async function synchronizeInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.synchronize();
}

async function startPhonesWithWorkout(user: TestUser) {
  const [phoneA, phoneB] = [await startTestPhone(user), await startTestPhone(user)];
  phoneA.commit(draftCreate('workout', workout));
  await synchronizeInOrder(phoneA, phoneB);
  return { phoneA, phoneB };
}

function readRejectedChanges(phone: TestPhone) {
  return readAllChanges(phone.log).filter(({ status }) => status === 'rejected');
}

test('does not duplicate a meal when the push response is lost', async ({ server, user }) => {
  const phone = await startTestPhone(user);
  const entry = buildFoodEntry();
  phone.commit(draftCreate('foodEntry', entry));

  await phone.synchronize('pushResponseLost');
  await phone.synchronize();

  expect(readAllRows(phone.log, 'foodEntry')).toEqual([entry]);
  expect(await readServerRows(server, user, 'foodEntry')).toEqual([entry]);
});

test('uploads the queue in order after an expired session is renewed', async ({ user }) => {
  const phone = await startTestPhone({ ...user, session: { ...user.session, token: 'expired' } });
  const queuedChanges = range(3).flatMap(() =>
    phone.commit(draftCreate('workout', buildWorkout())),
  );
  const { problem } = await phone.synchronize();

  await phone.restart(user.session);
  await phone.synchronize();

  expect(problem).toBe('unauthorized');
  expect(await user.pullChangesOf('workout')).toEqual(queuedChanges);
});

test('keeps the workouts that two phones added offline', async ({ user }) => {
  const [phoneA, phoneB] = [await startTestPhone(user), await startTestPhone(user)];
  phoneA.commit(draftCreate('workout', buildWorkout()));
  phoneB.commit(draftCreate('workout', buildWorkout()));

  await synchronizeInOrder(phoneA, phoneB, phoneA);

  expect(readAllRows(phoneA.log, 'workout')).toHaveLength(2);
  expect(readAllRows(phoneB.log, 'workout')).toEqual(readAllRows(phoneA.log, 'workout'));
});

test('does not bring a deleted entry back from an unchanged copy', async ({ user }) => {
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

test('keeps a pushed change pending until a pull returns it', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(draftCreate('workout', workout));

  await phone.synchronize('pullResponseLost');

  expect(readAllChanges(phone.log)).toMatchObject([{ status: 'pending' }]);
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
  const [phoneA, phoneB] = [await startTestPhone(user), await startTestPhone(user)];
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
  const [phoneA, phoneB] = [await startTestPhone(user), await startTestPhone(user)];
  phoneA.commit(...range(1200).map(() => draftCreate('foodEntry', buildFoodEntry())));

  await synchronizeInOrder(phoneA, phoneB);

  expect(readAllRows(phoneB.log, 'foodEntry')).toHaveLength(1200);
});

test('does not let a change above the page size block the queue', async ({ server, user }) => {
  const phone = await startTestPhone(user);
  const nineMegabytesOfSets = range(2250).map(() => buildSet({ notes: 'x'.repeat(3900) }));
  phone.commit(draftCreate('workout', buildWorkout({ sets: nineMegabytesOfSets })));
  phone.commit(draftCreate('workout', workout));

  await phone.synchronize();

  expect(await readServerRows(server, user, 'workout')).toEqual([workout]);
});
