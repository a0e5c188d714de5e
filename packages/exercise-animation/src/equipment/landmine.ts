import {
  addScaled,
  getCrossProduct,
  getDirection,
  getDistance,
  type Vector,
  X_AXIS,
  Z_AXIS,
} from '../math/vector';
import type { Skeleton } from '../rig/Skeleton';
import type { Equipment } from './Equipment';
import { createHandle, getGripCenter, getGripOrder, listArms } from './grips';
import { createCylinder, createRod } from './primitives/cylinders';
import { createPlate, createPulley } from './primitives/machineParts';
import { createPost, createTube } from './primitives/tubes';

const GRIP_TO_BAR = 9;
const HANDLE_TO_PLATE = 20;
const PLATE = { radius: 15, length: 8 };
const SLEEVE = { radius: 2.3, length: 12, material: 'steel' } as const;

/** Returns the point at which the handle hooks under the bar. */
function getHookPoint(skeleton: Skeleton, pivot: Vector): Vector {
  const gripCenter = getGripCenter(skeleton);
  const downward = getCrossProduct(getDirection(pivot, gripCenter), Z_AXIS);
  return addScaled(gripCenter, downward, GRIP_TO_BAR);
}

/** A loaded bar between the legs that turns about `pivot`. Keep the hands on an arc around it. */
export function createLandmine(pivot: Vector): Equipment {
  return (context) => {
    const layer = 'support';
    const hookPoint = getHookPoint(context.skeleton, pivot);
    const axis = getDirection(pivot, hookPoint);
    const hookDistance = getDistance(pivot, getHookPoint(context.startSkeleton, pivot));
    const plateCenter = addScaled(pivot, axis, hookDistance + HANDLE_TO_PLATE);
    const sleeveCenter = addScaled(plateCenter, axis, (PLATE.length + SLEEVE.length) / 2);
    const handles = listArms(context.skeleton).flatMap((arm) => [
      createTube([hookPoint, arm.grip], {
        diameter: 2.4,
        material: 'steel',
        layer: getGripOrder(context, arm),
      }),
      createHandle(context, arm),
    ]);
    return [
      ...createPost(pivot, { footAxis: X_AXIS, footWidth: 20 }),
      createRod(pivot, plateCenter, { layer }),
      createPulley(pivot, { layer }),
      createPlate(plateCenter, { ...PLATE, axis, layer }),
      createCylinder(sleeveCenter, { ...SLEEVE, axis, layer }),
      ...handles,
    ];
  };
}
