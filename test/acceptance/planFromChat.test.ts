import { plannedWorkoutSchema } from '@workout-meal-log/domain/plans';
import { expect } from 'vitest';

import { pressButton } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import { sendChatMessage } from '../support/browser/coach';
import { grantTier } from '../support/entitlementsClient';

test('one sentence plans three complete workouts on distinct days', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const page = await openApp({ session: user.session });

  await sendChatMessage(page, 'plan my week: two runs and a strength day');
  await pressButton(page, 'Accept');

  await expect.poll(() => user.pullChangesOf('plannedWorkout')).toHaveLength(3);
  const changes = await user.pullChangesOf('plannedWorkout');
  const plans = changes.map(({ after }) => plannedWorkoutSchema.parse(after));
  const sets = plans.flatMap(({ steps }) => steps.flatMap((step) => step.sets));
  expect(plans.map(({ type }) => type).toSorted()).toEqual(['run', 'run', 'strength']);
  expect(new Set(plans.map(({ date }) => date)).size).toBe(3);
  expect(plans.filter(({ steps }) => steps.length === 0)).toEqual([]);
  expect(sets.filter((set) => !set.reps && !set.durationSec && !set.distanceM)).toEqual([]);
});
