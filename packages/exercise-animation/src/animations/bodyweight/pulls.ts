import {
  type AnimationDefinitions,
  createLowBar,
  createPullUpBar,
  createRepetition,
  HANGING_POSE,
} from '../authoring';

export const BODYWEIGHT_PULLS: AnimationDefinitions = {
  'pull-up': {
    camera: { yawDeg: -66, pitchDeg: 5 },
    equipment: [createPullUpBar()],
    basePose: HANGING_POSE,
    motion: createRepetition({
      position: { x: 4, y: 171 },
      pelvis: { pitchDeg: -13 },
      neck: { flexionDeg: -4 },
      arms: { shrug: -1 },
      legs: { hipFlexionDeg: 0 },
    }),
    stillPhase: 0.42,
  },
  'chin-up': {
    camera: { yawDeg: -38, pitchDeg: 5 },
    equipment: [createPullUpBar()],
    basePose: HANGING_POSE,
    startPose: {
      position: { y: 112.5 },
      arms: {
        hand: { z: 20 },
        grip: 'underhand',
        elbowDirection: { forward: 1, up: -0.8, out: 0.25 },
      },
    },
    motion: createRepetition({
      position: { x: 0, y: 171 },
      pelvis: { pitchDeg: -13 },
      neck: { flexionDeg: -4 },
      arms: { shrug: -1, elbowDirection: { forward: 0.2, up: -1, out: 0.25 } },
    }),
  },
  'inverted-row': {
    camera: { yawDeg: -34, pitchDeg: 8 },
    equipment: [createLowBar()],
    startPose: {
      anchor: 'ankles',
      position: { x: 0, y: 8 },
      pelvis: { pitchDeg: -72.5 },
      legs: { plantarFlexionDeg: 12 },
      arms: {
        hand: { x: -88, y: 96, z: 29 },
        grip: 'overhand',
        elbowDirection: { forward: -0.6, up: -0.7, out: 0.8 },
      },
    },
    motion: createRepetition({
      pelvis: { pitchDeg: -53 },
      legs: { plantarFlexionDeg: 0 },
      arms: { protraction: -2 },
    }),
    stillPhase: 0.4,
  },
};
