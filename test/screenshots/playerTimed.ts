import type { Page } from 'playwright-core';

import { CORE_PLAN, TRACK_PLAN } from '../builders/playerPlans';
import {
  fillField,
  findVisibleText,
  pressButton,
  pressButtons,
  selectOption,
} from '../support/browser/appPage';
import { advanceClock, draftTodaysPlan, freezeClock } from '../support/browser/player';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

const coreAccount = { account: 'empty' as const, drafts: [draftTodaysPlan(CORE_PLAN)] };
const trackAccount = { account: 'empty' as const, drafts: [draftTodaysPlan(TRACK_PLAN)] };

async function recordFreeRun(page: Page): Promise<void> {
  await pressButtons(page, 'Add workout', 'Start a run', 'Start run');
  await findVisibleText(page, 'GPS on').waitFor();
  await advanceClock(page, 800);
  await page.getByLabel(/^Total distance: [1-9]/).waitFor();
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'player.hold-ready', ...coreAccount, prepare: (page) => pressButton(page, 'Start') },
  {
    name: 'player.count-in',
    ...coreAccount,
    async prepare(page) {
      await pressButton(page, 'Start');
      await freezeClock(page);
      await pressButton(page, 'Start timer');
      await findVisibleText(page, 'Get ready').waitFor();
    },
  },
  {
    name: 'player.hold-running',
    ...coreAccount,
    async prepare(page) {
      await pressButtons(page, 'Start', 'Start timer');
      await advanceClock(page, 157);
    },
  },
  {
    name: 'player.hold-paused',
    ...coreAccount,
    async prepare(page) {
      await pressButtons(page, 'Start', 'Start timer');
      await advanceClock(page, 20);
      await pressButton(page, 'Pause');
    },
  },
  { name: 'player.run-ready', ...trackAccount, prepare: (page) => pressButton(page, 'Start') },
  {
    name: 'player.run-interval',
    ...trackAccount,
    async prepare(page) {
      await pressButtons(page, 'Start', 'Start run', 'Skip');
      await findVisibleText(page, 'GPS on').waitFor();
      await advanceClock(page, 60);
      await page.getByLabel(/^Pace: [1-9]/).waitFor();
    },
  },
  {
    name: 'player.run-location-denied',
    ...trackAccount,
    device: { permissions: { camera: 'granted', location: 'denied', notifications: 'granted' } },
    prepare: (page) => pressButtons(page, 'Start', 'Start run', 'Skip'),
  },
  { name: 'player.run-free', account: 'empty', prepare: recordFreeRun },
  {
    name: 'player.ride-ready',
    account: 'empty',
    prepare: (page) => pressButtons(page, 'Add workout', 'Start a ride'),
  },
  {
    name: 'player.ride-indoor-finish',
    account: 'empty',
    async prepare(page) {
      await pressButtons(page, 'Add workout', 'Start a ride');
      await selectOption(page, 'Indoor');
      await pressButton(page, 'Start ride');
      await advanceClock(page, 3900);
      await pressButton(page, 'Finish');
      await fillField(page, 'Distance', '31.5');
    },
  },
  {
    name: 'workout-summary.run',
    account: 'empty',
    async prepare(page) {
      await recordFreeRun(page);
      await pressButtons(page, 'Finish', 'Finish and save');
    },
  },
];
