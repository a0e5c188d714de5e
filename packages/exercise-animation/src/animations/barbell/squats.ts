import {
  type AnimationDefinitions,
  BACK_RACK_ARMS,
  createBarbell,
  createRepetition,
  FORWARD_LUNGE,
  FRONT_RACK_ARMS,
  LUNGE_BASE_POSE,
} from '../authoring';

export const BARBELL_SQUATS: AnimationDefinitions = {
  'back-squat': {
    camera: { yawDeg: 45, pitchDeg: 8 },
    equipment: [createBarbell()],
    startPose: {
      position: { x: 5, y: 93.6 },
      pelvis: { pitchDeg: 10 },
      neck: { flexionDeg: -5 },
      legs: { foot: { z: 21, toeOutDeg: 15 } },
      arms: BACK_RACK_ARMS,
    },
    motion: createRepetition(
      {
        position: { x: -17, y: 47 },
        pelvis: { pitchDeg: 42 },
        spine: { flexionDeg: -6 },
        neck: { flexionDeg: -18 },
      },
      { waypoint: { position: { x: -12, y: 72 }, pelvis: { pitchDeg: 34 } } },
    ),
    stillPhase: 0.42,
  },
  'front-squat': {
    camera: { yawDeg: 36, pitchDeg: 8 },
    equipment: [createBarbell({ plateRadius: 19 })],
    startPose: {
      position: { x: 0, y: 93.7 },
      neck: { flexionDeg: -6 },
      legs: { foot: { z: 21, toeOutDeg: 18 } },
      arms: FRONT_RACK_ARMS,
    },
    motion: createRepetition(
      { position: { x: -14, y: 44 }, pelvis: { pitchDeg: 26 }, spine: { flexionDeg: -15 } },
      { waypoint: { position: { x: -10 }, pelvis: { pitchDeg: 17 } } },
    ),
    stillPhase: 0.42,
  },
  'barbell-lunge': {
    camera: { yawDeg: 38, pitchDeg: 7 },
    workingSide: 'right',
    equipment: [createBarbell({ plateRadius: 18 })],
    basePose: LUNGE_BASE_POSE,
    startPose: { pelvis: { pitchDeg: 5 }, arms: BACK_RACK_ARMS },
    motion: FORWARD_LUNGE,
  },
};
