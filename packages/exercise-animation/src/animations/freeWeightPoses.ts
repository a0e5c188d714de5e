import type { ArmPose, Pose } from '../pose/Pose';

/** Straight arms that hang beside the hips at any lean of the trunk, with the palms facing in. */
export const SIDE_CARRY_ARMS: ArmPose = {
  space: 'shoulders',
  hand: { x: 0, z: 28 },
  isHanging: true,
  grip: 'neutral',
};

/** The bottom of a hinge: knees slightly bent, hips back, shins vertical and back flat. */
export const HIP_HINGE_POSE: Pose = {
  stance: { leanDeg: -13, kneeFlexionDeg: 26 },
  pelvis: { pitchDeg: 78 },
  neck: { flexionDeg: -12 },
};

/** A held hinge on bent knees. `pitchDeg` is the angle of the flat back from vertical. */
export function createBentOverPose(pitchDeg: number): Pose {
  return {
    stance: { leanDeg: -13, kneeFlexionDeg: 38 },
    pelvis: { pitchDeg },
    neck: { flexionDeg: -10 },
  };
}
