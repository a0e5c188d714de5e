import { draftCreate } from '@workout-meal-log/domain/changes';
import { undoChanges } from '@workout-meal-log/mobile/src/database/undoChanges';
import { draftNewWorkout } from '@workout-meal-log/mobile/src/database/workoutDrafts';
import { describe, expect } from 'vitest';

import { buildGarminSamples, buildGarminSummary } from '../builders/garmin';
import { buildPlannedWorkout } from '../builders/plans';
import { buildSet, buildWorkout } from '../builders/workouts';
import { test } from '../support/garminTest';
import type { GarminUser } from '../support/garminUser';
import { readAllChanges, readAllRows } from '../support/testLog';
import { startTestPhone } from '../support/testPhone';
import type { TestUser } from '../support/testUser';

type SessionEvent = 'finish' | 'sync' | 'summary' | 'details';

const SUMMARY = buildGarminSummary();
const DETAILS = { summary: SUMMARY, samples: buildGarminSamples(3) };
const RUN = buildWorkout({ type: 'run', sets: [buildSet()] });

/** Runs `events` for a user with two planned runs, whose phone and Garmin record the same run. */
async function recordRunTwice(user: TestUser, garmin: GarminUser, events: SessionEvent[]) {
  await garmin.link();
  const phone = await startTestPhone(user);
  phone.commit(
    draftCreate('plannedWorkout', buildPlannedWorkout({ type: 'run', title: 'Tempo run' })),
    draftCreate('plannedWorkout', buildPlannedWorkout({ type: 'run', title: 'Easy run' })),
  );
  await phone.synchronize();

  const actions = {
    finish: () => phone.commit(...draftNewWorkout(phone.log.database, RUN)),
    sync: () => phone.synchronize(),
    summary: () => garmin.deliverWebhook('activities', SUMMARY),
    details: () => garmin.deliverWebhook('activityDetails', DETAILS),
  };
  for (const event of events) await actions[event]();
  return phone;
}

describe.for<{ events: SessionEvent[] }>([
  { events: ['finish', 'sync', 'summary', 'details', 'sync'] },
  { events: ['finish', 'summary', 'details', 'sync'] },
  { events: ['summary', 'details', 'sync', 'finish'] },
  { events: ['summary', 'details', 'sync', 'finish', 'sync', 'details', 'sync'] },
  { events: ['summary', 'sync', 'details', 'finish', 'sync'] },
  { events: ['summary', 'sync', 'finish', 'sync', 'details', 'sync'] },
])('after $events', ({ events }) => {
  test('the log has only the workout from the app', async ({ user, garmin }) => {
    const phone = await recordRunTwice(user, garmin, events);

    expect(readAllRows(phone.log, 'workout')).toMatchObject([{ id: RUN.id, sets: RUN.sets }]);
  });

  test('the workout has the samples and attribution of Garmin', async ({ user, garmin }) => {
    const phone = await recordRunTwice(user, garmin, events);

    expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([
      {
        id: RUN.id,
        heartRates: [{ bpm: 140 }, { bpm: 141 }, { bpm: 142 }],
        route: [{ offsetSec: 0 }, { offsetSec: 1 }, { offsetSec: 2 }],
        source: 'garmin',
        sourceName: 'Garmin Forerunner 265',
      },
    ]);
  });

  test('only the plan of the workout is done', async ({ user, garmin }) => {
    const phone = await recordRunTwice(user, garmin, events);

    const [workout] = readAllRows(phone.log, 'workout');
    const plans = readAllRows(phone.log, 'plannedWorkout');
    expect(plans.filter(({ status }) => status === 'done')).toMatchObject([
      { id: workout?.plannedId },
    ]);
  });
});

test.for<{ merger: string; events: SessionEvent[] }>([
  { merger: 'server', events: ['finish', 'details', 'sync'] },
  { merger: 'phone', events: ['details', 'sync', 'finish'] },
])('undoing a merge by the $merger keeps both workouts', async ({ events }, { user, garmin }) => {
  const phone = await recordRunTwice(user, garmin, events);
  const deletions = readAllChanges(phone.log).filter(({ operation }) => operation === 'delete');

  undoChanges(phone.log, deletions);
  await phone.synchronize();

  expect(readAllRows(phone.log, 'workout')).toHaveLength(2);
});

test('undoing a workout restores the recording that the server merged into it', async ({
  user,
  garmin,
}) => {
  const phone = await recordRunTwice(user, garmin, ['finish', 'details', 'sync']);
  const changes = readAllChanges(phone.log);
  const creation = changes.find(({ entityId }) => entityId === RUN.id);

  undoChanges(
    phone.log,
    changes.filter(({ batchId }) => batchId === creation?.batchId),
  );
  await phone.synchronize();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ source: 'garmin' }]);
});
