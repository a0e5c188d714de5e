import {
  type AnimationDefinitions,
  createAnkleAttachment,
  createCableTower,
  createRepetition,
  HALF_TOWER_WIDTH,
  HANDS_ON_HIPS,
} from '../authoring';

export const CABLE_HIP_EXERCISES: AnimationDefinitions = {
  'cable-kickback': {
    workingSide: 'right',
    camera: { yawDeg: -22, pitchDeg: 7 },
    equipment: [
      createCableTower({
        pulley: { x: 58, y: 14, z: 0 },
        attachment: createAnkleAttachment('right'),
        minHeight: 175,
      }),
    ],
    startPose: {
      position: { x: -3, y: 93 },
      pelvis: { pitchDeg: 34 },
      neck: { flexionDeg: -12 },
      leftLeg: { foot: { z: -9 } },
      rightLeg: { hipFlexionDeg: 60, kneeFlexionDeg: 54, plantarFlexionDeg: -10 },
      arms: {
        hand: { x: 73, y: 120, z: HALF_TOWER_WIDTH },
        grip: 'neutral',
        elbowDirection: { forward: 0, up: -1, out: 0.3 },
      },
    },
    motion: createRepetition(
      {
        pelvis: { pitchDeg: 42 },
        rightLeg: { hipFlexionDeg: -16, kneeFlexionDeg: 8, plantarFlexionDeg: 8 },
      },
      { waypoint: { rightLeg: { kneeFlexionDeg: 44 } } },
    ),
  },
  'cable-hip-abduction': {
    workingSide: 'right',
    camera: { yawDeg: -68, pitchDeg: 7 },
    equipment: [
      createCableTower({
        pulley: { x: 20, y: 14, z: -52 },
        attachment: createAnkleAttachment('right'),
        cableLayer: 'seat',
      }),
    ],
    startPose: {
      position: { x: 0, y: 94, z: -2 },
      leftLeg: { foot: { z: -9 } },
      rightLeg: { hipFlexionDeg: 10, hipAbductionDeg: 0, plantarFlexionDeg: 6 },
      rightArm: HANDS_ON_HIPS,
      leftArm: {
        hand: { x: -1, y: 122, z: -67 },
        elbowDirection: { forward: -0.3, up: -1, out: 0 },
      },
    },
    motion: createRepetition({ position: { z: -5 }, rightLeg: { hipAbductionDeg: 38 } }),
  },
};
