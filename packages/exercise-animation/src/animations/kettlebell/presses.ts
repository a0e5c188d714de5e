import { type AnimationDefinitions, createKettlebells, createRepetition } from '../authoring';

export const KETTLEBELL_PRESSES: AnimationDefinitions = {
  'kettlebell-press': {
    camera: { yawDeg: 68, pitchDeg: 6 },
    workingSide: 'right',
    equipment: [createKettlebells('right', 'racked')],
    startPose: {
      legs: { foot: { z: 18 } },
      rightArm: {
        space: 'shoulders',
        hand: { x: 19, y: 3, z: 14 },
        grip: 'neutral',
        elbowDirection: { forward: 0.3, up: -1, out: 0.15 },
      },
      leftArm: { elevationDeg: 18 },
    },
    motion: createRepetition(
      {
        rightArm: {
          hand: { x: 0, y: 66.3, z: 20 },
          supinationDeg: -50,
          elbowDirection: { forward: 0.6, up: -0.5, out: 1 },
        },
      },
      { waypoint: { rightArm: { hand: { x: 17, z: 32 } } } },
    ),
    stillPhase: 0.4,
  },
};
