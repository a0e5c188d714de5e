import { LAYER_ORDERS } from '../drawing/layers';
import { smoothstep } from '../math/scalar';
import { getDotProduct, getMidpoint, subtractVectors } from '../math/vector';
import type { Arm, Leg, Limb } from '../rig/Skeleton';
import type { PoseContext } from './FigureContext';

/** The draw orders of a limb's segments. The hand or foot is drawn with `lower`. */
export interface LimbOrders {
  upper: number;
  lower: number;
}

/** Within 30 degrees of a front or back view, the far limbs are drawn over the torso. */
const FRONTAL_VIEW_NEARNESS = -0.5;
/** Separates the near limb from the far one when both are in the same layer. */
const NEAR_LIMB_OFFSET = 2;
const MAX_DARKNESS = 0.26;
/** The squared ratio of the torso's depth to its width. */
const TORSO_ASPECT_SQUARED = 0.5;

/** Uses the start and peak poses, so that a limb's root does not change layers during a loop. */
function getViewComponent(
  { camera, startSkeleton, peakSkeleton }: PoseContext,
  joint: 'chest' | 'pelvis',
  axis: 'forward' | 'lateral',
): number {
  return getDotProduct(
    camera.view,
    getMidpoint(startSkeleton[joint][axis], peakSkeleton[joint][axis]),
  );
}

/** Returns 1 when the limb's side of the body faces the camera and -1 when it faces away. */
function getNearness(context: PoseContext, joint: 'chest' | 'pelvis', limb: Limb): number {
  return getViewComponent(context, joint, 'lateral') * limb.side;
}

/** The boundary is the plane of the torso's silhouette, so the wrist crosses it beside the torso. */
function isWristInFront({ camera, skeleton }: PoseContext, arm: Arm): boolean {
  const { origin, forward, lateral } = skeleton.chest;
  const offset = subtractVectors(arm.end.origin, origin);
  const forwardDepth = getDotProduct(offset, forward) * getDotProduct(camera.view, forward);
  const lateralDepth = getDotProduct(offset, lateral) * getDotProduct(camera.view, lateral);
  return forwardDepth + lateralDepth * TORSO_ASPECT_SQUARED > 0;
}

function applyLayerOverrides(orders: LimbOrders, limb: Limb, nearness: number): LimbOrders {
  const offset = nearness >= 0 ? NEAR_LIMB_OFFSET : 0;
  const lowerLayer = limb.lowerLayer === 'auto' ? limb.layer : limb.lowerLayer;
  return {
    upper: limb.layer === 'auto' ? orders.upper : LAYER_ORDERS[limb.layer] + offset,
    lower: lowerLayer === 'auto' ? orders.lower : LAYER_ORDERS[lowerLayer] + offset,
  };
}

function getAutomaticArmOrders(context: PoseContext, arm: Arm, nearness: number): LimbOrders {
  const { farArm, behindTorso, overTorso, overLegs, nearArm } = LAYER_ORDERS;
  const frontness = getViewComponent(context, 'chest', 'forward');
  if (nearness < FRONTAL_VIEW_NEARNESS) {
    const crossesChest = frontness > 0.3 && isWristInFront(context, arm);
    return { upper: farArm, lower: crossesChest ? overTorso : farArm };
  }
  const upper = nearness >= 0 ? nearArm : overLegs - NEAR_LIMB_OFFSET;
  const isHiddenByBack = frontness < -0.5 && !isWristInFront(context, arm);
  return { upper, lower: isHiddenByBack ? behindTorso + NEAR_LIMB_OFFSET : upper };
}

export function getArmOrders(context: PoseContext, arm: Arm): LimbOrders {
  const nearness = getNearness(context, 'chest', arm);
  return applyLayerOverrides(getAutomaticArmOrders(context, arm, nearness), arm, nearness);
}

function getAutomaticLegOrder({ camera, startSkeleton }: PoseContext, nearness: number): number {
  if (nearness < FRONTAL_VIEW_NEARNESS) return LAYER_ORDERS.farLeg;
  const thighAxis = getMidpoint(startSkeleton.rightLeg.upper.up, startSkeleton.leftLeg.upper.up);
  const pointsAway = getDotProduct(camera.view, thighAxis) < -0.55;
  if (pointsAway) return nearness >= 0 ? LAYER_ORDERS.behindTorso : LAYER_ORDERS.farLeg;
  return nearness >= 0 ? LAYER_ORDERS.nearLeg : LAYER_ORDERS.overTorso - NEAR_LIMB_OFFSET;
}

export function getLegOrders(context: PoseContext, leg: Leg): LimbOrders {
  const nearness = getNearness(context, 'pelvis', leg);
  const order = getAutomaticLegOrder(context, nearness);
  return applyLayerOverrides({ upper: order, lower: order }, leg, nearness);
}

/** Far limbs are darkened in a side view, which separates them from the near ones. */
export function getLimbDarkness(
  context: PoseContext,
  joint: 'chest' | 'pelvis',
  limb: Limb,
): number {
  return MAX_DARKNESS * smoothstep(FRONTAL_VIEW_NEARNESS, -0.95, getNearness(context, joint, limb));
}
