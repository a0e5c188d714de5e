import type { Page } from 'playwright-core';

import { fillField, findVisibleText, pressButton } from '../support/browser/appPage';
import type { ScreenshotScenario } from '../support/browser/ScreenshotScenario';

async function submitEmail(page: Page, email = 'name@example.com'): Promise<void> {
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
}

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'welcome.default',
    account: 'signedOut',
    prepare: (page) => findVisibleText(page, 'Continue with email').waitFor(),
  },
  {
    name: 'sign-in-email.error',
    account: 'signedOut',
    prepare: (page) => submitEmail(page, 'name@example'),
  },
  {
    name: 'sign-in-email.offline',
    account: 'signedOut',
    device: { isOnline: false },
    prepare: (page) => submitEmail(page),
  },
  {
    name: 'sign-in-code.filled',
    account: 'signedOut',
    async prepare(page) {
      await submitEmail(page, 'an.unusually.long.address@mail.example.com');
      await fillField(page, 'Sign-in code', '730');
    },
  },
  {
    name: 'sign-in-code.error',
    account: 'signedOut',
    async prepare(page) {
      await submitEmail(page);
      await fillField(page, 'Sign-in code', '730412');
      await page.getByRole('alert').waitFor();
    },
  },
];
