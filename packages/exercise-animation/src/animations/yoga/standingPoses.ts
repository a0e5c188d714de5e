import { type AnimationDefinitions, createHold, createMat } from '../authoring';

export const STANDING_YOGA_POSES: AnimationDefinitions = {
  'warrior-two': {
    camera: { yawDeg: 82, pitchDeg: 8 },
    equipment: [createMat('z')],
    isBarefoot: true,
    startPose: {
      position: { x: 0, y: 71, z: -8 },
      pelvis: { yawDeg: -12 },
      spine: { twistDeg: 12 },
      neck: { twistDeg: -75 },
      rightLeg: { foot: { x: 13, z: 56, toeOutDeg: -8 } },
      leftLeg: { foot: { x: 0, z: -70, toeOutDeg: 90 } },
      arms: { elevationDeg: 89, azimuthDeg: 90, elbowFlexionDeg: 2, handShape: 'open' },
    },
    motion: createHold({ position: { y: 67.5, z: -11.5 } }),
  },
  'triangle-pose': {
    camera: { yawDeg: 84, pitchDeg: 8 },
    equipment: [createMat('z')],
    isBarefoot: true,
    startPose: {
      position: { x: 0, y: 82.5, z: 8 },
      pelvis: { rollDeg: -48 },
      spine: { sideBendDeg: -26 },
      neck: { twistDeg: 25 },
      rightLeg: { foot: { x: 13, z: 42, toeOutDeg: -8 } },
      leftLeg: { foot: { x: 0, z: -63, toeOutDeg: 90 } },
      arms: { azimuthDeg: 90, elbowFlexionDeg: 2, handShape: 'open', supinationDeg: 90 },
      rightArm: { elevationDeg: 106 },
      leftArm: { elevationDeg: 80, azimuthDeg: 80 },
    },
    motion: createHold({
      spine: { sideBendDeg: -34 },
      neck: { twistDeg: 45 },
      rightArm: { elevationDeg: 98 },
      leftArm: { elevationDeg: 88 },
    }),
  },
};
