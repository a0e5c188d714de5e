import { type AnimationDefinitions, createDumbbells, createRepetition } from '../authoring';

export const DUMBBELL_CURLS: AnimationDefinitions = {
  'dumbbell-curl': {
    camera: { yawDeg: 38, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      arms: {
        elevationDeg: 11,
        azimuthDeg: 60,
        rotationDeg: -8,
        elbowFlexionDeg: 12,
        supinationDeg: 85,
      },
    },
    motion: createRepetition({ arms: { elevationDeg: 14, azimuthDeg: 35, elbowFlexionDeg: 130 } }),
    stillPhase: 0.4,
  },
};
