import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import type { Workout } from '../workouts';
import { findLoggedWorkout } from './loggedWorkout';

function buildRun(time: string, durationMin: number, overrides: Partial<Workout> = {}) {
  const startedAt = `2026-06-10T${time}:00.000Z`;
  return buildWorkout({ type: 'run', startedAt, durationSec: durationMin * 60, ...overrides });
}

const garminRun = buildRun('07:00', 60, { source: 'garmin' });

test.for([
  { name: 'starts 10 minutes earlier', stored: buildRun('06:50', 5) },
  { name: 'overlaps for 80% of its duration', stored: buildRun('07:20', 50) },
])('matches a workout that $name', ({ stored }) => {
  expect(findLoggedWorkout(garminRun, [stored])).toBe(stored);
});

test.for([
  { name: 'starts 11 minutes earlier', stored: buildRun('06:49', 5) },
  { name: 'overlaps for 78% of its duration', stored: buildRun('07:21', 50) },
  { name: 'has no duration, hours later', stored: buildRun('18:00', 0) },
  { name: 'has another type', stored: buildRun('07:00', 60, { type: 'ride' }) },
  { name: 'the same device recorded', stored: buildRun('06:53', 5, { source: 'garmin' }) },
])('does not match a workout that $name', ({ stored }) => {
  expect(findLoggedWorkout(garminRun, [stored])).toBeNull();
});

test('prefers the match with the nearest start', () => {
  const nearestRun = buildRun('07:01', 60);

  expect(findLoggedWorkout(garminRun, [buildRun('06:52', 5), nearestRun])).toBe(nearestRun);
});
