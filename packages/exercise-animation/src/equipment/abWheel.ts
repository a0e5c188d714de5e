import type { Equipment } from './Equipment';
import { createHeldBar, getGripCenter } from './grips';
import { createPlate } from './primitives/machineParts';

const WHEEL_RADIUS = 10;
const AXLE_LENGTH = 36;

/** A wheel between both hands. On the floor the grips are at y = 10. */
export function createAbWheel(): Equipment {
  return (context) => [
    ...createHeldBar(context, { length: AXLE_LENGTH, layer: 'support' }),
    createPlate(getGripCenter(context.skeleton), {
      radius: WHEEL_RADIUS,
      hubRadius: 2.5,
      layer: 'support',
    }),
  ];
}
