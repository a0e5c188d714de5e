import { range } from 'es-toolkit';

import {
  addScaled,
  type AnimationDefinitions,
  CRANK_CENTER,
  CRANK_LENGTH,
  createBike,
  createCycle,
  type Pose,
  rotateVector,
  X_AXIS,
  Y_AXIS,
} from '../authoring';

const CRANK_STEP_DEG = 30;

/** `crankAngleDeg` is 0 with the pedal at the top. The heel drops on the downstroke. */
function createPedalPose(crankAngleDeg: number): Pose {
  const crankAxis = rotateVector(Y_AXIS, X_AXIS, crankAngleDeg);
  const { x, y } = addScaled(CRANK_CENTER, crankAxis, CRANK_LENGTH);
  return { legs: { foot: { x: x + 1, y: y + 1, pitchDeg: 20 - 12 * crankAxis.x } } };
}

export const CYCLING: AnimationDefinitions = {
  cycling: {
    camera: { yawDeg: 14, pitchDeg: 6 },
    equipment: [createBike()],
    startPose: {
      position: { x: -3, y: 101 },
      pelvis: { pitchDeg: 30 },
      spine: { flexionDeg: 18 },
      neck: { flexionDeg: -30 },
      legs: { foot: { z: 12, toeOutDeg: 0 } },
      arms: {
        hand: { x: 74, y: 104, z: 20 },
        grip: 'overhand',
        elbowDirection: { forward: 0, up: -1, out: 0.3 },
      },
    },
    motion: createCycle(range(0, 360, CRANK_STEP_DEG).map(createPedalPose)),
  },
};
