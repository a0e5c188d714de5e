import {
  type AnimationDefinitions,
  createAdjustableBench,
  createBenchPose,
  createDumbbells,
  createFlatBench,
  createRepetition,
  SEATED_POSE,
} from '../authoring';

export const DUMBBELL_CURLS: AnimationDefinitions = {
  'dumbbell-curl': {
    camera: { yawDeg: 44, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      arms: {
        elevationDeg: 12,
        azimuthDeg: 55,
        rotationDeg: -12,
        elbowFlexionDeg: 10,
        supinationDeg: 85,
      },
    },
    motion: createRepetition({ arms: { elevationDeg: 14, azimuthDeg: 35, elbowFlexionDeg: 134 } }),
    stillPhase: 0.35,
  },
  'hammer-curl': {
    camera: { yawDeg: 26, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: { arms: { elevationDeg: 10, elbowFlexionDeg: 6, grip: 'neutral' } },
    motion: createRepetition({ arms: { elevationDeg: 11, azimuthDeg: 50, elbowFlexionDeg: 128 } }),
    stillPhase: 0.4,
  },
  'reverse-curl': {
    camera: { yawDeg: 44, pitchDeg: 10 },
    equipment: [createDumbbells()],
    startPose: {
      arms: { elevationDeg: 11, azimuthDeg: 20, elbowFlexionDeg: 12, grip: 'overhand' },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 124 } }),
    stillPhase: 0.38,
  },
  'incline-curl': {
    camera: { yawDeg: 24, pitchDeg: 8 },
    equipment: [createAdjustableBench(), createDumbbells()],
    basePose: createBenchPose(55),
    startPose: {
      legs: { foot: { z: 16, toeOutDeg: 8 } },
      arms: {
        elevationDeg: -38,
        azimuthDeg: -18,
        rotationDeg: -14,
        elbowFlexionDeg: 5,
        supinationDeg: 80,
      },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 132 } }),
    stillPhase: 0.4,
  },
  'concentration-curl': {
    camera: { yawDeg: 72, pitchDeg: 6 },
    workingSide: 'right',
    equipment: [
      createFlatBench({ x: -2, length: 96, yawDeg: 90, layer: 'seat' }),
      createDumbbells('right'),
    ],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 38 },
      spine: { flexionDeg: 8 },
      neck: { flexionDeg: -16 },
      legs: { foot: { x: 48, z: 37, toeOutDeg: 26 } },
      rightArm: {
        elevationDeg: 42,
        azimuthDeg: 1,
        rotationDeg: 55,
        elbowFlexionDeg: 6,
        supinationDeg: 85,
      },
      leftArm: {
        hand: { x: 33, y: 60, z: -28 },
        handShape: 'relaxed',
        grip: 'overhand',
        elbowDirection: { forward: -0.6, up: 0, out: 1 },
      },
    },
    motion: createRepetition({ rightArm: { elbowFlexionDeg: 128 } }),
    stillPhase: 0.44,
  },
};
