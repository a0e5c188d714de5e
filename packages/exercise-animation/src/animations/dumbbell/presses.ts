import {
  type AnimationDefinitions,
  createAdjustableBench,
  createBenchPose,
  createDumbbells,
  createRepetition,
} from '../authoring';

export const DUMBBELL_PRESSES: AnimationDefinitions = {
  'incline-dumbbell-press': {
    camera: { yawDeg: 50, pitchDeg: 14 },
    equipment: [createAdjustableBench(), createDumbbells()],
    basePose: createBenchPose(35),
    startPose: {
      arms: {
        space: 'shoulders',
        hand: { x: 2, y: 63, z: 18 },
        grip: 'overhand',
        elbowDirection: { forward: -0.3, up: -0.8, out: 0.8 },
      },
    },
    motion: createRepetition(
      { arms: { hand: { x: 11, y: 17, z: 38 } } },
      { waypoint: { arms: { hand: { z: 35 } } } },
    ),
    stillPhase: 0.3,
  },
};
