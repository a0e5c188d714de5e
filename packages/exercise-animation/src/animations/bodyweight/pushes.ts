import {
  type AnimationDefinitions,
  BENCH_HEIGHT,
  createFlatBench,
  createMat,
  createRepetition,
  HIGH_PLANK_POSE,
} from '../authoring';

export const BODYWEIGHT_PUSHES: AnimationDefinitions = {
  'push-up': {
    camera: { yawDeg: 32, pitchDeg: 7 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    motion: createRepetition({ stance: { leanDeg: 88 }, pelvis: { pitchDeg: 88 } }),
    stillPhase: 0.3,
  },
  'decline-push-up': {
    camera: { yawDeg: 26, pitchDeg: 7 },
    equipment: [createFlatBench({ x: -2, length: 90, yawDeg: 90, layer: 'background' })],
    basePose: HIGH_PLANK_POSE,
    startPose: {
      stance: { leanDeg: 90.3 },
      pelvis: { pitchDeg: 90.3 },
      legs: { foot: { y: BENCH_HEIGHT, pitchDeg: 82 }, groundHeight: BENCH_HEIGHT },
      arms: { hand: { x: 130 } },
    },
    motion: createRepetition({
      stance: { leanDeg: 103 },
      pelvis: { pitchDeg: 103 },
      neck: { flexionDeg: -20 },
    }),
    stillPhase: 0.36,
  },
  'pike-push-up': {
    camera: { yawDeg: 8, pitchDeg: 6 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    startPose: {
      stance: { leanDeg: 28 },
      pelvis: { pitchDeg: 136 },
      legs: { foot: { pitchDeg: 42 } },
      arms: { hand: { x: 88, z: 23 }, elbowDirection: { forward: 1, up: -0.3, out: 0.5 } },
    },
    motion: createRepetition({
      stance: { leanDeg: 47 },
      pelvis: { pitchDeg: 140 },
      legs: { foot: { pitchDeg: 58 } },
    }),
    stillPhase: 0.44,
  },
};
