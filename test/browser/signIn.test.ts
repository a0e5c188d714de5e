import { findVisibleText, pressButton } from '../support/browser/appPage';
import { expectVisible, test } from '../support/browser/browserTest';
import { signInWithEmail } from '../support/browser/signUp';

test('Sign in with Apple leads a new user to onboarding', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Continue with Apple');

  await expectVisible(findVisibleText(page, 'Which units do you use?'));
});

test('a returning user skips onboarding on a new phone', async ({ openApp, apiUrl, user }) => {
  const page = await openApp();

  await signInWithEmail(page, apiUrl, String(user.session.email));

  await expectVisible(findVisibleText(page, 'Nothing logged yet'));
});

test('the preview panel opens the demo account in one click', async ({ openWorkbench }) => {
  const { panel, phone } = await openWorkbench();

  await pressButton(panel, 'Open the demo account');

  await expectVisible(phone.getByText(/kg a week/));
});
