import { createPreacherBench } from '../../equipment/specialtyBenches';
import {
  type AnimationDefinitions,
  createBarbell,
  createEzBar,
  createRepetition,
  SEATED_POSE,
} from '../authoring';

export const BARBELL_CURLS: AnimationDefinitions = {
  'barbell-curl': {
    camera: { yawDeg: 56, pitchDeg: 6 },
    equipment: [createBarbell({ plateRadius: 13 })],
    startPose: {
      arms: { elevationDeg: 7, azimuthDeg: 30, elbowFlexionDeg: 10, grip: 'underhand' },
    },
    motion: createRepetition({ arms: { elevationDeg: 12, azimuthDeg: 24, elbowFlexionDeg: 130 } }),
    stillPhase: 0.38,
  },
  'preacher-curl': {
    camera: { yawDeg: 52, pitchDeg: 12 },
    equipment: [createPreacherBench(), createEzBar({ plateRadius: 10, layer: 'nearArm' })],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 14 },
      neck: { flexionDeg: -4 },
      arms: {
        elevationDeg: 64,
        azimuthDeg: 0,
        elbowFlexionDeg: 14,
        protraction: 2,
        grip: 'underhand',
      },
      leftArm: { layer: 'overLegs' },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 112 } }),
    stillPhase: 0.24,
  },
};
