import type { PoseContext } from '../figure/FigureContext';
import {
  addScaled,
  getCrossProduct,
  getDistance,
  type Vector,
  Y_AXIS,
  Z_AXIS,
} from '../math/vector';
import type { Skeleton } from '../rig/Skeleton';
import type { Part, PartStyle } from './Equipment';
import { createBlock } from './primitives/blocks';
import { createRod } from './primitives/cylinders';
import { createCable, createTube, FLOOR_TUBE_HEIGHT } from './primitives/tubes';

export const HALF_TOWER_WIDTH = 21;
const HALF_FOOT_LENGTH = 17;
const GUIDE_ROD_OFFSET = 8;
const STACK_BASE_HEIGHT = 7;
const PLATE_HEIGHT = 4.5;
const RESTING_PLATE_COUNT = 6;
const LIFTED_PLATE_COUNT = 4;
const TOP_CLEARANCE = 8;
/** The stack rises by this fraction of the handle's travel, as with a 2:1 pulley. */
export const LIFT_RATIO = 0.5;
/** Keeps the plates off the stack, so that a cable is always taut. */
export const MIN_LIFT = 3;

interface WeightTowerOptions extends Pick<PartStyle, 'layer'> {
  x: number;
  z: number;
  height: number;
  /** The height of the lifted plates above the rest of the stack. */
  lift: number;
  /** The horizontal unit direction between the two uprights. The default is the z axis. */
  widthAxis?: Vector;
}

/** Returns a weight stack's lift from the distance that a joint has moved since phase 0. */
export function measureLift(
  { skeleton, startSkeleton }: PoseContext,
  getJoint: (skeleton: Skeleton) => Vector,
): number {
  return LIFT_RATIO * getDistance(getJoint(startSkeleton), getJoint(skeleton));
}

/** A frame with guide rods and a weight stack whose upper plates rise. */
export function createWeightTower({
  x,
  z,
  height,
  lift,
  widthAxis = Z_AXIS,
  layer,
}: WeightTowerOptions): Part[] {
  const getPoint = (offset: number, y: number): Vector => addScaled({ x, y, z }, widthAxis, offset);
  const depthAxis = getCrossProduct(Y_AXIS, widthAxis);
  const leftBase = getPoint(-HALF_TOWER_WIDTH, FLOOR_TUBE_HEIGHT);
  const rightBase = getPoint(HALF_TOWER_WIDTH, FLOOR_TUBE_HEIGHT);
  const liftedHeight = LIFTED_PLATE_COUNT * PLATE_HEIGHT;
  const liftedBase = Math.min(
    STACK_BASE_HEIGHT + RESTING_PLATE_COUNT * PLATE_HEIGHT + Math.max(0, lift),
    height - TOP_CLEARANCE - liftedHeight,
  );

  function createPlates(baseHeight: number, sliceCount: number): Part {
    const top = getPoint(0, baseHeight + sliceCount * PLATE_HEIGHT);
    return createBlock(getPoint(0, baseHeight), top, {
      width: 28,
      thickness: 12,
      widthAxis,
      sliceCount,
      material: 'weight',
      layer,
    });
  }
  function createFoot(base: Vector): Part {
    return createTube(
      [addScaled(base, depthAxis, -HALF_FOOT_LENGTH), addScaled(base, depthAxis, HALF_FOOT_LENGTH)],
      { layer },
    );
  }
  function createGuideRod(offset: number): Part {
    return createRod(getPoint(offset, FLOOR_TUBE_HEIGHT), getPoint(offset, height), {
      diameter: 1.4,
      layer,
    });
  }

  return [
    createFoot(leftBase),
    createTube([rightBase, leftBase, getPoint(-HALF_TOWER_WIDTH, height)], { layer }),
    createGuideRod(-GUIDE_ROD_OFFSET),
    createGuideRod(GUIDE_ROD_OFFSET),
    createPlates(STACK_BASE_HEIGHT, RESTING_PLATE_COUNT),
    createPlates(liftedBase, LIFTED_PLATE_COUNT),
    createCable([getPoint(0, liftedBase + liftedHeight), getPoint(0, height)], { layer }),
    createFoot(rightBase),
    createTube(
      [getPoint(-HALF_TOWER_WIDTH, height), getPoint(HALF_TOWER_WIDTH, height), rightBase],
      { layer },
    ),
  ];
}
