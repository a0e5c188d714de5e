import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createDumbbells,
  createRepetition,
  SEATED_POSE,
} from '../authoring';

const UPRIGHT_BENCH = createAdjustableBench({ backrestLength: 68 });

const OVERHEAD_ARMS: ArmPose = {
  space: 'shoulders',
  hand: { x: 2, y: 66, z: 18 },
  grip: 'overhand',
  supinationDeg: 0,
  elbowDirection: { forward: 0.35, up: -1, out: 0.8 },
};

export const DUMBBELL_PRESSES: AnimationDefinitions = {
  'dumbbell-shoulder-press': {
    camera: { yawDeg: 64, pitchDeg: 7 },
    equipment: [UPRIGHT_BENCH, createDumbbells()],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -5 },
      arms: { ...OVERHEAD_ARMS, hand: { x: 9, y: 21, z: 43 } },
    },
    motion: createRepetition({ arms: OVERHEAD_ARMS }, { waypoint: { arms: { hand: { z: 38 } } } }),
    stillPhase: 0.28,
  },
  'standing-dumbbell-press': {
    camera: { yawDeg: 68, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      legs: { foot: { z: 18 } },
      arms: { ...OVERHEAD_ARMS, hand: { x: 11, y: 10, z: 36 } },
    },
    motion: createRepetition({ arms: OVERHEAD_ARMS }, { waypoint: { arms: { hand: { z: 39 } } } }),
    stillPhase: 0.36,
  },
  'arnold-press': {
    camera: { yawDeg: 64, pitchDeg: 7 },
    equipment: [UPRIGHT_BENCH, createDumbbells()],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -5 },
      arms: {
        ...OVERHEAD_ARMS,
        hand: { x: 24, y: 6, z: 17 },
        supinationDeg: 180,
        elbowDirection: { forward: 0.5, up: -1, out: 0 },
      },
    },
    motion: createRepetition(
      { arms: OVERHEAD_ARMS },
      { waypoint: { arms: { hand: { x: 17, y: 30, z: 38 } } } },
    ),
    stillPhase: 0,
  },
};
