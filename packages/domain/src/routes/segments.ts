import { invariant, range } from 'es-toolkit';

import type { RoutePoint } from '../workouts';
import { computePace } from './pace';

// The pace of a shorter remainder is mostly GPS noise.
const MIN_LAST_SPLIT_M = 50;

export interface Split {
  /** Shorter than the split length only in the last split. */
  distanceM: number;
  durationSec: number;
  paceSecPerKm: number;
}

export function getRouteDistance(route: RoutePoint[]): number {
  return route.at(-1)?.distanceM ?? 0;
}

/** Binary search for the first point at or beyond `distanceM`; returns the last index if none is. */
function findIndexAtDistance(route: RoutePoint[], distanceM: number): number {
  let lowIndex = 0;
  let highIndex = route.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((route[middleIndex]?.distanceM ?? 0) < distanceM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function interpolateBeforeIndex(
  route: RoutePoint[],
  endIndex: number,
  distanceM: number,
): RoutePoint {
  const end = route[endIndex];
  invariant(end, 'route must have at least one point');
  const start = route[endIndex - 1];
  if (!start || end.distanceM <= distanceM) return end;

  const fraction = (distanceM - start.distanceM) / (end.distanceM - start.distanceM);
  return {
    distanceM,
    offsetSec: start.offsetSec + fraction * (end.offsetSec - start.offsetSec),
    latitude: start.latitude + fraction * (end.latitude - start.latitude),
    longitude: start.longitude + fraction * (end.longitude - start.longitude),
  };
}

/** Returns where and when `route` first reached `distanceM`. */
export function interpolateRoutePoint(route: RoutePoint[], distanceM: number): RoutePoint {
  return interpolateBeforeIndex(route, findIndexAtDistance(route, distanceM), distanceM);
}

function computeSegmentDuration(route: RoutePoint[], startM: number, lengthM: number): number {
  const start = interpolateRoutePoint(route, startM);
  const end = interpolateRoutePoint(route, startM + lengthM);
  return end.offsetSec - start.offsetSec;
}

/** Divides `route` every `splitLengthM`. A route without timestamps has no splits. */
export function computeSplits(route: RoutePoint[], splitLengthM: number): Split[] {
  const routeDistanceM = getRouteDistance(route);
  const splitCount = Math.ceil(Math.max(0, routeDistanceM - MIN_LAST_SPLIT_M) / splitLengthM);
  return range(splitCount).flatMap((index) => {
    const startM = index * splitLengthM;
    const distanceM = Math.min(splitLengthM, routeDistanceM - startM);
    const durationSec = computeSegmentDuration(route, startM, distanceM);
    const paceSecPerKm = computePace(durationSec, distanceM);
    return paceSecPerKm === null ? [] : [{ distanceM, durationSec, paceSecPerKm }];
  });
}

/** Returns a function that gives the second at which `route` reached each of rising distances. */
function createOffsetCursor(route: RoutePoint[]): (distanceM: number) => number {
  let endIndex = 0;
  return (distanceM) => {
    while (endIndex < route.length - 1 && (route[endIndex]?.distanceM ?? 0) < distanceM) endIndex++;
    return interpolateBeforeIndex(route, endIndex, distanceM).offsetSec;
  };
}

/** Returns the fewest seconds in which `route` covers `lengthM`, or `null` if it is shorter. */
export function findBestSegmentDuration(route: RoutePoint[], lengthM: number): number | null {
  const lastStartM = getRouteDistance(route) - lengthM;
  let bestSec: number | null = null;
  // Speed is constant between two points, so the best segment starts or ends at a point.
  for (const shiftM of [0, lengthM]) {
    const getStartSec = createOffsetCursor(route);
    const getEndSec = createOffsetCursor(route);
    for (const { distanceM } of route) {
      const startM = distanceM - shiftM;
      if (startM > lastStartM) break;
      if (startM < 0) continue;
      const durationSec = getEndSec(startM + lengthM) - getStartSec(startM);
      if (bestSec === null || durationSec < bestSec) bestSec = durationSec;
    }
  }
  return bestSec;
}
