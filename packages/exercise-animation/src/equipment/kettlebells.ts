import {
  addScaled,
  getDirection,
  getDotProduct,
  getMidpoint,
  normalizeVector,
  orthogonalizeVector,
  rotateVector,
  type Vector,
} from '../math/vector';
import type { Arm } from '../rig/Skeleton';
import type { Equipment, Part } from './Equipment';
import { getGripCenter, getGripOrder, getSharedGripOrder, type Hands, listArms } from './grips';
import { createBall } from './primitives/cylinders';
import { createTube } from './primitives/tubes';

const BELL_RADIUS = 10.5;
const HANDLE_TO_BELL_CENTER = 17.5;
/** The hands hold the horns this far below the top of the handle. */
const HORN_GRIP_DROP = 5;
const RACK_ANGLE_DEG = 132;
const DOWN: Vector = { x: 0, y: -1, z: 0 };
const HANDLE_OUTLINE = [
  { across: -6.5, drop: 11 },
  { across: -8.5, drop: 4 },
  { across: -7.8, drop: 1.2 },
  { across: -5.5, drop: 0 },
  { across: 5.5, drop: 0 },
  { across: 7.8, drop: 1.2 },
  { across: 8.5, drop: 4 },
  { across: 6.5, drop: 11 },
];

/** The bell hangs down, continues the line of the forearm, or rests on the back of the forearm. */
type KettlebellHold = 'hanging' | 'swinging' | 'racked';

function createKettlebellParts(
  handleCenter: Vector,
  handleAxis: Vector,
  bellDirection: Vector,
  layer: number,
): Part[] {
  const acrossAxis = orthogonalizeVector(handleAxis, bellDirection);
  const handle = HANDLE_OUTLINE.map(({ across, drop }) =>
    addScaled(addScaled(handleCenter, acrossAxis, across), bellDirection, drop),
  );
  return [
    createTube(handle, { diameter: 3.2, material: 'weight', layer }),
    createBall(addScaled(handleCenter, bellDirection, HANDLE_TO_BELL_CENTER), BELL_RADIUS, {
      layer,
    }),
  ];
}

function getBellDirection({ end }: Arm, hold: KettlebellHold): Vector {
  if (hold === 'hanging') return DOWN;
  return hold === 'swinging' ? end.up : rotateVector(end.up, end.lateral, RACK_ANGLE_DEG);
}

/** A kettlebell in each of `hands`. */
export function createKettlebells(hands: Hands, hold: KettlebellHold): Equipment {
  return (context) =>
    listArms(context.skeleton, hands).flatMap((arm) => {
      const coversForearm =
        hold === 'racked' && getDotProduct(arm.end.lateral, context.camera.view) > 0;
      const order = getGripOrder(context, arm) + (coversForearm ? 1 : 0);
      return createKettlebellParts(arm.grip, arm.end.forward, getBellDirection(arm, hold), order);
    });
}

/** One kettlebell in both hands. A goblet hold grips the sides of the handle. */
export function createSharedKettlebell(hold: 'hanging' | 'swinging' | 'goblet'): Equipment {
  return (context) => {
    const { rightArm, leftArm } = context.skeleton;
    const direction =
      hold === 'swinging' ? normalizeVector(getMidpoint(rightArm.end.up, leftArm.end.up)) : DOWN;
    const handleCenter = addScaled(
      getGripCenter(context.skeleton),
      direction,
      hold === 'goblet' ? -HORN_GRIP_DROP : 0,
    );
    return createKettlebellParts(
      handleCenter,
      getDirection(leftArm.grip, rightArm.grip),
      direction,
      getSharedGripOrder(context),
    );
  };
}
