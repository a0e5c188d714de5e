import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { buildLiftStep } from '../builders/player';
import { pressButton } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';

test('discarding a workout in progress saves no workout', async ({ user, openApp }) => {
  await user.pushChanges([buildChange(draftTodaysPlan({ steps: [buildLiftStep(3)] }))]);
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Start');
  await pressButton(page, 'Complete set');

  await pressButton(page, 'Workout overview');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard workout');

  await expect
    .poll(async () => (await user.pullChangesOf('plannedWorkout')).at(-1)?.after)
    .toMatchObject({ status: 'discarded' });
  expect(await user.pullChangesOf('workout')).toEqual([]);
});
