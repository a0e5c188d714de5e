import { draftCreate } from '@workout-meal-log/domain/changes';
import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { draftOnboarding } from '../builders/profile';
import { buildDailyTarget } from '../builders/targets';
import { test } from '../support/serverTest';
import { readServerRows } from '../support/testServer';
import { pushDrafts } from '../support/testUser';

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
