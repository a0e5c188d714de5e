import {
  type AnimationDefinitions,
  createCableTower,
  createHandleAttachment,
  createRepetition,
  createTube,
} from '../authoring';
import { STAGGERED_STANCE } from './stances';

export const CABLE_FLIES: AnimationDefinitions = {
  'cable-crossover': {
    camera: { yawDeg: 76, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: -14, y: 186, z: -98 },
        attachment: createHandleAttachment('left'),
      }),
      createCableTower({
        pulley: { x: -14, y: 186, z: 98 },
        attachment: createHandleAttachment('right'),
      }),
      () => [
        createTube([
          { x: -14, y: 195, z: -114 },
          { x: -14, y: 195, z: 114 },
        ]),
      ],
    ],
    basePose: STAGGERED_STANCE,
    startPose: {
      pelvis: { pitchDeg: 14 },
      neck: { flexionDeg: -10 },
      arms: {
        elevationDeg: 88,
        azimuthDeg: 88,
        rotationDeg: 2,
        elbowFlexionDeg: 24,
        supinationDeg: 90,
      },
    },
    motion: createRepetition({ arms: { elevationDeg: 68, azimuthDeg: 3, rotationDeg: 87 } }),
    stillPhase: 0.34,
  },
};
