import { type Color, scaleAlpha } from '../drawing/color';
import { type Layer, LAYER_ORDERS } from '../drawing/layers';
import { createSoftEllipse } from '../drawing/paints';
import type { Shape } from '../drawing/Shape';
import type { FigureContext } from '../figure/FigureContext';
import { projectVector } from '../math/camera';
import { smoothstep } from '../math/scalar';
import { getMidpoint, type Vector } from '../math/vector';

const FLOOR_RADIUS = 62;
const CONTACT_SHADOW_RADIUS = 16;
const TRUNK_SHADOW_RADIUS = 34;
/** A joint casts no shadow from above this height. */
const MAX_SHADOW_HEIGHT = 36;
/** Keeps a shadow visible from a level camera. */
const MIN_ASPECT_RATIO = 0.12;

function buildFloorEllipse(
  { camera }: FigureContext,
  { x, z }: Vector,
  radius: number,
  color: Color,
): Shape {
  return createSoftEllipse({
    center: projectVector(camera, { x, y: 0, z }),
    radiusX: radius,
    radiusY: radius * (MIN_ASPECT_RATIO + camera.view.y * 0.7),
    color,
  });
}

export function buildFloorShadows(context: FigureContext): Layer[] {
  const { palette, skeleton, startSkeleton } = context;
  const { pelvis, chest, rightArm, leftArm, rightLeg, leftLeg } = skeleton;

  function buildShadows(joints: Vector[], radius: number): Shape[] {
    return joints
      .filter(({ y }) => y < MAX_SHADOW_HEIGHT)
      .map((joint) => {
        const color = scaleAlpha(palette.shadow, smoothstep(MAX_SHADOW_HEIGHT, 0, joint.y));
        return buildFloorEllipse(context, joint, radius, color);
      });
  }

  const feet = [rightLeg, leftLeg].map((leg) => getMidpoint(leg.end.origin, leg.toes.origin));
  const contactJoints = [
    pelvis.origin,
    ...feet,
    rightLeg.lower.origin,
    leftLeg.lower.origin,
    rightArm.grip,
    leftArm.grip,
  ];
  const startFeet = getMidpoint(
    startSkeleton.rightLeg.toes.origin,
    startSkeleton.leftLeg.toes.origin,
  );
  const floorCenter = getMidpoint(startFeet, startSkeleton.chest.origin);
  return [
    {
      order: LAYER_ORDERS.floor,
      shapes: [buildFloorEllipse(context, floorCenter, FLOOR_RADIUS, palette.floor)],
    },
    {
      order: LAYER_ORDERS.shadow,
      shapes: buildShadows([pelvis.origin, chest.origin], TRUNK_SHADOW_RADIUS),
    },
    { order: LAYER_ORDERS.shadow, shapes: buildShadows(contactJoints, CONTACT_SHADOW_RADIUS) },
  ];
}
