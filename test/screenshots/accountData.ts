import { noop } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { fillField, pressButton, setDeviceState } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { grantTier } from '../support/entitlementsClient';

async function openSheet(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, name);
}

async function openSheetOffline(page: Page, name: string): Promise<void> {
  await openSheet(page, name);
  await setDeviceState(page, { isOnline: false });
  await page.getByText('Needs connection.').waitFor();
}

async function confirmDeletion(page: Page): Promise<void> {
  await openSheet(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
}

/** A captive portal answers with a page, which the app treats as an unreachable server. */
async function interceptRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill({ body: 'Sign in to Wi-Fi' }));
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'export.default',
    account: 'empty',
    prepare: (page) => openSheet(page, 'Download all data'),
  },
  {
    name: 'export.downloading',
    account: 'empty',
    async prepare(page) {
      await page.route('**/api/account/export', noop);
      await openSheet(page, 'Download all data');
      await pressButton(page, 'Download');
      await page.getByText('Downloading').waitFor();
    },
  },
  {
    name: 'export.ready',
    account: 'empty',
    async prepare(page) {
      await openSheet(page, 'Download all data');
      await pressButton(page, 'Download');
      await page.getByText('Save or share').waitFor();
    },
  },
  {
    name: 'export.error',
    account: 'empty',
    async prepare(page) {
      await openSheet(page, 'Download all data');
      await interceptRequests(page, '**/api/changes*');
      await pressButton(page, 'Download');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'export.offline',
    account: 'empty',
    prepare: (page) => openSheetOffline(page, 'Download all data'),
  },
  { name: 'delete-account.confirmed', account: 'empty', prepare: confirmDeletion },
  {
    name: 'delete-account.subscriber',
    account: 'empty',
    async prepare(page, user) {
      await grantTier(user, 'coach');
      await page.reload();
      await openSheet(page, 'Delete account');
      await page.getByText('Cancel your subscription first.').waitFor();
    },
  },
  {
    name: 'delete-account.offline',
    account: 'empty',
    prepare: (page) => openSheetOffline(page, 'Delete account'),
  },
  {
    name: 'delete-account.error',
    account: 'empty',
    async prepare(page) {
      await interceptRequests(page, '**/api/account');
      await confirmDeletion(page);
      await pressButton(page, 'Delete account');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'delete-account.deleted',
    account: 'empty',
    async prepare(page) {
      await confirmDeletion(page);
      await pressButton(page, 'Delete account');
      await page.getByText('Account deleted.').waitFor();
    },
  },
];
