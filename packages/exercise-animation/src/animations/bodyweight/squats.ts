import {
  type AnimationDefinitions,
  ARMS_AT_SIDES,
  createAlternation,
  createRepetition,
  FORWARD_LUNGE,
  HANDS_CLASPED,
  HANDS_ON_HIPS,
  LUNGE_BASE_POSE,
} from '../authoring';

export const BODYWEIGHT_SQUATS: AnimationDefinitions = {
  'air-squat': {
    camera: { yawDeg: 28, pitchDeg: 8 },
    equipment: [],
    startPose: { legs: { foot: { z: 21, toeOutDeg: 16 } }, arms: ARMS_AT_SIDES },
    motion: createRepetition(
      {
        stance: { leanDeg: -27, kneeFlexionDeg: 118 },
        pelvis: { pitchDeg: 38 },
        spine: { flexionDeg: -4 },
        neck: { flexionDeg: -20 },
        arms: { elevationDeg: 122, azimuthDeg: 0, elbowFlexionDeg: 4, supinationDeg: -80 },
      },
      { waypoint: { arms: { azimuthDeg: 10 } } },
    ),
  },
  lunge: {
    camera: { yawDeg: 20, pitchDeg: 8 },
    workingSide: 'right',
    equipment: [],
    basePose: LUNGE_BASE_POSE,
    startPose: { arms: HANDS_ON_HIPS },
    motion: FORWARD_LUNGE,
  },
  'lateral-squat': {
    camera: { yawDeg: 76, pitchDeg: 8 },
    equipment: [],
    startPose: {
      position: { x: 0, y: 84.2, z: 0 },
      legs: { foot: { z: 53, toeOutDeg: 18 } },
      arms: HANDS_CLASPED,
    },
    motion: createAlternation(
      {
        position: { x: -19, y: 55, z: 29 },
        pelvis: { pitchDeg: 36 },
        neck: { flexionDeg: -22 },
        arms: { hand: { y: 12 } },
      },
      { waypoint: { position: { y: 73.6 } } },
    ),
  },
};
