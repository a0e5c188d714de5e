import { createCappedSilhouette, createRing, type Loft } from '../contour/loft';
import { type Layer, LAYER_ORDERS } from '../drawing/layers';
import { createVolumePaint } from '../drawing/paints';
import { createVolume } from '../drawing/volume';
import { projectVector } from '../math/camera';
import type { Capsule } from '../math/capsule';
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  type Vector,
  Z_AXIS,
} from '../math/vector';
import type { FigureContext } from './FigureContext';
import { solvePonytail } from './solvePonytail';

const SWINGS_PER_LOOP = 2;

function getGravity({ isHairSwinging, phase }: FigureContext): Vector {
  const drag = isHairSwinging ? 0.5 + 0.3 * Math.sin(2 * Math.PI * SWINGS_PER_LOOP * phase) : 0.05;
  return normalizeVector({ x: -drag, y: -1, z: 0 });
}

function createPonytailLoft(context: FigureContext, colliders: Capsule[]): Loft {
  const { camera, skeleton } = context;
  const links = solvePonytail(skeleton.head, getGravity(context), colliders);
  return links.map(({ origin, direction, radius }) => {
    const up = projectVector(camera, direction);
    const forward = normalizeVector(getCrossProduct(up, Z_AXIS));
    const bone = {
      origin: projectVector(camera, origin),
      forward,
      up,
      lateral: getCrossProduct(forward, up),
    };
    return createRing(
      { distance: 0, front: radius, back: radius, lateral: radius, medial: radius },
      bone,
    );
  });
}

export function buildPonytail(context: FigureContext, colliders: Capsule[]): Layer {
  const { camera, palette, startSkeleton } = context;
  const loft = createPonytailLoft(context, colliders);
  const facesCamera = getDotProduct(startSkeleton.head.forward, camera.view) > 0.2;
  return {
    order: facesCamera ? LAYER_ORDERS.torso - 2 : LAYER_ORDERS.head + 1,
    shapes: [
      {
        path: createCappedSilhouette(loft),
        paint: createVolumePaint(palette.hair, createVolume(loft)),
      },
    ],
  };
}
