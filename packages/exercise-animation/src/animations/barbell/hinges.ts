import {
  type AnimationDefinitions,
  BACK_RACK_ARMS,
  BAR_AT_KNEES_POSE,
  BAR_ON_FLOOR_POSE,
  createBarbell,
  createRepetition,
  HIP_HINGE_POSE,
  LOCKOUT_POSE,
} from '../authoring';

export const BARBELL_HINGES: AnimationDefinitions = {
  deadlift: {
    camera: { yawDeg: 38, pitchDeg: 8 },
    equipment: [createBarbell()],
    basePose: BAR_ON_FLOOR_POSE,
    startPose: {
      legs: { foot: { z: 14 } },
      arms: { hand: { x: 10, z: 26 }, isHanging: true, grip: 'overhand' },
    },
    motion: createRepetition(
      { ...LOCKOUT_POSE, arms: { hand: { x: 12 } } },
      { waypoint: { ...BAR_AT_KNEES_POSE, arms: { hand: { x: 12 } } } },
    ),
    stillPhase: 0.22,
  },
  'sumo-deadlift': {
    camera: { yawDeg: 64, pitchDeg: 8 },
    equipment: [createBarbell()],
    startPose: {
      position: { x: -21, y: 52.4 },
      pelvis: { pitchDeg: 49 },
      neck: { flexionDeg: -22 },
      legs: { foot: { z: 45, toeOutDeg: 38 } },
      arms: { hand: { x: 10, z: 17 }, isHanging: true, grip: 'overhand' },
    },
    motion: createRepetition(
      { ...LOCKOUT_POSE, position: { x: 2, y: 89.5 }, arms: { hand: { x: 13 } } },
      {
        waypoint: {
          position: { x: -17.5, y: 75.5 },
          pelvis: { pitchDeg: 37 },
          arms: { hand: { x: 14 } },
        },
      },
    ),
    stillPhase: 0.24,
  },
  'romanian-deadlift': {
    camera: { yawDeg: -34, pitchDeg: 7 },
    equipment: [createBarbell({ plateRadius: 19 })],
    startPose: {
      legs: { foot: { z: 13, toeOutDeg: 4 } },
      arms: { hand: { x: 12.5, z: 25 }, isHanging: true, grip: 'overhand' },
    },
    motion: createRepetition({ ...HIP_HINGE_POSE, arms: { hand: { x: 9 } } }),
  },
  'good-morning': {
    camera: { yawDeg: -42, pitchDeg: 10 },
    equipment: [createBarbell({ plateRadius: 16 })],
    startPose: { stance: { kneeFlexionDeg: 10 }, pelvis: { pitchDeg: 7 }, arms: BACK_RACK_ARMS },
    motion: createRepetition({ ...HIP_HINGE_POSE, pelvis: { pitchDeg: 70 } }),
  },
};
