import { createHull, HULL_DETAIL } from '../contour/hull';
import { darkenColor } from '../drawing/color';
import { createVolumePaint } from '../drawing/paints';
import type { Shape } from '../drawing/Shape';
import { createCapsuleVolume } from '../drawing/volume';
import { projectVector } from '../math/camera';
import { smoothstep } from '../math/scalar';
import { transformPoint } from '../math/transform';
import { addScaled, getDotProduct } from '../math/vector';
import type { Arm } from '../rig/Skeleton';
import type { FigureContext } from './FigureContext';

/** The fold starts this far below the shoulders and ends this far along the upper arm. */
const RIB_ATTACHMENT_DROP = 15;
const ARM_ATTACHMENT_DISTANCE = 7;
const RADIUS_PER_SHOULDER_OFFSET = 0.24;
const FOLD_DARKNESS = 0.08;

/** Returns the fold of the chest and back muscles that joins a raised arm to the rib cage. */
export function buildArmpit(
  { body, camera, palette, skeleton }: FigureContext,
  arm: Arm,
  darkness: number,
): Shape[] {
  const elevation = smoothstep(-0.85, -0.2, getDotProduct(arm.upper.up, skeleton.chest.up));
  if (elevation === 0) return [];

  const radius = body.shoulderOffset * RADIUS_PER_SHOULDER_OFFSET;
  const ribOffset = {
    x: -1,
    y: -RIB_ATTACHMENT_DROP,
    z: (body.shoulderOffset - 2.6 - radius) * arm.side,
  };
  const start = projectVector(camera, transformPoint(skeleton.chest, ribOffset));
  const end = projectVector(
    camera,
    addScaled(arm.upper.origin, arm.upper.up, ARM_ATTACHMENT_DISTANCE * elevation),
  );
  const circles = [start, end].map(({ x, y }) => ({ x, y, uX: radius, uY: 0, vX: 0, vY: radius }));
  const axis = { x: end.x - start.x, y: end.y - start.y };
  const color = darkenColor(palette.skin, darkness + FOLD_DARKNESS);
  return [
    {
      path: createHull(circles, axis, HULL_DETAIL.low),
      paint: createVolumePaint(color, createCapsuleVolume(start, end, radius * 1.2)),
    },
  ];
}
