import { clamp } from 'es-toolkit';

import type { Body } from '../anatomy/Body';
import { smoothstep } from '../math/scalar';
import { type Transform, transformPoint } from '../math/transform';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  offsetPoint,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../math/vector';
import type { LimbSample } from '../motion/samplePose';
import type { ArmChannels } from '../pose/channels';
import {
  createBone,
  resolveBodyDirection,
  solveLimbSample,
  solveTwoBones,
  type TwoBoneSolution,
} from './bones';
import { ARM_LENGTHS, WRIST_TO_GRIP } from './dimensions';
import { orientHand } from './orientHand';
import type { Arm, LimbBones, Side, Trunk } from './Skeleton';

/** The shoulder blade lifts the joint by this distance when the arm is overhead. */
const OVERHEAD_SHRUG = 3;
/** The shoulder follows a distant target this far, so one target straightens both figures' arms. */
const MAX_SHOULDER_TRAVEL = 3.5;
const SHOULDER_SETBACK = 1;

function solveArmAngles(
  shoulder: Vector,
  chest: Transform,
  channels: ArmChannels,
  side: Side,
): TwoBoneSolution {
  const { elevationDeg, azimuthDeg, rotationDeg, elbowFlexionDeg } = channels;
  const heading = rotateVector(chest.forward, chest.lateral, azimuthDeg * side);
  const upperAxis = rotateVector(scaleVector(chest.up, -1), heading, elevationDeg);
  const elevationAxis = getCrossProduct(heading, chest.up);
  // Adding azimuthDeg cancels the twist that the heading would give a hanging arm.
  const hingeAxis = rotateVector(
    elevationAxis,
    getCrossProduct(elevationAxis, upperAxis),
    (rotationDeg + azimuthDeg) * side,
  );
  return {
    root: addScaled(shoulder, chest.up, OVERHEAD_SHRUG * smoothstep(50, 170, elevationDeg)),
    upperAxis,
    lowerAxis: rotateVector(upperAxis, getCrossProduct(hingeAxis, upperAxis), elbowFlexionDeg),
    hingeAxis,
    targetError: 0,
  };
}

function resolveHandTarget(trunk: Trunk, { hand, space }: ArmChannels): Vector {
  if (space === 'world') return hand;
  if (space === 'shoulders') return offsetPoint(trunk.chest.origin, hand);
  return transformPoint(trunk[space], hand);
}

function getHangingTarget(shoulder: Vector, { x, z }: Vector, reach: number): Vector {
  const squaredDrop = reach ** 2 - (x - shoulder.x) ** 2 - (z - shoulder.z) ** 2;
  return { x, y: shoulder.y - Math.sqrt(Math.max(0, squaredDrop)), z };
}

function solveArmTarget(
  shoulder: Vector,
  trunk: Trunk,
  channels: ArmChannels,
  side: Side,
): TwoBoneSolution {
  const handLength = channels.handShape === 'flat' ? 0 : WRIST_TO_GRIP;
  const lengths = { upper: ARM_LENGTHS.upper, lower: ARM_LENGTHS.lower + handLength };
  const reach = lengths.upper + lengths.lower;
  const handTarget = resolveHandTarget(trunk, channels);
  const target = channels.isHanging ? getHangingTarget(shoulder, handTarget, reach) : handTarget;

  const handHeight = getDotProduct(subtractVectors(target, shoulder), trunk.chest.up);
  const lifted = addScaled(
    shoulder,
    trunk.chest.up,
    OVERHEAD_SHRUG * smoothstep(0, reach, handHeight),
  );
  const travel = clamp(getDistance(lifted, target) - reach, 0, MAX_SHOULDER_TRAVEL);
  const root = addScaled(lifted, getDirection(lifted, target), travel);
  const pole = resolveBodyDirection(trunk.chest, channels.elbowDirection, side);
  return solveTwoBones({ root, target, pole, lengths });
}

function solveArmBones(trunk: Trunk, channels: ArmChannels, side: Side, body: Body): LimbBones {
  const shoulder = transformPoint(trunk.chest, {
    x: channels.protraction - SHOULDER_SETBACK,
    y: channels.shrug,
    z: body.shoulderOffset * side,
  });
  const { root, upperAxis, lowerAxis, hingeAxis, targetError } =
    channels.solver === 'target'
      ? solveArmTarget(shoulder, trunk, channels, side)
      : solveArmAngles(shoulder, trunk.chest, channels, side);
  const elbow = addScaled(root, upperAxis, ARM_LENGTHS.upper);
  const upper = createBone(root, upperAxis, hingeAxis, side);
  const lower = createBone(elbow, lowerAxis, hingeAxis, side);
  return { upper, lower, end: orientHand(lower, trunk.chest, channels, side), targetError };
}

export function solveArm(
  trunk: Trunk,
  sample: LimbSample<ArmChannels>,
  side: Side,
  body: Body,
): Arm {
  const bones = solveLimbSample(sample, ARM_LENGTHS, (channels) =>
    solveArmBones(trunk, channels, side, body),
  );
  const { channels, transition } = sample;
  const { handShape } = transition && transition.fraction > 0.5 ? transition.channels : channels;
  const grip = addScaled(bones.end.origin, bones.end.up, WRIST_TO_GRIP);
  return {
    ...bones,
    side,
    grip,
    handShape,
    layer: channels.layer,
    lowerLayer: channels.lowerLayer,
  };
}
