import { type AnimationDefinitions, createBarbell, createRepetition } from '../authoring';

export const BARBELL_PRESSES: AnimationDefinitions = {
  'overhead-press': {
    camera: { yawDeg: 64, pitchDeg: 6 },
    equipment: [createBarbell({ plateRadius: 18 })],
    startPose: {
      spine: { flexionDeg: -5 },
      neck: { flexionDeg: -6 },
      arms: {
        hand: { x: 13, y: 147, z: 29 },
        grip: 'overhand',
        elbowDirection: { forward: 0.4, up: -1, out: 0.3 },
      },
    },
    motion: createRepetition(
      {
        spine: { flexionDeg: 0 },
        neck: { flexionDeg: 3 },
        arms: { hand: { x: 3, y: 208.5 }, elbowDirection: { forward: 0.7, up: -0.2, out: 1 } },
      },
      { waypoint: { neck: { flexionDeg: -8 }, arms: { hand: { x: 13 } } } },
    ),
    stillPhase: 0.41,
  },
};
