import {
  type AnimationDefinitions,
  createBarbell,
  createBentOverPose,
  createLandmine,
  createRepetition,
} from '../authoring';

export const BARBELL_ROWS: AnimationDefinitions = {
  'barbell-row': {
    camera: { yawDeg: -40, pitchDeg: 14 },
    equipment: [createBarbell({ plateRadius: 17 })],
    basePose: createBentOverPose(58),
    startPose: {
      arms: {
        space: 'shoulders',
        hand: { x: -8, y: -61, z: 28 },
        grip: 'overhand',
        elbowDirection: { forward: -1, up: -0.6, out: 0.35 },
      },
    },
    motion: createRepetition({ arms: { hand: { x: -11, y: -24.5 }, protraction: -2 } }),
    stillPhase: 0.42,
  },
  't-bar-row': {
    camera: { yawDeg: -14, pitchDeg: 12 },
    equipment: [createLandmine({ x: -115, y: 6, z: 0 })],
    basePose: createBentOverPose(52),
    startPose: {
      stance: { leanDeg: -11, kneeFlexionDeg: 44 },
      legs: { foot: { z: 25, toeOutDeg: 14 } },
      arms: {
        hand: { x: 30, y: 54, z: 7 },
        grip: 'neutral',
        elbowDirection: { forward: -1, up: -0.5, out: 0.7 },
      },
    },
    motion: createRepetition(
      { arms: { hand: { x: 14, y: 88 }, protraction: -2 } },
      { waypoint: { arms: { hand: { x: 23.2 } } } },
    ),
    stillPhase: 0.32,
  },
  'upright-row': {
    camera: { yawDeg: 70, pitchDeg: 8 },
    equipment: [createBarbell({ plateRadius: 13 })],
    startPose: {
      arms: {
        hand: { x: 13, y: 81.5, z: 21 },
        grip: 'overhand',
        elbowDirection: { forward: -0.3, up: 0.3, out: 1 },
      },
    },
    motion: createRepetition({
      arms: { hand: { x: 19, y: 129 }, shrug: 2, elbowDirection: { forward: 0, up: 0.6, out: 1 } },
    }),
  },
};
