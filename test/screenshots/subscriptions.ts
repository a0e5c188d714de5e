import type { StoreBehavior } from '@workout-meal-log/dev/fakePurchase/fakeStoreBehavior';
import type { ErrorCode } from '@workout-meal-log/domain/api';
import type { Page } from 'playwright-core';

import { buildEntitlements, type EntitlementOptions } from '../builders/entitlements';
import {
  findVisibleText,
  pressButton,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import { openPaywall, setStoreBehavior } from '../support/browser/paywall';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const EXPIRES_AT = '2026-11-02T12:00:00.000Z';

/** Answers in the server's place, because the server dates a subscription by the real clock. */
async function openProfile(page: Page, options: EntitlementOptions): Promise<void> {
  const subscription = { expiresAt: EXPIRES_AT, ...options.subscription };
  const json = buildEntitlements({ ...options, subscription });
  await page.route('**/api/entitlements', (route) => route.fulfill({ json }));
  await pressButton(page, 'Profile');
}

async function openAsSubscriber(page: Page, options: EntitlementOptions): Promise<void> {
  await openProfile(page, options);
  await pressButton(page, 'Manage');
  await findVisibleText(page, '$9.99').first().waitFor();
}

async function startPurchase(
  page: Page,
  behavior: StoreBehavior,
  expectedText: string,
): Promise<void> {
  await openPaywall(page);
  await setStoreBehavior(page, behavior);
  await pressButton(page, 'Start free week');
  await findVisibleText(page, expectedText).waitFor();
}

async function refuseReceipts(page: Page, status: number, code: ErrorCode): Promise<void> {
  await page.route('**/api/entitlements/receipts', (route) =>
    route.fulfill({ status, json: { code, message: '' } }),
  );
}

const PREPARATIONS: Record<string, ScreenshotScenario['prepare']> = {
  async 'paywall.free-week'(page) {
    await openPaywall(page);
    await findVisibleText(page, 'Free week starts').waitFor();
  },
  async 'paywall.no-free-week'(page) {
    await startPurchase(page, 'pending', 'Waiting for approval');
    await pressButton(page, 'Done');
    await pressButton(page, 'See plans');
    await selectOption(page, /^Connect/);
    await findVisibleText(page, 'Every month').waitFor();
  },
  'paywall.pending': (page) => startPurchase(page, 'pending', 'Waiting for approval'),
  'paywall.cancelled': (page) => startPurchase(page, 'cancel', 'Purchase cancelled'),
  'paywall.failed': (page) => startPurchase(page, 'fail', 'did not go through'),
  async 'paywall.unconfirmed'(page) {
    await refuseReceipts(page, 503, 'storeUnavailable');
    await startPurchase(page, 'approve', 'Your purchase went through');
  },
  async 'paywall.rejected'(page) {
    await refuseReceipts(page, 422, 'purchaseRejected');
    await startPurchase(page, 'approve', 'not valid for this account');
  },
  async 'paywall.offline'(page) {
    await openPaywall(page);
    await setDeviceState(page, { isOnline: false });
    await findVisibleText(page, 'need a connection').waitFor();
  },
  async 'paywall.store-unavailable'(page) {
    await setStoreBehavior(page, 'unavailable');
    await openPaywall(page);
    await findVisibleText(page, 'The store is unavailable').waitFor();
  },
  async 'paywall.nothing-to-restore'(page) {
    await openPaywall(page);
    await pressButton(page, 'Restore');
    await findVisibleText(page, 'Nothing to restore').waitFor();
  },
  'paywall.subscribed': (page) => openAsSubscriber(page, { tier: 'coach' }),
  'paywall.grace-period': (page) =>
    openAsSubscriber(page, { tier: 'coach', subscription: { status: 'gracePeriod' } }),
  'paywall.other-store': (page) =>
    openAsSubscriber(page, { tier: 'connect', subscription: { store: 'google' } }),
  async 'paywall.upgrade'(page) {
    await openAsSubscriber(page, { tier: 'connect' });
    await selectOption(page, /^Coach/);
  },
  async 'paywall.downgrade'(page) {
    await openAsSubscriber(page, { tier: 'coach' });
    await selectOption(page, /^Connect/);
  },
  async 'tier-card.free'(page) {
    await openProfile(page, { trialMessagesUsed: 4 });
    await findVisibleText(page, '6 of 10').waitFor();
  },
  async 'tier-card.subscribed'(page) {
    await openProfile(page, { tier: 'coach' });
    await findVisibleText(page, 'Renews on').waitFor();
  },
  async 'tier-card.grace-period'(page) {
    await openProfile(page, { tier: 'connect', subscription: { status: 'gracePeriod' } });
    await findVisibleText(page, 'Payment failed').waitFor();
  },
};

export const scenarios: ScreenshotScenario[] = Object.entries(PREPARATIONS).map(
  ([name, prepare]) => ({ name, account: 'empty', prepare }),
);
