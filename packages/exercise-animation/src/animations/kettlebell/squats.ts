import { type AnimationDefinitions, createRepetition, createSharedKettlebell } from '../authoring';

export const KETTLEBELL_SQUATS: AnimationDefinitions = {
  'goblet-squat': {
    camera: { yawDeg: 48, pitchDeg: 8 },
    equipment: [createSharedKettlebell('goblet')],
    startPose: {
      position: { x: 1, y: 93.3 },
      legs: { foot: { z: 26, toeOutDeg: 24 } },
      arms: {
        space: 'shoulders',
        hand: { x: 23, y: -5, z: 9.5 },
        grip: 'neutral',
        elbowDirection: { forward: 0, up: -1, out: 0.15 },
      },
    },
    motion: createRepetition(
      {
        position: { x: -14, y: 41 },
        pelvis: { pitchDeg: 32 },
        spine: { flexionDeg: -6 },
        neck: { flexionDeg: -16 },
        arms: { hand: { x: 18, y: -10 } },
      },
      { waypoint: { position: { x: -12 }, pelvis: { pitchDeg: 22 } } },
    ),
    stillPhase: 0.43,
  },
};
