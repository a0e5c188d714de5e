import {
  type AnimationDefinitions,
  type ArmPose,
  createBentOverPose,
  createDumbbells,
  createFlatBench,
  createProneInclineBench,
  createRepetition,
} from '../authoring';

/** The arms hang under the shoulders, which the weight pulls forward. */
const STRETCHED_ARMS: ArmPose = {
  space: 'shoulders',
  hand: { x: 0, y: -63.8, z: 25 },
  grip: 'neutral',
  protraction: 2,
  elbowDirection: { forward: -1, up: -0.7, out: 0.2 },
};

export const DUMBBELL_ROWS: AnimationDefinitions = {
  'dumbbell-row': {
    camera: { yawDeg: -16, pitchDeg: 14 },
    workingSide: 'right',
    equipment: [createFlatBench({ x: 16, z: -12, layer: 'background' }), createDumbbells('right')],
    startPose: {
      position: { x: -4, y: 89.6 },
      pelvis: { pitchDeg: 77 },
      neck: { flexionDeg: -8 },
      rightLeg: { foot: { x: 2, z: 28, toeOutDeg: 14 } },
      leftLeg: { hipFlexionDeg: 86, kneeFlexionDeg: 99, plantarFlexionDeg: 40 },
      rightArm: STRETCHED_ARMS,
      leftArm: {
        hand: { x: 50, y: 45, z: -16 },
        handShape: 'flat',
        elbowDirection: { forward: 0, up: -1, out: 0.3 },
      },
    },
    motion: createRepetition({ rightArm: { hand: { x: -24, y: -21 }, protraction: -2 } }),
  },
  'bent-over-dumbbell-row': {
    camera: { yawDeg: -28, pitchDeg: 12 },
    equipment: [createDumbbells()],
    basePose: createBentOverPose(62),
    startPose: { arms: STRETCHED_ARMS },
    motion: createRepetition({ arms: { hand: { x: -22, y: -26 }, protraction: -2 } }),
  },
  'chest-supported-row': {
    camera: { yawDeg: -24, pitchDeg: 12 },
    equipment: [createProneInclineBench(), createDumbbells()],
    startPose: {
      position: { x: 0, y: 74 },
      pelvis: { pitchDeg: 52 },
      neck: { flexionDeg: -4 },
      legs: { foot: { x: -48, z: 18, pitchDeg: 38, toeOutDeg: 4 } },
      arms: STRETCHED_ARMS,
    },
    motion: createRepetition({ arms: { hand: { x: -16, y: -26, z: 27 }, protraction: -3 } }),
  },
};
