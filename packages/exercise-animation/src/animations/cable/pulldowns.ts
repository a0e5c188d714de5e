import {
  type AnimationDefinitions,
  createBarAttachment,
  createCableTower,
  createFloorTube,
  createLegRollers,
  createPost,
  createRepetition,
  createSeat,
  type Part,
  SEATED_POSE,
} from '../authoring';

/** A post for the thigh rollers, on a floor tube that joins the seat to the tower. */
function createThighRollerFrame(): Part[] {
  return [
    createFloorTube(0, 82),
    ...createPost({ x: 31, y: 63, z: 0 }, { footWidth: 12, layer: 'support' }),
  ];
}

export const CABLE_PULLDOWNS: AnimationDefinitions = {
  'lat-pulldown': {
    camera: { yawDeg: -42, pitchDeg: 7 },
    equipment: [
      createCableTower({
        pulley: { x: 10, y: 195, z: 0 },
        attachment: createBarAttachment(108),
        boomLength: 72,
      }),
      createThighRollerFrame,
      createSeat(),
      createLegRollers('upper', { x: 11.5, y: 31 }),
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
      arms: { hand: { x: 4, y: 99 }, shrug: -1 },
    }),
    stillPhase: 0.33,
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
