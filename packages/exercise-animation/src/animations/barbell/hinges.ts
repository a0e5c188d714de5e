import { type AnimationDefinitions, createBarbell, createRepetition } from '../authoring';

export const BARBELL_HINGES: AnimationDefinitions = {
  deadlift: {
    camera: { yawDeg: 38, pitchDeg: 8 },
    equipment: [createBarbell()],
    startPose: {
      position: { x: -30, y: 64 },
      pelvis: { pitchDeg: 66 },
      neck: { flexionDeg: -20 },
      legs: { foot: { z: 14 } },
      arms: { hand: { x: 11, z: 26 }, isHanging: true, grip: 'overhand' },
    },
    motion: createRepetition(
      {
        position: { x: 2, y: 94.3 },
        pelvis: { pitchDeg: -1 },
        neck: { flexionDeg: 0 },
        arms: { hand: { x: 13.5 } },
      },
      { waypoint: { position: { x: -22, y: 85 }, pelvis: { pitchDeg: 46 } } },
    ),
    stillPhase: 0.26,
  },
};
