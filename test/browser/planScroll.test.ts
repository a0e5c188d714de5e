import { draftCreate } from '@workout-meal-log/domain/changes';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { buildChange } from '../builders/changes';
import { buildPlannedWorkout } from '../builders/plans';
import { openTab } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';

test('scrolls the selected day of a full week into view', async ({ openApp, user }) => {
  const fridayPlans = range(12).map(() => buildPlannedWorkout({ date: '2026-10-16' }));
  await user.pushChanges(
    fridayPlans.map((plan) => buildChange(draftCreate('plannedWorkout', plan))),
  );
  const page = await openApp({ session: user.session });
  await openTab(page, 'Plan');
  const sundayButton = page.getByRole('button', { name: 'Plan a workout' });

  await page.getByRole('radio', { name: /^Sunday/ }).click();

  await expect.poll(async () => (await sundayButton.boundingBox())?.y).toBeLessThan(700);
});
