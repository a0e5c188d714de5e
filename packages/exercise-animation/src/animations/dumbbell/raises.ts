import {
  type AnimationDefinitions,
  createDumbbells,
  createRepetition,
  SIDE_CARRY_ARMS,
} from '../authoring';

export const DUMBBELL_RAISES: AnimationDefinitions = {
  'lateral-raise': {
    camera: { yawDeg: 74, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      pelvis: { pitchDeg: 3 },
      arms: { elevationDeg: 11, azimuthDeg: 78, elbowFlexionDeg: 14 },
    },
    motion: createRepetition({ arms: { elevationDeg: 88 } }),
    stillPhase: 0.47,
  },
  'front-raise': {
    camera: { yawDeg: 38, pitchDeg: 8 },
    equipment: [createDumbbells()],
    startPose: { arms: { elevationDeg: 11, azimuthDeg: 4, elbowFlexionDeg: 10, grip: 'overhand' } },
    motion: createRepetition({ arms: { elevationDeg: 86 } }),
  },
  'dumbbell-shrug': {
    camera: { yawDeg: -68, pitchDeg: 8 },
    equipment: [createDumbbells()],
    startPose: { arms: { ...SIDE_CARRY_ARMS, shrug: -2 } },
    motion: createRepetition({ arms: { shrug: 7.5 } }),
  },
  'dumbbell-calf-raise': {
    camera: { yawDeg: -28, pitchDeg: 6 },
    equipment: [createDumbbells()],
    startPose: {
      stance: { leanDeg: 2 },
      legs: { foot: { z: 12, toeOutDeg: 4 } },
      arms: SIDE_CARRY_ARMS,
    },
    motion: createRepetition({ legs: { foot: { pitchDeg: 42 } } }),
  },
};
