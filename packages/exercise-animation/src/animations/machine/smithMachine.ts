import {
  type AnimationDefinitions,
  BACK_RACK_ARMS,
  createAdjustableBench,
  createBenchPose,
  createRepetition,
  createSmithMachine,
} from '../authoring';

export const SMITH_MACHINE_EXERCISES: AnimationDefinitions = {
  'smith-squat': {
    camera: { yawDeg: 50, pitchDeg: 8 },
    equipment: [createSmithMachine()],
    startPose: {
      anchor: 'shoulders',
      position: { x: 0, y: 142 },
      pelvis: { pitchDeg: 2 },
      legs: { foot: { x: 25, z: 20, toeOutDeg: 14 } },
      arms: { ...BACK_RACK_ARMS, space: 'shoulders', hand: { x: -9.5, y: 4, z: 39 } },
    },
    motion: createRepetition({
      position: { y: 93 },
      pelvis: { pitchDeg: 22 },
      neck: { flexionDeg: -12 },
      arms: { hand: { y: 6 } },
    }),
  },
  'smith-incline-press': {
    camera: { yawDeg: 56, pitchDeg: 18 },
    equipment: [createSmithMachine(), createAdjustableBench()],
    basePose: createBenchPose(35),
    startPose: {
      arms: {
        hand: { x: -25, y: 140, z: 36 },
        grip: 'overhand',
        elbowDirection: { forward: -0.6, up: -0.8, out: 0.8 },
      },
    },
    motion: createRepetition({ arms: { hand: { y: 94 } } }),
    stillPhase: 0,
  },
};
