import type { Sphere } from '../anatomy/Body';
import { FACE_LINES } from '../anatomy/faceLines';
import { createStraightHem } from '../anatomy/hems';
import { createBand } from '../contour/band';
import { createHull, createSphereHull, HULL_DETAIL } from '../contour/hull';
import { createLoft } from '../contour/loft';
import { BOTH_SIDES, createTaperedLine } from '../contour/patches';
import { darkenColor, scaleAlpha } from '../drawing/color';
import { createSolidPaint, createVolumePaint } from '../drawing/paints';
import type { Path } from '../drawing/path';
import type { Shape } from '../drawing/Shape';
import { createCapsuleVolume, type Volume } from '../drawing/volume';
import { projectTransform } from '../math/camera';
import { type Transform, transformPoint, translateTransform } from '../math/transform';
import type { FigureContext } from './FigureContext';

/** Positioned from the front of the face. */
const NOSE: Sphere[] = [
  { x: -0.6, y: 12.4, z: 0, radius: 0.7 },
  { x: -0.4, y: 7.4, z: 0, radius: 1.1 },
  { x: 1.6, y: 8, z: 0, radius: 0.85 },
];
/** Positioned from the side of the head. */
const EAR: Sphere[] = [
  { x: -0.2, y: 11.4, z: 0, radius: 1.5 },
  { x: 0.6, y: 8.8, z: 0, radius: 0.95 },
];
/** An ear protrudes, so it stays visible slightly beyond the horizon. */
const MIN_EAR_DEPTH = -0.15;
const CROWN_HEM = createStraightHem(36);
const FACE_LIGHTING = { start: { x: 3, y: 3, z: 0 }, end: { x: 1.5, y: 15, z: 0 } };
const HAIR_LIGHTING = { start: { x: -1, y: 15, z: 0 }, end: { x: 3, y: 17, z: 0 } };
const LIGHTING_RADIUS = 9.5;
const OUTLINE_WIDTH = 0.6;

function createHeadVolume(head: Transform, { start, end }: typeof FACE_LIGHTING): Volume {
  return createCapsuleVolume(
    transformPoint(head, start),
    transformPoint(head, end),
    LIGHTING_RADIUS,
  );
}

export function buildHead({ body, camera, palette, skeleton }: FigureContext): Shape[] {
  const head = projectTransform(camera, skeleton.head);
  const loft = createLoft(body.profiles.head, head);
  const nose = createSphereHull(
    translateTransform(head, { x: body.noseOffset, y: 0, z: 0 }),
    NOSE,
    HULL_DETAIL.low,
  );
  const face = createHull(loft, head.up, HULL_DETAIL.high).concat(nose);
  const hair = createSphereHull(head, body.hair.spheres, HULL_DETAIL.medium);
  const hairPaint = createVolumePaint(palette.hair, createHeadVolume(head, HAIR_LIGHTING));
  const scalp = createBand(loft, { startHem: body.hair.hairline, endHem: CROWN_HEM });

  const ears: Path = [];
  const features: Path = [];
  for (const side of BOTH_SIDES) {
    if (head.lateral.z * side > MIN_EAR_DEPTH) {
      const ear = translateTransform(head, { x: 0, y: 0, z: body.earOffset * side });
      ears.push(...createSphereHull(ear, EAR, HULL_DETAIL.low));
    }
    for (const line of FACE_LINES)
      features.push(...createTaperedLine(loft, line, side, line.width));
  }

  return [
    { path: hair, paint: hairPaint },
    { path: face, paint: createSolidPaint(palette.definition), strokeWidth: OUTLINE_WIDTH },
    { path: face, paint: createVolumePaint(palette.skin, createHeadVolume(head, FACE_LIGHTING)) },
    { path: features, paint: createSolidPaint(scaleAlpha(palette.hair, 0.85)) },
    { path: scalp, clip: hair, paint: hairPaint },
    { path: ears, paint: createSolidPaint(darkenColor(palette.skin, 0.12)) },
  ];
}
