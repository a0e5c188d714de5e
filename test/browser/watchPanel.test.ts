import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';
import { pressWatchButtons } from '../support/browser/watch';
import { pushDrafts } from '../support/testUser';

test('a workout done on the panel’s watch reaches the server', async ({ user, openWorkbench }) => {
  await pushDrafts(user, [draftTodaysPlan({ steps: [buildLiftStep(1)] })]);
  const { panel } = await openWorkbench({ session: user.session });

  await pressWatchButtons(panel, 'Pair and install', 'Start');
  await pressWatchButtons(panel, /reps$/, '+', 'Done', 'Complete set', 'Finish');

  await expect
    .poll(async () => (await user.pullChangesOf('workout')).map(({ after }) => after))
    .toMatchObject([{ source: 'watch', sets: [{ reps: 6, weightKg: 80, done: true }] }]);
});
