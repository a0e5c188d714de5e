import {
  type AnimationDefinitions,
  createDipBars,
  createMat,
  createRepetition,
  HIGH_PLANK_POSE,
} from '../authoring';

export const BODYWEIGHT_PUSHES: AnimationDefinitions = {
  'push-up': {
    camera: { yawDeg: 22, pitchDeg: 12 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    motion: createRepetition({ stance: { leanDeg: 88 }, pelvis: { pitchDeg: 88 } }),
    stillPhase: 0.3,
  },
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
      position: { x: 17, y: 148 },
      pelvis: { pitchDeg: 28 },
      neck: { flexionDeg: -12 },
      legs: { hipFlexionDeg: 34 },
    }),
  },
};
