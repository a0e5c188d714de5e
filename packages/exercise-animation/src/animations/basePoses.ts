import { BACK_CLEARANCE, BENCH_HEIGHT, SEAT_CLEARANCE } from '../equipment/benches';
import type { Pose } from '../pose/Pose';

/** Upright on a seat of BENCH_HEIGHT, with the hips at x = 0 and the feet on the floor. */
export const SEATED_POSE: Pose = {
  position: { x: 0, y: BENCH_HEIGHT + SEAT_CLEARANCE },
  legs: { foot: { x: 54, z: 19, toeOutDeg: 10 } },
};

/** Lying back on a bench with the head toward -x. An `inclineDeg` of 0 is flat. */
export function createBenchPose(inclineDeg: number): Pose {
  return {
    position: { x: 0, y: BENCH_HEIGHT + BACK_CLEARANCE },
    pelvis: { pitchDeg: inclineDeg - 86 },
    spine: { flexionDeg: -7 },
    neck: { flexionDeg: -4 },
    legs: { foot: { x: 50, z: 27, toeOutDeg: 15 } },
  };
}

/** Upright on the floor, with the legs straight toward +x. */
export const FLOOR_SEATED_POSE: Pose = {
  position: { x: 0, y: 10 },
  legs: { hipFlexionDeg: 88, plantarFlexionDeg: 8 },
  arms: { hand: { x: -6, y: 3, z: 27 }, handShape: 'flat' },
};

/** On the back with the head toward -x, the legs straight and the palms down. */
export const SUPINE_POSE: Pose = {
  position: { x: 0, y: 11 },
  pelvis: { pitchDeg: -90 },
  neck: { flexionDeg: -6 },
  legs: { hipFlexionDeg: -3, hipAbductionDeg: 1, plantarFlexionDeg: 22 },
  arms: {
    hand: { x: 5, y: 3, z: 27 },
    handShape: 'flat',
    elbowDirection: { forward: -0.2, up: 0, out: 1 },
  },
};

/** On the back with the knees bent and the feet flat. */
export const SUPINE_KNEES_BENT_POSE: Pose = {
  ...SUPINE_POSE,
  legs: { foot: { x: 58, z: 13, toeOutDeg: 4 } },
};

/** Face down with the head toward +x, the toes pointed and the arms by the sides. */
export const PRONE_POSE: Pose = {
  position: { x: 0, y: 10 },
  pelvis: { pitchDeg: 87 },
  neck: { flexionDeg: -8 },
  legs: { hipFlexionDeg: 3, hipAbductionDeg: 1, kneeFlexionDeg: 6, plantarFlexionDeg: 64 },
  arms: { handShape: 'relaxed' },
};

/** On the left side, facing +z, with the head toward +x on the outstretched left arm. */
export const SIDE_LYING_POSE: Pose = {
  position: { x: 0, y: 17 },
  pelvis: { pitchDeg: 90, twistDeg: 90 },
  spine: { sideBendDeg: 13 },
  neck: { sideBendDeg: -30 },
  rightLeg: { hipAbductionDeg: -7, plantarFlexionDeg: 10 },
  leftLeg: { hipAbductionDeg: 2, plantarFlexionDeg: 10 },
  rightArm: {
    hand: { x: 36, y: 3, z: 32 },
    handShape: 'flat',
    elbowDirection: { forward: 0.4, up: -1, out: 0.9 },
  },
  leftArm: { hand: { x: 119, y: 4, z: 2 }, handShape: 'open', layer: 'behindTorso' },
};

/** Upright on the knees, which are at x = 0, with the insteps on the floor. */
export const KNEELING_POSE: Pose = {
  anchor: 'knees',
  position: { x: 0, y: 5.3 },
  legs: { hipAbductionDeg: 2, kneeFlexionDeg: 90, plantarFlexionDeg: 62 },
};

/** On the hands and knees, with the knees at x = 0 and the wrists under the shoulders. */
export const QUADRUPED_POSE: Pose = {
  ...KNEELING_POSE,
  pelvis: { pitchDeg: 78 },
  legs: { ...KNEELING_POSE.legs, hipFlexionDeg: 78 },
  arms: {
    hand: { x: 49, y: 3, z: 19 },
    handShape: 'flat',
    elbowDirection: { forward: 0, up: -1, out: 0.3 },
  },
};

/** The top of a push-up, with the toes at x = 0. Change `leanDeg` and `pitchDeg` together. */
export const HIGH_PLANK_POSE: Pose = {
  stance: { leanDeg: 72.5 },
  pelvis: { pitchDeg: 72.5 },
  neck: { flexionDeg: -8 },
  legs: { foot: { x: 0, z: 9, pitchDeg: 72, toeOutDeg: 0 } },
  arms: {
    hand: { x: 124, y: 3, z: 25 },
    handShape: 'flat',
    elbowDirection: { forward: -0.6, up: -1, out: 0.6 },
  },
};

/** Hanging on straight arms from a bar at a height of 228. */
export const HANGING_POSE: Pose = {
  position: { x: 6, y: 114 },
  legs: { hipFlexionDeg: 4, kneeFlexionDeg: 12, plantarFlexionDeg: 30 },
  arms: {
    hand: { x: 8, y: 228, z: 32 },
    grip: 'overhand',
    elbowDirection: { forward: 0.5, up: -0.6, out: 1 },
  },
};
