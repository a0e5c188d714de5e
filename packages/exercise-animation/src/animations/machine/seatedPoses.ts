import { type Pose, SEATED_POSE } from '../authoring';

/** Against a nearly upright backrest, with the feet on the floor. */
export const BACK_SUPPORTED_POSE: Pose = {
  ...SEATED_POSE,
  pelvis: { pitchDeg: -8 },
  neck: { flexionDeg: 6 },
};

/** On a high seat with the thighs level, the feet off the floor and the hands on the seat handles. */
export const HIGH_SEAT_POSE: Pose = {
  position: { x: 0, y: 66 },
  pelvis: { pitchDeg: -12 },
  neck: { flexionDeg: 10 },
  legs: { hipFlexionDeg: 78, hipAbductionDeg: 2, kneeFlexionDeg: 90 },
  arms: { hand: { x: 4, y: 57, z: 27 }, grip: 'neutral' },
};
