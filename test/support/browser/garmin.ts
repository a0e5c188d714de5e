import type { Page } from 'playwright-core';
import { z } from 'zod';

import type { TestUser } from '../testUser';
import { BROWSER_CLOCK, openConnections, pressButton } from './appPage';

/** Links Garmin from Today, has the stand-in send a run, and returns to Today. */
export async function receiveGarminRun(page: Page, { api, session }: TestUser): Promise<void> {
  await openConnections(page);
  await pressButton(page, 'Link Garmin Connect');
  await pressButton(page, 'Continue to Garmin');
  await page.getByRole('button', { name: 'Unlink Garmin Connect' }).waitFor();
  await api.request(`POST /dev/garmin-accounts/${session.userId}/runs`, z.unknown(), BROWSER_CLOCK);
  await page.reload();
}
