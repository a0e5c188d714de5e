import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildLinkedAssistant } from '@workout-meal-log/test/builders/assistants';
import { renderAssistantSection } from '@workout-meal-log/test/support/screens/assistant';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, selectOption } from '@workout-meal-log/test/support/screens/interactions';

import { navigationRef } from '../../navigation/RootStack';

const claude = buildLinkedAssistant({ lastUsedAt: '2026-06-10T09:55:00.000Z' });
const REVOKE_RESPONSES = { [`DELETE /api/assistants/${claude.id}`]: { body: {} } };

test('opens the paywall at Connect on the free tier', async () => {
  await renderAssistantSection({ tier: 'free' });

  await pressButton('Get Connect');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: { tier: 'connect' },
  });
});

test('shows a linked assistant as paused after the subscription ends', async () => {
  await renderAssistantSection({ tier: 'free', assistants: [claude] });

  expect(await screen.findByText('claude.ai · Paused')).toBeOnTheScreen();
  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
});

test('shows the host and the last use of a linked assistant', async () => {
  await renderAssistantSection({ assistants: [claude] });

  expect(await screen.findByText('claude.ai · Used 5 min ago')).toBeOnTheScreen();
});

test.each([
  ['Claude', /On claude\.ai/],
  ['ChatGPT', /On chatgpt\.com/],
  ['Grok', /On grok\.com/],
])('shows the steps for %s', async (name, expectedStep) => {
  await renderAssistantSection({ tier: 'coach' });

  await selectOption(name);

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('copies the address', async () => {
  const { copyText } = await renderAssistantSection();

  await pressButton('Copy address');

  expect(copyText).toHaveBeenCalledWith('/mcp');
});

test('shows an error when copying fails', async () => {
  const { copyText } = await renderAssistantSection();
  copyText.mockRejectedValue(new Error('The clipboard is unavailable'));

  await pressButton('Copy address');

  expect(await screen.findByText('Couldn’t copy. Type it instead.')).toBeOnTheScreen();
});

test('removes an assistant after Revoke is confirmed', async () => {
  await renderAssistantSection({ assistants: [claude], responses: REVOKE_RESPONSES });
  await pressButton('Revoke Claude');

  await pressButton('Revoke access');

  expect(await screen.findByText('Link an assistant')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revoke Claude' })).toBeNull();
});

test('keeps an assistant when Revoke fails', async () => {
  await renderAssistantSection({ assistants: [claude] });
  await pressButton('Revoke Claude');

  await pressButton('Revoke access');

  expect(await screen.findByText('Couldn’t revoke Claude. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Revoke Claude' })).toBeOnTheScreen();
});

test.each(['Revoke Claude', 'Get code'])('disables %s while offline', async (name) => {
  const { device } = await renderAssistantSection({ assistants: [claude] });
  await screen.findByText('Link another assistant');

  await setDeviceState(device, { isOnline: false });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('loads the list again after a failure', async () => {
  const { responses } = await renderAssistantSection({
    responses: { 'GET /api/assistants': { status: 502, body: {} } },
  });
  await screen.findByText('Can’t load your assistants');
  responses['GET /api/assistants'] = { body: { assistants: [claude] } };

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Revoke Claude' })).toBeOnTheScreen();
});
