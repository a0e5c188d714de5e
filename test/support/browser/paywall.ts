import {
  STORE_BEHAVIOR_KEY,
  type StoreBehavior,
} from '@workout-meal-log/dev/fakePurchase/fakeStoreBehavior';
import type { Page } from 'playwright-core';

import { pressButton } from './appPage';

export async function openPaywall(page: Page): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, /^(See plans|Manage)$/);
}

export async function setStoreBehavior(page: Page, behavior: StoreBehavior): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: STORE_BEHAVIOR_KEY,
    value: behavior,
  });
}
