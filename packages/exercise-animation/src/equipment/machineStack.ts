import { type Vector, X_AXIS, Z_AXIS } from '../math/vector';
import type { Skeleton } from '../rig/Skeleton';
import type { Equipment } from './Equipment';
import { createTube, FLOOR_TUBE_HEIGHT } from './primitives/tubes';
import { createWeightTower, measureLift } from './weightTower';

interface MachineStackOptions {
  x: number;
  /** 0 places the tower in front of or behind the figure; any other value, beside it. */
  z?: number;
  height: number;
  /** Selects the joint whose travel lifts the plates. */
  getJoint: (skeleton: Skeleton) => Vector;
}

/** A weight tower that faces the figure, with a floor tube to the seat at the origin. */
export function createMachineStack({ x, z = 0, height, getJoint }: MachineStackOptions): Equipment {
  const widthAxis = z === 0 ? Z_AXIS : X_AXIS;
  const floorTube = createTube([
    { x, y: FLOOR_TUBE_HEIGHT, z },
    { x, y: FLOOR_TUBE_HEIGHT, z: 0 },
    { x: 0, y: FLOOR_TUBE_HEIGHT, z: 0 },
  ]);
  return (context) => [
    floorTube,
    ...createWeightTower({ x, z, height, widthAxis, lift: measureLift(context, getJoint) }),
  ];
}

export function getRightGrip({ rightArm }: Skeleton): Vector {
  return rightArm.grip;
}

export function getRightAnkle({ rightLeg }: Skeleton): Vector {
  return rightLeg.end.origin;
}
