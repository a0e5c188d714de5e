import type { Page } from 'playwright-core';

import { findVisibleText, openTab, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

async function compareLatestWorkout(page: Page, title: RegExp) {
  await openTab(page, 'Progress');
  await page.getByRole('button', { name: title }).first().click();
  await pressButton(page, 'Compare');
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'compare.run',
    account: 'demo',
    prepare: (page) => compareLatestWorkout(page, /^Riverside 5K/),
  },
  {
    name: 'compare.strength',
    account: 'demo',
    prepare: (page) => compareLatestWorkout(page, /^Upper body/),
  },
  {
    name: 'compare.exercises',
    account: 'demo',
    async prepare(page) {
      await compareLatestWorkout(page, /^Upper body/);
      await findVisibleText(page, /^Exercises$/).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      );
    },
  },
  {
    name: 'compare.sessions',
    account: 'demo',
    async prepare(page) {
      await compareLatestWorkout(page, /^Riverside 5K/);
      await pressButton(page, /^Earlier session/);
    },
  },
];
