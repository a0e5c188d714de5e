import {
  type AnimationDefinitions,
  createHold,
  createMat,
  createRepetition,
  FLOOR_SEATED_POSE,
  PRONE_POSE,
} from '../authoring';

export const FLOOR_YOGA_POSES: AnimationDefinitions = {
  'downward-dog': {
    camera: { yawDeg: 8, pitchDeg: 9 },
    equipment: [createMat()],
    isBarefoot: true,
    startPose: {
      stance: { leanDeg: 35 },
      pelvis: { pitchDeg: 135 },
      neck: { flexionDeg: 12 },
      legs: { foot: { x: 20, z: 10, pitchDeg: 16, toeOutDeg: 0 } },
      arms: {
        hand: { x: 132, y: 3, z: 19 },
        handShape: 'flat',
        elbowDirection: { forward: 1, up: 0, out: 0.5 },
      },
    },
    motion: createHold({
      pelvis: { pitchDeg: 134.5 },
      spine: { flexionDeg: -3 },
      legs: { foot: { pitchDeg: 5 } },
    }),
  },
  'cobra-pose': {
    camera: { yawDeg: 8, pitchDeg: 14 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: PRONE_POSE,
    startPose: {
      spine: { flexionDeg: -16 },
      arms: {
        hand: { x: 42, y: 3, z: 25 },
        handShape: 'flat',
        elbowDirection: { forward: -1, up: -1, out: 0.35 },
      },
    },
    motion: createRepetition({
      pelvis: { pitchDeg: 72 },
      spine: { flexionDeg: -48 },
      neck: { flexionDeg: -16 },
      legs: { hipFlexionDeg: -12 },
    }),
  },
  'seated-twist': {
    camera: { yawDeg: 22, pitchDeg: 12 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: FLOOR_SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -5 },
      spine: { twistDeg: 32 },
      neck: { twistDeg: 20 },
      rightLeg: { foot: { x: 50, z: 7, toeOutDeg: 0 } },
      rightArm: { hand: { x: -25, z: 16 }, fingersOutDeg: 140 },
      leftArm: {
        hand: { x: 17, y: 41, z: 18 },
        handShape: 'relaxed',
        elbowDirection: { forward: 0.3, up: -0.4, out: 1 },
        lowerLayer: 'overLegs',
      },
    },
    motion: createHold({ spine: { twistDeg: 55 }, neck: { twistDeg: 50 } }),
  },
};
