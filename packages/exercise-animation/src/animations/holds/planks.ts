import {
  type AnimationDefinitions,
  type ArmPose,
  createFlatBench,
  createHold,
  createHoldSequence,
  createMat,
  HANDS_ON_HIPS,
  HIGH_PLANK_POSE,
  type Pose,
} from '../authoring';

/** On the left hip and forearm, facing +z, with the ankles near x = 0. */
const SIDE_PLANK_BASE_POSE: Pose = {
  pelvis: { pitchDeg: 67, twistDeg: 90 },
  spine: { sideBendDeg: 21 },
  leftArm: { hand: { x: 135, y: 4, z: 32 }, elbowDirection: { forward: -1.3, up: -1, out: 1 } },
};

/** Keeps the supporting elbow on the floor when the trunk is straight. */
const SUPPORTING_ARM: ArmPose = { elbowDirection: { forward: -1, up: -0.25, out: 1 } };

export const PLANKS: AnimationDefinitions = {
  plank: {
    camera: { yawDeg: 22, pitchDeg: 8 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    startPose: {
      stance: { leanDeg: 82.4 },
      pelvis: { pitchDeg: 85 },
      arms: {
        hand: { x: 167, y: 4, z: 11 },
        handShape: 'closed',
        elbowDirection: { forward: 1, up: -1, out: 0.1 },
      },
    },
    motion: createHold({ stance: { leanDeg: 81.6 }, pelvis: { pitchDeg: 86.4 } }),
  },
  'side-plank': {
    camera: { yawDeg: -16, pitchDeg: 12 },
    workingSide: 'left',
    equipment: [createMat()],
    basePose: SIDE_PLANK_BASE_POSE,
    startPose: {
      anchor: 'ankles',
      position: { x: 0, y: 11 },
      rightLeg: { hipAbductionDeg: 15.5 },
      leftLeg: { hipAbductionDeg: -20.5 },
      rightArm: { elevationDeg: 14, azimuthDeg: 90, elbowFlexionDeg: 2, handShape: 'open' },
    },
    motion: createHoldSequence(
      {
        pelvis: { pitchDeg: 73.1 },
        spine: { sideBendDeg: 0 },
        rightLeg: { hipAbductionDeg: -2.5 },
        leftLeg: { hipAbductionDeg: -2.5 },
        rightArm: { elevationDeg: 104, supinationDeg: 90 },
        leftArm: SUPPORTING_ARM,
      },
      { exhaledPose: { pelvis: { pitchDeg: 72.1 }, spine: { sideBendDeg: -4 } } },
    ),
  },
  'copenhagen-plank': {
    camera: { yawDeg: 12, pitchDeg: 8 },
    equipment: [createFlatBench({ x: 0, length: 84, yawDeg: 90, layer: 'background' })],
    basePose: SIDE_PLANK_BASE_POSE,
    startPose: {
      position: { x: 86.4, y: 18.5 },
      rightLeg: { hipAbductionDeg: 37.5 },
      leftLeg: { hipFlexionDeg: 30, hipAbductionDeg: -16, hipRotationDeg: 10, kneeFlexionDeg: 70 },
      rightArm: HANDS_ON_HIPS,
    },
    motion: createHoldSequence(
      {
        position: { x: 86, y: 46 },
        pelvis: { pitchDeg: 84 },
        spine: { sideBendDeg: 0 },
        rightLeg: { hipAbductionDeg: 1 },
        leftLeg: { hipAbductionDeg: 15, hipRotationDeg: 0 },
        leftArm: SUPPORTING_ARM,
      },
      { exhaledPose: { leftLeg: { hipAbductionDeg: 12 } } },
    ),
  },
};
