import {
  type AnimationDefinitions,
  createCycle,
  createKettlebells,
  type Pose,
  SIDE_CARRY_ARMS,
} from '../authoring';

/** One stride of the right leg, from the moment that its heel lands. */
const STRIDE: Pose[] = [
  { position: { y: 92.1 }, legs: { foot: { x: 37, y: 4, pitchDeg: -13 } } },
  { position: { y: 93.2 }, legs: { foot: { x: 25, y: 0, pitchDeg: 0 } } },
  { position: { y: 94.3 }, legs: { foot: { x: 13, y: 0, pitchDeg: 0 } } },
  { position: { y: 93.8 }, legs: { foot: { x: 1, y: 0, pitchDeg: 3 } } },
  { position: { y: 92.1 }, legs: { foot: { x: -11, y: 0, pitchDeg: 12 } } },
  { position: { y: 93.2 }, legs: { foot: { x: -20, y: 2, pitchDeg: 46 } } },
  { position: { y: 94.3 }, legs: { foot: { x: 3, y: 5, pitchDeg: 26 } } },
  { position: { y: 93.8 }, legs: { foot: { x: 30, y: 5, pitchDeg: -2 } } },
];

export const KETTLEBELL_CARRIES: AnimationDefinitions = {
  'farmers-carry': {
    camera: { yawDeg: -24, pitchDeg: 7 },
    equipment: [createKettlebells('both', 'hanging')],
    startPose: {
      position: { x: 0, y: 91 },
      pelvis: { pitchDeg: 2 },
      legs: { foot: { z: 9, toeOutDeg: 4 } },
      arms: { ...SIDE_CARRY_ARMS, hand: { x: 0, z: 30 } },
    },
    motion: createCycle(STRIDE),
    stillPhase: 0,
  },
};
