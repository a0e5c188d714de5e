import { sendWebhook } from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminActions';
import { draftCreate } from '@workout-meal-log/domain/changes';
import { buildGarminSummary } from '@workout-meal-log/test/builders/garmin';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { listTablesContaining } from '@workout-meal-log/test/support/accountClient';
import { test } from '@workout-meal-log/test/support/garminTest';
import { createGarminUser } from '@workout-meal-log/test/support/garminUser';
import { readServerRows } from '@workout-meal-log/test/support/testServer';
import { createTestUser } from '@workout-meal-log/test/support/testUser';
import { describe, expect } from 'vitest';

import { createServer } from '../../../createServer';
import { hasAiConsent } from '../aiConsent';
import { linkGarmin } from './linkGarmin';
import { readLinkRow } from './linkQueries';

const LINK_FAILURE = { code: 'garminLinkFailed' };

describe('linking', () => {
  test('returns a new link with its consents', async ({ garmin }) => {
    const { link } = await garmin.completeLink(await garmin.approveLink());

    expect(link).toEqual({
      consents: { allowsSendingWorkouts: true, allowsAiAccess: false },
      missingPermissions: [],
      deviceName: null,
      lastSyncedAt: null,
      scheduledWorkoutCount: 0,
      error: null,
    });
  });

  test('reports a permission that was not granted', async ({ garmin }) => {
    garmin.account.permissions = ['ACTIVITY_EXPORT'];

    const { link } = await garmin.completeLink(await garmin.approveLink());

    expect(link?.missingPermissions).toEqual(['WORKOUT_IMPORT']);
  });

  test('redirects the callback to the app with its query', async ({ server }) => {
    const callbackUrl = `${server.url}/garmin/callback?code=c1&state=s1`;

    const response = await fetch(callbackUrl, { redirect: 'manual' });

    expect(response.headers.get('Location')).toBe('workoutmeallog://garmin?code=c1&state=s1');
  });

  test('does not complete the link in the callback', async ({ server, garmin }) => {
    const { code, state } = await garmin.approveLink();
    const callbackUrl = `${server.url}/garmin/callback?code=${code}&state=${state}`;

    await fetch(callbackUrl, { redirect: 'manual' });

    expect(await garmin.fetchLink()).toBeNull();
  });

  test('stores neither token in plain text', async ({ server, user, garmin }) => {
    await garmin.link();

    const storedLink = JSON.stringify(
      await readLinkRow(server.services.database, user.session.userId),
    );

    expect(storedLink).toContain(garmin.account.id);
    expect(storedLink).not.toContain(garmin.account.tokens?.accessToken);
    expect(storedLink).not.toContain(garmin.account.tokens?.refreshToken);
  });

  test('accepts a state once, also when its first code was wrong', async ({ garmin }) => {
    const request = await garmin.approveLink();
    await expect(garmin.completeLink({ ...request, code: 'wrong' })).rejects.toMatchObject(
      LINK_FAILURE,
    );

    await expect(garmin.completeLink(request)).rejects.toMatchObject(LINK_FAILURE);
  });

  test('refuses a state that another account started', async ({ server, garmin }) => {
    const otherUser = createGarminUser(server, await createTestUser(server.url));

    const request = await garmin.approveLink();

    await expect(otherUser.completeLink(request)).rejects.toMatchObject(LINK_FAILURE);
  });

  test('refuses a state after 15 minutes', async ({ server, user, garmin }) => {
    const laterServices = { ...server.services, getNow: () => '2026-06-10T12:15:00.000Z' };

    const linking = linkGarmin(laterServices, user.session.userId, await garmin.approveLink());

    await expect(linking).rejects.toMatchObject(LINK_FAILURE);
  });

  test('reports an outage at Garmin', async ({ garmin }) => {
    garmin.account.failures = [{ request: 'POST /oauth/token', status: 503 }];

    await expect(garmin.link()).rejects.toMatchObject({ code: 'garminUnavailable' });
  });

  test('moves a Garmin account to the user who approved it last', async ({ server, garmin }) => {
    const otherUser = createGarminUser(server, await createTestUser(server.url), garmin.account.id);
    await garmin.link();

    await otherUser.link();

    expect(await garmin.fetchLink()).toBeNull();
    expect(await otherUser.fetchLink()).toMatchObject({ error: null });
  });

  test('revokes the previous Garmin account when another is linked', async ({
    server,
    user,
    garmin,
  }) => {
    await garmin.link();

    await createGarminUser(server, user).link();

    expect(garmin.account.tokens).toBeNull();
  });

  test('sends no workout twice when the same account is linked again', async ({ garmin }) => {
    await garmin.pushDrafts(draftCreate('plannedWorkout', buildPlannedWorkout()));
    await garmin.link();

    await garmin.link();

    expect(garmin.listCalendar()).toEqual(['2026-06-10 Upper body']);
  });

  test('says when the server has no Garmin credentials', async ({ server, user }) => {
    const app = createServer({ ...server.services, garmin: null });

    const response = await app.request('/api/garmin', {
      headers: { Authorization: `Bearer ${user.session.token}` },
    });

    expect(await response.json()).toEqual({ isConfigured: false, link: null });
  });
});

describe('consents', () => {
  test('changes one consent without the other', async ({ garmin }) => {
    await garmin.link();

    await garmin.setConsents({ allowsAiAccess: true });

    expect((await garmin.fetchLink())?.consents).toEqual({
      allowsSendingWorkouts: true,
      allowsAiAccess: true,
    });
  });

  test('refuses a change that names no consent', async ({ garmin }) => {
    await expect(garmin.setConsents({})).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('ends the AI consent with the link', async ({ server, user, garmin }) => {
    await garmin.link();
    await garmin.setConsents({ allowsAiAccess: true });

    await garmin.unlink();

    expect(await hasAiConsent(server.services.database, user.session.userId)).toBe(false);
  });
});

describe('unlinking', () => {
  test('removes the sent workouts at Garmin', async ({ garmin }) => {
    await garmin.link();
    await garmin.pushDrafts(draftCreate('plannedWorkout', buildPlannedWorkout()));

    await garmin.unlink();

    expect(garmin.account.workoutsById.size).toBe(0);
  });

  test('revokes the tokens at Garmin', async ({ garmin }) => {
    await garmin.link();

    await garmin.unlink();

    expect(garmin.account.tokens).toBeNull();
  });

  test('succeeds while Garmin is down', async ({ garmin }) => {
    await garmin.link();
    garmin.account.failures = [{ request: 'DELETE /wellness-api', status: 503 }];

    const status = await garmin.unlink();

    expect(status.link).toBeNull();
  });

  test('keeps the workouts that Garmin recorded', async ({ server, user, garmin }) => {
    await garmin.link();
    await garmin.deliverWebhook('activities', buildGarminSummary());

    await garmin.unlink();

    expect(await readServerRows(server, user, 'workout')).toHaveLength(1);
  });

  test.for(['pgboss.job', 'public.garmin_activities'])(
    'leaves no row of the user in %s',
    async (tableName, { server, user, garmin }) => {
      const { userId } = user.session;
      await garmin.link();
      await sendWebhook(server.url, {
        activities: [{ ...buildGarminSummary(), userId: garmin.account.id }],
      });
      expect(await listTablesContaining(server, userId)).toContain(tableName);

      await garmin.unlink();

      expect(await listTablesContaining(server, userId)).not.toContain(tableName);
    },
  );
});
