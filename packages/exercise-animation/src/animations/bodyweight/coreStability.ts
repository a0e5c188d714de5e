import {
  type AnimationDefinitions,
  createAbWheel,
  createAlternation,
  createMat,
  createRepetition,
  HANDS_CLASPED,
  HIGH_PLANK_POSE,
  KNEELING_POSE,
  type Pose,
  SUPINE_POSE,
} from '../authoring';

const RIGHT_TWIST_POSE: Pose = { spine: { twistDeg: 52 }, arms: { hand: { y: -26 } } };

const KNEE_DRIVE_POSE: Pose = { rightLeg: { foot: { x: 64, y: 10, pitchDeg: 105 } } };
const LIFTED_FOOT_POSE: Pose = { rightLeg: { foot: { y: 9 } } };
const LEG_SWITCH_POSE: Pose = {
  position: { y: 54 },
  pelvis: { pitchDeg: 86 },
  legs: { foot: { y: 10 } },
};

export const CORE_STABILITY_EXERCISES: AnimationDefinitions = {
  'russian-twist': {
    camera: { yawDeg: 24, pitchDeg: 20 },
    equipment: [createMat()],
    startPose: {
      position: { x: 0, y: 7.8 },
      pelvis: { pitchDeg: -42 },
      spine: { flexionDeg: 10 },
      neck: { flexionDeg: 16 },
      legs: { hipFlexionDeg: 84, hipAbductionDeg: -1, kneeFlexionDeg: 58, plantarFlexionDeg: 20 },
      arms: HANDS_CLASPED,
    },
    motion: {
      peakPhase: 0.38,
      keyframes: [
        { phase: 0, stepIndex: 0 },
        { phase: 0.12, stepIndex: 1 },
        { phase: 0.38, stepIndex: 2, pose: RIGHT_TWIST_POSE },
        { phase: 0.76, stepIndex: 2, pose: RIGHT_TWIST_POSE, isMirrored: true },
      ],
    },
  },
  'dead-bug': {
    camera: { yawDeg: -10, pitchDeg: 20 },
    equipment: [createMat()],
    basePose: SUPINE_POSE,
    startPose: {
      legs: { hipFlexionDeg: 90, kneeFlexionDeg: 90, plantarFlexionDeg: 8 },
      arms: { elevationDeg: 90, azimuthDeg: 0, elbowFlexionDeg: 2, handShape: 'open' },
    },
    motion: createAlternation({
      leftArm: { elevationDeg: 168 },
      rightLeg: { hipFlexionDeg: 9, kneeFlexionDeg: 3 },
    }),
  },
  'mountain-climber': {
    camera: { yawDeg: 12, pitchDeg: 6 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    // The hips are one thigh length above the floor, so that a knee can pass under them.
    startPose: {
      position: { x: 80.4, y: 50 },
      pelvis: { pitchDeg: 80 },
      arms: { hand: { x: 128, z: 22 } },
    },
    motion: {
      peakPhase: 0.38,
      repetitionCount: 2,
      keyframes: [
        { phase: 0, stepIndex: 0 },
        { phase: 0.1, stepIndex: 1, waypoint: LIFTED_FOOT_POSE },
        { phase: 0.38, stepIndex: 2, pose: KNEE_DRIVE_POSE, waypoint: LEG_SWITCH_POSE },
        {
          phase: 0.7,
          stepIndex: 2,
          pose: KNEE_DRIVE_POSE,
          waypoint: LIFTED_FOOT_POSE,
          isMirrored: true,
        },
      ],
    },
  },
  'ab-wheel-rollout': {
    camera: { yawDeg: 16, pitchDeg: 7 },
    equipment: [createMat(), createAbWheel()],
    basePose: KNEELING_POSE,
    startPose: {
      pelvis: { pitchDeg: 52 },
      spine: { flexionDeg: 16 },
      legs: { hipFlexionDeg: 52 },
      arms: {
        hand: { x: 46, y: 10, z: 11 },
        grip: 'overhand',
        elbowDirection: { forward: 0.4, up: -1, out: 0.5 },
      },
    },
    motion: createRepetition(
      {
        pelvis: { pitchDeg: 75 },
        spine: { flexionDeg: 8 },
        neck: { flexionDeg: -8 },
        legs: { hipFlexionDeg: 15, kneeFlexionDeg: 30 },
        arms: { hand: { x: 145 } },
      },
      { waypoint: { arms: { hand: { x: 108 } } } },
    ),
    stillPhase: 0.42,
  },
};
