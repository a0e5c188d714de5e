import {
  type AnimationDefinitions,
  ARMS_AT_SIDES,
  createRepetition,
  createWall,
  HANDS_ON_HIPS,
} from '../authoring';

export const ANKLE_RAISES: AnimationDefinitions = {
  'calf-raise': {
    camera: { yawDeg: -24, pitchDeg: 6 },
    equipment: [],
    startPose: { legs: { foot: { z: 11, toeOutDeg: 4 } }, arms: HANDS_ON_HIPS },
    motion: createRepetition({ stance: { leanDeg: 3 }, legs: { foot: { pitchDeg: 42 } } }),
  },
  'tibialis-raise': {
    camera: { yawDeg: 24, pitchDeg: 6 },
    equipment: [createWall(-12)],
    startPose: {
      position: { x: 0, y: 88.5 },
      legs: { foot: { x: 44, z: 11, toeOutDeg: 0 } },
      arms: ARMS_AT_SIDES,
    },
    // The ball of the foot follows an arc about the heel.
    motion: createRepetition(
      { position: { y: 89.7 }, legs: { foot: { x: 42, y: 7.9, pitchDeg: -32 } } },
      { waypoint: { legs: { foot: { x: 43.5 } } } },
    ),
  },
};
