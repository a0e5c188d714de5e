import type { PoseContext } from '../figure/FigureContext';
import { getLegOrders } from '../figure/limbOrders';
import { addScaled, offsetPoint, type Vector } from '../math/vector';
import { SOLE_THICKNESS } from '../rig/dimensions';
import type { Leg } from '../rig/Skeleton';
import type { Equipment, Part } from './Equipment';
import { createHeldBar, getGripCenter } from './grips';
import { createPlate } from './primitives/machineParts';
import { createTube, FLOOR_TUBE_HEIGHT } from './primitives/tubes';

export const CRANK_CENTER: Vector = { x: 20, y: 30, z: 0 };
export const CRANK_LENGTH = 17;
const FLYWHEEL_CENTER: Vector = { x: 68, y: 31, z: 0 };
const SEAT_CLAMP: Vector = { x: 4, y: 72, z: 0 };
const HEAD_CLAMP: Vector = { x: 54, y: 82, z: 0 };
const REAR_FOOT: Vector = { x: -22, y: FLOOR_TUBE_HEIGHT, z: 0 };
const FRONT_FOOT: Vector = { x: 78, y: FLOOR_TUBE_HEIGHT, z: 0 };
const HALF_FOOT_WIDTH = 22;
const FRAME_STYLE = { diameter: 6.5, layer: 'support' } as const;
const STEM_STYLE = { diameter: 3.4, material: 'steel', layer: 'support' } as const;

function createCrank(context: PoseContext, leg: Leg): Part[] {
  const layer = getLegOrders(context, leg).lower - leg.side;
  const pedal = addScaled(leg.toes.origin, leg.end.up, -SOLE_THICKNESS - 1);
  const axle = offsetPoint(CRANK_CENTER, { z: 5 * leg.side });
  return [
    createTube([axle, { ...pedal, z: axle.z }, pedal], { diameter: 2.6, material: 'steel', layer }),
    createTube([addScaled(pedal, leg.end.forward, -4), addScaled(pedal, leg.end.forward, 4)], {
      diameter: 2.6,
      material: 'weight',
      layer,
    }),
  ];
}

/** An indoor bike whose saddle, handlebar and pedals are fitted to the figure. */
export function createBike(): Equipment {
  return (context) => {
    const { skeleton, startSkeleton } = context;
    const handlebar = getGripCenter(startSkeleton);
    const saddle = offsetPoint(startSkeleton.pelvis.origin, { y: -12 });
    return [
      ...[REAR_FOOT, FRONT_FOOT].map((foot) =>
        createTube([
          offsetPoint(foot, { z: -HALF_FOOT_WIDTH }),
          offsetPoint(foot, { z: HALF_FOOT_WIDTH }),
        ]),
      ),
      createPlate(FLYWHEEL_CENTER, { radius: 24, length: 4, layer: 'support' }),
      createTube([SEAT_CLAMP, saddle], STEM_STYLE),
      createTube(
        [HEAD_CLAMP, { x: HEAD_CLAMP.x - 4, y: handlebar.y - 5, z: 0 }, handlebar],
        STEM_STYLE,
      ),
      createTube(
        [
          SEAT_CLAMP,
          CRANK_CENTER,
          HEAD_CLAMP,
          FLYWHEEL_CENTER,
          FRONT_FOOT,
          REAR_FOOT,
          CRANK_CENTER,
        ],
        FRAME_STYLE,
      ),
      createPlate(offsetPoint(CRANK_CENTER, { z: 3 }), { radius: 10, length: 2, layer: 'support' }),
      createTube(
        [offsetPoint(saddle, { x: -11, y: 2 }), saddle, offsetPoint(saddle, { x: 13, y: 1 })],
        { material: 'pad', layer: 'support' },
      ),
      ...createHeldBar(context, { length: 56 }),
      ...createCrank(context, skeleton.leftLeg),
      ...createCrank(context, skeleton.rightLeg),
    ];
  };
}
