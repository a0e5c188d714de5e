import type { Segment } from '../anatomy/Body';
import { createBand } from '../contour/band';
import { createHull } from '../contour/hull';
import { createCappedSilhouette, getRing, type Loft, type Ring } from '../contour/loft';
import { darkenColor, scaleAlpha } from '../drawing/color';
import { createVolumePaint } from '../drawing/paints';
import type { Shape } from '../drawing/Shape';
import { createFade, createVolume, NO_FADE, type Volume } from '../drawing/volume';
import { smoothstep } from '../math/scalar';
import type { Vector } from '../math/vector';
import { buildMuscles } from './buildMuscles';
import type { FigureContext } from './FigureContext';

interface LimbSegment {
  segment: Segment;
  loft: Loft;
  /** The bone's direction in view space. */
  axis: Vector;
  lightingRings: Ring[];
  /** An end fades out where it covers the neighbouring segment, which hides the seam. */
  fadesAtStart: boolean;
  fadesAtEnd: boolean;
  darkness: number;
}

/** Distances from the joint into the segment, in ring radii. */
interface FadeRange {
  transparent: number;
  opaque: number;
}

const FILL_FADE: FadeRange = { transparent: -0.75, opaque: 0.3 };
const OUTLINE_FADE: FadeRange = { transparent: 0.1, opaque: 1.3 };
const OUTLINE_WIDTH = 0.3;

function createFadedVolume(
  { loft, lightingRings, fadesAtStart, fadesAtEnd }: LimbSegment,
  { transparent, opaque }: FadeRange,
  foreshortening: number,
): Volume {
  const first = getRing(loft, 0);
  const last = getRing(loft, -1);
  // A foreshortened segment lies over its joint, so the fades move outward.
  const endShift = 2 * foreshortening;
  const startFade = fadesAtStart
    ? createFade(
        first,
        (transparent - foreshortening) * first.radius,
        (opaque - foreshortening) * first.radius,
      )
    : NO_FADE;
  const endFade = fadesAtEnd
    ? createFade(last, (endShift - transparent) * last.radius, (endShift - opaque) * last.radius)
    : NO_FADE;
  return createVolume(lightingRings, startFade, endFade);
}

/** `underlay` is an opaque copy of the fill, to be drawn behind a faded end. */
export function buildLimbSegment(
  context: FigureContext,
  limbSegment: LimbSegment,
): { shapes: Shape[]; underlay: Shape } {
  const { palette } = context;
  const { outfit } = context.body;
  const { segment, loft, axis, darkness } = limbSegment;
  const contour = createCappedSilhouette(loft);
  // A bone that points at the camera collapses its contour; the hull keeps the muscle's bulk.
  const foreshortening = smoothstep(0.8, 1, Math.abs(axis.z));
  const silhouette =
    foreshortening > 0 ? contour.concat(createHull(loft.slice(1, 4), axis)) : contour;
  const volume = createVolume(limbSegment.lightingRings);
  const skin = darkenColor(palette.skin, darkness);
  const color = outfit.clothedSegments.includes(segment)
    ? darkenColor(palette.bottoms, darkness)
    : skin;

  const fillVolume = createFadedVolume(limbSegment, FILL_FADE, foreshortening);
  const shapes: Shape[] = [{ path: silhouette, paint: createVolumePaint(color, fillVolume) }];
  const skinBand = outfit.skinBands[segment];
  if (skinBand) {
    shapes.push({
      path: createBand(loft, skinBand),
      clip: silhouette,
      paint: createVolumePaint(skin, volume),
    });
  }
  shapes.push(...buildMuscles(context, { segment, loft, silhouette, volume, darkness }));
  shapes.push({
    path: contour,
    strokeWidth: OUTLINE_WIDTH,
    paint: createVolumePaint(
      scaleAlpha(palette.outline, 1 - foreshortening),
      createFadedVolume(limbSegment, OUTLINE_FADE, foreshortening),
    ),
  });
  return { shapes, underlay: { path: silhouette, paint: createVolumePaint(color, volume) } };
}
