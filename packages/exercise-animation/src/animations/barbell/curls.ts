import { type AnimationDefinitions, createBarbell, createRepetition } from '../authoring';

export const BARBELL_CURLS: AnimationDefinitions = {
  'barbell-curl': {
    camera: { yawDeg: 52, pitchDeg: 6 },
    equipment: [createBarbell({ plateRadius: 13 })],
    startPose: {
      arms: { elevationDeg: 7, azimuthDeg: 30, elbowFlexionDeg: 14, grip: 'underhand' },
    },
    motion: createRepetition({ arms: { elevationDeg: 14, azimuthDeg: 14, elbowFlexionDeg: 128 } }),
    stillPhase: 0.38,
  },
};
