import {
  type AnimationDefinitions,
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
      position: { x: 4, y: 169 },
      pelvis: { pitchDeg: -13 },
      neck: { flexionDeg: -4 },
      arms: { shrug: -1 },
      legs: { hipFlexionDeg: 0 },
    }),
    stillPhase: 0.42,
  },
};
