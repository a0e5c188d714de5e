import { clamp } from 'es-toolkit';

import type { SurfaceArc, SurfaceCurve, SurfacePoint } from '../anatomy/Body';
import { CLOSE, createClosedSpline, MOVE, type Path, QUAD } from '../drawing/path';
import { smoothstep, wrapDegrees } from '../math/scalar';
import type { Point } from '../math/vector';
import type { Loft } from './loft';
import { HORIZON_DEG, projectSlicePoint, projectSurfacePoint, sliceLoft } from './surface';

/** The signs of the surface angles of a feature and of its mirror image. */
export const BOTH_SIDES = [1, -1];

// Lines are not clipped, so they stay inside the silhouette.
const LINE_INSET = 0.96;
const LINE_FADE_START_DEG = 58;
const LINE_FADE_END_DEG = 87;

/** Returns the visible part of the closed `curve`. It must be clipped to the silhouette. */
export function createPatch(loft: Loft, curve: SurfaceCurve, angleSign: number): Path {
  let previousDeg: number | undefined;
  let sumDeg = 0;
  const knots = curve.map(({ distance, angleDeg }) => {
    const slice = sliceLoft(loft, distance);
    // Unwrapping against the previous knot keeps a patch whole where it crosses 180 degrees.
    const referenceDeg = previousDeg ?? 0;
    const viewAngleDeg =
      referenceDeg + wrapDegrees(angleDeg * angleSign - slice.facingDeg - referenceDeg);
    previousDeg = viewAngleDeg;
    sumDeg += viewAngleDeg;
    return { slice, viewAngleDeg };
  });
  const meanDeg = sumDeg / curve.length;
  const shiftDeg = wrapDegrees(meanDeg) - meanDeg;
  if (!knots.some(({ viewAngleDeg }) => Math.abs(viewAngleDeg + shiftDeg) < HORIZON_DEG)) return [];
  return createClosedSpline(
    knots.map(({ slice, viewAngleDeg }) => projectSurfacePoint(slice, viewAngleDeg + shiftDeg)),
  );
}

function projectLinePoint(loft: Loft, point: SurfacePoint, angleSign: number): Point {
  const slice = sliceLoft(loft, point.distance);
  const viewAngleDeg = wrapDegrees(point.angleDeg * angleSign - slice.facingDeg);
  return projectSlicePoint(slice, clamp(viewAngleDeg, -HORIZON_DEG, HORIZON_DEG), LINE_INSET);
}

/** Returns a crescent whose `width` falls to 0 as `arc` turns away from the camera. */
export function createTaperedLine(
  loft: Loft,
  arc: SurfaceArc,
  angleSign: number,
  width: number,
): Path {
  const slice = sliceLoft(loft, arc.control.distance);
  const viewAngleDeg = wrapDegrees(arc.control.angleDeg * angleSign - slice.facingDeg);
  const visibility = smoothstep(LINE_FADE_END_DEG, LINE_FADE_START_DEG, Math.abs(viewAngleDeg));
  if (visibility === 0) return [];

  const start = projectLinePoint(loft, arc.start, angleSign);
  const control = projectSlicePoint(slice, viewAngleDeg, LINE_INSET);
  const end = projectLinePoint(loft, arc.end, angleSign);
  const scale = (width * visibility) / (Math.hypot(end.x - start.x, end.y - start.y) || 1);
  const normalX = (end.y - start.y) * scale;
  const normalY = (start.x - end.x) * scale;
  return [
    [MOVE, start.x, start.y],
    [QUAD, control.x + normalX, control.y + normalY, end.x, end.y],
    [QUAD, control.x - normalX, control.y - normalY, start.x, start.y],
    [CLOSE],
  ];
}
