import {
  type AnimationDefinitions,
  createBox,
  createDumbbells,
  createFlatBench,
  createRepetition,
  FORWARD_LUNGE,
  LUNGE_BASE_POSE,
  SIDE_CARRY_ARMS,
} from '../authoring';

const BOX_HEIGHT = 38;

export const DUMBBELL_LUNGES: AnimationDefinitions = {
  'dumbbell-lunge': {
    camera: { yawDeg: 20, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [createDumbbells()],
    basePose: LUNGE_BASE_POSE,
    startPose: { arms: SIDE_CARRY_ARMS },
    motion: FORWARD_LUNGE,
  },
  'bulgarian-split-squat': {
    camera: { yawDeg: 20, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [
      createFlatBench({ x: -61, z: -8, length: 90, yawDeg: 90, layer: 'background' }),
      createDumbbells(),
    ],
    startPose: {
      position: { x: 21, y: 89.5 },
      pelvis: { pitchDeg: 10 },
      neck: { flexionDeg: -6 },
      rightLeg: { foot: { x: 56, z: 11, toeOutDeg: 2 } },
      leftLeg: {
        foot: { x: -58, y: 45.5, z: -10, pitchDeg: 142, toeOutDeg: 0 },
        kneeDirection: { forward: 1, up: -1, out: 0 },
      },
      arms: SIDE_CARRY_ARMS,
    },
    motion: createRepetition({ position: { x: 10, y: 52 }, pelvis: { pitchDeg: 18 } }),
  },
  'step-up': {
    camera: { yawDeg: 20, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [createBox({ x: 46, height: BOX_HEIGHT }), createDumbbells()],
    startPose: {
      position: { x: 5, y: 93.6 },
      pelvis: { pitchDeg: 8 },
      legs: { foot: { x: 10, z: 11, toeOutDeg: 3 } },
      rightLeg: { foot: { x: 52, y: BOX_HEIGHT }, groundHeight: BOX_HEIGHT },
      arms: SIDE_CARRY_ARMS,
    },
    motion: createRepetition(
      {
        position: { x: 40, y: BOX_HEIGHT + 94.3 },
        pelvis: { pitchDeg: 0 },
        leftLeg: { foot: { x: 52, y: BOX_HEIGHT } },
      },
      {
        waypoint: {
          position: { x: 27, y: 118 },
          pelvis: { pitchDeg: 15 },
          leftLeg: { foot: { x: 10, y: 36, pitchDeg: 30 } },
        },
      },
    ),
    stillPhase: 0.22,
  },
};
