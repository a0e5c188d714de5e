import { transformPoint } from '../math/transform';
import { addScaled, type Vector } from '../math/vector';
import type { Arm, Leg, Skeleton } from './Skeleton';

/** A sphere that lies inside both figures. */
export interface Landmark {
  name: string;
  center: Vector;
  radius: number;
}

const SKULL_CENTER: Vector = { x: 1, y: 13, z: 0 };
const HEEL_CENTER: Vector = { x: -2, y: -6, z: 0 };
const TOE_CENTER: Vector = { x: 5.5, y: -1.5, z: 0 };
const OPEN_HAND_LENGTH = 16;

function listLimbLandmarks(sideName: string, arm: Arm, leg: Leg): Landmark[] {
  const hand =
    arm.handShape === 'closed'
      ? { name: `${sideName} grip`, center: arm.grip, radius: 2.5 }
      : {
          name: `${sideName} fingertips`,
          center: addScaled(arm.end.origin, arm.end.up, OPEN_HAND_LENGTH),
          radius: 0.8,
        };
  return [
    { name: `${sideName} shoulder`, center: arm.upper.origin, radius: 5 },
    { name: `${sideName} elbow`, center: arm.lower.origin, radius: 3.2 },
    { name: `${sideName} wrist`, center: arm.end.origin, radius: 2.2 },
    hand,
    { name: `${sideName} knee`, center: leg.lower.origin, radius: 5 },
    { name: `${sideName} ankle`, center: leg.end.origin, radius: 3 },
    { name: `${sideName} heel`, center: transformPoint(leg.end, HEEL_CENTER), radius: 2.5 },
    { name: `${sideName} toes`, center: transformPoint(leg.toes, TOE_CENTER), radius: 1.5 },
  ];
}

export function listLandmarks(skeleton: Skeleton): Landmark[] {
  return [
    { name: 'pelvis', center: skeleton.pelvis.origin, radius: 9 },
    { name: 'chest', center: skeleton.chest.origin, radius: 9 },
    { name: 'head', center: transformPoint(skeleton.head, SKULL_CENTER), radius: 9 },
    ...listLimbLandmarks('right', skeleton.rightArm, skeleton.rightLeg),
    ...listLimbLandmarks('left', skeleton.leftArm, skeleton.leftLeg),
  ];
}
