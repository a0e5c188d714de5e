import {
  createRoutePoints,
  getRouteDistance,
  interpolateRoutePoint,
} from '@workout-meal-log/domain/routes';
import type { HeartRateSample, RoutePoint } from '@workout-meal-log/domain/workouts';
import { range, round } from 'es-toolkit';

import type { DemoContext } from '../DemoContext';

const INTERVAL_COUNT = 120;
const ORIGIN = { latitude: 52.52, longitude: 13.36 };
const METRES_PER_DEGREE = { latitude: 111_320, longitude: 67_736 };
// Far enough apart that no waypoint is discarded for its speed.
const WAYPOINT_INTERVAL_SEC = 3600;

/** Along both banks of the fake map's river, in that map's units: x runs east and y south. */
const LOOP_WAYPOINTS = [
  { x: -122, y: 62 },
  { x: -104, y: 62 },
  { x: -86, y: 58 },
  { x: -66, y: 52 },
  { x: -1, y: 24 },
  { x: 20, y: 16 },
  { x: 38, y: 10 },
  { x: 58, y: 7 },
  { x: 77, y: 6 },
  { x: 113, y: 9 },
  { x: 122, y: -46 },
  { x: 102, y: -50 },
  { x: 83, y: -51 },
  { x: 60, y: -50 },
  { x: 32, y: -45 },
  { x: 27, y: -62 },
  { x: -10, y: -54 },
  { x: -16, y: -27 },
  { x: -46, y: -11 },
  { x: -66, y: -2 },
  { x: -83, y: 4 },
  { x: -101, y: 7 },
  { x: -119, y: 8 },
  { x: -122, y: 47 },
];
const LOOP_LENGTH = 638;

function buildLoop(distanceM: number): RoutePoint[] {
  const metresPerUnit = distanceM / LOOP_LENGTH;
  const fixes = LOOP_WAYPOINTS.map(({ x, y }, index) => ({
    latitude: ORIGIN.latitude - (y * metresPerUnit) / METRES_PER_DEGREE.latitude,
    longitude: ORIGIN.longitude + (x * metresPerUnit) / METRES_PER_DEGREE.longitude,
    offsetSec: index * WAYPOINT_INTERVAL_SEC,
    accuracyM: null,
  }));
  return createRoutePoints(null, fixes);
}

function listFractions(): number[] {
  return range(INTERVAL_COUNT + 1).map((index) => index / INTERVAL_COUNT);
}

/** The pace starts slow, varies, and is fastest at the end. */
export function buildRoute(distanceM: number, durationSec: number): RoutePoint[] {
  const loop = buildLoop(distanceM);
  return listFractions().map((fraction) => {
    const { latitude, longitude } = interpolateRoutePoint(loop, fraction * getRouteDistance(loop));
    const delay = 0.035 * fraction * (1 - fraction) + 0.0012 * Math.sin(3 * Math.PI * fraction);
    return {
      latitude: round(latitude, 6),
      longitude: round(longitude, 6),
      distanceM: round(fraction * distanceM, 1),
      offsetSec: round((fraction + delay) * durationSec, 1),
    };
  });
}

/** The heart rate rises quickly, then drifts upward over rolling ground. */
export function buildHeartRates(
  context: DemoContext,
  durationSec: number,
  steadyBpm: number,
): HeartRateSample[] {
  return listFractions().map((fraction) => {
    const warmUpBpm = -40 * Math.exp(-16 * fraction);
    const driftBpm = 18 * fraction + 4 * Math.sin(11 * fraction - 2.4);
    return {
      offsetSec: Math.round(fraction * durationSec),
      bpm: Math.round(steadyBpm + warmUpBpm + driftBpm) + context.getRandomInteger(0, 1),
    };
  });
}
