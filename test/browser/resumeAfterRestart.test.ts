import { expect } from 'vitest';

import { buildLiftStep } from '../builders/player';
import { fillField, findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { draftTodaysPlan } from '../support/browser/player';
import { pushDrafts } from '../support/testUser';

test('a workout resumes at its edited set after the process ends', async ({ user, openApp }) => {
  await pushDrafts(user, [draftTodaysPlan({ steps: [buildLiftStep(5)] })]);
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Start');
  for (const setNumber of [1, 2, 3]) await page.getByLabel(`Set ${setNumber} done`).click();
  await fillField(page, 'Set 4 weight', '62.5');
  await pressButton(page, 'Skip');

  await page.reload();
  await pressButton(page, 'Return to Upper body');

  await expectVisible(findVisibleText(page, 'Set 4 of 5'));
  expect(await page.getByLabel('Set 4 weight').inputValue()).toBe('62.5');
});
