import type { ArmPose, Pose } from '../pose/Pose';

/** Holds the bar on the upper back. */
export const BACK_RACK_ARMS: ArmPose = {
  space: 'chest',
  hand: { x: -10, y: 3.5, z: 39 },
  grip: 'overhand',
  elbowDirection: { forward: -0.5, up: -1, out: 0.2 },
};

/** Holds the bar on the front of the shoulders, where the extended wrists bring it from `hand`. */
export const FRONT_RACK_ARMS: ArmPose = {
  space: 'chest',
  hand: { x: 8.5, y: 16.5, z: 25 },
  grip: 'overhand',
  wristFlexionDeg: -85,
  protraction: 3,
  elbowDirection: { forward: 1, up: 0, out: 0.3 },
};

/** The trunk in the three stages of a pull from the floor. */
export const BAR_ON_FLOOR_POSE: Pose = {
  position: { x: -30, y: 64 },
  pelvis: { pitchDeg: 66 },
  neck: { flexionDeg: -14 },
};

export const BAR_AT_KNEES_POSE: Pose = { position: { x: -22, y: 85 }, pelvis: { pitchDeg: 48 } };

export const LOCKOUT_POSE: Pose = {
  position: { x: 1, y: 94.2 },
  pelvis: { pitchDeg: 0 },
  neck: { flexionDeg: 0 },
};
