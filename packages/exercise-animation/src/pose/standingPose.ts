import { ORIGIN } from '../math/vector';
import type { ArmChannels, BendChannels, LegChannels, ResolvedPose } from './channels';
import { mirrorArm, mirrorLeg } from './mirrorPose';

const NO_BEND: BendChannels = { flexionDeg: 0, sideBendDeg: 0, twistDeg: 0 };

const RIGHT_ARM: ArmChannels = {
  solver: 'angles',
  elevationDeg: 9,
  azimuthDeg: 80,
  rotationDeg: 0,
  elbowFlexionDeg: 10,
  hand: { x: 4, y: 82, z: 26 },
  space: 'world',
  isHanging: false,
  elbowDirection: { forward: -1, up: -0.3, out: 0.4 },
  shrug: 0,
  protraction: 0,
  handShape: 'closed',
  grip: 'free',
  supinationDeg: 0,
  wristFlexionDeg: 0,
  fingersOutDeg: 0,
  layer: 'auto',
  lowerLayer: 'auto',
};

const RIGHT_LEG: LegChannels = {
  solver: 'target',
  hipFlexionDeg: 0,
  hipAbductionDeg: 0,
  hipRotationDeg: 0,
  kneeFlexionDeg: 0,
  plantarFlexionDeg: 0,
  foot: { x: 13, y: 0, z: 15, pitchDeg: 0, toeOutDeg: 8, rollDeg: 0 },
  kneeDirection: { forward: 0, up: 0, out: 0 },
  groundHeight: 0,
  layer: 'auto',
  lowerLayer: 'auto',
};

/** The default of every channel: upright, with the ankles above x = 0. */
export const STANDING_POSE: ResolvedPose = {
  trunk: {
    anchor: 'stance',
    position: ORIGIN,
    stance: { leanDeg: 1, kneeFlexionDeg: 4 },
    pelvis: { yawDeg: 0, pitchDeg: 0, rollDeg: 0, twistDeg: 0 },
    spine: NO_BEND,
    neck: NO_BEND,
  },
  rightArm: RIGHT_ARM,
  leftArm: mirrorArm(RIGHT_ARM),
  rightLeg: RIGHT_LEG,
  leftLeg: mirrorLeg(RIGHT_LEG),
};
