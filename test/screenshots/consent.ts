import type { Page } from 'playwright-core';

import {
  type ClientOptions,
  registerClient,
  requestAuthorization,
} from '../support/assistant/oauthRequests';
import { enterConnectCode, openConsentPage } from '../support/browser/consentPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

// No scenario submits a valid code or cancels, so the browser never opens this URI.
const CLAUDE = { name: 'Claude', redirectUri: 'https://claude.ai/api/mcp/auth_callback' };
const WRONG_CODE = 'K7QD 4XHA';
const ATTEMPT_LIMIT = 10;

async function openPage(page: Page, apiUrl: string, options: ClientOptions): Promise<void> {
  await openConsentPage(page, await requestAuthorization(await registerClient(apiUrl, options)));
}

const PREPARATIONS: Record<string, ScreenshotScenario['prepare']> = {
  'consent.phone': (page, { apiUrl }) => openPage(page, apiUrl, CLAUDE),
  async 'consent.desktop'(page, { apiUrl }) {
    await openPage(page, apiUrl, CLAUDE);
    await page.setViewportSize({ width: 1280, height: 800 });
  },
  'consent.unknown-host': (page, { apiUrl }) =>
    openPage(page, apiUrl, { name: '<b>Marathon</b> & strength training companion' }),
  async 'consent.wrong-code'(page, { apiUrl }) {
    await openPage(page, apiUrl, CLAUDE);
    await enterConnectCode(page, WRONG_CODE);
  },
  async 'consent.too-many-attempts'(page, { apiUrl }) {
    await openPage(page, apiUrl, CLAUDE);
    for (let attemptCount = 0; attemptCount <= ATTEMPT_LIMIT; attemptCount += 1) {
      await enterConnectCode(page, WRONG_CODE);
    }
  },
  'consent.expired': (page, { apiUrl }) => openConsentPage(page, new URL('/connect', apiUrl)),
  'consent.invalid-request': (page, { apiUrl }) =>
    openConsentPage(page, new URL('/connect/error', apiUrl)),
};

export const scenarios: ScreenshotScenario[] = Object.entries(PREPARATIONS).map(
  ([name, prepare]) => ({ name, account: 'signedOut', prepare }),
);
