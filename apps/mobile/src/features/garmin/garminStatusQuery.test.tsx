import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { buildLinkedStatus } from '@workout-meal-log/test/builders/garminStatus';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { renderApp } from '@workout-meal-log/test/support/screens/renderApp';

import { isGarminLinked } from './garminStatusCache';

test('caches a link from another phone when the app returns to the foreground', async () => {
  const fetch = jest.fn(createStubFetch({}));
  const { device, services, session } = await renderApp({ fetch });
  await setDeviceState(device, { isInForeground: false });
  fetch.mockImplementation(createStubFetch({ 'GET /api/garmin': { body: buildLinkedStatus() } }));

  await setDeviceState(device, { isInForeground: true });

  await waitFor(() => expect(isGarminLinked(services.keyValueStore, session.userId)).toBe(true));
});
