import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { GarminStatus } from '@workout-meal-log/domain/garmin';
import { buildLinkedStatus, UNLINKED_STATUS } from '@workout-meal-log/test/builders/garminStatus';
import { createStubFetch } from '@workout-meal-log/test/support/screens/createStubFetch';
import { setDeviceState } from '@workout-meal-log/test/support/screens/device';
import { pressButton, pressSwitch } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

import { isGarminLinked } from './garminStatusCache';

const AI_CONSENT = 'Let AI read Garmin data';
const AUTHORIZATION = { authorizationUrl: 'https://example.com/consent' };

interface GarminOptions {
  responses?: Parameters<typeof createStubFetch>[0];
  returnUrl?: string | null;
}

async function openGarmin(
  status: GarminStatus,
  { responses, returnUrl = 'workoutmeallog://garmin?code=c1&state=s1' }: GarminOptions = {},
) {
  const fetch = jest.fn(
    createStubFetch({
      'GET /api/garmin': { body: status },
      'POST /api/garmin/authorizations': { body: AUTHORIZATION },
      'POST /api/garmin/link': { body: buildLinkedStatus() },
      ...responses,
    }),
  );
  const app = await renderApp({ fetch, services: { openAuthSession: async () => returnUrl } });
  await openRoute('Garmin');

  function listRequestBodies(path: string): unknown[] {
    return fetch.mock.calls
      .filter(([url]) => url === path)
      .map(([, { body }]): unknown => JSON.parse(body as string));
  }
  return { ...app, listRequestBodies };
}

describe('linking', () => {
  test('sends the approval with only the consents that were turned on', async () => {
    const { listRequestBodies } = await openGarmin(UNLINKED_STATUS);

    await pressSwitch('Send sessions to your watch');
    await pressButton('Continue to Garmin');

    await screen.findByText('12 sessions sent');
    expect(listRequestBodies('/api/garmin/link')).toEqual([
      { code: 'c1', state: 's1', consents: { allowsSendingWorkouts: true, allowsAiAccess: false } },
    ]);
  });

  test('caches the link for the health sync', async () => {
    const { services, session } = await openGarmin(UNLINKED_STATUS);

    await pressButton('Continue to Garmin');

    await screen.findByText('Garmin Connect linked');
    expect(isGarminLinked(services.keyValueStore, session.userId)).toBe(true);
  });

  test.each([
    ['closes the browser', null],
    ['declines at Garmin', 'workoutmeallog://garmin?error=access_denied&state=s1'],
  ])('links nothing when the user %s', async (_, returnUrl) => {
    const { listRequestBodies } = await openGarmin(UNLINKED_STATUS, { returnUrl });

    await pressButton('Continue to Garmin');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('button', { name: 'Continue to Garmin' })).not.toBeBusy();
    expect(listRequestBodies('/api/garmin/link')).toEqual([]);
  });

  test('says when Garmin does not respond', async () => {
    const failure = { status: 503, body: { code: 'garminUnavailable', message: '' } };
    await openGarmin(UNLINKED_STATUS, { responses: { 'POST /api/garmin/link': failure } });

    await pressButton('Continue to Garmin');

    expect(await screen.findByText(/^Not linked\. Garmin isn’t responding/)).toBeOnTheScreen();
  });

  test('is disabled while offline', async () => {
    const { device } = await openGarmin(UNLINKED_STATUS);

    await setDeviceState(device, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Continue to Garmin' })).toBeDisabled();
  });

  test('is not offered by a server without Garmin credentials', async () => {
    await openGarmin({ isConfigured: false, link: null });

    expect(await screen.findByText('Not set up on this server')).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('shows its last sync in Connections', async () => {
    await openGarmin(buildLinkedStatus());

    await openRoute('Connections');

    expect(await screen.findByRole('button', { name: /Synced 2 min ago/ })).toBeOnTheScreen();
  });

  test('sends only the consent that was changed', async () => {
    const body = buildLinkedStatus({
      consents: { allowsSendingWorkouts: true, allowsAiAccess: true },
    });
    const responses = { 'PUT /api/garmin/consents': { body } };
    const { listRequestBodies } = await openGarmin(buildLinkedStatus(), { responses });
    await screen.findByText('Garmin Forerunner 265');

    await pressSwitch(AI_CONSENT);

    await screen.findByRole('switch', { name: AI_CONSENT, checked: true });
    expect(listRequestBodies('/api/garmin/consents')).toEqual([{ allowsAiAccess: true }]);
  });

  test('resets a consent that the server did not store', async () => {
    await openGarmin(buildLinkedStatus());
    await screen.findByText('Garmin Forerunner 265');

    await pressSwitch(AI_CONSENT);

    expect(await screen.findByText(/^Not changed\./)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: AI_CONSENT, checked: false }),
    ).toBeOnTheScreen();
  });

  test('clears a missing permission after Sync finds it granted', async () => {
    const responses = {
      'POST /api/garmin/syncs': { body: buildLinkedStatus({ scheduledWorkoutCount: 3 }) },
    };
    await openGarmin(buildLinkedStatus({ missingPermissions: ['WORKOUT_IMPORT'] }), { responses });
    await screen.findByText('Sessions can’t be sent');

    await pressButton('Sync');

    await screen.findByText('3 sessions sent');
    expect(screen.queryByText('Sessions can’t be sent')).toBeNull();
  });

  test('offers to link again when it has expired', async () => {
    await openGarmin(buildLinkedStatus({ error: 'authorizationExpired' }));

    await pressButton('Link again');

    expect(await screen.findByText('Garmin Connect linked')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await openGarmin(buildLinkedStatus(), {
      responses: { 'DELETE /api/garmin/link': { body: UNLINKED_STATUS } },
    });

    await pressButton('Unlink Garmin Connect');
    await pressButton('Unlink');

    expect(await screen.findByRole('button', { name: 'Continue to Garmin' })).toBeOnTheScreen();
  });
});
