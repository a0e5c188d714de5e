import { draftCreate } from '@workout-meal-log/domain/changes';
import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { buildSet, buildWorkout } from '../builders/workouts';
import { fillField, findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';
import { pushDrafts } from '../support/testUser';

test('finishing with 82.5 kg after a best of 80 kg celebrates a record', async ({
  user,
  openApp,
}) => {
  await pushDrafts(user, [
    draftCreate('workout', buildWorkout({ sets: [buildSet({ weightKg: 80 })] })),
    draftTodaysPlan({ steps: [buildLiftStep(1)] }),
  ]);
  const page = await openApp({
    session: user.session,
    context: { reducedMotion: 'no-preference' },
  });
  await pressButton(page, 'Start');

  await fillField(page, 'Set 1 weight', '82.5');
  await pressButton(page, 'Complete set');
  await pressButton(page, 'Finish workout');

  await expectVisible(page.getByRole('heading', { name: 'New record' }));
  await expectVisible(findVisibleText(page, 'Heaviest bench press, up 2.5 kg'));
  expect(await page.getByTestId('confetti').count()).toBe(1);
});
