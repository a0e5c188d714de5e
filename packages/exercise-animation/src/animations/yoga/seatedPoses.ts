import {
  type AnimationDefinitions,
  ARMS_OVERHEAD,
  createHoldSequence,
  createMat,
  FLOOR_SEATED_POSE,
  type Pose,
} from '../authoring';

const UPWARD_REACH_POSE: Pose = { spine: { flexionDeg: -4 }, arms: ARMS_OVERHEAD };

const SEATED_FOLD_POSE: Pose = {
  pelvis: { pitchDeg: 30 },
  spine: { flexionDeg: 34 },
  neck: { flexionDeg: 4 },
  legs: { hipFlexionDeg: 118, plantarFlexionDeg: -4 },
  arms: { elevationDeg: 104, azimuthDeg: 4, elbowFlexionDeg: 38 },
};

export const SEATED_YOGA_POSES: AnimationDefinitions = {
  'boat-pose': {
    camera: { yawDeg: 16, pitchDeg: 18 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FLOOR_SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -25 },
      neck: { flexionDeg: 14 },
      legs: { hipFlexionDeg: 110, hipAbductionDeg: -1, kneeFlexionDeg: 93, plantarFlexionDeg: 42 },
      arms: { hand: { x: -22, z: 24 } },
    },
    motion: createHoldSequence(
      {
        position: { y: 7.8 },
        pelvis: { pitchDeg: -35 },
        legs: { hipFlexionDeg: 98, kneeFlexionDeg: 3 },
        arms: { elevationDeg: 56, azimuthDeg: 8, elbowFlexionDeg: 2, handShape: 'open' },
      },
      { exhaledPose: { spine: { flexionDeg: -3 }, legs: { hipFlexionDeg: 101 } } },
    ),
  },
  'seated-forward-fold': {
    camera: { yawDeg: 4, pitchDeg: 8 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FLOOR_SEATED_POSE,
    startPose: {
      arms: {
        elevationDeg: 10,
        azimuthDeg: 12,
        rotationDeg: 15,
        elbowFlexionDeg: 58,
        handShape: 'open',
      },
    },
    motion: {
      peakPhase: 0.54,
      repetitionCount: 2,
      keyframes: [
        { phase: 0, stepIndex: 0 },
        { phase: 0.12, stepIndex: 1 },
        { phase: 0.32, stepIndex: 2, pose: UPWARD_REACH_POSE },
        { phase: 0.54, stepIndex: 2, pose: SEATED_FOLD_POSE },
        { phase: 0.85, stepIndex: 2, pose: SEATED_FOLD_POSE },
      ],
    },
  },
  'seated-twist': {
    camera: { yawDeg: 8, pitchDeg: 12 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FLOOR_SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -5 },
      spine: { twistDeg: 12 },
      rightLeg: { foot: { x: 56, z: 7, toeOutDeg: 0 } },
      leftLeg: { hipFlexionDeg: 83 },
      rightArm: { hand: { x: -23, z: 17 }, fingersOutDeg: 140 },
      leftArm: {
        hand: { x: 27, y: 41, z: 14 },
        handShape: 'relaxed',
        elbowDirection: { forward: 0.3, up: -0.4, out: 1 },
        lowerLayer: 'overLegs',
      },
    },
    motion: createHoldSequence(
      { spine: { twistDeg: 42 }, neck: { twistDeg: 32 } },
      { exhaledPose: { spine: { twistDeg: 55 }, neck: { twistDeg: 55 } } },
    ),
  },
  'butterfly-stretch': {
    camera: { yawDeg: 84, pitchDeg: 14 },
    equipment: [createMat('z')],
    isBarefoot: true,
    basePose: FLOOR_SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 3 },
      neck: { flexionDeg: -8 },
      legs: {
        foot: { x: 42, y: 2, z: 3, toeOutDeg: 0, rollDeg: 70 },
        kneeDirection: { forward: 0, up: 0.55, out: 1 },
      },
      arms: {
        hand: { x: 36, y: 14, z: 8 },
        handShape: 'closed',
        elbowDirection: { forward: -0.5, up: -0.3, out: 1 },
      },
    },
    motion: createHoldSequence(
      { spine: { flexionDeg: -3 } },
      { exhaledPose: { legs: { kneeDirection: { forward: 0, up: 0.16, out: 1 } } } },
    ),
  },
};
