import { LAYER_ORDERS } from '../drawing/layers';
import type { PoseContext } from '../figure/FigureContext';
import { getArmOrders } from '../figure/limbOrders';
import {
  addScaled,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  subtractVectors,
  type Vector,
} from '../math/vector';
import type { Arm, Skeleton } from '../rig/Skeleton';
import type { Part, PartStyle } from './Equipment';
import { createRod } from './primitives/cylinders';

export type Hands = 'both' | 'right' | 'left';

const HALF_HAND_WIDTH = 4.5;
/** A bar farther than this behind the shoulder joints rests on the back. */
const BACK_BAR_SETBACK = 6;

/** Lists the far arm first. */
export function listArms({ rightArm, leftArm }: Skeleton, hands: Hands = 'both'): Arm[] {
  if (hands === 'both') return [leftArm, rightArm];
  return [hands === 'right' ? rightArm : leftArm];
}

export function getGripCenter({ rightArm, leftArm }: Skeleton): Vector {
  return getMidpoint(rightArm.grip, leftArm.grip);
}

/** Returns the draw order directly behind a hand. Add 1 to draw directly in front of it. */
export function getGripOrder(context: PoseContext, arm: Arm): number {
  return getArmOrders(context, arm).lower - 0.5;
}

/** Returns the draw order of an object that is held between both hands. */
export function getSharedGripOrder(context: PoseContext): number {
  return Math.max(...listArms(context.skeleton).map((arm) => getGripOrder(context, arm)));
}

/** Returns the draw order of the part of a bar that crosses the body. */
export function getBarOrder({ camera, startSkeleton }: PoseContext): number {
  const { chest } = startSkeleton;
  const barOffset = subtractVectors(getGripCenter(startSkeleton), chest.origin);
  const isOnBack = getDotProduct(barOffset, chest.forward) < -BACK_BAR_SETBACK;
  const isBackView = camera.view.x < 0 && chest.forward.y < 0.5;
  return isOnBack === isBackView ? LAYER_ORDERS.overLegs : LAYER_ORDERS.farArm + 1;
}

interface HeldBarOptions extends Pick<PartStyle, 'layer'> {
  length: number;
}

/** A straight bar through both hands. `layer` applies to the part between them. */
export function createHeldBar(context: PoseContext, { length, layer }: HeldBarOptions): Part[] {
  const { rightArm, leftArm } = context.skeleton;
  const center = getGripCenter(context.skeleton);
  const axis = getDirection(leftArm.grip, rightArm.grip);
  const getPoint = (offset: number): Vector => addScaled(center, axis, offset);
  const innerOffset = getDistance(center, rightArm.grip) - HALF_HAND_WIDTH;
  return [
    createRod(getPoint(-length / 2), getPoint(-innerOffset), {
      layer: getGripOrder(context, leftArm),
    }),
    createRod(getPoint(-innerOffset), getPoint(innerOffset), {
      layer: layer ?? getBarOrder(context),
    }),
    createRod(getPoint(innerOffset), getPoint(length / 2), {
      layer: getGripOrder(context, rightArm),
    }),
  ];
}

/** A short handle that lies in one hand. */
export function createHandle(context: PoseContext, arm: Arm, length = 15): Part {
  const { grip, end } = arm;
  return createRod(
    addScaled(grip, end.forward, -length / 2),
    addScaled(grip, end.forward, length / 2),
    { layer: getGripOrder(context, arm) },
  );
}
