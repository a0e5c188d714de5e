import { draftCreate, draftSave } from '@workout-meal-log/domain/changes';
import { undoChanges } from '@workout-meal-log/mobile/src/database/undoChanges';
import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { draftOnboarding } from '../builders/profile';
import { buildDailyTarget } from '../builders/targets';
import { buildWorkout, buildWorkoutSamples } from '../builders/workouts';
import { test } from '../support/serverTest';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import { readServerRows } from '../support/testServer';
import { pushDrafts } from '../support/testUser';

const run = buildWorkout({ type: 'run' });
const samples = buildWorkoutSamples({
  id: run.id,
  route: [],
  heartRates: [{ offsetSec: 0, bpm: 140 }],
});
const RUN_DRAFTS = [draftCreate('workout', run), draftCreate('workoutSamples', samples)];
const noteEdit = draftSave('workout', run, { ...run, notes: 'Windy' });

function buildAdjustment(previousKcal: number) {
  const adjustment = { previousKcal, paceKgPerWeek: -0.5, observedKgPerWeek: -0.4 };
  const target = buildDailyTarget({
    date: '2026-06-08',
    reason: 'weeklyAdjust',
    kcal: previousKcal - 110,
    adjustment,
  });
  return buildChange(draftCreate('dailyTarget', target), { actor: 'coach' });
}

test('does not offer to undo the samples of a workout whose undo is blocked', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...RUN_DRAFTS);
  const batch = readAllChanges(phone.log);
  phone.commit(noteEdit);

  expect(undoChanges(phone.log, batch).undoableChanges).toEqual([]);
});

test('keeps the samples when the server rejects the undo of their workout', async ({ user }) => {
  const phone = await startTestPhone(user);
  phone.commit(...RUN_DRAFTS);
  await phone.synchronize();
  await pushDrafts(user, [noteEdit]);

  undoChanges(phone.log, readAllChanges(phone.log));
  await phone.synchronize();

  expect(readAllRows(phone.log, 'workoutSamples')).toEqual([samples]);
});

test('ignores a weekly adjustment when the target has become fixed', async ({ server, user }) => {
  await pushDrafts(user, draftOnboarding({ targetMode: 'fixed' }));

  await user.pushChanges([buildAdjustment(2200)]);

  expect(await readServerRows(server, user, 'dailyTarget')).toMatchObject([{ kcal: 2200 }]);
});

test('applies only the weekly adjustment that starts from the current target', async ({
  server,
  user,
}) => {
  await pushDrafts(user, draftOnboarding({ targetMode: 'followWeight' }));

  await user.pushChanges([buildAdjustment(1900)]);
  await user.pushChanges([buildAdjustment(2200)]);

  const targets = await readServerRows(server, user, 'dailyTarget');
  expect(targets.filter(({ adjustment }) => adjustment)).toMatchObject([{ kcal: 2090 }]);
});
