import { beforeEach, expect, jest, test } from '@jest/globals';
import * as HealthKit from '@kingstinct/react-native-healthkit';
import { buildBodyMetric } from '@workout-meal-log/test/builders/body';
import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { asMock } from '@workout-meal-log/test/support/screens/asMock';
import { asyncNoop } from 'es-toolkit';

import { healthKitStore } from './healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual<object>('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  configureBackgroundTypes: jest.fn(),
  deleteObjects: jest.fn(),
  queryCategorySamplesWithAnchor: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const { AuthorizationStatus, CategoryValueSleepAnalysis, WorkoutActivityType, WorkoutEventType } =
  HealthKit;

const START = new Date('2026-06-10T05:00Z');
const END = new Date('2026-06-10T05:30Z');
const REFERENCE = { externalId: 'A', startedAt: START.toISOString() };
const EMPTY_PAGE = { samples: [], workouts: [], deletedSamples: [], newAnchor: 'anchor-2' };
const SAMPLE = {
  uuid: 'A',
  startDate: START,
  endDate: END,
  sourceRevision: { source: { name: 'Apple Watch', bundleIdentifier: 'com.apple.health' } },
  metadata: { HKTimeZone: 'Europe/Berlin' },
};

function buildWorkoutProxy(overrides = {}) {
  const workout = {
    ...SAMPLE,
    workoutActivityType: WorkoutActivityType.running,
    duration: { quantity: 1800 },
    ...overrides,
  };
  const location = { date: START, latitude: 52.5, longitude: 13.4, horizontalAccuracy: 4 };
  return {
    ...workout,
    toJSON: () => workout,
    dispose: jest.fn(),
    getWorkoutRoutes: async () => [{ locations: [location] }],
  };
}

function readWorkoutProxy(proxy = buildWorkoutProxy()) {
  asMock(HealthKit.queryWorkoutSamples).mockReturnValue([proxy]);
  return healthKitStore.readWorkout(REFERENCE);
}

async function readSleepIntervals(value: HealthKit.CategoryValueSleepAnalysis) {
  const samples = [{ ...SAMPLE, value }];
  asMock(HealthKit.queryCategorySamplesWithAnchor).mockReturnValue({ ...EMPTY_PAGE, samples });
  const { records } = await healthKitStore.readSleepChanges(null);
  return records[0]?.intervals;
}

beforeEach(() => {
  jest.clearAllMocks();
  asMock(HealthKit.authorizationStatusFor).mockReturnValue(AuthorizationStatus.sharingAuthorized);
  asMock(HealthKit.queryQuantitySamples).mockReturnValue([{ ...SAMPLE, quantity: 140 }]);
  asMock(HealthKit.saveWorkoutSample).mockReturnValue(buildWorkoutProxy());
});

test('requests read access to routes together with workouts', async () => {
  await healthKitStore.requestAccess();

  expect(asMock(HealthKit.requestAuthorization).mock.lastCall).toMatchObject([
    { toRead: expect.arrayContaining(['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier']) },
  ]);
});

test('reads kilograms when the user prefers pounds', async () => {
  asMock(HealthKit.queryQuantitySamplesWithAnchor).mockImplementation((_, { unit }) => ({
    ...EMPTY_PAGE,
    samples: [{ ...SAMPLE, quantity: unit === 'kg' ? 90.718474 : 200 }],
  }));

  const { records } = await healthKitStore.readWeighInChanges(null);

  expect(records).toMatchObject([{ weightKg: 90.718474, timeZone: 'Europe/Berlin' }]);
});

test.each([
  [CategoryValueSleepAnalysis.asleepUnspecified, 'unstaged'],
  [CategoryValueSleepAnalysis.awake, 'awake'],
  [CategoryValueSleepAnalysis.asleepCore, 'light'],
  [CategoryValueSleepAnalysis.asleepDeep, 'deep'],
  [CategoryValueSleepAnalysis.asleepREM, 'rem'],
])('reads the sleep value %i as %s', async (value, expectedStage) => {
  expect(await readSleepIntervals(value)).toMatchObject([{ stage: expectedStage }]);
});

test('does not count time in bed as sleep', async () => {
  expect(await readSleepIntervals(CategoryValueSleepAnalysis.inBed)).toEqual([]);
});

test('returns the deletions after an anchor', async () => {
  asMock(HealthKit.queryWorkoutSamplesWithAnchor).mockImplementation(({ anchor }) => ({
    ...EMPTY_PAGE,
    deletedSamples: anchor === 'anchor-1' ? [{ uuid: 'B' }] : [],
  }));

  const page = await healthKitStore.readWorkoutChanges('anchor-1');

  expect(page).toEqual({ records: [], deletedIds: ['B'], cursor: 'anchor-2', hasMore: true });
});

test('reads a run with its route and heart rate', async () => {
  expect(await readWorkoutProxy()).toMatchObject({
    type: 'run',
    durationSec: 1800,
    distanceM: null,
    heartRates: [{ timeMs: START.getTime(), bpm: 140 }],
    locations: [{ timeMs: START.getTime(), latitude: 52.5, accuracyM: 4 }],
  });
});

test('reads heart rate by time when none is linked to the workout', async () => {
  asMock(HealthKit.queryQuantitySamples).mockImplementation((_, { filter }) =>
    filter?.date ? [{ ...SAMPLE, quantity: 120 }] : [],
  );

  expect(await readWorkoutProxy()).toMatchObject({ heartRates: [{ bpm: 120 }] });
});

test('ends a pause without a resume at the end of the workout', async () => {
  const proxy = buildWorkoutProxy({ events: [{ type: WorkoutEventType.pause, startDate: START }] });

  expect(await readWorkoutProxy(proxy)).toMatchObject({
    pauses: [{ startMs: START.getTime(), endMs: END.getTime() }],
  });
});

test('keeps the name of an activity that has no workout type', async () => {
  const proxy = buildWorkoutProxy({ workoutActivityType: WorkoutActivityType.martialArts });

  expect(await readWorkoutProxy(proxy)).toMatchObject({ type: 'other', title: 'Martial arts' });
});

test('releases the native workout after reading it', async () => {
  const proxy = buildWorkoutProxy();

  await readWorkoutProxy(proxy);

  expect(proxy.dispose).toHaveBeenCalledTimes(1);
});

test('saves a workout with totals, a sync identifier and a version', async () => {
  const row = buildWorkout({
    type: 'run',
    startedAt: START.toISOString(),
    durationSec: 1800,
    distanceM: 5000,
    kcal: 350,
  });

  await healthKitStore.writeEntry({ entity: 'workout', row }, 7);

  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledWith(
    WorkoutActivityType.running,
    [],
    START,
    END,
    { distance: 5000, energyBurned: 350 },
    {
      HKSyncIdentifier: `workout-meal-log/log/${row.id}`,
      HKSyncVersion: 7,
      WorkoutMealLogRowId: row.id,
    },
  );
});

test('saves body fat as a fraction', async () => {
  const row = buildBodyMetric({ weightKg: null, bodyFatPct: 18 });

  await healthKitStore.writeEntry({ entity: 'bodyMetric', row }, 1);

  const savedValues = asMock(HealthKit.saveQuantitySample).mock.calls.map((call) =>
    call.slice(0, 3),
  );
  expect(savedValues).toEqual([['HKQuantityTypeIdentifierBodyFatPercentage', '%', 0.18]]);
});

test('saves only the nutrients that the user allowed', async () => {
  asMock(HealthKit.authorizationStatusFor).mockImplementation((type) =>
    type === 'HKQuantityTypeIdentifierDietaryProtein'
      ? AuthorizationStatus.sharingAuthorized
      : AuthorizationStatus.sharingDenied,
  );

  const types = await healthKitStore.writeEntry({ entity: 'foodEntry', row: buildFoodEntry() }, 1);

  expect(types).toEqual(['HKQuantityTypeIdentifierDietaryProtein']);
});

test('deletes the samples of one row', async () => {
  await healthKitStore.deleteEntry('row-1', ['HKQuantityTypeIdentifierBodyMass']);

  const filter = { metadata: { withMetadataKey: 'WorkoutMealLogRowId', value: 'row-1' } };
  expect(asMock(HealthKit.deleteObjects).mock.calls).toEqual([
    ['HKQuantityTypeIdentifierBodyMass', filter],
  ]);
});

test('reports a background delivery', async () => {
  const onChange = jest.fn(asyncNoop);
  await healthKitStore.startObserving(onChange);
  const [, notifyObserver] = asMock(HealthKit.subscribeToChanges).mock.lastCall ?? [];

  notifyObserver?.({ typeIdentifier: 'HKQuantityTypeIdentifierBodyMass' });

  expect(onChange).toHaveBeenCalledTimes(1);
});
