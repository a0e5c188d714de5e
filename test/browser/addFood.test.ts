import { expect } from 'vitest';

import { fillField, pressButton } from '../support/browser/appPage';
import { test } from '../support/browser/browserTest';

test('scrolls back to the first result when the search changes', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  const firstResult = page.getByRole('checkbox', { name: 'Egg', exact: true });
  await pressButton(page, 'Add meal');
  await fillField(page, 'Search or describe', 'egg');
  const initialBox = await firstResult.boundingBox();
  await page.getByRole('button', { name: 'Enter manually' }).scrollIntoViewIfNeeded();

  await fillField(page, 'Search or describe', 'eggs');

  await expect.poll(() => firstResult.boundingBox()).toEqual(initialBox);
});
