import type { Sphere } from '../anatomy/Body';
import { CLOSE, MOVE, type Path, QUAD } from '../drawing/path';
import { type Transform, transformPoint } from '../math/transform';
import { getLength, type Point } from '../math/vector';

/** The points `(x, y) + u cos(angle) + v sin(angle)`. */
export interface Ellipse extends Point {
  uX: number;
  uY: number;
  vX: number;
  vY: number;
}

/** The number of support lines that approximate a hull. */
export const HULL_DETAIL = { low: 8, medium: 12, high: 16 };

// Keeps the support point of an ellipse that is seen edge-on finite.
const MIN_EXTENT = 1e-9;

/** Returns the point of `ellipses` that is farthest in the unit direction (normalX, normalY). */
function findSupportPoint(ellipses: Ellipse[], normalX: number, normalY: number): Point {
  let maxDistance = -Infinity;
  let supportX = 0;
  let supportY = 0;
  for (const { x, y, uX, uY, vX, vY } of ellipses) {
    const u = uX * normalX + uY * normalY;
    const v = vX * normalX + vY * normalY;
    const extent = Math.sqrt(u * u + v * v) + MIN_EXTENT;
    const distance = x * normalX + y * normalY + extent;
    if (distance <= maxDistance) continue;
    maxDistance = distance;
    supportX = x + (uX * u + vX * v) / extent;
    supportY = y + (uY * u + vY * v) / extent;
  }
  return { x: supportX, y: supportY };
}

/** Returns the convex hull of `ellipses`. The first support line is normal to `axis`. */
export function createHull(ellipses: Ellipse[], axis: Point, lineCount = HULL_DETAIL.medium): Path {
  const stepSine = Math.sin((2 * Math.PI) / lineCount);
  const stepCosine = Math.cos((2 * Math.PI) / lineCount);
  const startAngle = Math.atan2(axis.y, axis.x);
  let normalX = Math.cos(startAngle);
  let normalY = Math.sin(startAngle);
  const start = findSupportPoint(ellipses, normalX, normalY);
  let distance = start.x * normalX + start.y * normalY;

  const path = [[MOVE, start.x, start.y]];
  for (let index = 1; index <= lineCount; index++) {
    const nextX = normalX * stepCosine - normalY * stepSine;
    const nextY = normalX * stepSine + normalY * stepCosine;
    const { x, y } = index === lineCount ? start : findSupportPoint(ellipses, nextX, nextY);
    const nextDistance = x * nextX + y * nextY;
    // The control point is the intersection of two consecutive support lines.
    const controlX = (distance * nextY - nextDistance * normalY) / stepSine;
    const controlY = (nextDistance * normalX - distance * nextX) / stepSine;
    path.push([QUAD, controlX, controlY, x, y]);
    normalX = nextX;
    normalY = nextY;
    distance = nextDistance;
  }
  path.push([CLOSE]);
  return path;
}

/** `spheres` are local to `transform`, which is in view space and may be uniformly scaled. */
export function createSphereHull(transform: Transform, spheres: Sphere[], lineCount: number): Path {
  const scale = getLength(transform.up);
  const circles = spheres.map((sphere) => {
    const { x, y } = transformPoint(transform, sphere);
    return { x, y, uX: sphere.radius * scale, uY: 0, vX: 0, vY: sphere.radius * scale };
  });
  return createHull(circles, transform.up, lineCount);
}
