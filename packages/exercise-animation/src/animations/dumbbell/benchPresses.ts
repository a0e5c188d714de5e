import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createBenchPose,
  createDumbbells,
  createFlatBench,
  createRepetition,
} from '../authoring';

const LOCKED_OUT_ARMS: ArmPose = {
  space: 'shoulders',
  hand: { x: 3, y: 62.5, z: 16 },
  grip: 'overhand',
};

/** The hands move apart early, which keeps the forearms under the dumbbells. */
const PRESS = createRepetition(
  { arms: { hand: { x: 12, y: 18, z: 40 } } },
  { waypoint: { arms: { hand: { z: 36 } } } },
);

export const DUMBBELL_BENCH_PRESSES: AnimationDefinitions = {
  'dumbbell-bench-press': {
    camera: { yawDeg: -30, pitchDeg: 18 },
    equipment: [createFlatBench(), createDumbbells()],
    basePose: createBenchPose(0),
    startPose: {
      arms: { ...LOCKED_OUT_ARMS, elbowDirection: { forward: -0.7, up: -0.5, out: 0.8 } },
    },
    motion: PRESS,
    stillPhase: 0.28,
  },
  'incline-dumbbell-press': {
    camera: { yawDeg: 68, pitchDeg: 14 },
    equipment: [createAdjustableBench(), createDumbbells()],
    basePose: createBenchPose(35),
    startPose: {
      arms: { ...LOCKED_OUT_ARMS, elbowDirection: { forward: -0.3, up: -0.8, out: 0.8 } },
    },
    motion: PRESS,
    stillPhase: 0.32,
  },
};
