import {
  type AnimationDefinitions,
  createMat,
  createRepetition,
  createSitUpBench,
  createStabilityBall,
  HANDS_BEHIND_HEAD,
  SUPINE_KNEES_BENT_POSE,
  SUPINE_POSE,
} from '../authoring';

export const CRUNCHES: AnimationDefinitions = {
  crunch: {
    camera: { yawDeg: 14, pitchDeg: 22 },
    equipment: [createMat()],
    basePose: SUPINE_KNEES_BENT_POSE,
    startPose: { neck: { flexionDeg: 10 }, arms: HANDS_BEHIND_HEAD },
    motion: createRepetition({ spine: { flexionDeg: 40 }, neck: { flexionDeg: 16 } }),
  },
  'sit-up': {
    camera: { yawDeg: 28, pitchDeg: 18 },
    equipment: [createMat()],
    basePose: SUPINE_KNEES_BENT_POSE,
    startPose: { arms: HANDS_BEHIND_HEAD, neck: { flexionDeg: 10 }, legs: { foot: { x: 68 } } },
    motion: createRepetition(
      { pelvis: { pitchDeg: -14 }, spine: { flexionDeg: 24 }, neck: { flexionDeg: 2 } },
      {
        waypoint: {
          pelvis: { pitchDeg: -66 },
          spine: { flexionDeg: 38 },
          neck: { flexionDeg: 14 },
        },
      },
    ),
    stillPhase: 0.38,
  },
  'decline-crunch': {
    camera: { yawDeg: 20, pitchDeg: 20 },
    equipment: [createSitUpBench()],
    startPose: {
      position: { x: 0, y: 62 },
      pelvis: { pitchDeg: -110 },
      legs: { hipFlexionDeg: 18, kneeFlexionDeg: 92, plantarFlexionDeg: -4 },
      neck: { flexionDeg: 10 },
      arms: HANDS_BEHIND_HEAD,
    },
    motion: createRepetition({
      pelvis: { pitchDeg: -92 },
      spine: { flexionDeg: 50 },
      neck: { flexionDeg: 16 },
      legs: { hipFlexionDeg: 36 },
    }),
  },
  'stability-ball-crunch': {
    camera: { yawDeg: 22, pitchDeg: 14 },
    equipment: [createStabilityBall()],
    startPose: {
      position: { x: 20, y: 60 },
      pelvis: { pitchDeg: -66 },
      spine: { flexionDeg: -32 },
      legs: { foot: { x: 76, z: 20 } },
      arms: HANDS_BEHIND_HEAD,
    },
    motion: createRepetition({ spine: { flexionDeg: 26 }, neck: { flexionDeg: 14 } }),
  },
  'toe-touch': {
    camera: { yawDeg: 8, pitchDeg: 14 },
    equipment: [createMat()],
    basePose: SUPINE_POSE,
    startPose: {
      legs: { hipFlexionDeg: 94, kneeFlexionDeg: 4, plantarFlexionDeg: 4 },
      arms: {
        elevationDeg: 86,
        azimuthDeg: -4,
        elbowFlexionDeg: 3,
        handShape: 'open',
        supinationDeg: -60,
      },
    },
    motion: createRepetition({
      spine: { flexionDeg: 56 },
      neck: { flexionDeg: -4 },
      arms: { elevationDeg: 124 },
    }),
  },
};
