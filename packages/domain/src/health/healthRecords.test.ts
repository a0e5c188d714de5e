import { buildHealthWorkout } from '@workout-meal-log/test/builders/health';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { toExternalWorkout } from './healthRecords';

test('keeps 3,600 locations of a longer route', () => {
  const locations = range(14_400).map((offsetSec) => ({
    timeMs: offsetSec * 1000,
    latitude: 52.5,
    longitude: 13.4,
    accuracyM: 4,
  }));

  const workout = toExternalWorkout(buildHealthWorkout({ locations }), 'Europe/Berlin');

  expect(workout.locations).toHaveLength(3600);
});
