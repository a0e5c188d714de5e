import type { PoseContext } from '../figure/FigureContext';
import { getLegOrders } from '../figure/limbOrders';
import { addScaled, getDirection, getDistance, type Vector } from '../math/vector';
import type { Part } from './Equipment';
import {
  createHandle,
  createHeldBar,
  getBarOrder,
  getGripCenter,
  getGripOrder,
  listArms,
} from './grips';
import { createBall, createRod } from './primitives/cylinders';
import { createTube } from './primitives/tubes';

interface AttachedCable {
  /** The point at which the cable ends. */
  clip: Vector;
  /** The draw order of the cable. */
  order: number;
  parts: Part[];
}

/** Joins a cable that comes from `pulley` to the figure. */
export type CableAttachment = (context: PoseContext, pulley: Vector) => AttachedCable;

const HALF_HANDLE_LENGTH = 6.5;
const STIRRUP_DEPTH = 13;
const ROPE_BRANCH_LENGTH = 30;
const ROPE_KNOB_OFFSET = 5.5;

export function createBarAttachment(length = 56): CableAttachment {
  return (context) => ({
    clip: getGripCenter(context.skeleton),
    order: getBarOrder(context),
    parts: createHeldBar(context, { length }),
  });
}

/** A stirrup handle in one hand, or a close-grip handle in both. */
export function createHandleAttachment(hands: 'right' | 'left' | 'both'): CableAttachment {
  return (context, pulley) => {
    const { skeleton } = context;
    const arms = listArms(skeleton, hands);
    const gripCenter = hands === 'both' ? getGripCenter(skeleton) : skeleton[`${hands}Arm`].grip;
    const clip = addScaled(gripCenter, getDirection(gripCenter, pulley), STIRRUP_DEPTH);
    const parts = arms.flatMap((arm) => {
      const getEnd = (offset: number): Vector => addScaled(arm.grip, arm.end.forward, offset);
      const stirrup = [getEnd(-HALF_HANDLE_LENGTH), clip, getEnd(HALF_HANDLE_LENGTH)];
      return [
        createTube(stirrup, {
          diameter: 1.5,
          material: 'steel',
          layer: getGripOrder(context, arm),
        }),
        createHandle(context, arm, 2 * HALF_HANDLE_LENGTH),
      ];
    });
    return { clip, order: Math.max(...parts.map(({ order }) => order)), parts };
  };
}

/** A rope with one end in each hand. Use a neutral grip, with the thumbs toward the pulley. */
export function createRopeAttachment(): CableAttachment {
  return (context, pulley) => {
    const center = getGripCenter(context.skeleton);
    const halfSpread = getDistance(center, context.skeleton.rightArm.grip);
    const depth = Math.sqrt(
      Math.max(STIRRUP_DEPTH ** 2, ROPE_BRANCH_LENGTH ** 2 - halfSpread ** 2),
    );
    const clip = addScaled(center, getDirection(center, pulley), depth);
    const parts = listArms(context.skeleton).flatMap((arm) => {
      const layer = getGripOrder(context, arm);
      const entry = addScaled(arm.grip, arm.end.forward, ROPE_KNOB_OFFSET - 1);
      const knob = addScaled(arm.grip, arm.end.forward, -ROPE_KNOB_OFFSET);
      return [
        createTube([clip, entry, knob], { diameter: 2.8, material: 'weight', layer }),
        createBall(knob, 2.6, { layer }),
      ];
    });
    return { clip, order: getBarOrder(context), parts };
  };
}

export function createAnkleAttachment(side: 'right' | 'left'): CableAttachment {
  return (context) => {
    const leg = context.skeleton[`${side}Leg`];
    const order = getLegOrders(context, leg).lower;
    const clip = addScaled(leg.end.origin, leg.lower.up, -6);
    const cuff = createRod(
      addScaled(clip, leg.lower.up, -2.5),
      addScaled(clip, leg.lower.up, 2.5),
      { diameter: 8, material: 'pad', layer: order + 1 },
    );
    return { clip, order, parts: [cuff] };
  };
}
