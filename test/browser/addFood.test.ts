import { expect } from 'vitest';

import { fillField } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';
import { typeFoodText } from '../support/browser/logging';

test('scrolls back to the first result when the search changes', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  const firstResult = page.getByRole('checkbox', { name: 'Egg', exact: true });
  await typeFoodText(page, 'egg');
  const initialBox = await firstResult.boundingBox();
  await page.getByRole('button', { name: 'Enter manually' }).scrollIntoViewIfNeeded();

  await fillField(page, 'Search or describe', 'eggs');

  await expect.poll(() => firstResult.boundingBox()).toEqual(initialBox);
});
