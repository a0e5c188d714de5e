import { clamp } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from './scalar';

/** Every length in this package is in centimetres. */
export interface Point {
  x: number;
  y: number;
}

/** In world space x is forward, y is up and z is the right of a figure that has not turned. */
export interface Vector extends Point {
  z: number;
}

export const ORIGIN: Vector = { x: 0, y: 0, z: 0 };
export const X_AXIS: Vector = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector = { x: 0, y: 0, z: 1 };

export function addScaled(base: Vector, direction: Vector, factor: number): Vector {
  return {
    x: base.x + direction.x * factor,
    y: base.y + direction.y * factor,
    z: base.z + direction.z * factor,
  };
}

export function offsetPoint(point: Vector, { x = 0, y = 0, z = 0 }: Partial<Vector>): Vector {
  return { x: point.x + x, y: point.y + y, z: point.z + z };
}

export function subtractVectors(left: Vector, right: Vector): Vector {
  return { x: left.x - right.x, y: left.y - right.y, z: left.z - right.z };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function mixVectors(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

export function getMidpoint(start: Vector, end: Vector): Vector {
  return mixVectors(start, end, 0.5);
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

export function getCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

export function getLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(start: Vector, end: Vector): number {
  return getLength(subtractVectors(end, start));
}

/** The zero vector is returned unchanged. */
export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (getLength(vector) || 1));
}

export function getDirection(start: Vector, end: Vector): Vector {
  return normalizeVector(subtractVectors(end, start));
}

/** Returns the unit vector nearest to `vector` that is perpendicular to `unitAxis`. */
export function orthogonalizeVector(vector: Vector, unitAxis: Vector): Vector {
  return normalizeVector(addScaled(vector, unitAxis, -getDotProduct(vector, unitAxis)));
}

export function getAngleDeg(firstUnit: Vector, secondUnit: Vector): number {
  return Math.acos(clamp(getDotProduct(firstUnit, secondUnit), -1, 1)) / RADIANS_PER_DEGREE;
}

/** Rotates the unit vector `from` toward the perpendicular unit vector `toward`. */
export function rotateVector(from: Vector, toward: Vector, angleDeg: number): Vector {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return {
    x: from.x * cosine + toward.x * sine,
    y: from.y * cosine + toward.y * sine,
    z: from.z * cosine + toward.z * sine,
  };
}
