import type { Point } from '../math/vector';

/**
 * Skia path commands, each a verb followed by coordinates. Closed subpaths of the figure are
 * counter-clockwise, so concatenating two paths forms their union.
 */
export type Path = number[][];

export const MOVE = 0;
export const LINE = 1;
export const QUAD = 2;
export const CUBIC = 4;
export const CLOSE = 5;

export function createPolyline(points: Point[]): Path {
  return points.map(({ x, y }, index) => [index === 0 ? MOVE : LINE, x, y]);
}

export function createPolygon(points: Point[]): Path {
  return [...createPolyline(points), [CLOSE]];
}

function isClockwise(points: Point[], last: Point): boolean {
  let doubleArea = 0;
  let previous = last;
  for (const point of points) {
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea < 0;
}

/** Returns a closed, counter-clockwise quadratic B-spline. It may reverse `controlPoints`. */
export function createClosedSpline(controlPoints: Point[]): Path {
  const last = controlPoints[controlPoints.length - 1];
  if (!last) return [];
  if (isClockwise(controlPoints, last)) controlPoints.reverse();

  let control = controlPoints[controlPoints.length - 1] ?? last;
  const previous = controlPoints[controlPoints.length - 2] ?? last;
  const path = [[MOVE, (previous.x + control.x) / 2, (previous.y + control.y) / 2]];
  for (const next of controlPoints) {
    const { x, y } = control;
    path.push([QUAD, x, y, (x + next.x) / 2, (y + next.y) / 2]);
    control = next;
  }
  path.push([CLOSE]);
  return path;
}
