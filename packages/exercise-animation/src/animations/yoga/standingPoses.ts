import {
  type AnimationDefinitions,
  ARMS_OVERHEAD,
  createHold,
  createHoldSequence,
  createMat,
} from '../authoring';
import { FEET_TOGETHER_POSE, PALMS_OVERHEAD } from './sharedPoses';

export const STANDING_YOGA_POSES: AnimationDefinitions = {
  'mountain-pose': {
    camera: { yawDeg: 72, pitchDeg: 7 },
    equipment: [createMat('z')],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    startPose: {
      spine: { flexionDeg: 2 },
      arms: { elevationDeg: 13, azimuthDeg: 85, elbowFlexionDeg: 4, supinationDeg: 80, shrug: -1 },
    },
    motion: createHold({ spine: { flexionDeg: -4 }, arms: { elevationDeg: 18, shrug: 0.6 } }),
  },
  'forward-fold': {
    camera: { yawDeg: -4, pitchDeg: 8 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    startPose: {
      stance: { kneeFlexionDeg: 12 },
      arms: {
        hand: { x: 6, y: 81, z: 22 },
        handShape: 'relaxed',
        elbowDirection: { forward: -1, up: 0, out: 1 },
      },
    },
    motion: createHoldSequence(
      {
        stance: { leanDeg: -6 },
        pelvis: { pitchDeg: 114 },
        spine: { flexionDeg: 44 },
        arms: { hand: { x: 4, y: 10, z: 14 }, elbowDirection: { forward: -0.3, up: 0, out: 1 } },
      },
      {
        exhaledPose: { spine: { flexionDeg: 47 }, neck: { flexionDeg: 3 } },
        waypoint: { arms: { hand: { x: 18, y: 63 } } },
      },
    ),
  },
  'chair-pose': {
    camera: { yawDeg: 16, pitchDeg: 8 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    motion: createHoldSequence(
      {
        stance: { leanDeg: -16, kneeFlexionDeg: 86 },
        pelvis: { pitchDeg: 38 },
        spine: { flexionDeg: -12 },
        neck: { flexionDeg: 2 },
        arms: { ...ARMS_OVERHEAD, elevationDeg: 178 },
      },
      { exhaledPose: { stance: { leanDeg: -18, kneeFlexionDeg: 93 } } },
    ),
  },
  'standing-side-stretch': {
    camera: { yawDeg: 78, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [createMat('z')],
    isBarefoot: true,
    basePose: FEET_TOGETHER_POSE,
    startPose: { arms: PALMS_OVERHEAD },
    motion: createHoldSequence(
      { spine: { sideBendDeg: -30 } },
      { exhaledPose: { spine: { sideBendDeg: -36 } } },
    ),
  },
};
