import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ErrorCode, Tier } from '@workout-meal-log/domain/api';
import { buildChatMessage } from '@workout-meal-log/test/builders/chat';
import { renderCoach, sendMessage } from '@workout-meal-log/test/support/screens/coach';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  fillField,
  openTab,
  pressButton,
} from '@workout-meal-log/test/support/screens/interactions';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { disableWrites } from '@workout-meal-log/test/support/testLog';
import { range } from 'es-toolkit';

test('opens from the empty Today screen', async () => {
  await renderApp();

  await pressButton('Plan a week with the coach');

  expect(await screen.findByText('AI for general fitness, not medical advice')).toBeOnTheScreen();
});

test('sends a starter prompt and shows the reply', async () => {
  await renderCoach();

  await pressButton('Log two eggs and toast');

  expect(await screen.findByLabelText('Coach: Here you go.')).toBeOnTheScreen();
  expect(screen.getByLabelText('You: Log two eggs and toast')).toBeOnTheScreen();
});

test('syncs the log before it sends a message', async () => {
  const { server } = await renderCoach();
  await screen.findByText('What can I help with?');
  server.requests = [];

  await sendMessage('Hello');

  await screen.findByText('Here you go.');
  expect(server.requests.slice(0, 2)).toMatchObject([
    { endpoint: expect.stringContaining('GET /api/changes') },
    { endpoint: 'POST /api/coach/messages' },
  ]);
});

test.each<[ErrorCode, string]>([
  ['coachTimeout', 'Coach is slow, try again'],
  ['coachBusy', 'Coach is busy'],
  ['rateLimited', 'Too many messages at once'],
  ['coachRefused', 'Coach can’t help with that'],
  ['coachUnavailable', 'Coach is unavailable'],
  ['dailyLimitReached', 'No messages left today'],
])('keeps the message and explains %s', async (errorCode, expectedTitle) => {
  await renderCoach({ server: { errorCode } });

  await sendMessage('Hello');

  expect(await screen.findByRole('alert', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.getByLabelText('You: Hello')).toBeOnTheScreen();
});

test('retries a failed message with the same id', async () => {
  const { server } = await renderCoach({ server: { errorCode: 'coachTimeout' } });
  await sendMessage('Hello');
  await screen.findByRole('alert');
  server.errorCode = null;

  await pressButton('Retry');

  await screen.findByText('Here you go.');
  const [firstRequest, secondRequest] = server.requests.filter(
    ({ endpoint }) => endpoint === 'POST /api/coach/messages',
  );
  expect(secondRequest).toEqual(firstRequest);
});

test('returns a refused message to the composer for editing', async () => {
  await renderCoach({ server: { errorCode: 'coachRefused' } });
  await sendMessage('Hello');

  await pressButton('Edit message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(screen.queryByLabelText('You: Hello')).toBeNull();
});

test('keeps the text in the composer when the phone cannot store it', async () => {
  const { log } = await renderCoach();
  disableWrites(log);

  await sendMessage('Hello');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('does not send more than 4,000 characters', async () => {
  await renderCoach();

  await fillField('Message', 'a'.repeat(4001));

  expect(screen.getByRole('alert', { name: 'Use at most 4000 characters' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offers no Send button while offline', async () => {
  const { device } = await renderCoach();

  await setDeviceState(device, { isOnline: false });

  expect(screen.getByPlaceholderText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('shows cached messages after a restart without a server', async () => {
  const { services } = await renderCoach({ server: { messages: [buildChatMessage()] } });
  await screen.findByText('Here you go.');
  await screen.unmountAsync();

  await renderCoach({ openLogDatabase: services.openLogDatabase, server: { isReachable: false } });

  expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
});

test('shows a message from another phone when the tab is opened again', async () => {
  const { server } = await renderCoach();
  await screen.findByText('What can I help with?');
  await openTab('Today');
  server.messages.push(buildChatMessage());

  await openTab('Coach');

  expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
});

test('loads the older page at the top of the conversation', async () => {
  const messages = range(1, 46).map((sequence) =>
    buildChatMessage({ sequence, text: `Message ${sequence}` }),
  );
  await renderCoach({ server: { messages } });
  await screen.findByText('Message 45');

  await fireEventAsync(screen.getByLabelText('Conversation'), 'endReached');

  expect(screen.getByLabelText('Conversation').props.data).toHaveLength(45);
});

test('counts the free messages that are left', async () => {
  await renderCoach({ tier: 'free', trialMessagesUsed: 4 });

  expect(await screen.findByText('6 of 10 free messages left')).toBeOnTheScreen();
});

test.each<[Tier, string]>([
  ['free', 'You’ve used your 10 free messages'],
  ['connect', 'Coach isn’t part of Connect'],
])('locks the composer on the %s tier after the trial', async (tier, expectedTitle) => {
  await renderCoach({ tier, trialMessagesUsed: 10, server: { messages: [buildChatMessage()] } });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each<Tier>(['free', 'connect'])(
  'keeps the history on the %s tier after the trial',
  async (tier) => {
    await renderCoach({ tier, trialMessagesUsed: 10, server: { messages: [buildChatMessage()] } });

    expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
  },
);

test('offers no starter prompt while locked', async () => {
  await renderCoach({ tier: 'connect' });

  await screen.findByText('A coach that knows your log');

  expect(screen.queryByText('Log two eggs and toast')).toBeNull();
});
