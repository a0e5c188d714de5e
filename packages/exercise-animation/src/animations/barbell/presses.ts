import {
  type AnimationDefinitions,
  createBarbell,
  createBenchPose,
  createFlatBench,
  createRepetition,
} from '../authoring';

export const BARBELL_PRESSES: AnimationDefinitions = {
  'bench-press': {
    camera: { yawDeg: -30, pitchDeg: 13 },
    equipment: [createFlatBench(), createBarbell({ plateRadius: 16 })],
    basePose: createBenchPose(0),
    startPose: {
      arms: {
        hand: { x: -47, y: 113, z: 36 },
        grip: 'overhand',
        elbowDirection: { forward: -0.8, up: -0.42, out: 0.7 },
      },
    },
    motion: createRepetition({ arms: { hand: { x: -37, y: 72 } } }),
    stillPhase: 0,
  },
  'overhead-press': {
    camera: { yawDeg: 64, pitchDeg: 6 },
    equipment: [createBarbell({ plateRadius: 18 })],
    startPose: {
      spine: { flexionDeg: -5 },
      neck: { flexionDeg: -6 },
      arms: {
        hand: { x: 13, y: 147, z: 29 },
        grip: 'overhand',
        elbowDirection: { forward: 0.4, up: -1, out: 0.3 },
      },
    },
    motion: createRepetition(
      {
        spine: { flexionDeg: 0 },
        neck: { flexionDeg: 3 },
        arms: { hand: { x: 3, y: 208.5 }, elbowDirection: { forward: 0.7, up: -0.2, out: 1 } },
      },
      { waypoint: { neck: { flexionDeg: -8 }, arms: { hand: { x: 13 } } } },
    ),
  },
};
