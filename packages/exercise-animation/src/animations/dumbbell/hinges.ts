import {
  type AnimationDefinitions,
  createDumbbells,
  createRepetition,
  HIP_HINGE_POSE,
} from '../authoring';

export const DUMBBELL_HINGES: AnimationDefinitions = {
  'dumbbell-romanian-deadlift': {
    camera: { yawDeg: -22, pitchDeg: 7 },
    equipment: [createDumbbells()],
    startPose: {
      legs: { foot: { z: 13, toeOutDeg: 4 } },
      arms: { hand: { x: 17, z: 18 }, isHanging: true, grip: 'overhand' },
    },
    motion: createRepetition({ ...HIP_HINGE_POSE, arms: { hand: { x: 14 } } }),
  },
};
