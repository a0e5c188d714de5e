import {
  type AnimationDefinitions,
  createAdjustableBench,
  createMachineStack,
  createPlatform,
  createPost,
  createRepetition,
  createRod,
  createSeatHandles,
  createTube,
  getMidlinePoint,
  getRightAnkle,
  type Part,
  type PoseContext,
  type Vector,
} from '../authoring';

const RAIL_START: Vector = { x: 8, y: 22, z: 0 };
const RAIL_END: Vector = { x: 128, y: 22, z: 0 };

/** A foot plate on a carriage that slides along a level rail. */
function createFootCarriage({ skeleton }: PoseContext): Part[] {
  const foot = skeleton.rightLeg.end;
  const mount = getMidlinePoint(foot, { x: 8, y: -14 });
  const carriageRear = { ...RAIL_START, x: mount.x - 6 };
  const carriageFront = { ...RAIL_START, x: mount.x + 22 };
  return [
    createRod(RAIL_START, RAIL_END, { diameter: 4 }),
    ...createPost(RAIL_END),
    createTube([carriageRear, mount, carriageFront]),
    createTube([carriageRear, carriageFront], { diameter: 8 }),
    createPlatform(
      getMidlinePoint(foot, { x: -16, y: -10 }),
      getMidlinePoint(foot, { x: 30, y: -10 }),
      { width: 54 },
    ),
  ];
}

export const SEATED_LEG_PRESS: AnimationDefinitions = {
  'seated-leg-press': {
    camera: { yawDeg: -16, pitchDeg: 9 },
    equipment: [
      createMachineStack({ x: 52, z: -52, height: 128, getJoint: getRightAnkle }),
      createFootCarriage,
      createSeatHandles(),
      createAdjustableBench({ backrestLength: 74, seatLength: 16 }),
    ],
    startPose: {
      position: { x: 0, y: 54 },
      pelvis: { pitchDeg: -28 },
      neck: { flexionDeg: 16 },
      legs: { foot: { x: 62, y: 66, z: 14, pitchDeg: -76, toeOutDeg: 0 } },
      arms: { hand: { x: 0, y: 45, z: 28 }, grip: 'neutral' },
    },
    motion: createRepetition({ legs: { foot: { x: 93 } } }),
    stillPhase: 0.32,
  },
};
