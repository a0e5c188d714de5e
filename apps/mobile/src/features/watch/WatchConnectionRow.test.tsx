import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { FakeWatchState } from '@workout-meal-log/dev/fakeWatch/fakeWatchState';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { setWatchLink, tapWatch } from '@workout-meal-log/test/support/screens/watch';
import { disableWrites } from '@workout-meal-log/test/support/testLog';
import { asyncNoop, noop } from 'es-toolkit';

import type { WatchConnection } from '../../services/WatchServices';

test.each<[FakeWatchState['link'], string | RegExp]>([
  ['notPaired', 'No watch is paired with this iPhone'],
  ['notInstalled', 'Install this app from your iPhone’s Watch app'],
  ['outOfRange', 'Open this app on your watch'],
  ['inRange', 'Connected'],
  ['failing', /^Couldn’t reach your watch/],
])('describes the link %s', async (link, expectedText) => {
  const { services } = await renderApp();
  await openRoute('Connections');

  await setWatchLink(services, link);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the last contact of a watch that is out of range', async () => {
  const { services, device } = await renderApp();
  await setWatchLink(services, 'inRange');
  await setWatchLink(services, 'outOfRange');
  device.setState({ clockOffsetMs: 120_000 });

  await openRoute('Connections');

  expect(screen.getByText('Last contact 2 min ago')).toBeOnTheScreen();
});

test('says that the watch keeps a workout that could not be saved', async () => {
  const { services, log } = await renderPlayer();
  await setWatchLink(services, 'inRange');
  await openRoute('Connections');
  disableWrites(log);

  await tapWatch(services, { type: 'completeSet' });

  expect(screen.getByText(/Your watch keeps it/)).toBeOnTheScreen();
});

test('asks for an update after an unreadable message', async () => {
  const subscribe = jest.fn<WatchConnection['subscribe']>(() => noop);
  const watchConnection: WatchConnection = {
    getAvailability: async () => 'reachable',
    sendSnapshot: noop,
    launchApp: asyncNoop,
    subscribe,
  };
  await renderApp({ services: { watchConnection } });
  await openRoute('Connections');

  await act(async () => subscribe.mock.lastCall?.[0].onMessage('{"type":'));

  expect(screen.getByText(/Update the app on both devices/)).toBeOnTheScreen();
});

test('is absent on a phone that cannot pair a watch', async () => {
  await renderApp({ services: { watchConnection: null } });

  await openRoute('Connections');

  expect(screen.getByText('Health and devices')).toBeOnTheScreen();
  expect(screen.queryByText('Apple Watch')).toBeNull();
});
