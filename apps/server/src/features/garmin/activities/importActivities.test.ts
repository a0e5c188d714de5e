import { sendWebhook } from '@workout-meal-log/dev/fakeGarmin/server/fakeGarminActions';
import { draftCreate, draftDelete } from '@workout-meal-log/domain/changes';
import { buildGarminSamples, buildGarminSummary } from '@workout-meal-log/test/builders/garmin';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/garminTest';
import { createGarminUser } from '@workout-meal-log/test/support/garminUser';
import { runJobs } from '@workout-meal-log/test/support/jobs';
import { readServerRows } from '@workout-meal-log/test/support/testServer';
import { createTestUser } from '@workout-meal-log/test/support/testUser';
import { like } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { garminActivities } from '../../../database/tables/garmin';
import { importActivities } from './importActivities';

const SUMMARY = buildGarminSummary();
const RECORDS = {
  activities: SUMMARY,
  activityDetails: { summary: SUMMARY, samples: buildGarminSamples(3) },
};

describe('an activity', () => {
  test('is logged with its attribution, as the actor health', async ({ user, garmin }) => {
    await garmin.link();

    await garmin.deliverWebhook('activities', SUMMARY);

    expect(await user.pullChangesOf('workout')).toMatchObject([
      {
        actor: 'health',
        after: {
          type: 'run',
          title: 'Berlin Running',
          durationSec: 1800,
          distanceM: 5000,
          kcal: 390,
          source: 'garmin',
          sourceName: 'Garmin Forerunner 265',
        },
      },
    ]);
  });

  test.for([
    ['activities', 'activityDetails'],
    ['activityDetails', 'activities'],
  ] as const)(
    'has heart rate and route when %s arrives before %s',
    async (keys, { server, user, garmin }) => {
      await garmin.link();

      for (const key of keys) await garmin.deliverWebhook(key, RECORDS[key]);

      const [samples] = await readServerRows(server, user, 'workoutSamples');
      expect(await readServerRows(server, user, 'workout')).toHaveLength(1);
      expect(samples?.heartRates.map(({ bpm }) => bpm)).toEqual([140, 141, 142]);
      expect(samples?.route.map(({ offsetSec }) => offsetSec)).toEqual([0, 1, 2]);
    },
  );

  test('adds no change when its webhook is repeated', async ({ user, garmin }) => {
    await garmin.link();
    await garmin.deliverWebhook('activityDetails', RECORDS.activityDetails);

    await garmin.deliverWebhook('activityDetails', RECORDS.activityDetails);

    expect((await user.pullPage()).changes).toHaveLength(2);
  });

  test('is logged once when two instances import it', async ({ server, user, garmin }) => {
    await garmin.link();
    await sendWebhook(server.url, { activities: [{ ...SUMMARY, userId: garmin.account.id }] });

    await Promise.all(range(2).map(() => importActivities(server.services, user.session.userId)));

    expect(await user.pullChangesOf('workout')).toHaveLength(1);
  });

  test('completes the planned workout of its day', async ({ server, user, garmin }) => {
    await garmin.pushDrafts(draftCreate('plannedWorkout', buildPlannedWorkout({ type: 'run' })));
    await garmin.link();

    await garmin.deliverWebhook('activities', SUMMARY);

    expect(await readServerRows(server, user, 'plannedWorkout')).toMatchObject([
      { status: 'done' },
    ]);
  });

  test('adds only its samples to a workout that was logged in the app', async ({
    server,
    user,
    garmin,
  }) => {
    const loggedRun = buildWorkout({ type: 'run' });
    await garmin.pushDrafts(draftCreate('workout', loggedRun));
    await garmin.link();

    await garmin.deliverWebhook('activityDetails', RECORDS.activityDetails);

    expect(await readServerRows(server, user, 'workout')).toEqual([loggedRun]);
    expect(await readServerRows(server, user, 'workoutSamples')).toMatchObject([
      { id: loggedRun.id, sourceName: 'Garmin Forerunner 265' },
    ]);
  });

  test('stays deleted when its details arrive later', async ({ server, user, garmin }) => {
    await garmin.link();
    await garmin.deliverWebhook('activities', SUMMARY);
    const workouts = await readServerRows(server, user, 'workout');
    await garmin.pushDrafts(...workouts.map((workout) => draftDelete('workout', workout)));

    await garmin.deliverWebhook('activityDetails', RECORDS.activityDetails);

    const { changes } = await user.pullPage();
    expect(changes.map(({ change }) => change.operation)).toEqual(['create', 'delete']);
  });

  test('shows its device on the link', async ({ garmin }) => {
    await garmin.link();

    await garmin.deliverWebhook('activities', SUMMARY);

    expect(await garmin.fetchLink()).toMatchObject({ deviceName: 'Garmin Forerunner 265' });
  });
});

describe('a webhook', () => {
  test('gives each user their own records', async ({ server, user, garmin }) => {
    const otherUser = await createTestUser(server.url);
    const otherGarmin = createGarminUser(server, otherUser);
    await garmin.link();
    await otherGarmin.link();
    const activities = [
      { ...SUMMARY, userId: garmin.account.id, activityName: 'First' },
      { ...SUMMARY, userId: otherGarmin.account.id, activityName: 'Second' },
    ];

    await sendWebhook(server.url, { activities });
    await runJobs(server.services);

    expect(await readServerRows(server, user, 'workout')).toMatchObject([{ title: 'First' }]);
    expect(await readServerRows(server, otherUser, 'workout')).toMatchObject([{ title: 'Second' }]);
  });

  test('is imported without its malformed record', async ({ server, user, garmin }) => {
    await garmin.link();
    const activities = [
      { userId: garmin.account.id, activityId: 1 },
      { ...SUMMARY, userId: garmin.account.id, activityName: 'Valid' },
    ];

    await sendWebhook(server.url, { activities });
    await runJobs(server.services);

    expect(await readServerRows(server, user, 'workout')).toMatchObject([{ title: 'Valid' }]);
  });

  test('is acknowledged and dropped for an account that is not linked', async ({ server }) => {
    const response = await sendWebhook(server.url, {
      activities: [{ ...SUMMARY, userId: 'unlinked' }],
    });

    const isStored = like(garminActivities.payload, '%unlinked%');
    expect(response.status).toBe(200);
    expect(await server.services.database.$count(garminActivities, isStored)).toBe(0);
  });

  test('is refused without the secret', async ({ server }) => {
    const response = await fetch(`${server.url}/garmin/webhooks/wrong`, {
      method: 'POST',
      body: '{}',
    });

    expect(response.status).toBe(404);
  });

  test('is refused when its records are not a list', async ({ server }) => {
    const response = await sendWebhook(server.url, { activities: 'none' });

    expect(response.status).toBe(400);
  });

  test('appears in the server log without its secret', async ({ server }) => {
    await sendWebhook(server.url, {});

    expect(server.logLines.join()).toContain('/garmin/webhooks/:secret');
    expect(server.logLines.join()).not.toContain(server.services.garmin?.webhookSecret);
  });
});
