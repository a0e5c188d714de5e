import { expect } from 'vitest';

import { findVisibleText, openTab, pressButton, setDeviceState } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { sendChatMessage } from '../support/browser/coach';
import { grantTier } from '../support/entitlementsClient';

test('a card that two phones accept is saved once', async ({ openApp, user }) => {
  const firstPage = await openApp({ session: user.session });
  await sendChatMessage(firstPage, 'two eggs and toast');
  await firstPage.getByRole('button', { name: 'Accept' }).waitFor();
  await setDeviceState(firstPage, { isOnline: false });
  await pressButton(firstPage, 'Accept');
  const secondPage = await openApp({ session: user.session });
  await openTab(secondPage, 'Coach');
  await pressButton(secondPage, 'Accept');
  await expect.poll(() => user.pullChangesOf('foodEntry')).toHaveLength(1);

  const pushResponse = firstPage.waitForResponse('**/api/changes');
  await setDeviceState(firstPage, { isOnline: true });
  await pushResponse;

  const changes = await user.pullChangesOf('foodEntry');
  expect(changes.filter(({ before }) => before === null)).toHaveLength(1);
  await expectVisible(findVisibleText(firstPage, 'Added to your log'));
});

test('a plate photo from Add food becomes one entry by the coach', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const page = await openApp({ session: user.session });
  await pressButton(page, 'Add meal');

  await pressButton(page, 'Photograph your plate');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Add to dinner');

  await expect
    .poll(() => user.pullChangesOf('foodEntry'))
    .toMatchObject([{ actor: 'coach', after: { source: 'photo' } }]);
});

test('another phone downloads a photo from the chat', async ({ openApp, user }) => {
  await grantTier(user, 'coach');
  const firstPage = await openApp({ session: user.session });
  await openTab(firstPage, 'Coach');
  await pressButton(firstPage, 'Photograph your plate');
  await pressButton(firstPage, 'Choose from library');
  await firstPage.getByRole('button', { name: 'Accept' }).waitFor();

  const secondPage = await openApp({ session: user.session });
  await openTab(secondPage, 'Coach');

  const image = secondPage.getByRole('img', { name: 'Photo of your plate' }).locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBe(960);
});
