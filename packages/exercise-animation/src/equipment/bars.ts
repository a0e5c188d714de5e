import { offsetPoint, type Vector } from '../math/vector';
import type { Equipment } from './Equipment';
import { createHeldBar, getGripCenter, getGripOrder, listArms } from './grips';
import { createTube, FLOOR_TUBE_HEIGHT } from './primitives/tubes';

const PULL_UP_BAR_LENGTH = 124;
const HANGER_OFFSET = 54;
const HANGER_HEIGHT = 24;
const HALF_DIP_BAR_LENGTH = 34;
const HALF_DIP_FOOT_WIDTH = 9;

/** A ceiling-mounted bar through both hands, which must not move. */
export function createPullUpBar(): Equipment {
  return (context) => {
    const center = getGripCenter(context.startSkeleton);
    const hangers = [-HANGER_OFFSET, HANGER_OFFSET].flatMap((z) => {
      const mount = offsetPoint(center, { y: HANGER_HEIGHT, z });
      return [
        createTube([offsetPoint(center, { z }), mount], { diameter: 4.5 }),
        createTube([offsetPoint(mount, { x: -14 }), offsetPoint(mount, { x: 14 })], {
          diameter: 4.5,
        }),
      ];
    });
    return [...hangers, ...createHeldBar(context, { length: PULL_UP_BAR_LENGTH })];
  };
}

/** Parallel bars that run along x through the hands of the start pose. */
export function createDipBars(): Equipment {
  return (context) =>
    listArms(context.startSkeleton).flatMap((arm) => {
      const layer = getGripOrder(context, arm);
      const rear = offsetPoint(arm.grip, { x: -HALF_DIP_BAR_LENGTH });
      const front = offsetPoint(arm.grip, { x: HALF_DIP_BAR_LENGTH });
      const getBase = ({ x, z }: Vector, offset = 0): Vector => ({
        x,
        y: FLOOR_TUBE_HEIGHT,
        z: z + offset,
      });
      const style = { diameter: 4.2, layer };
      return [
        ...[rear, front].map((top) =>
          createTube(
            [getBase(top, -HALF_DIP_FOOT_WIDTH), getBase(top, HALF_DIP_FOOT_WIDTH)],
            style,
          ),
        ),
        createTube([getBase(rear), rear, front, getBase(front)], style),
      ];
    });
}
