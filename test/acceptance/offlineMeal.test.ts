import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import {
  fillField,
  findVisibleText,
  openTab,
  pressButton,
  setDeviceState,
} from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';

async function logBananaOffline(page: Page) {
  await openTab(page, 'Food');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Add dinner');
  await fillField(page, 'Search or describe', 'banana');
  await page.getByRole('checkbox', { name: 'Banana', exact: true }).first().click();
  await pressButton(page, 'Add to dinner');
  await findVisibleText(page, /1\schange saved and waiting to sync/)
    .last()
    .waitFor();
}

test('keeps a meal that was added offline across a restart', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await logBananaOffline(page);

  await page.reload();
  await openTab(page, 'Food');

  await expectVisible(page.getByRole('button', { name: /^Banana/ }));
  expect(await user.pullChangesOf('foodEntry')).toEqual([]);
});

test('syncs a meal that was added offline once after reconnecting', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await logBananaOffline(page);

  await setDeviceState(page, { isOnline: true });

  await expect
    .poll(() => user.pullChangesOf('foodEntry'))
    .toMatchObject([{ after: { description: 'Banana' } }]);
  await findVisibleText(page, /waiting to sync/)
    .last()
    .waitFor({ state: 'hidden' });
  expect(await page.getByRole('button', { name: /^Banana/ }).count()).toBe(1);
});
