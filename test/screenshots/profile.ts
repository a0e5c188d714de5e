import type { Page } from 'playwright-core';

import {
  fillField,
  findVisibleText,
  pressButton,
  selectOption,
  setDeviceState,
} from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';
import { advanceOnboarding } from '../support/browser/signUp';

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Profile');
  await pressButton(page, name);
}

export const scenarios: ScreenshotScenario[] = [
  { name: 'onboarding.units', account: 'new', prepare: (page) => advanceOnboarding(page, 1) },
  {
    name: 'onboarding.about-you-error',
    account: 'new',
    async prepare(page) {
      await selectOption(page, /Imperial/);
      await advanceOnboarding(page, 2);
      await selectOption(page, 'Female');
      await pressButton(page, 'Continue');
    },
  },
  { name: 'onboarding.activity', account: 'new', prepare: (page) => advanceOnboarding(page, 3) },
  {
    name: 'onboarding.goal',
    account: 'new',
    async prepare(page) {
      await advanceOnboarding(page, 4);
      await selectOption(page, 'Lose');
    },
  },
  { name: 'onboarding.health', account: 'new', prepare: (page) => advanceOnboarding(page, 5) },
  { name: 'onboarding.targets', account: 'new', prepare: (page) => advanceOnboarding(page, 6) },
  { name: 'profile.filled', account: 'empty', prepare: (page) => pressButton(page, 'Profile') },
  {
    name: 'profile.offline',
    account: 'empty',
    async prepare(page) {
      await pressButton(page, 'Profile');
      await setDeviceState(page, { isOnline: false });
      await selectOption(page, 'Woman');
      await findVisibleText(page, 'not synced yet').scrollIntoViewIfNeeded();
    },
  },
  { name: 'goal.filled', account: 'empty', prepare: (page) => openSetting(page, /^Goal/) },
  {
    name: 'about-you.filled',
    account: 'empty',
    prepare: (page) => openSetting(page, /^About you/),
  },
  {
    name: 'about-you.discard',
    account: 'empty',
    async prepare(page) {
      await openSetting(page, /^About you/);
      await fillField(page, 'Birth year', '1990');
      await pressButton(page, 'Back');
    },
  },
  { name: 'privacy.default', account: 'empty', prepare: (page) => openSetting(page, /^Privacy/) },
];
