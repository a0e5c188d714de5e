import { type AnimationDefinitions, createRepetition, createSharedKettlebell } from '../authoring';

export const KETTLEBELL_SWINGS: AnimationDefinitions = {
  'kettlebell-swing': {
    camera: { yawDeg: 24, pitchDeg: 7 },
    equipment: [createSharedKettlebell('swinging')],
    startPose: {
      stance: { leanDeg: -15, kneeFlexionDeg: 44 },
      pelvis: { pitchDeg: 68 },
      neck: { flexionDeg: -18 },
      legs: { foot: { z: 27, toeOutDeg: 16 } },
      arms: { space: 'shoulders', hand: { x: -33, y: -53, z: 4.2 }, grip: 'overhand' },
      rightArm: { layer: 'betweenLegs' },
      leftArm: { layer: 'support' },
    },
    motion: createRepetition(
      {
        stance: { leanDeg: 1, kneeFlexionDeg: 4 },
        pelvis: { pitchDeg: -3 },
        neck: { flexionDeg: 2 },
        arms: { hand: { x: 61.5, y: -6 } },
      },
      {
        waypoint: {
          stance: { leanDeg: -4, kneeFlexionDeg: 18 },
          pelvis: { pitchDeg: 16 },
          arms: { hand: { x: 27, y: -56 } },
        },
      },
    ),
  },
};
