import { buildFoodEntry } from '@workout-meal-log/test/builders/food';
import { buildSleepNight } from '@workout-meal-log/test/builders/sleep';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { selectAdjacentEntries } from './adjacentEntries';

test('counts a snack between midnight and bedtime as before the night', () => {
  const night = buildSleepNight({ start: '2026-06-09T23:30:00.000Z' });
  const snack = buildFoodEntry({ date: '2026-06-10', eatenAt: '2026-06-09T22:30:00.000Z' });

  expect(selectAdjacentEntries(night, [], [snack])).toEqual({ before: [snack], after: [] });
});

test('keeps the last three food entries before the night', () => {
  const entries = ['06', '10', '14', '18'].map((hour) =>
    buildFoodEntry({ date: '2026-06-09', eatenAt: `2026-06-09T${hour}:00:00.000Z` }),
  );

  expect(selectAdjacentEntries(buildSleepNight(), [], entries).before).toEqual(entries.slice(1));
});

test('merges workouts and meals in time order', () => {
  const breakfast = buildFoodEntry({ eatenAt: '2026-06-10T05:30:00.000Z' });
  const workout = buildWorkout({ startedAt: '2026-06-10T07:00:00.000Z' });

  expect(selectAdjacentEntries(buildSleepNight(), [workout], [breakfast]).after).toEqual([
    breakfast,
    workout,
  ]);
});
