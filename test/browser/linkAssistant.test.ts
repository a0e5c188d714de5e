import { startLoopbackServer } from '@workout-meal-log/dev/server/startLoopbackServer';
import { Hono } from 'hono';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { requestConnectCode } from '../support/assistant/assistantClient';
import {
  exchangeCode,
  registerClient,
  type RegisteredClient,
  requestAuthorization,
} from '../support/assistant/oauthRequests';
import { fillField, openConnections, pressButton } from '../support/browser/appPage';
import { expectVisible, test as browserTest } from '../support/browser/browserTest';
import { enterConnectCode, openConsentPage } from '../support/browser/consentPage';
import { grantTier } from '../support/entitlementsClient';

/** Like a real assistant's, its callback redirects once more. */
function createAssistantSite(): Hono {
  const site = new Hono();
  site.get('/callback', (context) => context.redirect(`/done${new URL(context.req.url).search}`));
  site.get('/done', (context) => context.html('<h1>Back at the assistant</h1>'));
  return site;
}

const test = browserTest.extend<{ client: RegisteredClient; consentPage: Page }>({
  client: async ({ apiUrl }, provide) => {
    const site = await startLoopbackServer(createAssistantSite());
    const redirectUri = `${site.url}/callback`;
    await provide(await registerClient(apiUrl, { name: 'Desk assistant', redirectUri }));
    await site.stop();
  },
  consentPage: async ({ browser, client, user }, provide) => {
    await grantTier(user, 'connect');
    const page = await browser.newPage();
    await openConsentPage(page, await requestAuthorization(client));
    await provide(page);
    await page.close();
  },
});

test('a code from the app links an assistant, which then appears', async ({
  openApp,
  user,
  client,
  consentPage,
}) => {
  const phone = await openApp({ session: user.session });
  await openConnections(phone);
  await pressButton(phone, 'Get code');

  await enterConnectCode(consentPage, await phone.getByLabel(/^Connect code/).innerText());
  await exchangeCode(client, new URL(consentPage.url()));

  await expectVisible(phone.getByRole('button', { name: 'Revoke Desk assistant' }));
});

test('the consent page loads its font under its security policy', async ({ consentPage }) => {
  const fontCount = await consentPage.evaluate(async () => {
    const fonts = await document.fonts.load('16px Inter');
    return fonts.length;
  });

  expect(fontCount).toBe(1);
});

test('a wrong code can be corrected', async ({ user, consentPage }) => {
  await enterConnectCode(consentPage, 'AAAA AAAA');
  await consentPage.getByRole('alert').waitFor();

  await enterConnectCode(consentPage, await requestConnectCode(user));

  await expectVisible(consentPage.getByText('Back at the assistant'));
});

test('a double click submits the code once', async ({ user, consentPage }) => {
  await fillField(consentPage, 'Connect code', await requestConnectCode(user));

  await consentPage.getByRole('button', { name: 'Link assistant' }).dblclick({ delay: 10 });

  await expectVisible(consentPage.getByText('Back at the assistant'));
});

test('Cancel returns access_denied to the assistant', async ({ apiUrl, consentPage }) => {
  await consentPage.getByRole('link', { name: 'Cancel' }).click();
  await consentPage.getByText('Back at the assistant').waitFor();

  expect(Object.fromEntries(new URL(consentPage.url()).searchParams)).toEqual({
    error: 'access_denied',
    state: 'test-state',
    iss: apiUrl,
  });
});

test('the consent page keeps the opener of its popup', async ({ client, consentPage }) => {
  const consentUrl = consentPage.url();
  await consentPage.goto(client.redirectUri);

  const [popup] = await Promise.all([
    consentPage.waitForEvent('popup'),
    consentPage.evaluate((url) => void window.open(url), consentUrl),
  ]);

  await popup.getByRole('link', { name: 'Cancel' }).waitFor();
  expect(await popup.evaluate(() => window.opener !== null)).toBe(true);
});
