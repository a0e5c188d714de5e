import { type AnimationDefinitions, createRepetition, createSmithMachine } from '../authoring';

export const SMITH_SQUAT: AnimationDefinitions = {
  'smith-squat': {
    camera: { yawDeg: 50, pitchDeg: 8 },
    equipment: [createSmithMachine()],
    startPose: {
      anchor: 'shoulders',
      position: { x: 0, y: 142 },
      pelvis: { pitchDeg: 2 },
      legs: { foot: { x: 25, z: 20, toeOutDeg: 14 } },
      arms: {
        space: 'shoulders',
        hand: { x: -9.5, y: 4, z: 39 },
        grip: 'overhand',
        elbowDirection: { forward: -0.5, up: -1, out: 0.2 },
      },
    },
    motion: createRepetition({
      position: { y: 93 },
      pelvis: { pitchDeg: 22 },
      neck: { flexionDeg: -12 },
      arms: { hand: { y: 6 } },
    }),
  },
};
