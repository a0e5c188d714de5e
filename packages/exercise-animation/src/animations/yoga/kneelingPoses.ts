import {
  type AnimationDefinitions,
  ARMS_AT_SIDES,
  ARMS_OVERHEAD,
  createHoldSequence,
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
      legs: { hipFlexionDeg: 62, hipAbductionDeg: 8, kneeFlexionDeg: 152 },
      arms: {
        hand: { x: -20, y: 26, z: 16 },
        handShape: 'flat',
        elbowDirection: { forward: -1, up: -0.5, out: 0.4 },
      },
    },
    motion: createHoldSequence(
      {
        pelvis: { pitchDeg: 76 },
        spine: { flexionDeg: 34 },
        neck: { flexionDeg: 2 },
        legs: { hipFlexionDeg: 138 },
        arms: { hand: { x: 65, y: 3, z: 19 }, elbowDirection: { forward: 0.5, up: 0, out: 1 } },
      },
      {
        exhaledPose: { spine: { flexionDeg: 37 }, neck: { flexionDeg: -3 } },
        waypoint: { arms: { hand: { x: 34, y: 22 } } },
      },
    ),
  },
  'low-lunge': {
    camera: { yawDeg: 34, pitchDeg: 9 },
    workingSide: 'right',
    equipment: [createMat()],
    isBarefoot: true,
    startPose: {
      position: { x: 6, y: 47.9 },
      rightLeg: { hipFlexionDeg: -8, kneeFlexionDeg: 82, plantarFlexionDeg: 62 },
      leftLeg: { foot: { x: 76, z: -11, toeOutDeg: 0 } },
      arms: ARMS_AT_SIDES,
    },
    motion: createHoldSequence(
      {
        position: { x: 25.3, y: 40.1 },
        pelvis: { pitchDeg: 8 },
        spine: { flexionDeg: -18 },
        neck: { flexionDeg: -6 },
        rightLeg: { hipFlexionDeg: -28, kneeFlexionDeg: 54 },
        arms: ARMS_OVERHEAD,
      },
      // The waypoint keeps the hips on an arc about the resting knee.
      { exhaledPose: { spine: { flexionDeg: -24 } }, waypoint: { position: { x: 16.1, y: 45.2 } } },
    ),
  },
  'camel-pose': {
    camera: { yawDeg: 16, pitchDeg: 10 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: KNEELING_POSE,
    startPose: {
      arms: {
        hand: { x: -11, y: 50, z: 14 },
        handShape: 'relaxed',
        elbowDirection: { forward: -1, up: 0.6, out: 0.4 },
      },
    },
    motion: createHoldSequence(
      {
        pelvis: { pitchDeg: -22 },
        spine: { flexionDeg: -50 },
        neck: { flexionDeg: -26 },
        legs: { hipFlexionDeg: -24, kneeFlexionDeg: 88 },
        arms: { hand: { x: -44, y: 15, z: 13 } },
      },
      {
        exhaledPose: {
          spine: { flexionDeg: -53 },
          legs: { hipFlexionDeg: -27, kneeFlexionDeg: 85 },
        },
      },
    ),
  },
};
