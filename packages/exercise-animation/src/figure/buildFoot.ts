import {
  BARE_FOOT,
  type FootModel,
  type FootSection,
  SHOE_LACES,
  SHOE_SOLE,
  SHOE_TREAD,
  SHOE_UPPER,
} from '../anatomy/feet';
import { createHull, type Ellipse, HULL_DETAIL } from '../contour/hull';
import { darkenColor, scaleAlpha } from '../drawing/color';
import { createSolidPaint, createVolumePaint } from '../drawing/paints';
import type { Palette } from '../drawing/palette';
import { createPolyline, type Path } from '../drawing/path';
import type { Shape } from '../drawing/Shape';
import { createCapsuleVolume } from '../drawing/volume';
import { projectTransform } from '../math/camera';
import { smoothstep } from '../math/scalar';
import { setOrigin, type Transform, transformPoint } from '../math/transform';
import type { Vector } from '../math/vector';
import type { Leg } from '../rig/Skeleton';
import type { FigureContext } from './FigureContext';

/** Both bones are in view space and start at the ball of the foot. */
interface FootBones {
  foot: Transform;
  toes: Transform;
  scale: number;
}

const SHOE_LIGHTING = { start: { x: -13, y: 0, z: 0 }, radius: 7 };
const SKIN_LIGHTING = { start: { x: -14, y: 7, z: 0 }, radius: 12 };
const LIGHTING_END: Vector = { x: 3, y: -2, z: 0 };
const LACE_WIDTH = 0.6;

function createFootPath(bones: FootBones, { rear, front }: FootModel): Path {
  function projectSection(section: FootSection): Ellipse {
    const { origin, forward, up, lateral } = bones[section.bone];
    const halfLength = section.halfLength * bones.scale;
    const halfWidth = section.halfWidth * bones.scale;
    return {
      x: origin.x + forward.x * section.x + up.x * section.y,
      y: origin.y + forward.y * section.x + up.y * section.y,
      uX: forward.x * halfLength,
      uY: forward.y * halfLength,
      vX: lateral.x * halfWidth,
      vY: lateral.y * halfWidth,
    };
  }
  const rearHull = createHull(rear.map(projectSection), bones.foot.forward);
  return rearHull.concat(
    createHull(front.map(projectSection), bones.toes.forward, HULL_DETAIL.low),
  );
}

function buildShoe(bones: FootBones, palette: Palette, darkness: number): Shape[] {
  const { foot, toes } = bones;
  const soleColor = darkenColor(palette.sole, darkness);
  const volume = createCapsuleVolume(
    transformPoint(foot, SHOE_LIGHTING.start),
    transformPoint(toes, LIGHTING_END),
    SHOE_LIGHTING.radius,
  );
  const shapes: Shape[] = [
    { path: createFootPath(bones, SHOE_SOLE), paint: createSolidPaint(soleColor) },
    {
      path: createFootPath(bones, SHOE_UPPER),
      paint: createVolumePaint(darkenColor(palette.top, darkness), volume),
    },
  ];

  // The laces and the tread fade in as they turn toward the camera.
  const laceOpacity = smoothstep(-0.15, 0.05, foot.up.z + foot.forward.z / 2);
  if (laceOpacity > 0) {
    const path = SHOE_LACES.flatMap((lace) =>
      createPolyline(lace.map((point) => transformPoint(foot, point))),
    );
    shapes.push({
      path,
      paint: createSolidPaint(scaleAlpha(soleColor, laceOpacity)),
      strokeWidth: LACE_WIDTH,
    });
  }
  const treadOpacity = smoothstep(-0.2, -0.5, foot.up.z);
  if (treadOpacity > 0) {
    shapes.push({
      path: createFootPath(bones, SHOE_TREAD),
      paint: createSolidPaint(scaleAlpha(palette.bottoms, treadOpacity)),
    });
  }
  return shapes;
}

export function buildFoot(
  { body, camera, palette, isBarefoot }: FigureContext,
  leg: Leg,
  darkness: number,
): Shape[] {
  const toes = projectTransform(camera, leg.toes);
  const foot = setOrigin(projectTransform(camera, leg.end), toes.origin);
  const bones = { foot, toes, scale: body.extremityScale };
  if (!isBarefoot) return buildShoe(bones, palette, darkness);

  const volume = createCapsuleVolume(
    transformPoint(foot, SKIN_LIGHTING.start),
    transformPoint(toes, LIGHTING_END),
    SKIN_LIGHTING.radius,
  );
  const paint = createVolumePaint(darkenColor(palette.skin, darkness), volume);
  return [{ path: createFootPath(bones, BARE_FOOT), paint }];
}
