import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { renderPlayer } from '@workout-meal-log/test/support/screens/player';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { getWatchApp, setWatchLink, tapWatch } from '@workout-meal-log/test/support/screens/watch';
import { asyncNoop, noop } from 'es-toolkit';

import type { WatchConnection } from '../../services/WatchServices';

const planDrafts = [draftCreate('plannedWorkout', buildPlannedWorkout())];

async function renderPlayerWithWatch() {
  const app = await renderPlayer();
  await setWatchLink(app.services, 'inRange');
  return app;
}

function findHeartRate() {
  return screen.findByLabelText(/^Heart rate/, {}, { timeout: 6000, interval: 1000 });
}

test('sends today’s workout in the user’s units', async () => {
  const { services } = await renderApp({ drafts: planDrafts, profile: { units: 'imperial' } });

  await setWatchLink(services, 'inRange');

  expect(getWatchApp(services).snapshot).toMatchObject({
    units: { weight: { symbol: 'lb' } },
    plans: [{ workout: { title: 'Upper body' } }],
  });
});

test('removes the plans from the watch at sign-out', async () => {
  const { services } = await renderApp({ drafts: planDrafts });
  await setWatchLink(services, 'inRange');

  await pressButton('Profile');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Continue with email' });

  expect(getWatchApp(services).snapshot).toMatchObject({ userId: null, plans: [] });
});

test('launches the watch app once for a workout', async () => {
  const watchConnection: WatchConnection = {
    getAvailability: async () => 'unreachable',
    sendSnapshot: noop,
    launchApp: jest.fn(asyncNoop),
    subscribe: () => noop,
  };

  await renderPlayer({}, { services: { watchConnection } });
  await pressButton('Complete set');

  expect(watchConnection.launchApp).toHaveBeenCalledTimes(1);
});

test('shows the watch’s heart rate in the player', async () => {
  await renderPlayerWithWatch();

  expect(await findHeartRate()).toHaveTextContent('128');
});

test('hides a stale heart rate', async () => {
  const { services, advanceClock } = await renderPlayerWithWatch();
  await findHeartRate();

  await setWatchLink(services, 'outOfRange');
  await advanceClock(30);

  expect(screen.getByLabelText('Apple Watch is recording')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Heart rate/)).toBeNull();
});

test('shows the sets that the watch completed out of range after it reconnects', async () => {
  const { services } = await renderPlayerWithWatch();
  await setWatchLink(services, 'outOfRange');
  await tapWatch(services, { type: 'completeSet' }, { type: 'completeSet' });

  await setWatchLink(services, 'inRange');

  expect(screen.getAllByRole('checkbox', { name: /done/, checked: true })).toHaveLength(2);
});

test('opens the summary after Finish on the watch', async () => {
  const { services } = await renderPlayerWithWatch();

  await tapWatch(services, { type: 'completeSet' }, { type: 'finish' });

  expect(await screen.findByRole('button', { name: 'Details' })).toBeOnTheScreen();
});

test('closes the player and its overview after Discard on the watch', async () => {
  const { services } = await renderPlayerWithWatch();
  await pressButton('Workout overview');

  await tapWatch(services, { type: 'discard' });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('Workout discarded on your watch')).toBeOnTheScreen();
});
