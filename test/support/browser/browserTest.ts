import type { Browser, FrameLocator, Locator, Page } from 'playwright-core';
import { expect, inject, test as baseTest } from 'vitest';

import { draftOnboarding } from '../../builders/profile';
import { createTestUser, pushDrafts, type TestUser } from '../testUser';
import { type AppPageOptions, openAppPage } from './appPage';
import { launchBrowser } from './testPreview';
import { WORKBENCH_VIEWPORT } from './watch';

interface BrowserFixtures {
  browser: Browser;
  apiUrl: string;
  /** An account that has completed onboarding. */
  user: TestUser;
  /** Each call opens another phone. An uncaught error in any of them fails the test. */
  openApp: (options?: AppPageOptions) => Promise<Page>;
  /** Opens the preview panel, with the app in a frame beside it. */
  openWorkbench: (
    options?: Pick<AppPageOptions, 'session'>,
  ) => Promise<{ panel: Page; phone: FrameLocator }>;
}

export const test = baseTest.extend<BrowserFixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  apiUrl: inject('previewAddresses').apiUrl,
  user: async ({ apiUrl }, provide) => {
    const user = await createTestUser(apiUrl);
    await pushDrafts(user, draftOnboarding());
    await provide(user);
  },
  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async (options = {}) => {
      const page = await openAppPage(browser, inject('previewAddresses').previewUrl, options);
      pages.push(page);
      return page;
    });
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors.flat()).toEqual([]);
  },
  openWorkbench: ({ openApp }, provide) =>
    provide(async (options) => {
      const panel = await openApp({ ...options, context: { viewport: WORKBENCH_VIEWPORT } });
      return { panel, phone: panel.getByTitle('Phone').contentFrame() };
    }),
});

export async function expectVisible(locator: Locator): Promise<void> {
  await expect.poll(() => locator.first().isVisible(), { message: locator.toString() }).toBe(true);
}
