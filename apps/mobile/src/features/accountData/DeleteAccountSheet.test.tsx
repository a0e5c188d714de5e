import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createEntitlementsCache } from '@workout-meal-log/test/support/screens/cachedEntitlements';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  fillField,
  pressButton,
  toggleCheckbox,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

const acceptDeletion = createStubFetch({ 'DELETE /api/account': { body: {} } });

async function typeConfirmation(text = 'DELETE'): Promise<void> {
  await openRoute('DeleteAccount');
  await fillField('Type DELETE to confirm', text);
}

test.each(['', 'DELET', 'yes'])('keeps the button disabled after typing %j', async (text) => {
  await renderApp();

  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('confirms the deletion on Welcome', async () => {
  await renderApp({ fetch: acceptDeletion });
  await typeConfirmation();

  await pressButton('Delete account');

  expect(await screen.findByText('Account deleted.')).toBeOnTheScreen();
});

test('removes the rest timer of a workout in progress from the lock screen', async () => {
  const { readOutput } = await renderPlayer({}, { fetch: acceptDeletion });
  await toggleCheckbox(/set 1/i);
  await waitFor(() => expect(readOutput().restCountdown).not.toBeNull());
  await typeConfirmation();

  await pressButton('Delete account');

  await waitFor(() => expect(readOutput().restCountdown).toBeNull());
});

test.each([
  {
    cause: 'a server error',
    response: { status: 500, body: { code: 'internalError', message: '' } },
    expectedMessage: /could not be deleted/,
  },
  {
    cause: 'an expired session',
    response: { status: 401, body: { code: 'unauthorized', message: '' } },
    expectedMessage: /Sign in again/,
  },
  {
    cause: 'a response that is not from the API',
    response: { status: 502, body: 'Bad Gateway' },
    expectedMessage: /could not be confirmed/,
  },
])('explains $cause', async ({ response, expectedMessage }) => {
  await renderApp({ fetch: createStubFetch({ 'DELETE /api/account': response }) });
  await typeConfirmation();

  await pressButton('Delete account');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('disables the deletion while offline', async () => {
  const { device } = await renderApp();
  await typeConfirmation();

  await setDeviceState(device, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('says that deletion does not cancel store billing', async () => {
  await renderApp();

  await openRoute('DeleteAccount');

  expect(screen.getByText(/doesn’t cancel a store subscription/)).toBeOnTheScreen();
});

test('warns a subscriber whose plan will renew', async () => {
  await renderApp({ keyValueStore: createEntitlementsCache({ tier: 'coach' }) });

  await openRoute('DeleteAccount');

  expect(screen.getByText('Cancel your subscription first.')).toBeOnTheScreen();
});
