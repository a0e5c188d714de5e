import { expect } from 'vitest';

import {
  findVisibleText,
  pressButton,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { openPaywall, setStoreBehavior } from '../support/browser/paywall';
import { fetchEntitlements, grantTier } from '../support/entitlementsClient';

test('starts the free week on the server', async ({ openApp, user }) => {
  const page = await openApp({ session: user.session });
  await openPaywall(page);

  await pressButton(page, 'Start free week');

  await expectVisible(findVisibleText(page, /^Free until/));
  expect((await fetchEntitlements(user)).tier).toBe('coach');
});

test('keeps the coach tier until a downgrade renews', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const page = await openApp({ session: user.session });
  await openPaywall(page);
  await selectOption(page, /^Connect/);

  await pressButton(page, 'Switch to Connect');

  await expectVisible(findVisibleText(page, /^Changes to Connect on/));
  expect((await fetchEntitlements(user)).tier).toBe('coach');
});

test('keeps the tier after a restart without a connection', async ({ openApp, user }) => {
  await grantTier(user, 'connect');
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Profile');
  await findVisibleText(page, 'Connect plan').waitFor();
  await setDeviceState(page, { isOnline: false });

  await page.reload();
  await pressButton(page, 'Profile');

  await expectVisible(findVisibleText(page, 'Connect plan'));
});

test('delivers a purchase that was approved while the app was closed', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ session: user.session });
  await setStoreBehavior(page, 'pending');
  await openPaywall(page);
  await pressButton(page, 'Start free week');
  await findVisibleText(page, 'Waiting for approval').waitFor();
  await setStoreBehavior(page, 'approve');

  await page.reload();

  await expect.poll(async () => (await fetchEntitlements(user)).tier).toBe('coach');
});
