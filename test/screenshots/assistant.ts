import { MS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { noop } from 'es-toolkit';
import type { Page } from 'playwright-core';

import { linkAssistant, postMcpRequest } from '../support/assistant/linkAssistant';
import {
  BROWSER_CLOCK,
  findVisibleText,
  openConnections,
  pressButton,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { grantTier } from '../support/entitlementsClient';
import type { TestUser } from '../support/testUser';

// linkAssistant reads the redirect and does not follow it.
const CLAUDE = { name: 'Claude', redirectUri: 'https://claude.ai/api/mcp/auth_callback' };

async function startSubscription(page: Page, user: TestUser): Promise<void> {
  await grantTier(user, 'connect');
  await page.reload();
}

async function linkClaude(page: Page, user: TestUser): Promise<void> {
  await startSubscription(page, user);
  const { accessToken } = await linkAssistant(user, CLAUDE);
  await postMcpRequest(user.apiUrl, accessToken);
}

async function showSection(page: Page, expectedText: string): Promise<void> {
  await findVisibleText(page, expectedText).waitFor();
  await page.getByText('A linked assistant can').evaluate((footnote) => footnote.scrollIntoView());
}

async function requestCode(page: Page): Promise<void> {
  await openConnections(page);
  await pressButton(page, 'Get code');
  await showSection(page, 'Expires in');
}

const PREPARATIONS: Record<string, ScreenshotScenario['prepare']> = {
  async 'assistant.locked'(page) {
    await openConnections(page);
    await showSection(page, 'Get Connect');
  },
  async 'assistant.code'(page, user) {
    await linkClaude(page, user);
    await requestCode(page);
  },
  async 'assistant.expired-code'(page, user) {
    await startSubscription(page, user);
    await requestCode(page);
    await selectOption(page, 'ChatGPT');
    const laterTimeMs = Date.parse(BROWSER_CLOCK.now) + 20 * MS_PER_MINUTE;
    await setDeviceState(page, { clockOffsetMs: laterTimeMs - Date.now() });
    await showSection(page, 'Your code has expired');
  },
  async 'assistant.just-linked'(page, user) {
    await linkClaude(page, user);
    await requestCode(page);
    await linkAssistant(user, { name: 'Marathon and strength training companion' });
    await showSection(page, 'is linked');
  },
  async 'assistant.revoke'(page, user) {
    await linkClaude(page, user);
    await openConnections(page);
    await pressButton(page, 'Revoke Claude');
  },
  async 'assistant.subscription-ended'(page, user) {
    await linkClaude(page, user);
    await grantTier(user, 'free');
    await openConnections(page);
    await showSection(page, 'Your subscription has ended');
  },
  async 'assistant.loading'(page, user) {
    await startSubscription(page, user);
    await page.route('**/api/assistants', noop);
    await openConnections(page);
    await showSection(page, 'Link an assistant');
  },
  async 'assistant.failed'(page, user) {
    await startSubscription(page, user);
    await page.route('**/api/assistants', (route) => route.abort());
    await openConnections(page);
    await showSection(page, 'Can’t load your assistants');
  },
  async 'assistant.code-failed'(page, user) {
    await startSubscription(page, user);
    await page.route('**/connect-codes', (route) => route.abort());
    await openConnections(page);
    await selectOption(page, 'Grok');
    await pressButton(page, 'Get code');
    await showSection(page, 'Couldn’t get a code');
  },
  async 'assistant.offline'(page, user) {
    await linkClaude(page, user);
    await openConnections(page);
    await findVisibleText(page, 'Link another assistant').waitFor();
    await setDeviceState(page, { isOnline: false });
    await showSection(page, 'Linking and revoking need');
  },
};

export const scenarios: ScreenshotScenario[] = Object.entries(PREPARATIONS).map(
  ([name, prepare]) => ({ name, account: 'empty', prepare }),
);
