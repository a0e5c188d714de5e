import type { Tier } from '@workout-meal-log/domain/api';
import type { Page } from 'playwright-core';

import { grantTier } from '../entitlementsClient';
import type { TestUser } from '../testUser';
import { fillField, openTab, pressButton } from './appPage';

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await openTab(page, 'Coach');
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

/** For an app that is already open, as in a screenshot scenario. */
export async function restartWithTier(page: Page, user: TestUser, tier: Tier): Promise<void> {
  await grantTier(user, tier);
  const entitlementsResponse = page.waitForResponse('**/api/entitlements');
  await page.reload();
  await openTab(page, 'Food');
  await entitlementsResponse;
}
