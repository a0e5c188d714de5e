import type { PoseContext } from '../figure/FigureContext';
import {
  addScaled,
  getDotProduct,
  getMidpoint,
  normalizeVector,
  scaleVector,
  type Vector,
  Y_AXIS,
} from '../math/vector';
import type { Equipment, Part } from './Equipment';
import { getGripCenter, getGripOrder, getSharedGripOrder, type Hands, listArms } from './grips';
import { createCylinder, createRod } from './primitives/cylinders';

const HEAD = { radius: 6.6, length: 7, hubRadius: 1.8 };
const HALF_HANDLE_LENGTH = 6.5;
const HEAD_OFFSET = HALF_HANDLE_LENGTH + HEAD.length / 2;

interface DumbbellPlacement {
  center: Vector;
  axis: Vector;
  order: number;
  nearHeadOrder: number;
}

function createDumbbellParts({ camera }: PoseContext, placement: DumbbellPlacement): Part[] {
  const { center, order, nearHeadOrder } = placement;
  const axis = scaleVector(placement.axis, getDotProduct(placement.axis, camera.view) < 0 ? -1 : 1);
  const getPoint = (offset: number): Vector => addScaled(center, axis, offset);
  return [
    createCylinder(getPoint(-HEAD_OFFSET), { ...HEAD, axis, layer: order }),
    createRod(getPoint(-HALF_HANDLE_LENGTH), getPoint(HALF_HANDLE_LENGTH), { layer: order }),
    createCylinder(getPoint(HEAD_OFFSET), { ...HEAD, axis, layer: nearHeadOrder }),
  ];
}

/** A dumbbell in each of `hands`, which turns with the hand. */
export function createDumbbells(hands: Hands = 'both'): Equipment {
  return (context) =>
    listArms(context.skeleton, hands).flatMap((arm) => {
      const order = getGripOrder(context, arm);
      return createDumbbellParts(context, {
        center: arm.grip,
        axis: arm.end.forward,
        order,
        nearHeadOrder: order + 1,
      });
    });
}

/** One dumbbell whose head is cupped in both hands. It hangs vertically or tilts with the hands. */
export function createCuppedDumbbell(orientation: 'vertical' | 'tilting' = 'vertical'): Equipment {
  return (context) => {
    const { rightArm, leftArm } = context.skeleton;
    const thumbAxis = normalizeVector(getMidpoint(rightArm.end.forward, leftArm.end.forward));
    const axis = orientation === 'vertical' ? scaleVector(Y_AXIS, -1) : thumbAxis;
    const center = addScaled(getGripCenter(context.skeleton), axis, HALF_HANDLE_LENGTH / 2);
    const order = getSharedGripOrder(context);
    return createDumbbellParts(context, { center, axis, order, nearHeadOrder: order });
  };
}
