import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';
import { pressWatchButtons, WORKBENCH_VIEWPORT } from '../support/browser/watch';
import { pushDrafts } from '../support/testUser';

test('a workout done on the panel’s watch reaches the server', async ({ user, openApp }) => {
  await pushDrafts(user, [draftTodaysPlan({ steps: [buildLiftStep(1)] })]);
  const page = await openApp({ session: user.session, context: { viewport: WORKBENCH_VIEWPORT } });

  await pressWatchButtons(page, 'Pair and install', 'Start');
  await pressWatchButtons(page, /reps$/, '+', 'Done', 'Complete set', 'Finish');

  await expect
    .poll(async () => (await user.pullChangesOf('workout')).map(({ after }) => after))
    .toMatchObject([{ source: 'watch', sets: [{ reps: 6, weightKg: 80, done: true }] }]);
});
