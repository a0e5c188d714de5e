import { createCappedSilhouette, createRing, type Loft } from '../contour/loft';
import { type Layer, LAYER_ORDERS } from '../drawing/layers';
import { createVolumePaint } from '../drawing/paints';
import { createVolume } from '../drawing/volume';
import { projectVector } from '../math/camera';
import { smoothstep } from '../math/scalar';
import { transformDirection, transformPoint } from '../math/transform';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  getDotProduct,
  normalizeVector,
  type Vector,
  Z_AXIS,
} from '../math/vector';
import type { FigureContext } from './FigureContext';

const ROOT: Vector = { x: -7, y: 18.6, z: 0 };
const RADII = [1.5, 2.8, 3.7, 3.5, 2.4, 0.3];
const LINK_LENGTH = 5.2;
const MIN_HEIGHT = 3;
const SWINGS_PER_LOOP = 2;

function getGravity({ isHairSwinging, phase }: FigureContext): Vector {
  const drag = isHairSwinging ? 0.5 + 0.3 * Math.sin(2 * Math.PI * SWINGS_PER_LOOP * phase) : 0.05;
  return normalizeVector({ x: -drag, y: -1, z: 0 });
}

function createPonytailLoft(context: FigureContext): Loft {
  const { camera } = context;
  const { head } = context.skeleton;
  const gravity = getGravity(context);
  // The tail lies along the neck when the face points down, and past the crown when it points up.
  const faceDown = smoothstep(0.4, 0.95, -head.forward.y);
  const faceUp = smoothstep(0.4, 0.95, head.forward.y);
  let position = transformPoint(head, ROOT);
  let direction = normalizeVector(
    transformDirection(head, { x: 2.4 * faceUp - 1.8, y: 1 - 3.2 * faceDown, z: 0.6 * faceDown }),
  );

  return RADII.map((radius) => {
    const next = addScaled(position, direction, LINK_LENGTH);
    next.y = Math.max(next.y, MIN_HEIGHT);
    const link = getDirection(position, next);
    const up = projectVector(camera, link);
    const forward = normalizeVector(getCrossProduct(up, Z_AXIS));
    const bone = {
      origin: projectVector(camera, position),
      forward,
      up,
      lateral: getCrossProduct(forward, up),
    };
    position = next;
    direction = normalizeVector(addScaled(link, gravity, 0.9 - 0.4 * faceDown));
    return createRing(
      { distance: 0, front: radius, back: radius, lateral: radius, medial: radius },
      bone,
    );
  });
}

export function buildPonytail(context: FigureContext): Layer {
  const { camera, palette, startSkeleton } = context;
  const loft = createPonytailLoft(context);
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
