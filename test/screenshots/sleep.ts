import { draftCreate } from '@workout-meal-log/domain/changes';
import type { Page } from 'playwright-core';

import { buildFoodEntry } from '../builders/food';
import { buildSleepNight } from '../builders/sleep';
import { buildWorkout } from '../builders/workouts';
import { fillField, openTab, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const MANUAL_NIGHT_DRAFTS = [
  draftCreate('sleepNight', buildSleepNight({ date: '2026-10-15' })),
  draftCreate('workout', buildWorkout({ date: '2026-10-14' })),
  draftCreate(
    'foodEntry',
    buildFoodEntry({
      date: '2026-10-14',
      description: 'Roasted vegetable and lentil soup with sourdough bread',
    }),
  ),
];

function openSleep(page: Page): Promise<void> {
  return pressButton(page, /Last night/);
}

function selectMiddleNight(page: Page): Promise<void> {
  return page.getByRole('img', { name: /Time asleep per night/ }).click();
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'sleep.filled',
    account: 'demo',
    async prepare(page) {
      await openSleep(page);
      await selectMiddleNight(page);
    },
  },
  { name: 'sleep.manual', account: 'empty', drafts: MANUAL_NIGHT_DRAFTS, prepare: openSleep },
  {
    name: 'sleep.missing-night',
    account: 'empty',
    drafts: MANUAL_NIGHT_DRAFTS,
    async prepare(page) {
      await openSleep(page);
      await selectMiddleNight(page);
    },
  },
  {
    name: 'sleep.empty',
    account: 'empty',
    async prepare(page) {
      await openTab(page, 'Progress');
      await pressButton(page, 'Sleep');
    },
  },
  {
    name: 'sleep-entry.new',
    account: 'empty',
    drafts: [draftCreate('sleepNight', buildSleepNight({ date: '2026-10-14' }))],
    prepare: (page) => pressButton(page, /Add last night/),
  },
  {
    name: 'sleep-entry.error',
    account: 'demo',
    async prepare(page) {
      await openSleep(page);
      await pressButton(page, /Recorded by/);
      await pressButton(page, /^Bedtime/);
      await fillField(page, 'Time of day', '09:30');
      await pressButton(page, 'Done');
      await pressButton(page, 'Save');
    },
  },
];
