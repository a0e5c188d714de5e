import { type AnimationDefinitions, createHold, createMat, HIGH_PLANK_POSE } from '../authoring';

export const PLANKS: AnimationDefinitions = {
  plank: {
    camera: { yawDeg: 16, pitchDeg: 10 },
    equipment: [createMat()],
    basePose: HIGH_PLANK_POSE,
    startPose: {
      stance: { leanDeg: 82.4 },
      pelvis: { pitchDeg: 85 },
      arms: {
        hand: { x: 167, y: 4, z: 11 },
        handShape: 'closed',
        elbowDirection: { forward: 1, up: -1, out: 0.1 },
      },
    },
    motion: createHold({ stance: { leanDeg: 81.6 }, pelvis: { pitchDeg: 86.4 } }),
  },
  'side-plank': {
    camera: { yawDeg: 10, pitchDeg: 10 },
    equipment: [createMat()],
    startPose: {
      anchor: 'ankles',
      position: { x: 0, y: 12 },
      pelvis: { pitchDeg: 73.5, twistDeg: 90 },
      legs: { hipAbductionDeg: -2.5 },
      leftArm: {
        hand: { x: 135, y: 4, z: 32 },
        elbowDirection: { forward: -1, up: -0.25, out: 1 },
      },
      rightArm: {
        elevationDeg: 104,
        azimuthDeg: 90,
        elbowFlexionDeg: 2,
        handShape: 'open',
        supinationDeg: 90,
      },
    },
    motion: createHold({ pelvis: { pitchDeg: 72.6 }, spine: { sideBendDeg: -4 } }),
  },
};
