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
};
