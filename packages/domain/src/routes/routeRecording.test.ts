import { expect, test } from 'vitest';

import { createRoutePoints, type RouteFix } from './routeRecording';

const METRES_PER_DEGREE = 111_319.5;

function buildFix(offsetSec: number, northM: number, accuracyM = 5): RouteFix {
  return { offsetSec, latitude: northM / METRES_PER_DEGREE, longitude: 0, accuracyM };
}

function recordDistances(fixes: RouteFix[]) {
  return createRoutePoints(null, fixes).map(({ distanceM }) => Math.round(distanceM));
}

test('accumulates the distance between fixes', () => {
  expect(recordDistances([buildFix(0, 0), buildFix(10, 30), buildFix(20, 65)])).toEqual([
    0, 30, 65,
  ]);
});

test.each([80, -1])('ignores a fix with the accuracy %d m', (accuracyM) => {
  expect(recordDistances([buildFix(0, 0), buildFix(30, 100, accuracyM)])).toEqual([0]);
});

test('adds no distance for jitter while standing', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 3), buildFix(2, -3), buildFix(3, 4)];

  expect(recordDistances(fixes)).toEqual([0]);
});

test('keeps the distance of movement that is slower than the jitter threshold', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 2), buildFix(2, 4), buildFix(3, 6)];

  expect(recordDistances(fixes)).toEqual([0, 6]);
});

test('ignores a jump at an impossible speed', () => {
  expect(recordDistances([buildFix(0, 0), buildFix(1, 400), buildFix(4, 12)])).toEqual([0, 12]);
});

test('ignores a fix that arrives out of order', () => {
  expect(recordDistances([buildFix(0, 0), buildFix(10, 30), buildFix(5, 15)])).toEqual([0, 30]);
});

test('excludes movement during a pause', () => {
  const lastPoint = { offsetSec: 60, latitude: 0, longitude: 0, distanceM: 200 };
  const fixes = [buildFix(61, 900), buildFix(71, 930)];

  const points = createRoutePoints(lastPoint, fixes, { isAfterPause: true });

  expect(points.map(({ distanceM }) => Math.round(distanceM))).toEqual([200, 230]);
});
