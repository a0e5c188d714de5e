import {
  type AnimationDefinitions,
  createBarbell,
  createEzBar,
  createPreacherBench,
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
    camera: { yawDeg: 62, pitchDeg: 8 },
    equipment: [createPreacherBench(), createEzBar({ plateRadius: 10, layer: 'nearArm' })],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 14 },
      neck: { flexionDeg: -4 },
      arms: {
        elevationDeg: 68,
        azimuthDeg: 0,
        elbowFlexionDeg: 20,
        protraction: 2,
        grip: 'underhand',
      },
      leftArm: { layer: 'overLegs' },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 108 } }),
    stillPhase: 0.24,
  },
};
