import {
  type AnimationDefinitions,
  ARMS_OVERHEAD,
  createHoldSequence,
  createMat,
} from '../authoring';
import { FEET_TOGETHER_POSE, PALMS_AT_CHEST, PALMS_OVERHEAD } from './sharedPoses';

export const BALANCE_YOGA_POSES: AnimationDefinitions = {
  'tree-pose': {
    camera: { yawDeg: 82, pitchDeg: 7 },
    workingSide: 'left',
    equipment: [createMat('z')],
    isBarefoot: true,
    startPose: {
      position: { x: 1, y: 94.3, z: 0 },
      leftLeg: { foot: { z: -3, toeOutDeg: 4 } },
      rightLeg: {
        foot: { x: 3, y: 55, z: 2, pitchDeg: 90, toeOutDeg: 80 },
        kneeDirection: { forward: 0.4, up: 0, out: 1 },
      },
      arms: PALMS_AT_CHEST,
    },
    motion: createHoldSequence(
      { arms: PALMS_OVERHEAD },
      { exhaledPose: { arms: { hand: { y: 62.5 } } }, waypoint: { arms: { hand: { x: 26 } } } },
    ),
  },
  'warrior-three': {
    camera: { yawDeg: -8, pitchDeg: 12 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    startPose: { rightLeg: { hipFlexionDeg: -12, kneeFlexionDeg: 14 }, arms: ARMS_OVERHEAD },
    motion: createHoldSequence(
      {
        stance: { leanDeg: -2 },
        pelvis: { pitchDeg: 85 },
        neck: { flexionDeg: -10 },
        rightLeg: { hipFlexionDeg: -3, kneeFlexionDeg: 1, plantarFlexionDeg: 10 },
      },
      { exhaledPose: { pelvis: { pitchDeg: 87 }, arms: { elevationDeg: 175 } } },
    ),
  },
  'quad-stretch': {
    camera: { yawDeg: 20, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    startPose: {
      rightLeg: { hipFlexionDeg: 4, kneeFlexionDeg: 146, plantarFlexionDeg: 40 },
      rightArm: { hand: { x: -23, y: 86, z: 12 }, handShape: 'closed' },
      leftArm: { elevationDeg: 84, azimuthDeg: 15, elbowFlexionDeg: 5, supinationDeg: -70 },
    },
    motion: createHoldSequence(
      {
        rightLeg: { hipFlexionDeg: -6, kneeFlexionDeg: 152 },
        rightArm: { hand: { x: -21, y: 92 } },
      },
      { exhaledPose: { rightLeg: { hipFlexionDeg: -9 }, rightArm: { hand: { y: 93 } } } },
    ),
  },
};
