import type { Page } from 'playwright-core';

import { createClientAddress } from '../signInClient';
import { fillField, pressButton } from './appPage';

/** Each page gets its own client address, so that tests do not share the limit on attempts. */
export async function openConsentPage(page: Page, consentUrl: URL): Promise<void> {
  await page.setExtraHTTPHeaders({ 'X-Forwarded-For': createClientAddress() });
  await page.goto(consentUrl.href);
}

export async function enterConnectCode(page: Page, code: string): Promise<void> {
  await fillField(page, 'Connect code', code);
  await Promise.all([page.waitForEvent('load'), pressButton(page, 'Link assistant')]);
}
