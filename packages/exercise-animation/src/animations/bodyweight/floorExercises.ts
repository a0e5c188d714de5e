import {
  type AnimationDefinitions,
  createAlternation,
  createMat,
  createRepetition,
  QUADRUPED_POSE,
  SIDE_LYING_POSE,
  SUPINE_KNEES_BENT_POSE,
} from '../authoring';

export const FLOOR_EXERCISES: AnimationDefinitions = {
  'glute-bridge': {
    camera: { yawDeg: 10, pitchDeg: 10 },
    equipment: [createMat()],
    basePose: SUPINE_KNEES_BENT_POSE,
    startPose: { anchor: 'shoulders', position: { x: -49, y: 11 }, legs: { foot: { x: 54 } } },
    motion: createRepetition({ pelvis: { pitchDeg: -117 }, neck: { flexionDeg: 34 } }),
  },
  'bird-dog': {
    camera: { yawDeg: 14, pitchDeg: 12 },
    equipment: [createMat()],
    basePose: QUADRUPED_POSE,
    // One knee leaves the floor, so the knees cannot be the anchor.
    startPose: { anchor: 'pelvis', position: { x: 0, y: 48.3 } },
    motion: createAlternation(
      {
        leftArm: { elevationDeg: 170, azimuthDeg: 0, elbowFlexionDeg: 2, handShape: 'open' },
        rightLeg: { hipFlexionDeg: -12, kneeFlexionDeg: 2, plantarFlexionDeg: 30 },
      },
      { waypoint: { rightLeg: { kneeFlexionDeg: 52 } } },
    ),
  },
  'side-lying-leg-raise': {
    camera: { yawDeg: 6, pitchDeg: 20 },
    equipment: [createMat()],
    basePose: SIDE_LYING_POSE,
    motion: createRepetition({ rightLeg: { hipAbductionDeg: 38 } }),
  },
};
