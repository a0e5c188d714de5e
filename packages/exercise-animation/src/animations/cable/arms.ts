import {
  type AnimationDefinitions,
  createBarAttachment,
  createCableTower,
  createRepetition,
  createRopeAttachment,
} from '../authoring';
import { STAGGERED_STANCE } from './stances';

export const CABLE_ARM_EXERCISES: AnimationDefinitions = {
  'cable-overhead-extension': {
    camera: { yawDeg: 16, pitchDeg: 6 },
    equipment: [
      createCableTower({ pulley: { x: -66, y: 140, z: 0 }, attachment: createRopeAttachment() }),
    ],
    basePose: STAGGERED_STANCE,
    startPose: {
      pelvis: { pitchDeg: 18 },
      neck: { flexionDeg: 16 },
      arms: { elevationDeg: 176, azimuthDeg: 0, rotationDeg: 20, elbowFlexionDeg: 128 },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 6 } }),
    stillPhase: 0.32,
  },
  'cable-curl': {
    camera: { yawDeg: 32, pitchDeg: 6 },
    equipment: [
      createCableTower({ pulley: { x: 66, y: 16, z: 0 }, attachment: createBarAttachment() }),
    ],
    startPose: {
      stance: { leanDeg: 0, kneeFlexionDeg: 10 },
      arms: { elevationDeg: 9, azimuthDeg: 20, elbowFlexionDeg: 10, grip: 'underhand' },
    },
    motion: createRepetition({ arms: { elevationDeg: 15, elbowFlexionDeg: 132 } }),
    stillPhase: 0.38,
  },
};
