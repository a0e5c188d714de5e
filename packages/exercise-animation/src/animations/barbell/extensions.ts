import {
  type AnimationDefinitions,
  createBenchPose,
  createEzBar,
  createFlatBench,
  createRepetition,
} from '../authoring';

export const BARBELL_EXTENSIONS: AnimationDefinitions = {
  'skull-crusher': {
    camera: { yawDeg: 28, pitchDeg: 12 },
    equipment: [createFlatBench(), createEzBar({ plateRadius: 11 })],
    basePose: createBenchPose(0),
    startPose: { arms: { elevationDeg: 92, azimuthDeg: 0, elbowFlexionDeg: 3, grip: 'overhand' } },
    motion: createRepetition({ arms: { elevationDeg: 98, elbowFlexionDeg: 102 } }),
    stillPhase: 0.4,
  },
};
