import type { ArmPose, Pose } from '../authoring';

/** The left foot is ahead, which braces the figure against a horizontal pull. */
export const STAGGERED_STANCE: Pose = {
  position: { x: 0, y: 90 },
  leftLeg: { foot: { x: 34, z: -14 } },
  rightLeg: { foot: { x: -13, z: 14, pitchDeg: 6 } },
};

export const RIGHT_HAND_ON_HIP: ArmPose = {
  space: 'pelvis',
  hand: { x: 3, y: 11, z: 18 },
  elbowDirection: { forward: -0.4, up: 0, out: 1 },
};

export const LEFT_HAND_ON_HIP: ArmPose = { ...RIGHT_HAND_ON_HIP, hand: { x: 3, y: 11, z: -18 } };
