import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_DEVICE_STATE } from '@workout-meal-log/dev/fakeDevice';
import { appendHealthChange } from '@workout-meal-log/dev/fakeHealth/editFakeHealth';
import {
  DEFAULT_HEALTH_STATE,
  type FakeHealthState,
} from '@workout-meal-log/dev/fakeHealth/fakeHealthState';
import {
  buildHealthSleep,
  buildHealthWeighIn,
  buildHealthWorkout,
  LOCATION_READING,
} from '@workout-meal-log/test/builders/health';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import {
  fillField,
  openTab,
  pressButton,
  pressSwitch,
} from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';
import { readAllRows } from '@workout-meal-log/test/support/testLog';
import { createStore } from 'zustand/vanilla';

function renderWithStore(health: Partial<FakeHealthState>) {
  const state = { ...DEFAULT_DEVICE_STATE, health: { ...DEFAULT_HEALTH_STATE, ...health } };
  return renderApp({ device: createStore(() => state) });
}

async function toggleConnection() {
  await openRoute('Connections');
  await pressSwitch('Apple Health');
}

async function connectStore() {
  await toggleConnection();
  await screen.findByText(/Synced just now/);
}

test('shows last night after connecting from the prompt on Today', async () => {
  const { device } = await renderApp();
  appendHealthChange(device, 'sleep', { record: buildHealthSleep() });
  await pressButton(/Connect health data/);

  await pressButton('Connect health data');

  expect(await screen.findByText('Recorded by Apple Watch')).toBeOnTheScreen();
});

test('offers to connect in the empty workout history', async () => {
  await renderApp();

  await openTab('Progress');

  expect(await screen.findByRole('button', { name: 'Connect health data' })).toBeOnTheScreen();
});

test('imports a night that arrives while the app is in the background', async () => {
  const { device, log } = await renderApp();
  await connectStore();
  await setDeviceState(device, { isInForeground: false });

  await act(async () => appendHealthChange(device, 'sleep', { record: buildHealthSleep() }));

  await waitFor(() => expect(readAllRows(log, 'sleepNight')).toHaveLength(1));
});

test('shows a weight of 200 lb from the health store as 200 lb', async () => {
  const { device } = await renderApp({ profile: { units: 'imperial' } });
  appendHealthChange(device, 'weighIns', { record: buildHealthWeighIn({ weightKg: 90.718474 }) });
  await connectStore();

  await openRoute('WeighInHistory');

  expect(await screen.findByText(/200(\.0)?\slb/)).toBeOnTheScreen();
});

test('writes back a weigh-in that is saved offline', async () => {
  const { device } = await renderApp();
  await connectStore();
  await setDeviceState(device, { isOnline: false });
  await openRoute('WeighIn');
  await fillField('Weight', '79.6');

  await pressButton('Save');

  await waitFor(() =>
    expect(Object.values(device.getState().health.writtenEntries)).toMatchObject([
      { row: { weightKg: 79.6 } },
    ]),
  );
});

test('still offers to connect on the empty Sleep screen when every read returns nothing', async () => {
  await renderWithStore({ answer: 'writeOnly' });
  await connectStore();
  await openRoute('Sleep');

  await pressButton('Connect health data');

  expect(await screen.findByText('Missing data? Access may be off.')).toBeOnTheScreen();
});

test('says that access is off when everything is denied', async () => {
  await renderWithStore({ answer: 'denied' });

  await toggleConnection();

  expect(await screen.findByText('Access is off')).toBeOnTheScreen();
});

test('marks each denied type when access is partly granted', async () => {
  await renderWithStore({ answer: 'partlyGranted' });
  await connectStore();

  await pressButton('Apple Health details');

  expect(await screen.findAllByText('Off')).toHaveLength(2);
});

test('offers only a manual night when the device has no health store', async () => {
  await renderWithStore({ availability: 'unavailable' });

  await openRoute('Sleep');

  expect(screen.queryByRole('button', { name: /Connect health data/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Add last night' })).toBeOnTheScreen();
});

test('can connect after the user returns from updating the store', async () => {
  const { device } = await renderWithStore({ availability: 'updateRequired' });
  await openRoute('Health');
  await pressButton('Update Apple Health');
  await setDeviceState(device, { isInForeground: false });

  await setDeviceState(device, { isInForeground: true });

  expect(await screen.findByRole('switch', { name: 'Apple Health' })).toBeOnTheScreen();
});

test('recovers from a failed sync with Retry', async () => {
  const { device } = await renderWithStore({ isFailing: true });
  await toggleConnection();
  await screen.findByText('Couldn’t sync');
  await pressButton('Apple Health details');
  // Assigned in place, because a new state would notify the observer and sync without Retry.
  device.getState().health.isFailing = false;

  await pressButton('Retry');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('imports a hidden route once the user allows it', async () => {
  const { device, log } = await renderApp();
  const record = buildHealthWorkout({ locations: [LOCATION_READING], needsRouteConsent: true });
  appendHealthChange(device, 'workouts', { record });
  await connectStore();
  await pressButton('Apple Health details');

  await pressButton('Allow routes');

  await waitFor(() =>
    expect(readAllRows(log, 'workoutSamples')).toMatchObject([{ route: [{ latitude: 52.5 }] }]),
  );
});
