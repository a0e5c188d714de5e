import { type ArmPose, ARMS_AT_SIDES, type Pose } from '../authoring';

export const FEET_TOGETHER_POSE: Pose = {
  legs: { foot: { z: 7, toeOutDeg: 2 } },
  arms: ARMS_AT_SIDES,
};

export const PALMS_AT_CHEST: ArmPose = {
  space: 'chest',
  hand: { x: 20, y: -12, z: -2 },
  handShape: 'open',
  grip: 'neutral',
  wristFlexionDeg: -55,
  elbowDirection: { forward: 0.3, up: -0.7, out: 1 },
};

export const PALMS_OVERHEAD: ArmPose = {
  ...PALMS_AT_CHEST,
  hand: { x: 3, y: 61, z: 0.5 },
  wristFlexionDeg: -20,
  elbowDirection: { forward: 0.1, up: 0, out: 1 },
};
