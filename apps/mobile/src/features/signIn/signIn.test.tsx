import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderSignedOutApp, TEST_SESSION } from '@workout-meal-log/test/support/screens/renderApp';

const CODE_SENT = { 'POST /api/sign-in/email-code': { body: {} } };

async function submitEmail() {
  await pressButton('Continue with email');
  await fillField('Email', 'user@example.com');
  await pressButton('Send code');
}

test('says that sign-in needs a connection when the server is unreachable', async () => {
  await renderSignedOutApp();

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Needs connection/);
});

test('says that sign-in failed when the code is refused', async () => {
  const refusal = { status: 401, body: { code: 'signInFailed', message: 'Invalid OTP' } };
  await renderSignedOutApp({
    fetch: createStubFetch({ ...CODE_SENT, 'POST /api/sign-in/email': refusal }),
  });
  await submitEmail();

  await fillField('Sign-in code', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent('Sign-in failed, try again');
});

test('does not start onboarding before the first pull has completed', async () => {
  await renderSignedOutApp({
    fetch: createStubFetch({ ...CODE_SENT, 'POST /api/sign-in/email': { body: TEST_SESSION } }),
  });
  await submitEmail();

  await fillField('Sign-in code', '123 456');

  expect(await screen.findByText(/Your log downloads once/)).toBeOnTheScreen();
});

test('asks to sign in again when the first pull is unauthorized', async () => {
  await renderSignedOutApp({
    fetch: createStubFetch({
      ...CODE_SENT,
      'POST /api/sign-in/email': { body: TEST_SESSION },
      'GET /api/changes?cursor=0': { status: 401, body: { code: 'unauthorized', message: '' } },
    }),
  });
  await submitEmail();

  await fillField('Sign-in code', '123456');

  expect(await screen.findByText('Sign in again to continue')).toBeOnTheScreen();
});

test('offers no Apple button on a platform without Sign in with Apple', async () => {
  await renderSignedOutApp({ services: { appleSignIn: null } });

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('opens the configured terms from Welcome', async () => {
  const openUrl = jest.fn();
  const { config } = await renderSignedOutApp({ services: { openUrl } });

  await fireEventAsync.press(screen.getByRole('link', { name: 'Terms' }));

  expect(openUrl).toHaveBeenCalledWith(config.termsUrl);
});
