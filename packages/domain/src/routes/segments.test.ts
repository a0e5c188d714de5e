import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { expect, test } from 'vitest';

import { computeSplits, findBestSegmentDuration } from './segments';

test('times each kilometre', () => {
  expect(computeSplits(buildRoute([320, 290]), 1000)).toEqual([
    { distanceM: 1000, durationSec: 320, paceSecPerKm: 320 },
    { distanceM: 1000, durationSec: 290, paceSecPerKm: 290 },
  ]);
});

test('interpolates a mile between two points', () => {
  const [firstMile] = computeSplits(buildRoute([300, 400]), 1609.344);

  expect(firstMile?.durationSec).toBeCloseTo(543.74);
});

test('ends with the remainder of the route', () => {
  const splits = computeSplits(buildRoute([300, 400]), 1500);

  expect(splits.at(-1)).toEqual({ distanceM: 500, durationSec: 200, paceSecPerKm: 400 });
});

test('omits a remainder of a few metres', () => {
  expect(computeSplits(buildRoute([300]), 990)).toHaveLength(1);
});

test('gives a route without timestamps no splits', () => {
  expect(computeSplits(buildRoute([0, 0]), 1000)).toEqual([]);
});

test('finds the best segment in the middle of a route', () => {
  expect(findBestSegmentDuration(buildRoute([340, 280, 290, 330]), 2000)).toBe(570);
});

test('finds a best segment that starts between two points', () => {
  expect(findBestSegmentDuration(buildRoute([400, 200]), 1500)).toBe(400);
});

test('finds no segment that is longer than the route', () => {
  expect(findBestSegmentDuration(buildRoute([300]), 5000)).toBeNull();
});
