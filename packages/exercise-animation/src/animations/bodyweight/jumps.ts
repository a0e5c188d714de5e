import {
  type AnimationDefinitions,
  type ArmPose,
  ARMS_AT_SIDES,
  ARMS_OVERHEAD,
  createRepetition,
  HIGH_PLANK_POSE,
  type Pose,
} from '../authoring';

const PLANTED_HANDS: ArmPose = { ...HIGH_PLANK_POSE.arms, hand: { x: 38, y: 3, z: 25 } };

const CROUCH_POSE: Pose = {
  position: { x: -14, y: 44 },
  pelvis: { pitchDeg: 60 },
  spine: { flexionDeg: 24 },
  neck: { flexionDeg: -20 },
  legs: { foot: { pitchDeg: 14 } },
  arms: PLANTED_HANDS,
};

const KICK_POSE: Pose = {
  position: { x: -10, y: 66 },
  pelvis: { pitchDeg: 94 },
  legs: { foot: { y: 16, pitchDeg: 76 } },
};

const PLANK_POSE: Pose = {
  position: { x: -3, y: 42.8 },
  pelvis: { pitchDeg: 72.5 },
  neck: { flexionDeg: -8 },
  legs: { foot: { x: -86, pitchDeg: 72, toeOutDeg: 0 } },
  arms: PLANTED_HANDS,
};

const TAKEOFF_POSE: Pose = { position: { y: 90 }, legs: { foot: { y: 4.5 } } };

const LEAP_POSE: Pose = {
  position: { x: 5, y: 119 },
  legs: { foot: { y: 18, pitchDeg: 42 } },
  arms: { ...ARMS_OVERHEAD, elevationDeg: 155 },
};

const LANDING_POSE: Pose = {
  position: { x: -6, y: 87 },
  pelvis: { pitchDeg: 14 },
  arms: { ...ARMS_OVERHEAD, elevationDeg: 40, elbowFlexionDeg: 24 },
};

export const JUMPS: AnimationDefinitions = {
  burpee: {
    camera: { yawDeg: 24, pitchDeg: 8 },
    equipment: [],
    startPose: { position: { x: 1, y: 94.2 }, arms: ARMS_AT_SIDES },
    motion: {
      peakPhase: 0.42,
      keyframes: [
        { phase: 0, stepIndex: 0 },
        { phase: 0.08, stepIndex: 1 },
        { phase: 0.26, stepIndex: 1, pose: CROUCH_POSE, waypoint: KICK_POSE },
        { phase: 0.42, stepIndex: 1, pose: PLANK_POSE },
        { phase: 0.46, stepIndex: 2, pose: PLANK_POSE, waypoint: KICK_POSE },
        { phase: 0.62, stepIndex: 2, pose: CROUCH_POSE, waypoint: TAKEOFF_POSE },
        { phase: 0.79, stepIndex: 2, pose: LEAP_POSE },
        { phase: 0.92, stepIndex: 2, pose: LANDING_POSE },
      ],
    },
    stillPhase: 0.26,
  },
  'jumping-jack': {
    camera: { yawDeg: 76, pitchDeg: 6 },
    equipment: [],
    startPose: {
      position: { x: 2, y: 95 },
      legs: { foot: { z: 9, pitchDeg: 6 } },
      arms: { azimuthDeg: 86, handShape: 'open', rotationDeg: -80, elbowFlexionDeg: 4 },
    },
    motion: createRepetition(
      {
        position: { y: 88 },
        legs: { foot: { z: 43, toeOutDeg: 18, pitchDeg: 10 } },
        arms: { elevationDeg: 158, elbowFlexionDeg: 22 },
      },
      { waypoint: { position: { y: 103 }, legs: { foot: { y: 6, pitchDeg: 28 } } } },
    ),
    stillPhase: 0.46,
  },
};
