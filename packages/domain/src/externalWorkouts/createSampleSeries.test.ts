import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createSampleSeries } from './createSampleSeries';
import type { WorkoutReadings } from './externalWorkout';

/** The workout starts at the epoch, so `timeMs` counts from its start. */
function createSeries(readings: Partial<WorkoutReadings>) {
  return createSampleSeries(
    { heartRates: [], locations: [], pauses: [], ...readings },
    '1970-01-01T00:00:00.000Z',
  );
}

function buildLocation(timeMs: number, latitude: number) {
  return { timeMs, latitude, longitude: 0, accuracyM: null };
}

const PAUSE = { startMs: 15_000, endMs: 75_000 };

test('rounds a heart rate to whole beats', () => {
  const heartRates = [{ timeMs: 0, bpm: 141.6 }];

  expect(createSeries({ heartRates }).heartRates).toEqual([{ offsetSec: 0, bpm: 142 }]);
});

test('sorts heart rates by time', () => {
  const heartRates = [
    { timeMs: 5000, bpm: 142 },
    { timeMs: 0, bpm: 120 },
  ];

  expect(createSeries({ heartRates }).heartRates).toEqual([
    { offsetSec: 0, bpm: 120 },
    { offsetSec: 5, bpm: 142 },
  ]);
});

test('drops readings that are invalid or precede the start', () => {
  const heartRates = [
    { timeMs: -1000, bpm: 90 },
    { timeMs: 0, bpm: 0 },
    { timeMs: 1000, bpm: NaN },
  ];

  expect(createSeries({ heartRates, locations: [buildLocation(0, 91)] })).toEqual({
    route: [],
    heartRates: [],
  });
});

test('excludes a pause from the offsets', () => {
  const heartRates = [10_000, 30_000, 80_000].map((timeMs) => ({ timeMs, bpm: 140 }));

  const series = createSeries({ heartRates, pauses: [PAUSE] });

  expect(series.heartRates.map(({ offsetSec }) => offsetSec)).toEqual([10, 20]);
});

test('excludes movement during a pause from the distance', () => {
  const locations = [
    buildLocation(0, 0),
    buildLocation(10_000, 0.001),
    buildLocation(80_000, 0.003),
  ];

  const { route } = createSeries({ locations, pauses: [PAUSE] });

  expect(route.map(({ distanceM }) => Math.round(distanceM))).toEqual([0, 111, 111]);
});

test('downsamples a day of readings to the limit of a series', () => {
  const heartRates = range(86_400).map((second) => ({ timeMs: second * 1000, bpm: 130 }));

  expect(createSeries({ heartRates }).heartRates).toHaveLength(20_000);
});
