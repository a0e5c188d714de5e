import { type AnimationDefinitions, createDumbbells, createRepetition } from '../authoring';

export const DUMBBELL_RAISES: AnimationDefinitions = {
  'lateral-raise': {
    camera: { yawDeg: 74, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      pelvis: { pitchDeg: 3 },
      arms: { elevationDeg: 11, azimuthDeg: 78, elbowFlexionDeg: 14 },
    },
    motion: createRepetition({ arms: { elevationDeg: 88 } }),
  },
};
