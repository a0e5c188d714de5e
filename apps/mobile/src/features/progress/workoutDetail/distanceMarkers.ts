import { getRouteDistance, interpolateRoutePoint } from '@workout-meal-log/domain/routes';
import { toDisplayValue, toStoredValue, type Unit } from '@workout-meal-log/domain/units';
import type { RoutePoint } from '@workout-meal-log/domain/workouts';
import { pick, range } from 'es-toolkit';

import type { MapMarker } from '../../../services/MapServices';

const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50, 100];
const MAX_MARKER_COUNT = 8;
// On a loop, a marker this close to the end would cover the start marker.
const MAX_MARKED_FRACTION = 0.97;

/** Marks round distances in `unit` along `route`, further apart on a longer route. */
export function listDistanceMarkers(route: RoutePoint[], unit: Unit): MapMarker[] {
  const markedDistance = toDisplayValue(getRouteDistance(route), unit) * MAX_MARKED_FRACTION;
  const interval = MARKER_INTERVALS.find((step) => markedDistance / step <= MAX_MARKER_COUNT);
  if (interval === undefined) return [];

  return range(interval, markedDistance, interval).map((distance) => {
    const point = interpolateRoutePoint(route, toStoredValue(distance, unit));
    return { coordinate: pick(point, ['latitude', 'longitude']), label: String(distance) };
  });
}
