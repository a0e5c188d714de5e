import {
  type AnimationDefinitions,
  createHold,
  createHoldSequence,
  createMat,
  PRONE_POSE,
  SUPINE_POSE,
} from '../authoring';

export const FLOOR_YOGA_POSES: AnimationDefinitions = {
  'downward-dog': {
    camera: { yawDeg: 4, pitchDeg: 9 },
    equipment: [createMat()],
    isBarefoot: true,
    startPose: {
      stance: { leanDeg: 58, kneeFlexionDeg: 64 },
      pelvis: { pitchDeg: 87 },
      legs: { foot: { x: 20, z: 10, pitchDeg: 60, toeOutDeg: 0 } },
      arms: {
        hand: { x: 132, y: 3, z: 19 },
        handShape: 'flat',
        elbowDirection: { forward: 1, up: -1, out: 0.5 },
      },
    },
    motion: createHoldSequence(
      {
        stance: { leanDeg: 35, kneeFlexionDeg: 4 },
        pelvis: { pitchDeg: 135 },
        neck: { flexionDeg: 12 },
        legs: { foot: { pitchDeg: 16 } },
      },
      {
        exhaledPose: {
          pelvis: { pitchDeg: 134.5 },
          spine: { flexionDeg: -3 },
          legs: { foot: { pitchDeg: 5 } },
        },
        waypoint: { pelvis: { pitchDeg: 109 } },
      },
    ),
  },
  'cobra-pose': {
    camera: { yawDeg: -4, pitchDeg: 12 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: PRONE_POSE,
    startPose: {
      spine: { flexionDeg: -10 },
      arms: {
        hand: { x: 33, y: 3, z: 25 },
        handShape: 'flat',
        elbowDirection: { forward: -1, up: -1, out: 0.35 },
      },
    },
    motion: createHoldSequence(
      {
        pelvis: { pitchDeg: 70 },
        spine: { flexionDeg: -48 },
        neck: { flexionDeg: -20 },
        legs: { hipFlexionDeg: -14 },
      },
      { exhaledPose: { spine: { flexionDeg: -54 } } },
    ),
  },
  'pigeon-pose': {
    camera: { yawDeg: 38, pitchDeg: 16 },
    equipment: [createMat()],
    isBarefoot: true,
    startPose: {
      position: { x: 2, y: 21 },
      pelvis: { pitchDeg: 55 },
      spine: { flexionDeg: -22 },
      rightLeg: {
        hipFlexionDeg: 123,
        hipAbductionDeg: 14,
        hipRotationDeg: 80,
        kneeFlexionDeg: 130,
        plantarFlexionDeg: 55,
        lowerLayer: 'behindTorso',
      },
      leftLeg: { hipFlexionDeg: -13.5, kneeFlexionDeg: 21.5, plantarFlexionDeg: 62 },
      arms: {
        hand: { x: 19, y: 3, z: 27 },
        handShape: 'flat',
        elbowDirection: { forward: -1, up: -1, out: 0.3 },
      },
      // The left hand is in front of the right foot.
      leftArm: { hand: { x: 32, z: -24 } },
    },
    motion: createHoldSequence(
      {
        position: { x: 0, y: 15 },
        pelvis: { pitchDeg: 46 },
        spine: { flexionDeg: -38 },
        neck: { flexionDeg: -6 },
        rightLeg: { hipFlexionDeg: 124, hipRotationDeg: 84 },
        leftLeg: { hipFlexionDeg: -31, kneeFlexionDeg: 13 },
      },
      { exhaledPose: { position: { y: 14.4 }, spine: { flexionDeg: -44 } } },
    ),
  },
  'corpse-pose': {
    camera: { yawDeg: 26, pitchDeg: 25 },
    equipment: [createMat()],
    isBarefoot: true,
    basePose: SUPINE_POSE,
    startPose: {
      legs: { hipAbductionDeg: 8, hipRotationDeg: 30 },
      arms: {
        elevationDeg: 24,
        azimuthDeg: 110,
        elbowFlexionDeg: 5,
        handShape: 'relaxed',
        supinationDeg: 90,
      },
    },
    motion: createHold({
      pelvis: { pitchDeg: -87 },
      spine: { flexionDeg: -4 },
      legs: { hipFlexionDeg: 0 },
    }),
  },
};
