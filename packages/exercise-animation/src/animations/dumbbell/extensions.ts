import {
  type AnimationDefinitions,
  createAdjustableBench,
  createBenchPose,
  createBentOverPose,
  createCuppedDumbbell,
  createDumbbells,
  createFlatBench,
  createRepetition,
  SEATED_POSE,
} from '../authoring';

export const DUMBBELL_EXTENSIONS: AnimationDefinitions = {
  'overhead-triceps-extension': {
    camera: { yawDeg: 26, pitchDeg: 6 },
    equipment: [createAdjustableBench({ backrestLength: 40 }), createCuppedDumbbell()],
    basePose: SEATED_POSE,
    startPose: {
      neck: { flexionDeg: 8 },
      arms: {
        space: 'chest',
        hand: { x: -2, y: 64.5, z: 5 },
        grip: 'neutral',
        elbowDirection: { forward: 1, up: 0.6, out: 0.2 },
      },
    },
    motion: createRepetition(
      { arms: { hand: { x: -26, y: 20 } } },
      { waypoint: { arms: { hand: { x: -25, y: 48 } } } },
    ),
    stillPhase: 0.44,
  },
  'dumbbell-skull-crusher': {
    camera: { yawDeg: 26, pitchDeg: 14 },
    equipment: [createFlatBench(), createDumbbells()],
    basePose: createBenchPose(0),
    startPose: {
      arms: {
        elevationDeg: 90,
        azimuthDeg: 2,
        rotationDeg: -8,
        elbowFlexionDeg: 3,
        grip: 'neutral',
      },
    },
    motion: createRepetition({ arms: { elevationDeg: 104, elbowFlexionDeg: 112 } }),
    stillPhase: 0.38,
  },
  'triceps-kickback': {
    camera: { yawDeg: -14, pitchDeg: 12 },
    equipment: [createDumbbells()],
    basePose: createBentOverPose(66),
    startPose: {
      arms: {
        elevationDeg: -21,
        azimuthDeg: -26,
        rotationDeg: -6,
        elbowFlexionDeg: 90,
        grip: 'neutral',
      },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 3 } }),
  },
};
