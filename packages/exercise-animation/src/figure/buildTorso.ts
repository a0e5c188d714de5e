import { createBand } from '../contour/band';
import { createHull, HULL_DETAIL } from '../contour/hull';
import { createSilhouette, getRing, type Loft } from '../contour/loft';
import { BOTH_SIDES, createPatch } from '../contour/patches';
import { createSoftEllipse, createVolumePaint } from '../drawing/paints';
import type { Path } from '../drawing/path';
import type { Shape } from '../drawing/Shape';
import { createFade, createVolume } from '../drawing/volume';
import { projectVector } from '../math/camera';
import { transformPoint } from '../math/transform';
import type { Vector } from '../math/vector';
import { buildMuscles } from './buildMuscles';
import { createTorsoLoft } from './createTorsoLoft';
import type { FigureContext } from './FigureContext';

// Indices into the torso's rings.
const PELVIS_RINGS = [0, 1, 2, 3];
const RIB_CAGE_RINGS = [9, 10, 11];
const LIGHTING_RINGS = [2, 5, 7, 8, 10, 14];
const HIP_RING = 2;

/** Matches the silhouette's B-spline, which passes inside its control points. */
const HULL_INSET = 0.94;
const OUTLINE_WIDTH = 0.45;
const OUTLINE_FADE_LENGTH = 10;
const CHIN_SHADOW_CENTER: Vector = { x: 3, y: 2, z: 0 };
const CHIN_SHADOW_RADIUS = 10;

/** A hull keeps the bulk of the pelvis or rib cage when the spine points at the camera. */
function createRingHull(loft: Loft, indices: number[], axis: Vector): Path {
  const ellipses = indices.map((index) => {
    const { x, y, uX, uY, vX, vY } = getRing(loft, index);
    return {
      x,
      y,
      uX: uX * HULL_INSET,
      uY: uY * HULL_INSET,
      vX: vX * HULL_INSET,
      vY: vY * HULL_INSET,
    };
  });
  return createHull(ellipses, axis, HULL_DETAIL.medium);
}

export function buildTorso(context: FigureContext): Shape[] {
  const { camera, palette, skeleton } = context;
  const { outfit } = context.body;
  const loft = createTorsoLoft(context);
  const contour = createSilhouette(loft);
  const silhouette = contour.concat(
    createRingHull(loft, PELVIS_RINGS, projectVector(camera, skeleton.pelvis.up)),
    createRingHull(loft, RIB_CAGE_RINGS, projectVector(camera, skeleton.chest.up)),
  );
  const volume = createVolume(LIGHTING_RINGS.map((index) => getRing(loft, index)));
  const outlineFade = createFade(getRing(loft, HIP_RING), 0, OUTLINE_FADE_LENGTH);
  const skinPath = outfit.skinBands.torso ? createBand(loft, outfit.skinBands.torso) : [];
  const topPath = createBand(loft, outfit.top);
  for (const strap of outfit.straps) {
    for (const angleSign of BOTH_SIDES) topPath.push(...createPatch(loft, strap, angleSign));
  }
  const chinShadow = createSoftEllipse({
    center: projectVector(camera, transformPoint(skeleton.head, CHIN_SHADOW_CENTER)),
    radiusX: CHIN_SHADOW_RADIUS,
    radiusY: CHIN_SHADOW_RADIUS,
    color: palette.outline,
  });

  return [
    {
      path: contour,
      strokeWidth: OUTLINE_WIDTH,
      paint: createVolumePaint(palette.outline, createVolume(volume.nodes, outlineFade)),
    },
    { path: silhouette, paint: createVolumePaint(palette.bottoms, volume) },
    { path: skinPath, clip: silhouette, paint: createVolumePaint(palette.skin, volume) },
    { ...chinShadow, clip: silhouette },
    { path: topPath, clip: silhouette, paint: createVolumePaint(palette.top, volume) },
    ...buildMuscles(context, { segment: 'torso', loft, silhouette, volume, darkness: 0 }),
  ];
}
