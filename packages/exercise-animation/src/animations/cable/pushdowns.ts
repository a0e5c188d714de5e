import {
  type AnimationDefinitions,
  createCableTower,
  createHandleAttachment,
  createRepetition,
  createRopeAttachment,
  type Pose,
} from '../authoring';

const PUSHDOWN_STANCE: Pose = {
  stance: { leanDeg: -3, kneeFlexionDeg: 16 },
  pelvis: { pitchDeg: 12 },
};

export const CABLE_PUSHDOWNS: AnimationDefinitions = {
  'triceps-pushdown': {
    camera: { yawDeg: -28, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: 44, y: 195, z: 0 },
        attachment: createRopeAttachment(),
        boomLength: 34,
      }),
    ],
    basePose: PUSHDOWN_STANCE,
    startPose: { arms: { elevationDeg: 16, azimuthDeg: 8, rotationDeg: 22, elbowFlexionDeg: 108 } },
    motion: createRepetition({ arms: { elevationDeg: 22, elbowFlexionDeg: 8 } }),
    stillPhase: 0.34,
  },
  'single-arm-pushdown': {
    workingSide: 'right',
    camera: { yawDeg: -28, pitchDeg: 6 },
    equipment: [
      createCableTower({
        pulley: { x: 44, y: 195, z: 18 },
        attachment: createHandleAttachment('right'),
        boomLength: 34,
      }),
    ],
    basePose: PUSHDOWN_STANCE,
    startPose: {
      rightArm: { elevationDeg: 16, azimuthDeg: 8, elbowFlexionDeg: 108, grip: 'overhand' },
      leftArm: { elevationDeg: 14, azimuthDeg: 35, handShape: 'relaxed' },
    },
    motion: createRepetition({ rightArm: { elevationDeg: 20, elbowFlexionDeg: 6 } }),
    stillPhase: 0.34,
  },
};
