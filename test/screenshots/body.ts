import type { Page } from 'playwright-core';

import { draftWeighIns } from '../builders/body';
import { fillField, openTab, pressButton, selectOption } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

function openBody(page: Page): Promise<void> {
  return pressButton(page, /Weight trend/);
}

async function openBodyFromProgress(page: Page): Promise<void> {
  await openTab(page, 'Progress');
  await pressButton(page, 'Body');
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'weigh-in.filled',
    account: 'demo',
    async prepare(page) {
      await pressButton(page, 'Add weigh-in');
      await fillField(page, 'Weight', '79.6');
    },
  },
  {
    name: 'weigh-in.error',
    account: 'empty',
    async prepare(page) {
      await pressButton(page, 'Add weigh-in');
      await fillField(page, 'Weight', '7960');
      await pressButton(page, 'Add waist');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'weigh-in.date',
    account: 'empty',
    async prepare(page) {
      await pressButton(page, 'Add weigh-in');
      await pressButton(page, 'Date: Today');
    },
  },
  {
    name: 'weigh-in-history.filled',
    account: 'demo',
    async prepare(page) {
      await openBody(page);
      await pressButton(page, 'All weigh-ins');
    },
  },
  {
    name: 'weigh-in-history.empty',
    account: 'empty',
    async prepare(page) {
      await openBodyFromProgress(page);
      await pressButton(page, 'All weigh-ins');
    },
  },
  { name: 'body.filled', account: 'demo', prepare: openBody },
  {
    name: 'body.scrubbing',
    account: 'demo',
    async prepare(page) {
      await openBody(page);
      await selectOption(page, 'All');
      await page.getByRole('img', { name: /Weight trend chart/ }).hover();
      await page.mouse.down();
      await page.mouse.move(120, 360, { steps: 6 });
    },
  },
  {
    name: 'body.insufficient-data',
    account: 'empty',
    drafts: draftWeighIns({ '2026-10-15': 80 }),
    prepare: openBody,
  },
  { name: 'body.empty', account: 'empty', prepare: openBodyFromProgress },
  {
    name: 'body.waist',
    account: 'demo',
    async prepare(page) {
      await openBody(page);
      await pressButton(page, /^Waist/);
    },
  },
];
