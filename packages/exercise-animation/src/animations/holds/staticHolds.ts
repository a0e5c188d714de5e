import {
  type AnimationDefinitions,
  ARMS_CROSSED,
  ARMS_OVERHEAD,
  createHold,
  createHoldSequence,
  createMat,
  createPullUpBar,
  createWall,
  HANGING_POSE,
  SUPINE_POSE,
} from '../authoring';

export const STATIC_HOLDS: AnimationDefinitions = {
  'hollow-hold': {
    camera: { yawDeg: -8, pitchDeg: 22 },
    equipment: [createMat()],
    basePose: SUPINE_POSE,
    startPose: { legs: { hipAbductionDeg: -1 }, arms: { ...ARMS_OVERHEAD, elevationDeg: 182 } },
    motion: createHoldSequence(
      {
        spine: { flexionDeg: 24 },
        neck: { flexionDeg: 20 },
        legs: { hipFlexionDeg: 20, plantarFlexionDeg: 45 },
      },
      { exhaledPose: { spine: { flexionDeg: 27 }, legs: { hipFlexionDeg: 22 } } },
    ),
  },
  'wall-sit': {
    camera: { yawDeg: 26, pitchDeg: 10 },
    equipment: [createWall(-12)],
    startPose: {
      position: { x: 0, y: 82 },
      legs: { foot: { x: 56, z: 13, toeOutDeg: 4 } },
      arms: ARMS_CROSSED,
    },
    motion: createHoldSequence({ position: { y: 51.5 } }, { exhaledPose: { arms: { shrug: -1 } } }),
  },
  'dead-hang': {
    camera: { yawDeg: 64, pitchDeg: 5 },
    equipment: [createPullUpBar()],
    basePose: HANGING_POSE,
    startPose: { position: { x: 8, y: 113 }, arms: { hand: { z: 23 } } },
    motion: createHold({ position: { y: 111 } }),
  },
};
