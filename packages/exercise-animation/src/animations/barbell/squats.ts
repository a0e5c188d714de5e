import { type AnimationDefinitions, createBarbell, createRepetition } from '../authoring';

export const BARBELL_SQUATS: AnimationDefinitions = {
  'back-squat': {
    camera: { yawDeg: 45, pitchDeg: 8 },
    equipment: [createBarbell()],
    startPose: {
      position: { x: 4, y: 93.6 },
      pelvis: { pitchDeg: 8 },
      neck: { flexionDeg: -3 },
      legs: { foot: { z: 21, toeOutDeg: 15 } },
      arms: {
        space: 'chest',
        hand: { x: -10, y: 3.5, z: 39 },
        grip: 'overhand',
        elbowDirection: { forward: -0.5, up: -1, out: 0.2 },
      },
    },
    motion: createRepetition(
      {
        position: { x: -17, y: 46 },
        pelvis: { pitchDeg: 40 },
        spine: { flexionDeg: -6 },
        neck: { flexionDeg: -20 },
      },
      { waypoint: { position: { x: -13, y: 72 }, pelvis: { pitchDeg: 31 } } },
    ),
  },
};
