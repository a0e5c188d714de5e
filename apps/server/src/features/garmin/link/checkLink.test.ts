import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { test } from '@workout-meal-log/test/support/garminTest';
import { runJobs } from '@workout-meal-log/test/support/jobs';
import type { TestServer } from '@workout-meal-log/test/support/testServer';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { checkLink, maintainLinks } from './checkLink';

const TOKEN_REQUEST = 'POST /oauth/token';
const PERMISSIONS_REQUEST = 'GET /wellness-api/rest/user/permissions';

function getServicesOn({ services }: TestServer, date: string) {
  return { ...services, getNow: () => `${date}T12:00:00.000Z` };
}

describe('tokens', () => {
  test('uses the rotated refresh token for the next rotation', async ({ server, user, garmin }) => {
    await garmin.link();

    await checkLink(getServicesOn(server, '2026-06-11'), user.session.userId);
    await checkLink(getServicesOn(server, '2026-06-12'), user.session.userId);

    expect(garmin.account.requests).toEqual([
      TOKEN_REQUEST,
      PERMISSIONS_REQUEST,
      TOKEN_REQUEST,
      PERMISSIONS_REQUEST,
    ]);
  });

  test('rotates once for more concurrent callers than the pool has connections', async ({
    server,
    user,
    garmin,
  }) => {
    const services = getServicesOn(server, '2026-06-11');
    await garmin.link();

    await Promise.all(range(12).map(() => checkLink(services, user.session.userId)));

    expect(garmin.account.requests.filter((request) => request === TOKEN_REQUEST)).toHaveLength(1);
    expect(await garmin.fetchLink()).toMatchObject({ error: null });
  });

  test('rotates when Garmin refuses an access token early', async ({ server, user, garmin }) => {
    await garmin.link();
    garmin.account.failures = [{ request: PERMISSIONS_REQUEST, status: 401 }];

    await checkLink(server.services, user.session.userId);

    expect(garmin.account.requests).toEqual([
      PERMISSIONS_REQUEST,
      TOKEN_REQUEST,
      PERMISSIONS_REQUEST,
    ]);
  });

  test('marks the link as expired when Garmin refuses the refresh token', async ({
    server,
    user,
    garmin,
  }) => {
    await garmin.link();
    garmin.account.tokens = null;

    await checkLink(server.services, user.session.userId);

    expect(await garmin.fetchLink()).toMatchObject({ error: 'authorizationExpired' });
  });

  test('does not expire the link when the token endpoint is down', async ({
    server,
    user,
    garmin,
  }) => {
    await garmin.link();
    garmin.account.failures = [{ request: TOKEN_REQUEST, status: 500 }];

    const check = checkLink(getServicesOn(server, '2026-06-11'), user.session.userId);

    await expect(check).rejects.toThrow('status 500');
    expect(await garmin.fetchLink()).toMatchObject({ error: 'unavailable' });
  });

  test('rotates the tokens of a link that has been idle for over 30 days', async ({
    server,
    garmin,
  }) => {
    const services = getServicesOn(server, '2026-07-11');
    await garmin.link();

    await maintainLinks(services);
    await runJobs(services);

    expect(garmin.account.requests).toEqual([TOKEN_REQUEST, PERMISSIONS_REQUEST]);
  });

  test('sends no request for a link that has been idle for a week', async ({ server, garmin }) => {
    const services = getServicesOn(server, '2026-06-17');
    await garmin.link();

    await maintainLinks(services);
    await runJobs(services);

    expect(garmin.account.requests).toEqual([]);
  });
});

describe('changes in Garmin Connect', () => {
  test('deletes the link after a deregistration', async ({ garmin }) => {
    await garmin.link();
    garmin.account.tokens = null;

    await garmin.deliverWebhook('deregistrations');

    expect(await garmin.fetchLink()).toBeNull();
  });

  test('ignores a deregistration that arrives after linking again', async ({ garmin }) => {
    await garmin.link();

    await garmin.deliverWebhook('deregistrations');

    expect(await garmin.fetchLink()).toMatchObject({ error: null });
  });

  test('reports a permission that was withdrawn', async ({ garmin }) => {
    await garmin.link();
    garmin.account.permissions = ['WORKOUT_IMPORT'];

    await garmin.deliverWebhook('userPermissionsChange');

    expect(await garmin.fetchLink()).toMatchObject({ missingPermissions: ['ACTIVITY_EXPORT'] });
  });

  test('sends the plan once its permission is granted', async ({ garmin }) => {
    garmin.account.permissions = [];
    await garmin.link();
    await garmin.pushDrafts(draftCreate('plannedWorkout', buildPlannedWorkout()));
    garmin.account.permissions = ['WORKOUT_IMPORT'];

    await garmin.deliverWebhook('userPermissionsChange');

    expect(garmin.listCalendar()).toEqual(['2026-06-10 Upper body']);
  });
});
