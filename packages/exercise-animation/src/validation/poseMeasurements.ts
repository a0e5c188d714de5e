import { RADIANS_PER_DEGREE } from '../math/scalar';
import { getDistance, getDotProduct, getMidpoint } from '../math/vector';
import { ARM_LENGTHS, type BoneLengths, LEG_LENGTHS } from '../rig/dimensions';
import type { Landmark } from '../rig/landmarks';
import type { Arm, Leg, Limb } from '../rig/Skeleton';
import { formatPosition, getFlexionDeg } from './describeJoints';

export interface Measurement {
  /** The measured quantity, with its unit. */
  name: string;
  value: number;
  limit: number;
  /** Tells the pose's author what to change. */
  getAdvice: () => string;
}

const MAX_BONE_LENGTH_ERROR = 0.01;
const MAX_TARGET_ERROR = 0.5;
const MAX_ELBOW_FLEXION_DEG = 158;
const MAX_KNEE_FLEXION_DEG = 162;
const MAX_DORSIFLEXION_DEG = 48;
const MAX_PLANTAR_FLEXION_DEG = 80;
export const MAX_FLOOR_PENETRATION = 1.5;
const MAX_PATH_DEVIATION = 3;

function measureBoneLengths(
  name: string,
  { upper, lower, end }: Limb,
  lengths: BoneLengths,
): Measurement {
  const upperError = getDistance(upper.origin, lower.origin) - lengths.upper;
  const lowerError = getDistance(lower.origin, end.origin) - lengths.lower;
  return {
    name: `${name} bone length error in cm`,
    value: Math.abs(upperError) + Math.abs(lowerError),
    limit: MAX_BONE_LENGTH_ERROR,
    getAdvice: () => 'Turn elbowDirection or kneeDirection away from the line to the target.',
  };
}

export function measureArm(name: string, arm: Arm): Measurement[] {
  const formatShoulder = (): string => `the shoulder at ${formatPosition(arm.upper.origin)}`;
  return [
    measureBoneLengths(name, arm, ARM_LENGTHS),
    {
      name: `${name} distance from its target in cm`,
      value: arm.targetError,
      limit: MAX_TARGET_ERROR,
      getAdvice: () => `Move hand toward ${formatShoulder()}, or the trunk toward hand.`,
    },
    {
      name: `${name} elbow flexion in degrees`,
      value: getFlexionDeg(arm),
      limit: MAX_ELBOW_FLEXION_DEG,
      getAdvice: () => `Move hand away from ${formatShoulder()}.`,
    },
  ];
}

export function measureLeg(name: string, leg: Leg): Measurement[] {
  const formatHip = (): string => `the hip at ${formatPosition(leg.upper.origin)}`;
  const shinAxis = leg.lower.up;
  const plantarFlexionDeg =
    Math.atan2(getDotProduct(shinAxis, leg.end.forward), -getDotProduct(shinAxis, leg.end.up)) /
    RADIANS_PER_DEGREE;
  return [
    measureBoneLengths(name, leg, LEG_LENGTHS),
    {
      name: `${name} distance from its target in cm`,
      value: leg.targetError,
      limit: MAX_TARGET_ERROR,
      getAdvice: () => `Move foot toward ${formatHip()}, or position toward foot.`,
    },
    {
      name: `${name} knee flexion in degrees`,
      value: getFlexionDeg(leg),
      limit: MAX_KNEE_FLEXION_DEG,
      getAdvice: () => `Move foot away from ${formatHip()}.`,
    },
    {
      name: `${name} dorsiflexion in degrees`,
      value: -plantarFlexionDeg,
      limit: MAX_DORSIFLEXION_DEG,
      getAdvice: () => 'Increase foot.pitchDeg, or move the hips back.',
    },
    {
      name: `${name} plantar flexion in degrees`,
      value: plantarFlexionDeg,
      limit: MAX_PLANTAR_FLEXION_DEG,
      getAdvice: () => 'Decrease foot.pitchDeg or plantarFlexionDeg.',
    },
  ];
}

export function measureFloorPenetration({ name, center, radius }: Landmark): Measurement {
  return {
    name: `${name} depth below the floor in cm`,
    value: radius - center.y,
    limit: MAX_FLOOR_PENETRATION,
    getAdvice: () => `Raise it from ${formatPosition(center)} to y = ${radius}.`,
  };
}

/** Measures how far a landmark is from halfway between its neighbouring samples. */
export function measureJump(previous: Landmark, current: Landmark, next: Landmark): Measurement {
  // A hand's landmark changes with its shape, which is not a jump.
  const isSameLandmark = previous.name === current.name && current.name === next.name;
  return {
    name: `${current.name} jump in cm`,
    value: isSameLandmark
      ? getDistance(current.center, getMidpoint(previous.center, next.center))
      : 0,
    limit: MAX_PATH_DEVIATION,
    getAdvice: () =>
      'Give the movement more time, or turn elbowDirection or kneeDirection away from the line to the target.',
  };
}
