import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { draftTodaysPlan, readDeviceState } from '../support/browser/player';
import { buildWatchDevice } from '../support/browser/watch';
import { pushDrafts } from '../support/testUser';

const planDraft = draftTodaysPlan({ steps: [buildLiftStep(3)] });

async function discardWorkout(page: Page) {
  await pressButton(page, 'Workout overview');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard workout');
}

test('discarding a workout in progress saves no workout', async ({ user, openApp }) => {
  await pushDrafts(user, [planDraft]);
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Start');
  await pressButton(page, 'Complete set');

  await discardWorkout(page);

  await expect
    .poll(async () => (await user.pullChangesOf('plannedWorkout')).at(-1)?.after)
    .toMatchObject({ status: 'discarded' });
  expect(await user.pullChangesOf('workout')).toEqual([]);
});

test('discarding a workout in progress ends the watch session without saving it', async ({
  user,
  openApp,
}) => {
  await pushDrafts(user, [planDraft]);
  const page = await openApp({ session: user.session, device: buildWatchDevice('inRange') });
  await pressButton(page, 'Start');
  await expectVisible(page.getByLabel(/^Heart rate/));

  await discardWorkout(page);

  await expect
    .poll(async () => (await readDeviceState(page)).watch.app)
    .toMatchObject({ workout: null, session: { isRecording: false } });
  expect((await readDeviceState(page)).health.changes.workouts).toEqual([]);
});
