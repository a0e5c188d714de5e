import { RADIANS_PER_DEGREE, wrapDegrees } from '../math/scalar';
import type { Point } from '../math/vector';
import { getRing, type Loft, type Ring } from './loft';

/** The surface is visible within this angle of the direction that faces the camera. */
export const HORIZON_DEG = 90;
const MAX_HIDDEN_OUTSET = 0.5;

/** The cross-section of a loft at any distance. */
export interface Slice {
  start: Ring;
  end: Ring;
  fraction: number;
  /** The distance beyond the first or last ring. */
  overshoot: number;
  facingDeg: number;
}

export function sliceLoft(loft: Loft, distance: number): Slice {
  let startIndex = 0;
  let endIndex = loft.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if ((loft[middleIndex]?.distance ?? distance) < distance) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const start = getRing(loft, startIndex);
  const end = getRing(loft, endIndex);
  if (distance <= start.distance) {
    return {
      start,
      end,
      fraction: 0,
      overshoot: distance - start.distance,
      facingDeg: start.facingDeg,
    };
  }
  if (distance >= end.distance) {
    return {
      start,
      end,
      fraction: 1,
      overshoot: distance - end.distance,
      facingDeg: end.facingDeg,
    };
  }
  const fraction = (distance - start.distance) / (end.distance - start.distance);
  const facingDeg = start.facingDeg + wrapDegrees(end.facingDeg - start.facingDeg) * fraction;
  return { start, end, fraction, overshoot: 0, facingDeg };
}

/** Returns the point at `viewAngleDeg` from the facing direction, `scale` radii from the axis. */
export function projectSlicePoint(slice: Slice, viewAngleDeg: number, scale: number): Point {
  const { start, end, fraction, overshoot } = slice;
  const angle = (slice.facingDeg + viewAngleDeg) * RADIANS_PER_DEGREE;
  const u = Math.cos(angle) * scale;
  const v = Math.sin(angle) * scale;
  const startX = start.x + start.uX * u + start.vX * v;
  const startY = start.y + start.uY * u + start.vY * v;
  const endX = end.x + end.uX * u + end.vX * v;
  const endY = end.y + end.uY * u + end.vY * v;
  return {
    x: startX + (endX - startX) * fraction + start.axisX * overshoot,
    y: startY + (endY - startY) * fraction + start.axisY * overshoot,
  };
}

/** A point beyond the horizon moves outside the silhouette, where the clip removes it. */
export function projectSurfacePoint(slice: Slice, viewAngleDeg: number): Point {
  if (viewAngleDeg >= -HORIZON_DEG && viewAngleDeg <= HORIZON_DEG) {
    return projectSlicePoint(slice, viewAngleDeg, 1);
  }
  const horizonDeg = viewAngleDeg > 0 ? HORIZON_DEG : -HORIZON_DEG;
  const scale = Math.min(viewAngleDeg / horizonDeg, 1 + MAX_HIDDEN_OUTSET);
  return projectSlicePoint(slice, horizonDeg, scale);
}
