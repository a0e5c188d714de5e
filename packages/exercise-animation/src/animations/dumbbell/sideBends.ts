import {
  type AnimationDefinitions,
  createDumbbells,
  createRepetition,
  SIDE_CARRY_ARMS,
} from '../authoring';

export const DUMBBELL_SIDE_BENDS: AnimationDefinitions = {
  'dumbbell-side-bend': {
    camera: { yawDeg: 84, pitchDeg: 6 },
    workingSide: 'left',
    equipment: [createDumbbells('right')],
    startPose: {
      legs: { foot: { z: 18 } },
      rightArm: SIDE_CARRY_ARMS,
      leftArm: {
        space: 'head',
        hand: { x: -10, y: 11, z: -6 },
        elbowDirection: { forward: 0.2, up: 0.3, out: 1 },
        lowerLayer: 'behindTorso',
      },
    },
    motion: createRepetition({
      pelvis: { rollDeg: 2 },
      spine: { sideBendDeg: 30 },
      rightArm: { hand: { z: 17 } },
    }),
  },
};
