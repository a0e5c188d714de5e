import { draftCreate } from '@workout-meal-log/domain/changes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildPlannedWorkout } from '../builders/plans';
import { openTab } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import { pushDrafts } from '../support/testUser';

test('scrolls the selected day of a full week into view', async ({ openApp, user }) => {
  const fridayPlans = range(12).map(() => buildPlannedWorkout({ date: '2026-10-16' }));
  const drafts = fridayPlans.map((plan) => draftCreate('plannedWorkout', plan));
  await pushDrafts(user, drafts);
  const page = await openApp({ session: user.session });
  await openTab(page, 'Plan');
  const sundayButton = page.getByRole('button', { name: 'Plan a workout' });

  await page.getByRole('radio', { name: /^Sunday/ }).click();

  await expect.poll(async () => (await sundayButton.boundingBox())?.y).toBeLessThan(700);
});
