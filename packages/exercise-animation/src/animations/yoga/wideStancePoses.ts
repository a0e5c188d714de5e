import {
  type AnimationDefinitions,
  ARMS_AT_SIDES,
  ARMS_OVERHEAD,
  createHoldSequence,
  createMat,
} from '../authoring';

export const WIDE_STANCE_YOGA_POSES: AnimationDefinitions = {
  'warrior-one': {
    camera: { yawDeg: 28, pitchDeg: 8 },
    equipment: [createMat()],
    isBarefoot: true,
    startPose: {
      position: { x: 0, y: 77.5 },
      rightLeg: { foot: { x: 64, z: 11, toeOutDeg: 0 } },
      leftLeg: { foot: { x: -42, z: -20, toeOutDeg: 50 } },
      arms: ARMS_AT_SIDES,
    },
    motion: createHoldSequence(
      {
        position: { x: 12, y: 67.4 },
        pelvis: { pitchDeg: 10 },
        spine: { flexionDeg: -16 },
        neck: { flexionDeg: -6 },
        arms: ARMS_OVERHEAD,
      },
      { exhaledPose: { position: { x: 14, y: 65.2 } } },
    ),
  },
  'warrior-two': {
    camera: { yawDeg: 82, pitchDeg: 8 },
    equipment: [createMat('z')],
    isBarefoot: true,
    startPose: {
      position: { x: 0, y: 76.6, z: -2.5 },
      pelvis: { yawDeg: -12 },
      spine: { twistDeg: 12 },
      rightLeg: { foot: { x: 13, z: 56, toeOutDeg: -8 } },
      leftLeg: { foot: { x: 0, z: -76, toeOutDeg: 90 } },
      arms: { elevationDeg: 16, azimuthDeg: 90, elbowFlexionDeg: 2, handShape: 'open' },
    },
    motion: createHoldSequence(
      { position: { y: 67.5, z: -13 }, neck: { twistDeg: -75 }, arms: { elevationDeg: 89 } },
      { exhaledPose: { position: { y: 64.2, z: -16 } } },
    ),
  },
  'triangle-pose': {
    camera: { yawDeg: 84, pitchDeg: 8 },
    equipment: [createMat('z')],
    isBarefoot: true,
    startPose: {
      position: { x: 0, y: 85.2, z: -3 },
      rightLeg: { foot: { x: 13, z: 42, toeOutDeg: -8 } },
      leftLeg: { foot: { x: 0, z: -63, toeOutDeg: 90 } },
      arms: { elevationDeg: 89, azimuthDeg: 90, elbowFlexionDeg: 2, handShape: 'open' },
    },
    motion: createHoldSequence(
      {
        position: { y: 82.5, z: 8 },
        pelvis: { rollDeg: -48 },
        spine: { sideBendDeg: -28 },
        neck: { twistDeg: 25 },
        arms: { supinationDeg: 90 },
        rightArm: { elevationDeg: 104 },
        leftArm: { elevationDeg: 77, azimuthDeg: 82 },
      },
      {
        exhaledPose: {
          spine: { sideBendDeg: -32 },
          neck: { twistDeg: 45 },
          rightArm: { elevationDeg: 100 },
          leftArm: { elevationDeg: 80 },
        },
      },
    ),
  },
};
