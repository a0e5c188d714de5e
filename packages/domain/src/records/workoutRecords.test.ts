import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { buildWorkout } from '@workout-meal-log/test/builders/workouts';
import { expect, test } from 'vitest';

import type { RoutePoint, Workout } from '../workouts';
import { listWorkoutCandidates } from './workoutRecords';

function findSegmentTime(workout: Workout, segmentM: number, route: RoutePoint[] = []) {
  return listWorkoutCandidates(workout, route).find((item) => item.segmentM === segmentM)?.value;
}

const run = buildWorkout({ type: 'run', distanceM: 3000, durationSec: 900 });

test('times a segment by the average pace without a route', () => {
  expect(findSegmentTime(run, 1000)).toBe(300);
});

test('times a segment by the best part of the route', () => {
  expect(findSegmentTime(run, 1000, buildRoute([320, 270, 310]))).toBe(270);
});

test('falls back to the average pace when the route is impossibly fast', () => {
  expect(findSegmentTime(run, 1000, buildRoute([440, 20, 440]))).toBe(300);
});

test('times no segment that is longer than the run', () => {
  expect(findSegmentTime(run, 5000)).toBeUndefined();
});

test('counts 3.1 miles as a 5 km run', () => {
  const workout = { ...run, distanceM: 4988.97, durationSec: 1500 };

  expect(findSegmentTime(workout, 5000)).toBeCloseTo(1503.3, 1);
});

test('enters a ride for its segments, its distance and its duration', () => {
  const ride = buildWorkout({ type: 'ride', distanceM: 25_000, durationSec: 3600 });

  expect(listWorkoutCandidates(ride, [])).toMatchObject([
    { metric: 'fastest', segmentM: 10_000, value: 1440 },
    { metric: 'fastest', segmentM: 20_000, value: 2880 },
    { metric: 'farthest', value: 25_000 },
    { metric: 'longest', value: 3600 },
  ]);
});

test('sets no longest record with a timer that ran for 48 h 40 min', () => {
  expect(listWorkoutCandidates(buildWorkout({ durationSec: 175_200 }), [])).toEqual([]);
});
