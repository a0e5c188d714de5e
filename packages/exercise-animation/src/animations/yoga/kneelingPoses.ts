import {
  type AnimationDefinitions,
  createHold,
  createMat,
  KNEELING_POSE,
  type Pose,
  QUADRUPED_POSE,
} from '../authoring';

const COW_POSE: Pose = {
  pelvis: { pitchDeg: 100 },
  spine: { flexionDeg: -38 },
  neck: { flexionDeg: -30 },
  legs: { hipFlexionDeg: 100 },
};

const CAT_POSE: Pose = {
  pelvis: { pitchDeg: 42 },
  spine: { flexionDeg: 60 },
  neck: { flexionDeg: 38 },
  legs: { hipFlexionDeg: 42 },
};

export const KNEELING_YOGA_POSES: AnimationDefinitions = {
  'cat-cow': {
    camera: { yawDeg: 6, pitchDeg: 12 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: QUADRUPED_POSE,
    motion: {
      peakPhase: 0.8,
      keyframes: [
        { phase: 0, stepIndex: 0 },
        { phase: 0.14, stepIndex: 1 },
        { phase: 0.44, stepIndex: 2, pose: COW_POSE },
        { phase: 0.8, stepIndex: 2, pose: CAT_POSE },
      ],
    },
  },
  'childs-pose': {
    camera: { yawDeg: 8, pitchDeg: 14 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: KNEELING_POSE,
    startPose: {
      pelvis: { pitchDeg: 76 },
      spine: { flexionDeg: 34 },
      neck: { flexionDeg: 2 },
      legs: { hipFlexionDeg: 138, hipAbductionDeg: 8, kneeFlexionDeg: 152 },
      arms: {
        hand: { x: 65, y: 3, z: 19 },
        handShape: 'flat',
        elbowDirection: { forward: 0.5, up: 0, out: 1 },
      },
    },
    motion: createHold({ spine: { flexionDeg: 37 }, neck: { flexionDeg: -3 } }),
  },
};
