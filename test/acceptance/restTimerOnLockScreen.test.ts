import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';
import { pushDrafts } from '../support/testUser';

const planDraft = draftTodaysPlan({ steps: [buildLiftStep(3, { restSec: 120 })] });

test('completing a set runs the rest timer', async ({ user, openApp }) => {
  await pushDrafts(user, [planDraft]);
  const page = await openApp({ session: user.session });

  await pressButton(page, 'Start');
  await pressButton(page, 'Complete set');

  await expect.poll(() => page.getByRole('timer').textContent()).toMatch(/^1:\d\d$/);
});

test('the lock screen counts the rest down', async ({ user, openWorkbench }) => {
  await pushDrafts(user, [planDraft]);
  const { panel, phone } = await openWorkbench({ session: user.session });

  await phone.getByRole('button', { name: 'Start', exact: true }).click();
  await phone.getByRole('button', { name: 'Complete set' }).click();

  const lockScreen = panel.getByRole('timer', { name: 'Lock screen countdown' });
  await expectVisible(lockScreen.getByText('Bench press · Set 2 of 3'));
  await expectVisible(lockScreen.getByText(/^1:\d\d$/));
});
