import { addScaled, type Point, rotateVector, X_AXIS, Y_AXIS } from '../math/vector';
import { RIGHT } from '../rig/Skeleton';
import type { Equipment } from './Equipment';
import { createHandle, getGripOrder, listArms } from './grips';
import { createRod } from './primitives/cylinders';
import { createLever } from './primitives/machineParts';
import { createTube } from './primitives/tubes';

/** A pair of levers that turn about one axle, which runs along z. */
export interface HandLevers {
  pivot: Point;
  length: number;
  /** The distance of each lever from the midline. */
  halfSpacing: number;
}

/** Returns the hand target at the levers' end. `angleDeg` is 0 upright and 90 toward +x. */
export function getLeverEnd({ pivot, length }: HandLevers, angleDeg: number): Point {
  const { x, y } = addScaled({ ...pivot, z: 0 }, rotateVector(Y_AXIS, X_AXIS, angleDeg), length);
  return { x, y };
}

/** Take the start, waypoint and end targets from `getLeverEnd`, so the levers keep their length. */
export function createHandLevers({ pivot, halfSpacing }: HandLevers): Equipment {
  const axle = createTube([
    { ...pivot, z: -halfSpacing },
    { ...pivot, z: halfSpacing },
  ]);
  return (context) => [
    axle,
    ...listArms(context.skeleton).flatMap((arm) => {
      const z = halfSpacing * arm.side;
      const leverEnd = { ...arm.grip, z };
      const layer = arm.side === RIGHT ? 'foreground' : 'background';
      return [
        createRod(leverEnd, arm.grip, { layer: getGripOrder(context, arm) }),
        createHandle(context, arm),
        ...createLever({ ...pivot, z }, [leverEnd], { layer }),
      ];
    }),
  ];
}
