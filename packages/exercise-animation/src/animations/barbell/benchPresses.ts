import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createBarbell,
  createBenchPose,
  createFlatBench,
  createRepetition,
  createSitUpBench,
} from '../authoring';

const BARBELL = createBarbell({ plateRadius: 16 });

const LOCKED_OUT_ARMS: ArmPose = {
  space: 'shoulders',
  hand: { x: 2, y: 60, z: 37 },
  grip: 'overhand',
  elbowDirection: { forward: -0.8, up: -0.55, out: 0.7 },
};

export const BARBELL_BENCH_PRESSES: AnimationDefinitions = {
  'bench-press': {
    camera: { yawDeg: -30, pitchDeg: 14 },
    equipment: [createFlatBench(), BARBELL],
    basePose: createBenchPose(0),
    startPose: { arms: LOCKED_OUT_ARMS },
    motion: createRepetition(
      { arms: { hand: { x: 12, y: 16 } } },
      { waypoint: { arms: { hand: { x: 6 } } } },
    ),
    stillPhase: 0.24,
  },
  'incline-bench-press': {
    camera: { yawDeg: 56, pitchDeg: 12 },
    equipment: [createAdjustableBench(), BARBELL],
    basePose: createBenchPose(35),
    startPose: {
      arms: { ...LOCKED_OUT_ARMS, elbowDirection: { forward: -0.5, up: -0.8, out: 0.6 } },
    },
    motion: createRepetition({ arms: { hand: { x: 13, y: 10 } } }),
    stillPhase: 0,
  },
  'decline-bench-press': {
    camera: { yawDeg: -30, pitchDeg: 12 },
    equipment: [createSitUpBench(), BARBELL],
    startPose: {
      position: { x: 0, y: 64 },
      pelvis: { pitchDeg: -108 },
      neck: { flexionDeg: -6 },
      legs: { hipFlexionDeg: 14, kneeFlexionDeg: 92 },
      arms: LOCKED_OUT_ARMS,
    },
    motion: createRepetition({ arms: { hand: { x: 10, y: 20 } } }),
    stillPhase: 0,
  },
  'close-grip-bench-press': {
    camera: { yawDeg: -22, pitchDeg: 7 },
    equipment: [createFlatBench(), BARBELL],
    basePose: createBenchPose(0),
    startPose: {
      arms: {
        ...LOCKED_OUT_ARMS,
        hand: { x: 2, y: 62.5, z: 19 },
        elbowDirection: { forward: -0.6, up: -1, out: 0.35 },
      },
    },
    motion: createRepetition({ arms: { hand: { x: 19, y: 17 } } }),
    stillPhase: 0,
  },
};
