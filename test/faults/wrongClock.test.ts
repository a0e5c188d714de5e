import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { draftTargetReplacement } from '@workout-meal-log/mobile/src/features/calories/draftTodayTarget';
import { readDailyTarget } from '@workout-meal-log/mobile/src/features/calories/targetQueries';
import { expect } from 'vitest';

import { buildFoodEntry } from '../builders/food';
import { buildWorkout } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';

// The clock of a test phone defaults to 10 June.
const DAY_BEHIND = { now: '2026-06-09T10:00:00.000Z' };
const DAY_AHEAD = { now: '2026-06-11T10:00:00.000Z' };
const MACROS = { proteinG: 150, carbsG: 200, fatG: 70 };

test('pulls a meal that a slow clock dated before the last sync', async ({ user }) => {
  const phone = await startTestPhone(user);
  const slowPhone = await startTestPhone(user, DAY_BEHIND);
  phone.commit(draftCreate('foodEntry', buildFoodEntry()));
  await phone.synchronize();

  slowPhone.commit(draftCreate('foodEntry', buildFoodEntry()));
  await slowPhone.synchronize();
  await phone.synchronize();

  expect(readAllRows(phone.log, 'foodEntry')).toHaveLength(2);
});

test('applies a later edit over a write that a fast clock dated tomorrow', async ({ user }) => {
  const phone = await startTestPhone(user);
  const fastPhone = await startTestPhone(user, DAY_AHEAD);
  const workout = buildWorkout({ notes: 'First' });
  fastPhone.commit(draftCreate('workout', workout));
  await fastPhone.synchronize();
  await phone.synchronize();

  phone.commit(draftSave('workout', workout, { ...workout, notes: 'Second' }));
  await phone.synchronize();
  await fastPhone.synchronize();

  expect(readAllRows(fastPhone.log, 'workout')).toMatchObject([{ notes: 'Second' }]);
});

test('keeps a later calorie target when the day of a fast clock arrives', async ({ user }) => {
  const phone = await startTestPhone(user);
  const fastPhone = await startTestPhone(user, DAY_AHEAD);
  fastPhone.commit(...draftTargetReplacement(fastPhone.log, { ...MACROS, kcal: 1800 }, 'manual'));
  await fastPhone.synchronize();
  await phone.synchronize();

  phone.commit(...draftTargetReplacement(phone.log, { ...MACROS, kcal: 2200 }, 'manual'));

  expect(readDailyTarget(phone.log.database, '2026-06-11')?.kcal).toBe(2200);
});
