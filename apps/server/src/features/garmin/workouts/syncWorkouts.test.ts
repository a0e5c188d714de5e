import { draftCreate, draftDelete, draftSave, draftUndo } from '@workout-meal-log/domain/changes';
import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import { buildChange } from '@workout-meal-log/test/builders/changes';
import { buildPlannedWorkout, buildStep } from '@workout-meal-log/test/builders/plans';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { test } from '@workout-meal-log/test/support/garminTest';
import { retryJobs, runJobs } from '@workout-meal-log/test/support/jobs';
import { pushDrafts } from '@workout-meal-log/test/support/testUser';
import { drizzle } from 'drizzle-orm/node-postgres';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { maintainLinks } from '../link/checkLink';
import { queueGarminSync, syncWorkouts } from './syncWorkouts';

const PLAN = buildPlannedWorkout({ date: '2026-06-12', title: 'Push' });
const PLAN_CREATION = draftCreate('plannedWorkout', PLAN);
const OVERSIZED_PLAN = buildPlannedWorkout({ steps: range(60).map(() => buildStep()) });

function draftEdit(values: Partial<PlannedWorkout>) {
  return draftSave('plannedWorkout', PLAN, { ...PLAN, ...values });
}

describe('following the plan', () => {
  test('sends the open plans of the next four weeks when linking', async ({ garmin }) => {
    const dates = ['2026-06-09', '2026-06-10', '2026-07-07', '2026-07-08'];
    await garmin.pushDrafts(
      ...dates.map((date) => draftCreate('plannedWorkout', buildPlannedWorkout({ date }))),
    );

    await garmin.link();

    expect(garmin.listCalendar()).toEqual(['2026-06-10 Upper body', '2026-07-07 Upper body']);
  });

  test('sends a distant plan once it is within four weeks', async ({ server, garmin }) => {
    const nextDayServices = { ...server.services, getNow: () => '2026-06-11T03:17:00.000Z' };
    await garmin.link();
    await garmin.pushDrafts(draftCreate('plannedWorkout', { ...PLAN, date: '2026-07-08' }));

    await maintainLinks(nextDayServices);
    await runJobs(nextDayServices);

    expect(garmin.listCalendar()).toEqual(['2026-07-08 Push']);
  });

  test('updates an edited workout with one request', async ({ garmin }) => {
    await garmin.pushDrafts(PLAN_CREATION);
    await garmin.link();

    await garmin.pushDrafts(draftEdit({ title: 'Heavy push' }));

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Heavy push']);
    expect(garmin.account.requests).toHaveLength(1);
  });

  test.for(['object', 'empty', 'number'] as const)(
    'moves a workout whose schedule was created with the response type %s',
    async (scheduleResponse, { server, garmin }) => {
      server.services.fakeGarmin.state.scheduleResponse = scheduleResponse;
      await garmin.pushDrafts(PLAN_CREATION);
      await garmin.link();

      await garmin.pushDrafts(draftEdit({ date: '2026-06-14' }));

      expect(garmin.listCalendar()).toEqual(['2026-06-14 Push']);
      expect(garmin.account.requests).toHaveLength(1);
    },
  );

  test.for(['discarded', 'skipped', 'done'] as const)(
    'removes a workout that is %s',
    async (status, { garmin }) => {
      await garmin.pushDrafts(PLAN_CREATION);
      await garmin.link();

      await garmin.pushDrafts(draftEdit({ status }));

      expect(garmin.listCalendar()).toEqual([]);
    },
  );

  test('removes a deleted workout from the calendar and the library', async ({ garmin }) => {
    await garmin.pushDrafts(PLAN_CREATION);
    await garmin.link();

    await garmin.pushDrafts(draftDelete('plannedWorkout', PLAN));

    expect(garmin.account.schedulesById.size).toBe(0);
    expect(garmin.account.workoutsById.size).toBe(0);
  });

  test('restores a workout when its deletion is undone', async ({ server, user, garmin }) => {
    const deletion = buildChange(draftDelete('plannedWorkout', PLAN));
    await garmin.pushDrafts(PLAN_CREATION);
    await garmin.link();
    await user.pushChanges([deletion]);
    await runJobs(server.services);

    await garmin.pushDrafts(draftUndo(deletion));

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Push']);
  });

  test('sends an edited workout again that was deleted in Garmin Connect', async ({ garmin }) => {
    await garmin.pushDrafts(PLAN_CREATION);
    await garmin.link();
    garmin.account.workoutsById.clear();

    await garmin.pushDrafts(draftEdit({ title: 'Heavy push' }));

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Heavy push']);
  });

  test('sends a workout once when two syncs run at the same time', async ({
    server,
    user,
    garmin,
  }) => {
    await garmin.link();
    await pushDrafts(user, [PLAN_CREATION]);

    await Promise.all(range(2).map(() => syncWorkouts(server.services, user.session.userId)));

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Push']);
  });

  test('adds no query to a commit without a planned workout', async ({ server, user }) => {
    const queries: string[] = [];
    const logger = { logQuery: (query: string) => queries.push(query) };
    const database = drizzle({ client: server.services.database.$client, logger });

    await queueGarminSync(database, user.session.userId, [
      buildChange(draftCreate('workout', buildWorkout())),
    ]);

    expect(queries).toEqual([]);
  });
});

describe('consent', () => {
  test('sends nothing without it', async ({ garmin }) => {
    await garmin.link();
    await garmin.setConsents({ allowsSendingWorkouts: false });

    await garmin.pushDrafts(PLAN_CREATION);

    expect(garmin.account.requests).toEqual([]);
  });

  test('removes the sent workouts when it is withdrawn', async ({ garmin }) => {
    await garmin.pushDrafts(PLAN_CREATION);
    await garmin.link();

    await garmin.setConsents({ allowsSendingWorkouts: false });

    expect(garmin.listCalendar()).toEqual([]);
  });
});

describe('failures', () => {
  test('sends no further request after a 429', async ({ garmin }) => {
    await garmin.link();
    garmin.account.failures = [{ request: 'POST', status: 429 }];

    await garmin.pushDrafts(PLAN_CREATION, draftCreate('plannedWorkout', buildPlannedWorkout()));

    expect(garmin.account.requests).toHaveLength(1);
  });

  test('reports a 429 on the link', async ({ garmin }) => {
    await garmin.link();
    garmin.account.failures = [{ request: 'POST', status: 429 }];

    await garmin.pushDrafts(PLAN_CREATION);

    expect(await garmin.fetchLink()).toMatchObject({ error: 'rateLimited' });
  });

  test('resumes after a 429 without creating the workout twice', async ({ server, garmin }) => {
    await garmin.link();
    garmin.account.failures = [{ request: 'POST /training-api/schedule', status: 429 }];
    await garmin.pushDrafts(PLAN_CREATION);

    await retryJobs(server.services);

    expect(garmin.account.workoutsById.size).toBe(1);
    expect(await garmin.fetchLink()).toMatchObject({ error: null, scheduledWorkoutCount: 1 });
  });

  test('does not schedule twice after a lost response', async ({ server, garmin }) => {
    await garmin.link();
    garmin.account.failures = [
      { request: 'POST /training-api/schedule', status: 504, isApplied: true },
    ];
    await garmin.pushDrafts(PLAN_CREATION);

    await retryJobs(server.services);

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Push']);
    expect(await garmin.fetchLink()).toMatchObject({ scheduledWorkoutCount: 1 });
  });

  test('sends the other workouts when Garmin rejects one', async ({ garmin }) => {
    await garmin.link();

    await garmin.pushDrafts(draftCreate('plannedWorkout', OVERSIZED_PLAN), PLAN_CREATION);

    expect(garmin.listCalendar()).toEqual(['2026-06-12 Push']);
  });

  test('reports a rejected workout on the link', async ({ garmin }) => {
    await garmin.link();

    await garmin.pushDrafts(draftCreate('plannedWorkout', OVERSIZED_PLAN), PLAN_CREATION);

    expect(await garmin.fetchLink()).toMatchObject({ error: 'workoutRejected' });
  });

  test('reports a 412 as a withdrawn permission', async ({ garmin }) => {
    await garmin.link();
    garmin.account.permissions = ['ACTIVITY_EXPORT'];

    await garmin.pushDrafts(PLAN_CREATION);

    expect(await garmin.fetchLink()).toMatchObject({ missingPermissions: ['WORKOUT_IMPORT'] });
  });
});
