import type { Pose } from '../authoring';

/** The left foot is ahead, which braces the figure against a horizontal pull. */
export const STAGGERED_STANCE: Pose = {
  position: { x: 0, y: 90 },
  leftLeg: { foot: { x: 34, z: -14 } },
  rightLeg: { foot: { x: -13, z: 14, pitchDeg: 6 } },
};
