import type { Page } from 'playwright-core';

import { draftWeighIns } from '../builders/body';
import { draftProfileEdit } from '../builders/profile';
import { fillField, findVisibleText, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

function openCalories(page: Page): Promise<void> {
  return pressButton(page, /^Calories/);
}

async function openTargetSheet(page: Page): Promise<void> {
  await openCalories(page);
  await pressButton(page, 'Edit target');
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'calories.filled', account: 'demo', prepare: openCalories },
  {
    name: 'calories.adjustment',
    account: 'demo',
    async prepare(page) {
      await openCalories(page);
      await pressButton(page, /^Mon.* 12\b/);
    },
  },
  {
    name: 'calories.monday-banner',
    account: 'demo',
    now: '2026-10-12T06:30:00.000Z',
    prepare: (page) => findVisibleText(page, 'See why').waitFor(),
  },
  {
    name: 'calories.insufficient-data',
    account: 'empty',
    drafts: [
      draftProfileEdit({ targetMode: 'followWeight' }),
      ...draftWeighIns({ '2026-10-15': 80 }),
    ],
    prepare: openCalories,
  },
  {
    name: 'calories.underage',
    account: 'empty',
    drafts: [draftProfileEdit({ birthYear: 2010 })],
    prepare: openCalories,
  },
  {
    name: 'calories.raised-to-maintenance',
    account: 'empty',
    drafts: [draftProfileEdit({ birthYear: 2010, targetMode: 'followWeight' })],
    async prepare(page) {
      await openCalories(page);
      await pressButton(page, /Raised to maintenance/);
    },
  },
  { name: 'calorie-target.filled', account: 'empty', prepare: openTargetSheet },
  {
    name: 'calorie-target.error',
    account: 'empty',
    async prepare(page) {
      await openTargetSheet(page);
      await fillField(page, 'Calories', '900');
      await pressButton(page, 'Save');
    },
  },
];
