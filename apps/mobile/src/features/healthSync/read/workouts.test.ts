import { draftCreate, draftDelete, draftSave, draftUndo } from '@workout-meal-log/domain/changes';
import { MS_PER_DAY } from '@workout-meal-log/domain/dates';
import { createSyncIdentifier } from '@workout-meal-log/domain/health';
import {
  buildHealthWorkout,
  HEART_RATE_READING,
  LOCATION_READING,
} from '@workout-meal-log/test/builders/health';
import { buildPlannedWorkout } from '@workout-meal-log/test/builders/plans';
import { buildPlayerState } from '@workout-meal-log/test/builders/player';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { connectHealthPhone } from '@workout-meal-log/test/support/healthPhone';
import { readAllChanges, readAllRows } from '@workout-meal-log/test/support/testLog';
import { invariant, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { commitChanges } from '../../../database/commitChanges';
import { activeWorkout } from '../../../database/tables/player';

const LOGGED_RUN = {
  type: 'run',
  date: '2026-06-10',
  startedAt: '2026-06-10T05:02:00.000Z',
} as const;
const GARMIN_COPY = buildHealthWorkout({ sourceId: 'com.garmin.connect.mobile' });

async function importRun() {
  const phone = await connectHealthPhone();
  phone.saveRecord('workouts', buildHealthWorkout());
  await phone.syncStore();
  const [workout] = readAllRows(phone.log, 'workout');
  invariant(workout, 'Expected the run to be imported');
  return { phone, workout };
}

test('imports a workout with its source', async () => {
  const { workout } = await importRun();

  expect(workout).toMatchObject({
    type: 'run',
    date: '2026-06-10',
    distanceM: 5000,
    source: 'health',
    sourceName: 'Apple Watch',
  });
});

test('records one change for a workout that is read three times', async () => {
  const { phone } = await importRun();

  await phone.readHistoryAgain();
  await phone.readHistoryAgain();

  expect(readAllChanges(phone.log)).toMatchObject([{ entity: 'workout', actor: 'health' }]);
});

test('keeps a morning run and an evening run apart', async () => {
  const { phone } = await importRun();
  phone.saveRecord(
    'workouts',
    buildHealthWorkout({ externalId: 'B', startedAt: '2026-06-10T16:00:00.000Z' }),
  );

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toHaveLength(2);
});

test('keeps the history when a later read returns only one new workout', async () => {
  const phone = await connectHealthPhone();
  for (const day of range(10, 20)) {
    const startedAt = `2026-05-${day}T05:00:00.000Z`;
    phone.saveRecord('workouts', buildHealthWorkout({ externalId: startedAt, startedAt }));
  }
  await phone.syncStore();
  phone.saveRecord('workouts', buildHealthWorkout());

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toHaveLength(11);
});

test('completes the planned workout of the same type', async () => {
  const phone = await connectHealthPhone();
  const plan = buildPlannedWorkout({ type: 'run', date: '2026-06-10' });
  commitChanges(phone.log, [draftCreate('plannedWorkout', plan)]);
  phone.saveRecord('workouts', buildHealthWorkout());

  await phone.syncStore();

  expect(readAllRows(phone.log, 'plannedWorkout')).toMatchObject([{ status: 'done' }]);
});

test('adds a route that arrives without a change of its workout', async () => {
  const { phone } = await importRun();
  phone.healthStore.readWorkout = async () => buildHealthWorkout({ locations: [LOCATION_READING] });

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([
    { route: [{ offsetSec: 60, latitude: 52.5 }] },
  ]);
});

test('follows an edit in the health store', async () => {
  const { phone } = await importRun();
  phone.saveRecord('workouts', buildHealthWorkout({ distanceM: 5200 }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ distanceM: 5200 }]);
});

test('follows a deletion in the health store', async () => {
  const { phone } = await importRun();
  phone.deleteRecord('workouts', 'A');

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});

test('keeps the edit of the user when the workout is read again', async () => {
  const { phone, workout } = await importRun();
  commitChanges(phone.log, [draftSave('workout', workout, { ...workout, distanceM: 6000 })]);

  await phone.readHistoryAgain();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ distanceM: 6000 }]);
});

test('keeps a workout that the user edited when the health store deletes it', async () => {
  const { phone, workout } = await importRun();
  commitChanges(phone.log, [draftSave('workout', workout, { ...workout, notes: 'Windy' })]);
  phone.deleteRecord('workouts', 'A');

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ notes: 'Windy' }]);
});

test('does not restore a workout that the user deleted', async () => {
  const { phone, workout } = await importRun();
  commitChanges(phone.log, [draftDelete('workout', workout)]);

  await phone.readHistoryAgain();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});

test('imports one workout when two apps recorded the same run', async () => {
  const { phone } = await importRun();
  phone.saveRecord('workouts', buildHealthWorkout({ externalId: 'B', sourceName: 'Strava' }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ sourceName: 'Apple Watch' }]);
});

test('imports the remaining recording of a run when the imported one is deleted', async () => {
  const { phone } = await importRun();
  phone.saveRecord('workouts', buildHealthWorkout({ externalId: 'B', sourceName: 'Strava' }));
  phone.device.setState({ clockOffsetMs: 30 * MS_PER_DAY });
  await phone.syncStore();
  phone.deleteRecord('workouts', 'A');

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toMatchObject([{ sourceName: 'Strava' }]);
});

test('adds only the heart rate to a workout that is already logged', async () => {
  const phone = await connectHealthPhone();
  const loggedRun = buildWorkout(LOGGED_RUN);
  commitChanges(phone.log, [draftCreate('workout', loggedRun)]);
  phone.saveRecord('workouts', buildHealthWorkout({ heartRates: [HEART_RATE_READING] }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([loggedRun]);
  expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([
    { id: loggedRun.id, heartRates: [{ offsetSec: 60, bpm: 140 }] },
  ]);
});

test('does not restore a heart rate that the user undid', async () => {
  const { phone } = await importRun();
  phone.saveRecord('workouts', buildHealthWorkout({ locations: [LOCATION_READING] }));
  await phone.syncStore();
  phone.saveRecord('workouts', buildHealthWorkout({ heartRates: [HEART_RATE_READING] }));
  await phone.syncStore();
  commitChanges(phone.log, readAllChanges(phone.log).slice(-1).map(draftUndo));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([{ heartRates: [] }]);
});

test('ignores a workout that the app wrote back', async () => {
  const phone = await connectHealthPhone();
  const syncIdentifier = createSyncIdentifier(buildWorkout().id);
  phone.saveRecord('workouts', buildHealthWorkout({ syncIdentifier }));

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});

test('has one workout in the log and one in the store after a workout with the Apple Watch', async () => {
  const phone = await connectHealthPhone();
  const workout = buildWorkout({ ...LOGGED_RUN, source: 'watch' });
  const syncIdentifier = `workout-meal-log/watch/${workout.id}`;
  phone.saveRecord('workouts', buildHealthWorkout({ syncIdentifier }));
  commitChanges(phone.log, [draftCreate('workout', workout)]);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([workout]);
  expect(phone.listWrittenRows()).toEqual([]);
});

test('adds the heart rate of the Apple Watch when its workout is logged after the read', async () => {
  const phone = await connectHealthPhone();
  const workout = buildWorkout({ source: 'watch' });
  const syncIdentifier = `workout-meal-log/watch/${workout.id}`;
  phone.saveRecord(
    'workouts',
    buildHealthWorkout({ syncIdentifier, heartRates: [HEART_RATE_READING] }),
  );
  await phone.syncStore();
  commitChanges(phone.log, [draftCreate('workout', workout)]);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workoutSamples')).toMatchObject([
    { id: workout.id, heartRates: [{ bpm: 140 }] },
  ]);
});

test('holds back a recording of the workout that is still in progress', async () => {
  const phone = await connectHealthPhone();
  const state = {
    ...buildPlayerState(),
    type: 'run',
    startedAtMs: Date.parse(LOGGED_RUN.startedAt),
  } as const;
  phone.log.database.insert(activeWorkout).values({ state }).run();
  phone.saveRecord('workouts', buildHealthWorkout());

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});

test('ignores the copies of Garmin while Garmin is linked', async () => {
  const phone = await connectHealthPhone({ isGarminLinked: true });
  phone.saveRecord('workouts', GARMIN_COPY);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toEqual([]);
});

test('imports the copies of Garmin while Garmin is not linked', async () => {
  const phone = await connectHealthPhone();
  phone.saveRecord('workouts', GARMIN_COPY);

  await phone.syncStore();

  expect(readAllRows(phone.log, 'workout')).toHaveLength(1);
});
