import { applyRoll, applyYaw, setOrigin, type Transform } from '../math/transform';
import {
  addScaled,
  getCrossProduct,
  orthogonalizeVector,
  rotateVector,
  scaleVector,
  type Vector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math/vector';
import type { ArmChannels } from '../pose/channels';
import { ARM_LENGTHS } from './dimensions';
import type { Side } from './Skeleton';

/** The slope from the wrist down to the fingertips of a hand that lies on the floor. */
const FLAT_HAND_SLOPE_DEG = 7;

function createHand(
  wrist: Vector,
  fingerAxis: Vector,
  dorsalDirection: Vector,
  side: Side,
): Transform {
  const lateral = orthogonalizeVector(dorsalDirection, fingerAxis);
  const forward = scaleVector(getCrossProduct(lateral, fingerAxis), side);
  return { origin: wrist, forward, up: fingerAxis, lateral };
}

function orientGrip(
  wrist: Transform,
  chest: Transform,
  grip: ArmChannels['grip'],
  side: Side,
): Transform {
  const { origin, up } = wrist;
  switch (grip) {
    case 'free':
      return wrist;
    case 'neutral':
      return createHand(origin, up, scaleVector(chest.lateral, side), side);
    case 'overhand':
      return createHand(origin, up, getCrossProduct(chest.lateral, up), side);
    case 'underhand':
      return createHand(origin, up, getCrossProduct(up, chest.lateral), side);
  }
}

export function orientHand(
  forearm: Transform,
  chest: Transform,
  channels: ArmChannels,
  side: Side,
): Transform {
  const wrist = addScaled(forearm.origin, forearm.up, ARM_LENGTHS.lower);
  if (channels.handShape === 'flat') {
    const heading = rotateVector(X_AXIS, Z_AXIS, channels.fingersOutDeg * side);
    return applyRoll(createHand(wrist, heading, Y_AXIS, side), -FLAT_HAND_SLOPE_DEG);
  }
  const hand = orientGrip(setOrigin(forearm, wrist), chest, channels.grip, side);
  return applyRoll(applyYaw(hand, channels.supinationDeg), -channels.wristFlexionDeg);
}
