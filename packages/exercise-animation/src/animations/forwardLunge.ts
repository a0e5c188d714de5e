import { createRepetition } from '../motion/motions';
import type { Pose } from '../pose/Pose';

export const LUNGE_BASE_POSE: Pose = {
  position: { x: 1, y: 94.2 },
  legs: { foot: { z: 11, toeOutDeg: 2 } },
};

/** Steps forward with the right foot and returns. The arms keep their start pose. */
export const FORWARD_LUNGE = createRepetition(
  {
    position: { x: 62, y: 53 },
    pelvis: { pitchDeg: 5 },
    rightLeg: { foot: { x: 114 } },
    leftLeg: { foot: { pitchDeg: 68 } },
  },
  {
    waypoint: {
      position: { x: 30, y: 86 },
      rightLeg: { foot: { x: 68, y: 12, pitchDeg: -8 } },
      leftLeg: { foot: { pitchDeg: 16 } },
    },
  },
);
