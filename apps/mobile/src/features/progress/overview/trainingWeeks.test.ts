import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import { computeTrainingWeeks, countRecentWorkouts } from './trainingWeeks';

const TODAY = '2026-06-10';

test('starts a week on Monday', () => {
  const workouts = [
    buildWorkout({ date: '2026-06-07', durationSec: 1800 }),
    buildWorkout({ date: '2026-06-08', durationSec: 2400 }),
  ];

  expect(computeTrainingWeeks(workouts, TODAY).slice(-2)).toMatchObject([
    { firstDate: '2026-06-01', workoutCount: 1, durationSec: 1800 },
    { firstDate: '2026-06-08', workoutCount: 1, durationSec: 2400 },
  ]);
});

test('counts a workout that was left running, but not its time', () => {
  const weeks = computeTrainingWeeks([buildWorkout({ durationSec: 175_200 })], TODAY);

  expect(weeks.at(-1)).toMatchObject({ workoutCount: 1, durationSec: 0 });
});

test('counts the workouts of the last 28 days', () => {
  const workouts = ['2026-05-13', '2026-05-14', TODAY].map((date) => buildWorkout({ date }));

  expect(countRecentWorkouts(workouts, TODAY)).toBe(2);
});
