import { toDisplayValue, UNITS } from '../units';
import type { RoutePoint } from '../workouts';

const PACE_WINDOW_SEC = 30;
const MIN_PACE_DISTANCE_M = 20;
const STANDSTILL_TIMEOUT_SEC = 15;

/** Returns seconds per kilometre, or `null` without a distance or a duration. */
export function computePace(durationSec: number, distanceM: number | null): number | null {
  if (distanceM === null || distanceM <= 0 || durationSec <= 0) return null;
  return durationSec / toDisplayValue(distanceM, UNITS.kilometre);
}

/**
 * Returns seconds per kilometre over the last `PACE_WINDOW_SEC` of `route`, or `null` when the user
 * is not moving at `offsetSec`.
 */
export function computeCurrentPace(route: RoutePoint[], offsetSec: number): number | null {
  const lastPoint = route.at(-1);
  if (!lastPoint || offsetSec - lastPoint.offsetSec > STANDSTILL_TIMEOUT_SEC) return null;

  const windowStartSec = lastPoint.offsetSec - PACE_WINDOW_SEC;
  const firstIndex = route.findLastIndex((point) => point.offsetSec < windowStartSec) + 1;
  const firstPoint = route[firstIndex] ?? lastPoint;
  const distanceM = lastPoint.distanceM - firstPoint.distanceM;
  if (distanceM < MIN_PACE_DISTANCE_M) return null;
  return computePace(lastPoint.offsetSec - firstPoint.offsetSec, distanceM);
}
