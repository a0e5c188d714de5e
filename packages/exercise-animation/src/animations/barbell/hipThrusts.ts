import {
  type AnimationDefinitions,
  createBarbell,
  createFlatBench,
  createRepetition,
} from '../authoring';

export const BARBELL_HIP_THRUSTS: AnimationDefinitions = {
  'hip-thrust': {
    camera: { yawDeg: 29, pitchDeg: 13 },
    equipment: [
      createFlatBench({ x: -6, length: 96, yawDeg: 90, layer: 'background' }),
      createBarbell({ plateRadius: 15, layer: 'betweenLegs' }),
    ],
    startPose: {
      anchor: 'shoulders',
      position: { x: 11, y: 55.2 },
      pelvis: { pitchDeg: -45 },
      neck: { flexionDeg: 20 },
      legs: { foot: { x: 104, z: 18, toeOutDeg: 10 } },
      arms: {
        space: 'pelvis',
        hand: { x: 12.5, y: 9, z: 36 },
        grip: 'overhand',
        elbowDirection: { forward: -0.6, up: 0, out: 1 },
      },
    },
    // The shoulders follow an arc that keeps the shoulder blades on the edge of the bench.
    motion: createRepetition(
      {
        position: { x: 0, y: 53 },
        pelvis: { pitchDeg: -89 },
        neck: { flexionDeg: 38 },
        arms: { hand: { y: 4 } },
      },
      { waypoint: { position: { x: 5.2, y: 55.2 } } },
    ),
  },
};
