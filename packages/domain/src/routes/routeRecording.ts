import { getDistance } from 'geolib';

import type { RoutePoint } from '../workouts';

const MAX_ACCURACY_M = 30;
const MIN_MOVEMENT_M = 5;
// Faster than any descent on a bicycle.
const MAX_SPEED_M_PER_SEC = 35;
// geolib rounds to whole metres by default, and that error would accumulate.
const DISTANCE_PRECISION_M = 0.01;

export type Coordinate = Pick<RoutePoint, 'latitude' | 'longitude'>;

export interface RouteFix extends Coordinate {
  /** Seconds since the start of the workout, excluding pauses. */
  offsetSec: number;
  /** The radius of uncertainty, or `null` when the source does not report one. */
  accuracyM: number | null;
}

/**
 * Returns the point that `fix` adds after `lastPoint`, or `null` when the fix is inaccurate, is
 * jitter around `lastPoint` or implies an impossible speed. Set `isAfterPause` from a resume until
 * a point is returned: that point adds no distance.
 */
export function createRoutePoint(
  lastPoint: RoutePoint | null,
  fix: RouteFix,
  { isAfterPause = false } = {},
): RoutePoint | null {
  const { offsetSec, latitude, longitude } = fix;
  const accuracyM = fix.accuracyM ?? 0;
  // iOS marks an invalid fix with a negative accuracy, and may deliver a fix cached before the start.
  if (accuracyM < 0 || accuracyM > MAX_ACCURACY_M || offsetSec < 0) return null;

  // Extending a spread object would make a long route several times slower to build.
  if (lastPoint === null) return { offsetSec, latitude, longitude, distanceM: 0 };

  const elapsedSec = offsetSec - lastPoint.offsetSec;
  if (elapsedSec <= 0) return null;
  if (isAfterPause) return { offsetSec, latitude, longitude, distanceM: lastPoint.distanceM };

  const movementM = getDistance(lastPoint, { latitude, longitude }, DISTANCE_PRECISION_M);
  if (movementM < Math.max(MIN_MOVEMENT_M, accuracyM)) return null;
  if (movementM / elapsedSec > MAX_SPEED_M_PER_SEC) return null;
  return { offsetSec, latitude, longitude, distanceM: lastPoint.distanceM + movementM };
}

/** Returns the points that `fixes` add after `lastPoint`, by the rules of `createRoutePoint`. */
export function createRoutePoints(
  lastPoint: RoutePoint | null,
  fixes: RouteFix[],
  { isAfterPause = false } = {},
): RoutePoint[] {
  const points: RoutePoint[] = [];
  for (const fix of fixes) {
    const options = { isAfterPause: isAfterPause && points.length === 0 };
    const point = createRoutePoint(points.at(-1) ?? lastPoint, fix, options);
    if (point) points.push(point);
  }
  return points;
}
