import { clamp } from 'es-toolkit';

import {
  addScaled,
  getDirection,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vector,
} from './vector';

/** The points within `radius` of the segment from `start` to `end`. */
export interface Capsule {
  start: Vector;
  end: Vector;
  radius: number;
}

/** Returns the point nearest to `point` that is at least `clearance` outside the capsule. */
export function moveOutsideCapsule(
  point: Vector,
  { start, end, radius }: Capsule,
  clearance: number,
): Vector {
  const axis = subtractVectors(end, start);
  const fraction = getDotProduct(subtractVectors(point, start), axis) / getDotProduct(axis, axis);
  const axisPoint = addScaled(start, axis, clamp(fraction, 0, 1));
  const minDistance = radius + clearance;
  if (getDistance(axisPoint, point) >= minDistance) return point;
  return addScaled(axisPoint, getDirection(axisPoint, point), minDistance);
}
