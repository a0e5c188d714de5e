import { listDraftedRows } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { pressButton } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import { sendChatMessage } from '../support/browser/coach';
import { grantTier } from '../support/entitlementsClient';
import type { TestUser } from '../support/testUser';

/** Returns the planned workouts once the server has them. */
async function acceptWeekPlan(page: Page, user: TestUser): Promise<PlannedWorkout[]> {
  await sendChatMessage(page, 'plan my week: two runs and a strength day');
  await pressButton(page, 'Accept');
  await expect.poll(() => user.pullChangesOf('plannedWorkout')).toHaveLength(3);
  return listDraftedRows(await user.pullChangesOf('plannedWorkout'), 'plannedWorkout');
}

test('one sentence plans the three workouts on distinct days', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const page = await openApp({ session: user.session });

  const plans = await acceptWeekPlan(page, user);

  expect(plans.map(({ type }) => type).toSorted()).toEqual(['run', 'run', 'strength']);
  expect(new Set(plans.map(({ date }) => date)).size).toBe(3);
});

test('every step of the planned workouts is filled', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const page = await openApp({ session: user.session });

  const plans = await acceptWeekPlan(page, user);

  const sets = plans.flatMap(({ steps }) => steps).flatMap((step) => step.sets);
  expect(plans.filter(({ steps }) => steps.length === 0)).toEqual([]);
  expect(sets.filter((set) => !set.reps && !set.durationSec && !set.distanceM)).toEqual([]);
});
