import type { ArmPose } from '../pose/Pose';

/** Hanging, with an azimuth from which the arms rise in front of the body. */
export const ARMS_AT_SIDES: ArmPose = { elevationDeg: 9, azimuthDeg: 50, handShape: 'open' };

export const ARMS_OVERHEAD: ArmPose = {
  elevationDeg: 172,
  azimuthDeg: 12,
  elbowFlexionDeg: 2,
  handShape: 'open',
};

export const ARMS_CROSSED: ArmPose = {
  space: 'chest',
  hand: { x: 12, y: -2, z: -7 },
  handShape: 'relaxed',
  elbowDirection: { forward: 0.7, up: -1, out: 0.4 },
};

export const HANDS_CLASPED: ArmPose = {
  space: 'chest',
  hand: { x: 34, y: -12, z: 3 },
  handShape: 'closed',
  elbowDirection: { forward: 0, up: -1, out: 0.6 },
};

export const HANDS_BEHIND_HEAD: ArmPose = {
  space: 'head',
  hand: { x: -8, y: 8, z: 8 },
  handShape: 'relaxed',
  elbowDirection: { forward: 0.15, up: 0.4, out: 1 },
};

export const HANDS_ON_HIPS: ArmPose = {
  space: 'pelvis',
  hand: { x: 3, y: 10, z: 17 },
  handShape: 'closed',
  elbowDirection: { forward: -0.6, up: 0, out: 1 },
};

/** For `leftArm`, whose target is not mirrored. */
export const LEFT_HAND_ON_HIP: ArmPose = { ...HANDS_ON_HIPS, hand: { x: 3, y: 10, z: -17 } };
