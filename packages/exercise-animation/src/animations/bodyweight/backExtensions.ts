import {
  type AnimationDefinitions,
  ARMS_OVERHEAD,
  createAlternation,
  createBackExtensionBench,
  createMat,
  createRepetition,
  HANDS_BEHIND_HEAD,
  PRONE_POSE,
  QUADRUPED_POSE,
} from '../authoring';

export const BACK_EXTENSIONS: AnimationDefinitions = {
  'bird-dog': {
    camera: { yawDeg: 6, pitchDeg: 18 },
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
  superman: {
    camera: { yawDeg: -12, pitchDeg: 20 },
    equipment: [createMat()],
    basePose: PRONE_POSE,
    startPose: {
      arms: { ...ARMS_OVERHEAD, elevationDeg: 164, azimuthDeg: 48, supinationDeg: -20 },
    },
    motion: createRepetition({
      spine: { flexionDeg: -26 },
      legs: { hipFlexionDeg: -17, kneeFlexionDeg: 3 },
      arms: { elevationDeg: 168 },
    }),
  },
  'back-extension': {
    camera: { yawDeg: -22, pitchDeg: 12 },
    equipment: [createBackExtensionBench()],
    startPose: {
      anchor: 'ankles',
      position: { x: 0, y: 30 },
      pelvis: { pitchDeg: 45 },
      legs: { hipFlexionDeg: 0 },
      arms: HANDS_BEHIND_HEAD,
    },
    motion: createRepetition({
      pelvis: { pitchDeg: 120 },
      spine: { flexionDeg: 10 },
      legs: { hipFlexionDeg: 75 },
    }),
    stillPhase: 0.22,
  },
};
