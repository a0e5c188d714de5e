import {
  type AnimationDefinitions,
  BENCH_HEIGHT,
  createDipBars,
  createFlatBench,
  createRepetition,
} from '../authoring';

export const DIPS: AnimationDefinitions = {
  dip: {
    camera: { yawDeg: 28, pitchDeg: 8 },
    equipment: [createDipBars()],
    startPose: {
      anchor: 'shoulders',
      position: { x: 5, y: 177 },
      pelvis: { pitchDeg: 10 },
      legs: { hipFlexionDeg: 18, kneeFlexionDeg: 70, plantarFlexionDeg: 30 },
      arms: {
        hand: { x: 0, y: 115, z: 27 },
        grip: 'neutral',
        elbowDirection: { forward: -1, up: 0, out: 0.15 },
      },
    },
    motion: createRepetition({
      position: { x: 17, y: 146 },
      pelvis: { pitchDeg: 28 },
      neck: { flexionDeg: -12 },
      legs: { hipFlexionDeg: 34 },
    }),
  },
  'bench-dip': {
    camera: { yawDeg: 5, pitchDeg: 9 },
    equipment: [createFlatBench({ x: -12, length: 96, yawDeg: 90, layer: 'background' })],
    startPose: {
      anchor: 'shoulders',
      position: { x: 8, y: 98.5 },
      pelvis: { pitchDeg: -9 },
      neck: { flexionDeg: 6 },
      legs: { foot: { x: 92, z: 12, toeOutDeg: 4 } },
      arms: {
        hand: { x: -9, y: BENCH_HEIGHT + 3, z: 23 },
        handShape: 'flat',
        elbowDirection: { forward: -1, up: 0.3, out: 0.1 },
      },
    },
    motion: createRepetition({
      position: { x: 14, y: 75 },
      pelvis: { pitchDeg: -2 },
      neck: { flexionDeg: 0 },
    }),
  },
};
