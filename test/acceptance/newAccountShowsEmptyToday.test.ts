import { expect } from 'vitest';

import { findVisibleText } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { completeOnboarding, signInWithEmail } from '../support/browser/signUp';
import { createTestEmail } from '../support/testUser';

test('a new account sees "Nothing logged yet" and zero rings', async ({ openApp, apiUrl }) => {
  const page = await openApp();

  await signInWithEmail(page, apiUrl, createTestEmail());
  await completeOnboarding(page);

  await expectVisible(findVisibleText(page, 'Nothing logged yet'));
  expect(await page.getByRole('button', { name: /Calories/ }).innerText()).toMatch(
    /\b0\sof\s2,427.*Protein\s0\s\/.*Carbs\s0\s\/.*Fat\s0\s\//s,
  );
});
