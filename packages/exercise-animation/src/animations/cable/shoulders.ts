import {
  type AnimationDefinitions,
  createCableTower,
  createHandleAttachment,
  createRepetition,
  LEFT_HAND_ON_HIP,
} from '../authoring';

export const CABLE_SHOULDER_EXERCISES: AnimationDefinitions = {
  'cable-lateral-raise': {
    workingSide: 'right',
    camera: { yawDeg: 72, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: 24, y: 16, z: -54 },
        attachment: createHandleAttachment('right'),
      }),
    ],
    startPose: {
      rightArm: { elevationDeg: 17, azimuthDeg: -24, elbowFlexionDeg: 14 },
      leftArm: LEFT_HAND_ON_HIP,
    },
    motion: createRepetition(
      { rightArm: { elevationDeg: 88, azimuthDeg: 80 } },
      { waypoint: { rightArm: { elevationDeg: 42, azimuthDeg: 62 } } },
    ),
  },
  'cable-external-rotation': {
    workingSide: 'right',
    camera: { yawDeg: 66, pitchDeg: 13 },
    equipment: [
      createCableTower({
        pulley: { x: 26, y: 113, z: -62 },
        attachment: createHandleAttachment('right'),
      }),
    ],
    startPose: {
      rightArm: { elevationDeg: 7, azimuthDeg: 45, elbowFlexionDeg: 86, rotationDeg: 55 },
      leftArm: LEFT_HAND_ON_HIP,
    },
    motion: createRepetition({ rightArm: { rotationDeg: -65 } }),
  },
};
