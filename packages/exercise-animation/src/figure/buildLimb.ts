import type { Segment } from '../anatomy/Body';
import { createLoft, getRing } from '../contour/loft';
import { type Layer, LAYER_ORDERS } from '../drawing/layers';
import type { Shape } from '../drawing/Shape';
import { projectTransform } from '../math/camera';
import type { Limb } from '../rig/Skeleton';
import { buildLimbSegment } from './buildLimbSegment';
import type { FigureContext } from './FigureContext';
import type { LimbOrders } from './limbOrders';

interface LimbAppearance {
  upperSegment: Segment;
  lowerSegment: Segment;
  orders: LimbOrders;
  darkness: number;
  /** The hand or foot. */
  extremity: Shape[];
}

// Indices into the rings of both segments. Each list continues past the middle joint, so that
// both segments light the joint identically.
const UPPER_LIGHTING_RINGS = [0, 1, 3, 4, 6, 8];
const LOWER_LIGHTING_RINGS = [5, 7, 9, 10, 11, -1];

/** The lower segment covers the upper one unless the sum of their axes' depths is below this. */
const RECEDING_LIMB_DEPTH = -0.35;
/** The extremity covers the lower segment unless the depth of that segment's axis is below this. */
const RECEDING_EXTREMITY_DEPTH = -0.75;

function createLimbContext(context: FigureContext, limb: Limb): FigureContext {
  if (context.workingSides.includes(limb.side)) return context;
  return { ...context, primaryMuscles: [], secondaryMuscles: [] };
}

export function buildLimb(context: FigureContext, limb: Limb, appearance: LimbAppearance): Layer[] {
  const { body, camera } = context;
  const { upperSegment, lowerSegment, orders, darkness, extremity } = appearance;
  const upperBone = projectTransform(camera, limb.upper);
  const lowerBone = projectTransform(camera, limb.lower);
  const upperLoft = createLoft(body.profiles[upperSegment], upperBone);
  const lowerLoft = createLoft(body.profiles[lowerSegment], lowerBone);
  const rings = upperLoft.concat(lowerLoft);
  const coversTorso = orders.upper > LAYER_ORDERS.torso;
  const isLowerInFront =
    orders.lower === orders.upper
      ? upperBone.up.z + lowerBone.up.z > RECEDING_LIMB_DEPTH
      : orders.lower > orders.upper;

  const limbContext = createLimbContext(context, limb);
  const upper = buildLimbSegment(limbContext, {
    segment: upperSegment,
    loft: upperLoft,
    axis: upperBone.up,
    lightingRings: UPPER_LIGHTING_RINGS.map((index) => getRing(rings, index)),
    fadesAtStart: coversTorso,
    fadesAtEnd: !isLowerInFront,
    darkness,
  });
  const lower = buildLimbSegment(limbContext, {
    segment: lowerSegment,
    loft: lowerLoft,
    axis: lowerBone.up,
    lightingRings: LOWER_LIGHTING_RINGS.map((index) => getRing(rings, index)),
    fadesAtStart: isLowerInFront,
    fadesAtEnd: false,
    darkness,
  });

  const isExtremityInFront = lowerBone.up.z > RECEDING_EXTREMITY_DEPTH;
  const upperLayer = { order: orders.upper, shapes: upper.shapes };
  const lowerLayer = {
    order: orders.lower,
    shapes: isExtremityInFront ? lower.shapes.concat(extremity) : extremity.concat(lower.shapes),
  };
  const layers = isLowerInFront ? [upperLayer, lowerLayer] : [lowerLayer, upperLayer];
  if (coversTorso) layers.push({ order: LAYER_ORDERS.torso - 1, shapes: [upper.underlay] });
  return layers;
}
