import {
  fillField,
  findVisibleText,
  pressButton,
  setDeviceState,
} from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'today.filled',
    account: 'demo',
    prepare: (page) => page.getByRole('tablist').waitFor(),
  },
  {
    name: 'today.empty',
    account: 'empty',
    prepare: (page) => findVisibleText(page, 'Nothing logged yet').waitFor(),
  },
  {
    name: 'today.offline',
    account: 'demo',
    async prepare(page) {
      await pressButton(page, 'Add weigh-in');
      await setDeviceState(page, { isOnline: false });
      await fillField(page, 'Weight', '79.6');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'today.loading',
    account: 'empty',
    device: { isOnline: false },
    async prepare(page) {
      await findVisibleText(page, 'Needs connection').waitFor();
      // Leaves the pull unanswered.
      await page.route('**/api/changes*', () => undefined);
      await setDeviceState(page, { isOnline: true });
      await findVisibleText(page, 'Getting your log').waitFor();
    },
  },
  {
    name: 'today.first-sync-failed',
    account: 'empty',
    device: { isOnline: false },
    async prepare(page) {
      await findVisibleText(page, 'Needs connection').waitFor();
      await page.route('**/api/changes*', (route) => route.abort());
      await setDeviceState(page, { isOnline: true });
      await findVisibleText(page, 'The download did not finish').waitFor();
    },
  },
  {
    name: 'today.first-sync-offline',
    account: 'empty',
    device: { isOnline: false },
    prepare: (page) => findVisibleText(page, 'Needs connection').waitFor(),
  },
];
