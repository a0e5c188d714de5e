import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { buildLinkedAssistant } from '@workout-meal-log/test/builders/assistants';
import { buildEntitlements } from '@workout-meal-log/test/builders/entitlements';
import { renderAssistantSection } from '@workout-meal-log/test/support/screens/assistant';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';

const CODE_ENDPOINT = 'POST /api/assistants/connect-codes';

async function requestCode() {
  await screen.findByRole('button', { name: 'Get code', disabled: false });
  await pressButton('Get code');
}

async function renderCode() {
  const section = await renderAssistantSection();
  await requestCode();
  await screen.findByText('K7QD 4XHB');
  return section;
}

test('copies the code', async () => {
  const { copyText } = await renderCode();

  await pressButton('Copy code');

  expect(copyText).toHaveBeenCalledWith('K7QD 4XHB');
});

test('counts down to the expiry', async () => {
  const { device } = await renderCode();

  await setDeviceState(device, { clockOffsetMs: 18_000 });

  expect(await screen.findByText('Expires in 9:42')).toBeOnTheScreen();
});

test('offers a new code in place of an expired one', async () => {
  const { device } = await renderCode();

  await setDeviceState(device, { clockOffsetMs: 600_000 });

  expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeOnTheScreen();
  expect(screen.queryByText('K7QD 4XHB')).toBeNull();
});

test('shows a new link without an action by the user', async () => {
  const { responses } = await renderCode();
  responses['GET /api/assistants'] = { body: { assistants: [buildLinkedAssistant()] } };

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(await screen.findByText('Claude is linked')).toBeOnTheScreen();
  expect(screen.getByText('claude.ai · Not used yet')).toBeOnTheScreen();
});

test('removes the code that was used while the app was in the background', async () => {
  const { device, responses } = await renderCode();
  await setDeviceState(device, { isInForeground: false });
  responses['GET /api/assistants'] = { body: { assistants: [buildLinkedAssistant()] } };

  await setDeviceState(device, { isInForeground: true });

  expect(await screen.findByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

test.each([
  ['rateLimited', 429, 'You’ve asked for many codes. Try again in an hour.'],
  ['internalError', 500, 'Couldn’t get a code. Try again.'],
])('explains the error %s', async (code, status, expectedText) => {
  const { responses } = await renderAssistantSection();
  responses[CODE_ENDPOINT] = { status, body: { code, message: '' } };

  await requestCode();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('locks the section when the server reports that the subscription ended', async () => {
  const { responses } = await renderAssistantSection();
  responses[CODE_ENDPOINT] = { status: 402, body: { code: 'subscriptionRequired', message: '' } };
  responses['GET /api/entitlements'] = { body: buildEntitlements({ tier: 'free' }) };

  await requestCode();

  expect(await screen.findByRole('button', { name: 'Get Connect' })).toBeOnTheScreen();
});
