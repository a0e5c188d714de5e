import { draftCreate } from '@workout-meal-log/domain/changes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { buildSet, buildWorkout } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { readServerRows } from '../support/testServer';

const workout = buildWorkout();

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

test('keeps a pushed change pending until a pull returns it', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(draftCreate('workout', workout));

  await phone.synchronize('pullResponseLost');

  expect(readAllChanges(phone.log)).toMatchObject([{ status: 'pending' }]);
});

test('does not let a change above the page size block the queue', async ({ server, user }) => {
  const phone = await startTestPhone(user);
  const nineMegabytesOfSets = range(2250).map(() => buildSet({ notes: 'x'.repeat(3900) }));
  phone.commit(draftCreate('workout', buildWorkout({ sets: nineMegabytesOfSets })));
  phone.commit(draftCreate('workout', workout));

  await phone.synchronize();

  expect(await readServerRows(server, user, 'workout')).toEqual([workout]);
});
