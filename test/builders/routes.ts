import type { RoutePoint } from '@workout-meal-log/domain/workouts';
import { range, sum } from 'es-toolkit';

const DEGREES_PER_KM = 0.009;

/** A route due north with one point per kilometre, each covered in the given seconds. */
export function buildRoute(kilometreDurationsSec: number[]): RoutePoint[] {
  return range(kilometreDurationsSec.length + 1).map((index) => ({
    offsetSec: sum(kilometreDurationsSec.slice(0, index)),
    latitude: 52 + index * DEGREES_PER_KM,
    longitude: 13,
    distanceM: index * 1000,
  }));
}
