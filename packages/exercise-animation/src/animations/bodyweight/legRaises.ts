import {
  type AnimationDefinitions,
  createCaptainsChair,
  createMat,
  createPullUpBar,
  createRepetition,
  HANGING_POSE,
  type Pose,
  SUPINE_POSE,
} from '../authoring';

/** Anchored at the shoulders, so that the pelvis can tilt under straight arms. */
const SHOULDER_HANG_POSE: Pose = {
  ...HANGING_POSE,
  anchor: 'shoulders',
  position: { x: 6, y: 162 },
};

export const LEG_RAISES: AnimationDefinitions = {
  'lying-leg-raise': {
    camera: { yawDeg: 6, pitchDeg: 22 },
    equipment: [createMat()],
    basePose: SUPINE_POSE,
    startPose: { legs: { hipFlexionDeg: 2, hipAbductionDeg: -1 } },
    motion: createRepetition({ legs: { hipFlexionDeg: 90 } }),
    stillPhase: 0.4,
  },
  'hanging-knee-raise': {
    camera: { yawDeg: 36, pitchDeg: 6 },
    equipment: [createPullUpBar()],
    basePose: SHOULDER_HANG_POSE,
    motion: createRepetition({
      pelvis: { pitchDeg: -22 },
      spine: { flexionDeg: 20 },
      legs: { hipFlexionDeg: 92, kneeFlexionDeg: 108 },
    }),
  },
  'hanging-leg-raise': {
    camera: { yawDeg: 36, pitchDeg: 6 },
    equipment: [createPullUpBar()],
    basePose: SHOULDER_HANG_POSE,
    startPose: { legs: { kneeFlexionDeg: 2 } },
    motion: createRepetition({
      position: { x: -2 },
      pelvis: { pitchDeg: -14 },
      spine: { flexionDeg: 16 },
      legs: { hipFlexionDeg: 81 },
    }),
  },
  'captains-chair-knee-raise': {
    camera: { yawDeg: 42, pitchDeg: 8 },
    equipment: [createCaptainsChair()],
    startPose: {
      position: { x: 0, y: 114 },
      legs: { hipFlexionDeg: 4, kneeFlexionDeg: 8, plantarFlexionDeg: 22 },
      arms: { elevationDeg: 18, azimuthDeg: 90, elbowFlexionDeg: 90, grip: 'neutral' },
      leftArm: { layer: 'farArm' },
    },
    motion: createRepetition({ legs: { hipFlexionDeg: 106, kneeFlexionDeg: 100 } }),
    stillPhase: 0.42,
  },
};
