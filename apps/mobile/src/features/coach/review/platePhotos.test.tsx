import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setPermission } from '@workout-meal-log/dev/fakeDevice';
import { buildFoodCard } from '@workout-meal-log/test/builders/chat';
import { renderCoach } from '@workout-meal-log/test/support/screens/coach';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { openTab, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { readAllRows } from '@workout-meal-log/test/support/testLog';

async function takePhoto() {
  await pressButton('Photograph your plate');
  await pressButton('Take photo');
}

test('logs the estimate of a photo on the day that the Food tab shows', async () => {
  const { log } = await renderCoach({ server: { replyCards: [buildFoodCard()] } });
  await openTab('Food');
  await pressButton('Previous day');
  await takePhoto();

  await pressButton('Add to breakfast');

  expect(readAllRows(log, 'foodEntry')).toMatchObject([{ date: '2026-06-09', kcal: 220 }]);
});

test('says when a photo shows no food', async () => {
  await renderCoach();
  await openTab('Food');

  await takePhoto();

  expect(await screen.findByRole('heading', { name: 'No food found' })).toBeOnTheScreen();
});

test('uploads a failed photo again on reconnect', async () => {
  const { device, server } = await renderCoach({ server: { isReachable: false } });
  await takePhoto();
  await screen.findByRole('alert', { name: 'Needs connection' });
  await setDeviceState(device, { isOnline: false });
  server.isReachable = true;

  await setDeviceState(device, { isOnline: true });

  expect(await screen.findByText('Here you go.')).toBeOnTheScreen();
});

test('uploads a failed photo again after a restart', async () => {
  const { services } = await renderCoach({ server: { isReachable: false } });
  await takePhoto();
  await screen.findByRole('alert', { name: 'Needs connection' });
  await screen.unmountAsync();

  const { server } = await renderCoach({ openLogDatabase: services.openLogDatabase });

  await screen.findByText('Here you go.');
  const uploadRequests = server.requests.filter(({ endpoint }) =>
    endpoint.startsWith('PUT /api/photos/'),
  );
  expect(uploadRequests).toHaveLength(1);
});

test('links to Settings when the camera is denied', async () => {
  const openSettings = jest.fn();
  const { device } = await renderCoach({ services: { openSettings } });
  setPermission(device, 'camera', 'denied');
  await takePhoto();

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('needs a connection to take a photo', async () => {
  const { device } = await renderCoach();
  await openTab('Food');
  await setDeviceState(device, { isOnline: false });

  await pressButton('Photograph your plate');

  expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});

test.each(['free', 'connect'] as const)('opens the paywall on the %s tier', async (tier) => {
  await renderCoach({ tier });
  await openTab('Food');

  await pressButton('Photograph your plate');

  expect(await screen.findByRole('radio', { name: /Coach/, checked: true })).toBeOnTheScreen();
});
