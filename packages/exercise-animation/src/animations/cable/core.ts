import {
  type AnimationDefinitions,
  createCableTower,
  createHandleAttachment,
  createRepetition,
  createRopeAttachment,
  KNEELING_POSE,
} from '../authoring';

export const CABLE_CORE_EXERCISES: AnimationDefinitions = {
  'cable-crunch': {
    camera: { yawDeg: 26, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: 46, y: 172, z: 0 },
        attachment: createRopeAttachment(),
        boomLength: 42,
        minHeight: 172,
      }),
    ],
    basePose: KNEELING_POSE,
    startPose: {
      pelvis: { pitchDeg: 22 },
      legs: { hipFlexionDeg: 38, kneeFlexionDeg: 106 },
      arms: {
        space: 'head',
        hand: { x: 3, y: 12, z: 14 },
        grip: 'neutral',
        elbowDirection: { forward: 1, up: -1, out: 0.15 },
      },
    },
    motion: createRepetition({
      pelvis: { pitchDeg: 32 },
      spine: { flexionDeg: 64 },
      neck: { flexionDeg: 6 },
      legs: { hipFlexionDeg: 48 },
    }),
    stillPhase: 0.3,
  },
  'cable-woodchop': {
    camera: { yawDeg: 78, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: 48, y: 192, z: -82 },
        attachment: createHandleAttachment('both'),
      }),
    ],
    startPose: {
      position: { x: 0, y: 90, z: -4 },
      pelvis: { yawDeg: -14 },
      spine: { twistDeg: -36 },
      legs: { foot: { z: 29, toeOutDeg: 14 } },
      arms: {
        space: 'chest',
        hand: { x: 50, y: 30, z: 4 },
        grip: 'neutral',
        elbowDirection: { forward: -0.5, up: -1, out: 0.8 },
      },
    },
    motion: createRepetition(
      {
        position: { x: -5, y: 83, z: 6 },
        pelvis: { yawDeg: 22, pitchDeg: 14 },
        spine: { twistDeg: 30 },
        leftLeg: { foot: { pitchDeg: 28, toeOutDeg: -20 } },
        arms: { hand: { x: 40, y: -41 } },
      },
      { waypoint: { arms: { hand: { x: 57, y: -8 } } } },
    ),
    stillPhase: 0.24,
  },
};
