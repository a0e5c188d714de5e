import type { Page } from 'playwright-core';

import { fillField, pressButton } from './appPage';

/** Starts and ends at Today. */
export async function logWeighIn(page: Page, weightText: string): Promise<void> {
  await pressButton(page, 'Add weigh-in');
  await fillField(page, 'Weight', weightText);
  await pressButton(page, 'Save');
}

/** Starts at Today, and leaves Add food open. */
export async function typeFoodText(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Add meal');
  await fillField(page, 'Search or describe', text);
}
