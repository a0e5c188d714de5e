import {
  type AnimationDefinitions,
  createMat,
  createRepetition,
  type Pose,
  QUADRUPED_POSE,
  SIDE_LYING_POSE,
  SUPINE_KNEES_BENT_POSE,
} from '../authoring';

/** Lying on the left side, with the head propped on the left hand. */
const PROPPED_SIDE_POSE: Pose = {
  ...SIDE_LYING_POSE,
  spine: { sideBendDeg: 16 },
  neck: { sideBendDeg: 16 },
  leftArm: {
    hand: { x: 76, y: 35, z: 1 },
    elbowDirection: { forward: 0, up: 0.7, out: 1 },
    layer: 'behindTorso',
  },
};

export const HIP_EXERCISES: AnimationDefinitions = {
  'glute-bridge': {
    camera: { yawDeg: 10, pitchDeg: 10 },
    equipment: [createMat()],
    basePose: SUPINE_KNEES_BENT_POSE,
    startPose: { anchor: 'shoulders', position: { x: -49, y: 11 }, legs: { foot: { x: 50 } } },
    motion: createRepetition({ pelvis: { pitchDeg: -117 }, neck: { flexionDeg: 34 } }),
  },
  'glute-kickback': {
    camera: { yawDeg: -10, pitchDeg: 14 },
    workingSide: 'right',
    equipment: [createMat()],
    basePose: QUADRUPED_POSE,
    startPose: { anchor: 'pelvis', position: { x: 0, y: 48.3 } },
    motion: createRepetition({
      rightLeg: { hipFlexionDeg: -20, kneeFlexionDeg: 78, plantarFlexionDeg: 0 },
    }),
  },
  'side-lying-leg-raise': {
    camera: { yawDeg: 6, pitchDeg: 24 },
    workingSide: 'right',
    equipment: [createMat()],
    basePose: PROPPED_SIDE_POSE,
    motion: createRepetition({ rightLeg: { hipAbductionDeg: 40 } }),
  },
  clamshell: {
    camera: { yawDeg: -14, pitchDeg: 20 },
    workingSide: 'right',
    equipment: [createMat()],
    basePose: PROPPED_SIDE_POSE,
    startPose: { legs: { hipFlexionDeg: 45, kneeFlexionDeg: 90 } },
    motion: createRepetition(
      { rightLeg: { hipFlexionDeg: 30, hipAbductionDeg: 32, hipRotationDeg: 50 } },
      { waypoint: { rightLeg: { hipFlexionDeg: 42, hipAbductionDeg: 15 } } },
    ),
  },
};
