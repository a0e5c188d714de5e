import { CLOSE, CUBIC, LINE, MOVE, type Path } from '../../drawing/path';
import type { Point, Vector } from '../../math/vector';

/** The length of the Bézier handles that approximate a quarter of a unit circle. */
const ARC_HANDLE = 0.5523;

/** Returns the half ellipse from `center + across`, through `center + along`, to `center - across`. */
function createHalfEllipse(startVerb: number, { x, y }: Point, across: Point, along: Point): Path {
  const tip = { x: x + along.x, y: y + along.y };
  const start = { x: x + across.x, y: y + across.y };
  const end = { x: x - across.x, y: y - across.y };
  const alongX = along.x * ARC_HANDLE;
  const alongY = along.y * ARC_HANDLE;
  const acrossX = across.x * ARC_HANDLE;
  const acrossY = across.y * ARC_HANDLE;
  return [
    [startVerb, start.x, start.y],
    [CUBIC, start.x + alongX, start.y + alongY, tip.x + acrossX, tip.y + acrossY, tip.x, tip.y],
    [CUBIC, tip.x - acrossX, tip.y - acrossY, end.x + alongX, end.y + alongY, end.x, end.y],
  ];
}

/** Returns the unit direction of `axis` on screen, or the x axis when it points at the camera. */
export function getScreenDirection(axis: Vector): Point {
  const length = Math.hypot(axis.x, axis.y);
  return length === 0 ? { x: 1, y: 0 } : { x: axis.x / length, y: axis.y / length };
}

/** Returns a cylinder's silhouette. In view space, the unit `axis` points from `start` to `end`. */
export function createCylinderPath(start: Point, end: Point, axis: Vector, radius: number): Path {
  const { x, y } = getScreenDirection(axis);
  const minorRadius = radius * Math.abs(axis.z);
  const endCap = createHalfEllipse(
    MOVE,
    end,
    { x: y * radius, y: -x * radius },
    { x: x * minorRadius, y: y * minorRadius },
  );
  const startCap = createHalfEllipse(
    LINE,
    start,
    { x: -y * radius, y: x * radius },
    { x: -x * minorRadius, y: -y * minorRadius },
  );
  return endCap.concat(startCap, [[CLOSE]]);
}
