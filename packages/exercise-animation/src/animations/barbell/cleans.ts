import {
  type AnimationDefinitions,
  BAR_AT_KNEES_POSE,
  BAR_ON_FLOOR_POSE,
  createBarbell,
  FRONT_RACK_ARMS,
  LOCKOUT_POSE,
  type Motion,
  type Pose,
} from '../authoring';

const KNEE_PASS_POSE: Pose = {
  ...BAR_AT_KNEES_POSE,
  arms: { hand: { x: -2, y: -62.5 }, shrug: 0 },
  legs: { foot: { pitchDeg: 4 } },
};

const EXTENSION_POSE: Pose = {
  position: { x: 6, y: 98.5 },
  pelvis: { pitchDeg: -5 },
  neck: { flexionDeg: 0 },
  legs: { foot: { pitchDeg: 26 } },
  arms: { hand: { x: 16, y: -53 }, shrug: 4 },
};

/** The elbows are high and wide, halfway through their turn around the bar. */
const TURNOVER_POSE: Pose = {
  arms: {
    hand: { x: 25, y: -18 },
    wristFlexionDeg: 0,
    elbowDirection: { forward: -0.2, up: -0.6, out: 1 },
  },
};

const RACK_POSE: Pose = { ...LOCKOUT_POSE, arms: { ...FRONT_RACK_ARMS, space: 'shoulders' } };

const CATCH_POSE: Pose = {
  ...RACK_POSE,
  position: { x: -10, y: 78 },
  pelvis: { pitchDeg: 17 },
  spine: { flexionDeg: -13 },
};

const HANG_POSE: Pose = { ...LOCKOUT_POSE, arms: { hand: { x: 12, y: -61.3 } } };

const POWER_CLEAN: Motion = {
  peakPhase: 0.5,
  keyframes: [
    { phase: 0, stepIndex: 0 },
    { phase: 0.13, stepIndex: 1, waypoint: KNEE_PASS_POSE },
    { phase: 0.32, stepIndex: 1, pose: EXTENSION_POSE, waypoint: TURNOVER_POSE },
    { phase: 0.5, stepIndex: 1, pose: CATCH_POSE },
    { phase: 0.53, stepIndex: 2, pose: CATCH_POSE },
    { phase: 0.64, stepIndex: 2, pose: RACK_POSE, waypoint: TURNOVER_POSE },
    { phase: 0.83, stepIndex: 2, pose: HANG_POSE, waypoint: KNEE_PASS_POSE },
  ],
};

export const BARBELL_CLEANS: AnimationDefinitions = {
  'power-clean': {
    camera: { yawDeg: 46, pitchDeg: 8 },
    equipment: [createBarbell()],
    basePose: BAR_ON_FLOOR_POSE,
    startPose: {
      arms: {
        space: 'shoulders',
        hand: { x: -4.5, y: -61.9, z: 25 },
        grip: 'overhand',
        elbowDirection: { forward: -0.5, up: 0, out: 1 },
      },
    },
    motion: POWER_CLEAN,
  },
};
