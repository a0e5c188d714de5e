import {
  type AnimationDefinitions,
  createBarAttachment,
  createCableTower,
  createLegRollers,
  createPost,
  createRepetition,
  createSeat,
  SEATED_POSE,
} from '../authoring';

export const CABLE_PULLDOWNS: AnimationDefinitions = {
  'lat-pulldown': {
    camera: { yawDeg: -42, pitchDeg: 7 },
    equipment: [
      createCableTower({
        pulley: { x: 10, y: 195, z: 0 },
        attachment: createBarAttachment(108),
        boomLength: 72,
      }),
      () => createPost({ x: 31, y: 63, z: 0 }, { footWidth: 12, layer: 'support' }),
      createSeat(),
      createLegRollers('upper', { x: 12.5, y: 31 }),
    ],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: -4 },
      arms: {
        hand: { x: 8, y: 161, z: 37 },
        grip: 'overhand',
        elbowDirection: { forward: 0.1, up: -1, out: 0.7 },
      },
    },
    motion: createRepetition({
      pelvis: { pitchDeg: -11 },
      spine: { flexionDeg: -8 },
      arms: { hand: { x: 3, y: 102 }, shrug: -1 },
    }),
    stillPhase: 0.42,
  },
  'straight-arm-pulldown': {
    camera: { yawDeg: -26, pitchDeg: 7 },
    equipment: [
      createCableTower({ pulley: { x: 100, y: 195, z: 0 }, attachment: createBarAttachment(62) }),
    ],
    startPose: {
      stance: { leanDeg: -8, kneeFlexionDeg: 24 },
      pelvis: { pitchDeg: 30 },
      neck: { flexionDeg: -12 },
      arms: { elevationDeg: 136, azimuthDeg: 3, elbowFlexionDeg: 8, grip: 'overhand' },
    },
    motion: createRepetition({ arms: { elevationDeg: 24 } }),
    stillPhase: 0.34,
  },
};
