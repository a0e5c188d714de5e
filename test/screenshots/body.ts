import { fillField, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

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
    prepare: (page) => pressButton(page, /Weight trend/),
  },
];
