import { type AnimationDefinitions, createRepetition, createSharedKettlebell } from '../authoring';

export const KETTLEBELL_PULLS: AnimationDefinitions = {
  'kettlebell-deadlift': {
    camera: { yawDeg: 42, pitchDeg: 8 },
    equipment: [createSharedKettlebell('hanging')],
    startPose: {
      position: { x: -28, y: 67.8 },
      pelvis: { pitchDeg: 65 },
      neck: { flexionDeg: -14 },
      legs: { foot: { z: 25, toeOutDeg: 16 } },
      arms: { hand: { x: 11, z: 4.2 }, isHanging: true, grip: 'overhand' },
      leftArm: { layer: 'support', lowerLayer: 'overTorso' },
    },
    motion: createRepetition(
      {
        position: { x: 1, y: 93.3 },
        pelvis: { pitchDeg: 0 },
        neck: { flexionDeg: 0 },
        arms: { hand: { x: 18 } },
      },
      { waypoint: { position: { x: -19, y: 85 }, pelvis: { pitchDeg: 42 } } },
    ),
    stillPhase: 0.26,
  },
  'kettlebell-high-pull': {
    camera: { yawDeg: 76, pitchDeg: 8 },
    equipment: [createSharedKettlebell('hanging')],
    startPose: {
      position: { x: -20, y: 53 },
      pelvis: { pitchDeg: 43 },
      neck: { flexionDeg: -20 },
      legs: { foot: { z: 35, toeOutDeg: 30 } },
      arms: {
        space: 'shoulders',
        hand: { x: 0, y: -60.8, z: 4.6 },
        grip: 'overhand',
        elbowDirection: { forward: -0.2, up: 0.3, out: 1 },
      },
    },
    motion: createRepetition(
      {
        position: { x: 2, y: 92 },
        pelvis: { pitchDeg: -2 },
        neck: { flexionDeg: 0 },
        arms: {
          hand: { x: 25, y: -11 },
          shrug: 2.5,
          elbowDirection: { forward: 0, up: 0.6, out: 1 },
        },
      },
      {
        waypoint: {
          position: { x: -5, y: 84 },
          pelvis: { pitchDeg: 13 },
          arms: { hand: { x: 13, y: -56 } },
        },
      },
    ),
  },
};
