import { HAND_MODELS } from '../anatomy/hands';
import { createSphereHull, HULL_DETAIL } from '../contour/hull';
import { darkenColor } from '../drawing/color';
import { createSolidPaint, createVolumePaint } from '../drawing/paints';
import { createPolyline, type Path } from '../drawing/path';
import type { Shape } from '../drawing/Shape';
import {
  createCapsuleVolume,
  createFade,
  createVolume,
  type Fade,
  NO_FADE,
} from '../drawing/volume';
import { projectTransform } from '../math/camera';
import { scaleTransform, type Transform, transformPoint } from '../math/transform';
import { addScaled, getDotProduct, getMidpoint, type Vector } from '../math/vector';
import type { Arm } from '../rig/Skeleton';
import type { FigureContext } from './FigureContext';

const FINGER_WIDTH = 1.65;
const THUMB_WIDTH = 2.1;
const CREASE_WIDTH = 0.45;
const LIGHTING_RADIUS = 5;

/** The palm fades into the forearm, unless the wrist is bent or the hand points at the camera. */
function createWristFade(arm: Arm, { origin, up }: Transform): Fade {
  const screenLength = Math.hypot(up.x, up.y);
  if (screenLength < 0.5 || getDotProduct(arm.end.up, arm.lower.up) < 0.7) return NO_FADE;
  const wrist = {
    x: origin.x,
    y: origin.y,
    axisX: up.x / screenLength,
    axisY: up.y / screenLength,
  };
  return createFade(wrist, -2.2, 0.8);
}

/** A crease starts halfway along a digit's first bone, so that the digit merges with the palm. */
function createCreasePath([base, ...joints]: Vector[]): Path {
  const [firstJoint] = joints;
  return base && firstJoint ? createPolyline([getMidpoint(base, firstJoint), ...joints]) : [];
}

export function buildHand(
  { body, camera, palette }: FigureContext,
  arm: Arm,
  darkness: number,
): Shape[] {
  const model = HAND_MODELS[arm.handShape];
  const scale = body.extremityScale;
  const hand = scaleTransform(projectTransform(camera, arm.end), scale);
  const skin = darkenColor(palette.skin, darkness);
  const volume = createCapsuleVolume(
    addScaled(hand.origin, hand.up, -4),
    addScaled(hand.origin, hand.up, model.length),
    LIGHTING_RADIUS * scale,
  );
  const skinPaint = createVolumePaint(skin, volume);
  const creasePaint = createSolidPaint(darkenColor(palette.skinCrease, darkness));
  const projectDigit = (digit: Vector[]): Vector[] =>
    digit.map((joint) => transformPoint(hand, joint));

  const fingerPath: Path = [];
  for (const finger of model.fingers) fingerPath.push(...createPolyline(projectDigit(finger)));
  const fingerCreases = {
    path: fingerPath,
    paint: creasePaint,
    strokeWidth: (FINGER_WIDTH + CREASE_WIDTH) * scale,
  };
  const fingers = { path: fingerPath, paint: skinPaint, strokeWidth: FINGER_WIDTH * scale };
  const palm = {
    path: createSphereHull(hand, model.palm, HULL_DETAIL.low),
    paint: createVolumePaint(skin, createVolume(volume.nodes, createWristFade(arm, hand))),
  };
  const thumbJoints = projectDigit(model.thumb);
  const thumb = [
    {
      path: createCreasePath(thumbJoints),
      paint: creasePaint,
      strokeWidth: (THUMB_WIDTH + CREASE_WIDTH) * scale,
    },
    { path: createPolyline(thumbJoints), paint: skinPaint, strokeWidth: THUMB_WIDTH * scale },
  ];

  const areFingersOverPalm = arm.handShape === 'closed' && hand.lateral.z < hand.up.z;
  const shapes = areFingersOverPalm
    ? [palm, fingerCreases, fingers]
    : [fingerCreases, fingers, palm];
  const isThumbInFront = hand.forward.z > hand.lateral.z;
  return isThumbInFront ? [...shapes, ...thumb] : [...thumb, ...shapes];
}
