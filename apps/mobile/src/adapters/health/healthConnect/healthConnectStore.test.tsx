import { beforeEach, expect, jest, test } from '@jest/globals';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { asMock } from '@workout-meal-log/test/support/screens/asMock';
import {
  aggregateRecord,
  deleteRecordsByUuids,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  insertRecords,
  readRecords,
  requestExerciseRoute,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { healthConnectStore as store } from './healthConnectStore';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual<object>('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  insertRecords: jest.fn(),
  readRecords: jest.fn(),
  requestExerciseRoute: jest.fn(),
}));

// Health Connect has this stage, but `SleepStageType` lacks it.
const AWAKE_IN_BED = 7;
const REFERENCE = { externalId: 'A', startedAt: '2026-06-10T05:00:00.000Z' };
const RECORD = {
  metadata: { id: 'A', dataOrigin: 'com.strava' },
  startTime: '2026-06-10T05:00:00Z',
  endTime: '2026-06-10T05:30:00Z',
};
const SESSION = {
  ...RECORD,
  exerciseType: ExerciseType.RUNNING,
  exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
};
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token-1',
  hasMore: false,
};

function grantPermissions(accessType: 'read' | 'write', recordTypes: string[]) {
  asMock(getGrantedPermissions).mockReturnValue(
    recordTypes.map((recordType) => ({ accessType, recordType })),
  );
}

function storeRecords(recordsByType: Record<string, object[]>) {
  asMock(readRecords).mockImplementation((type) => ({ records: recordsByType[type] ?? [] }));
}

beforeEach(() => {
  jest.clearAllMocks();
  asMock(getChanges).mockReturnValue(NO_CHANGES);
  grantPermissions('read', ['ExerciseSession']);
  storeRecords({ ExerciseSession: [SESSION] });
});

test.each([
  [SdkAvailabilityStatus.SDK_UNAVAILABLE, 'unavailable'],
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'updateRequired'],
  [SdkAvailabilityStatus.SDK_AVAILABLE, 'available'],
])('reports the SDK status %i as %s', async (status, expected) => {
  asMock(getSdkStatus).mockReturnValue(status);

  expect(await store.getAvailability()).toBe(expected);
});

test('reports the grant of each type', async () => {
  grantPermissions('read', ['ExerciseSession']);

  expect(await store.getAccess()).toMatchObject({
    read: { workouts: 'granted', sleep: 'denied' },
    write: { workout: 'denied' },
  });
});

test('continues the history from the page token in its cursor', async () => {
  asMock(readRecords).mockReturnValueOnce({ records: [], pageToken: 'page-2' });
  const { cursor } = await store.readWorkoutChanges(null);

  await store.readWorkoutChanges(cursor);

  expect(asMock(readRecords).mock.lastCall?.[1].pageToken).toBe('page-2');
});

test('returns the deletions that happened while the history was read', async () => {
  asMock(getChanges).mockImplementation(({ changesToken }) => ({
    ...NO_CHANGES,
    deletionChanges: changesToken === 'token-1' ? [{ recordId: 'B' }] : [],
  }));
  const { cursor } = await store.readWorkoutChanges(null);

  expect(await store.readWorkoutChanges(cursor)).toMatchObject({
    deletedIds: ['B'],
    hasMore: false,
  });
});

test('reads the history again when the token has expired', async () => {
  const { cursor } = await store.readWorkoutChanges(null);
  asMock(getChanges).mockReturnValueOnce({ ...NO_CHANGES, changesTokenExpired: true });

  expect(await store.readWorkoutChanges(cursor)).toMatchObject({ records: [REFERENCE] });
});

test('reads a weight that was entered in pounds as kilograms', async () => {
  const weight = { inPounds: 200, inKilograms: 90.718474 };
  storeRecords({
    Weight: [{ ...RECORD, time: RECORD.startTime, zoneOffset: { id: '-04:00' }, weight }],
  });

  const { records } = await store.readWeighInChanges(null);

  expect(records).toMatchObject([{ weightKg: 90.718474, timeZone: 'UTC-04:00' }]);
});

test.each([
  [SleepStageType.UNKNOWN, 'unstaged'],
  [SleepStageType.SLEEPING, 'unstaged'],
  [SleepStageType.AWAKE, 'awake'],
  [SleepStageType.OUT_OF_BED, 'awake'],
  [AWAKE_IN_BED, 'awake'],
  [SleepStageType.LIGHT, 'light'],
  [SleepStageType.DEEP, 'deep'],
  [SleepStageType.REM, 'rem'],
])('reads the sleep stage %i as %s', async (stage, expectedStage) => {
  storeRecords({ SleepSession: [{ ...RECORD, stages: [{ ...RECORD, stage }] }] });

  const { records } = await store.readSleepChanges(null);

  expect(records[0]?.intervals).toMatchObject([{ stage: expectedStage }]);
});

test('counts a whole session without stages as sleep', async () => {
  storeRecords({ SleepSession: [{ ...RECORD, stages: [] }] });

  const { records } = await store.readSleepChanges(null);

  expect(records[0]?.intervals).toMatchObject([
    { stage: 'unstaged', endMs: Date.parse(RECORD.endTime) },
  ]);
});

test('reads a run with the totals and series that are granted', async () => {
  grantPermissions('read', ['ExerciseSession', 'Distance', 'HeartRate']);
  const samples = [{ time: RECORD.startTime, beatsPerMinute: 140 }];
  storeRecords({ ExerciseSession: [SESSION], HeartRate: [{ samples }] });
  asMock(aggregateRecord).mockReturnValue({ DISTANCE: { inMeters: 5000 } });

  expect(await store.readWorkout(REFERENCE)).toMatchObject({
    type: 'run',
    sourceName: 'Strava',
    durationSec: 1800,
    distanceM: 5000,
    kcal: null,
    heartRates: [{ bpm: 140 }],
  });
});

test('keeps a route hidden when the user declines', async () => {
  jest
    .mocked(requestExerciseRoute)
    .mockRejectedValue(new Error('Request to access exercise route denied'));

  await store.requestRouteConsent?.('A');

  expect(await store.readWorkout(REFERENCE)).toMatchObject({ needsRouteConsent: true });
});

test('returns the route that the consent dialog gave', async () => {
  storeRecords({ ExerciseSession: [{ ...SESSION, metadata: { ...RECORD.metadata, id: 'B' } }] });
  jest
    .mocked(requestExerciseRoute)
    .mockResolvedValue([{ time: RECORD.startTime, latitude: 52.5, longitude: 13.4 }]);

  await store.requestRouteConsent?.('B');

  expect(await store.readWorkout({ ...REFERENCE, externalId: 'B' })).toMatchObject({
    needsRouteConsent: false,
    locations: [{ latitude: 52.5 }],
  });
});

test('saves a meal in kilocalories, with a client id and a version', async () => {
  grantPermissions('write', ['Nutrition']);
  const row = buildFoodEntry({ kcal: 500, eatenAt: '2026-06-10T05:00:00.000Z' });

  await store.writeEntry({ entity: 'foodEntry', row }, 7);

  expect(asMock(insertRecords).mock.lastCall?.[0]).toMatchObject([
    {
      endTime: '2026-06-10T05:00:01.000Z',
      energy: { value: 500, unit: 'kilocalories' },
      metadata: { clientRecordId: `workout-meal-log/log/${row.id}`, clientRecordVersion: 7 },
    },
  ]);
});

test('saves each granted record type of a workout in its own call', async () => {
  grantPermissions('write', ['ExerciseSession', 'Distance']);

  await store.writeEntry(
    { entity: 'workout', row: buildWorkout({ distanceM: 5000, kcal: 350 }) },
    1,
  );

  const typesByCall = asMock(insertRecords).mock.calls.map(([records]) =>
    records.map(({ recordType }) => recordType),
  );
  expect(typesByCall).toEqual([['ExerciseSession'], ['Distance']]);
});

test('deletes by client id', async () => {
  grantPermissions('write', ['Weight', 'BodyFat']);

  await store.deleteEntry('row-1', ['Weight']);

  expect(asMock(deleteRecordsByUuids).mock.calls).toEqual([
    ['Weight', [], ['workout-meal-log/log/row-1']],
  ]);
});
