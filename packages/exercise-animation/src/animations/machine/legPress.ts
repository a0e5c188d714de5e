import {
  addScaled,
  type AnimationDefinitions,
  createAdjustableBench,
  createPlate,
  createPlatform,
  createPost,
  createRepetition,
  createRod,
  createSeatHandles,
  createTube,
  getMidlinePoint,
  normalizeVector,
  type Part,
  type PoseContext,
  projectToFloor,
  type Vector,
} from '../authoring';

const RAIL_DIRECTION = normalizeVector({ x: 1, y: 1, z: 0 });
const RAIL_START: Vector = { x: 22, y: 32, z: 0 };
const RAIL_END = addScaled(RAIL_START, RAIL_DIRECTION, 128);
const HALF_RAIL_SPACING = 20;

function createRail(z: number): Part[] {
  const start = { ...RAIL_START, z };
  const end = { ...RAIL_END, z };
  return [
    createRod(start, end, { diameter: 4 }),
    createTube([start, projectToFloor(start), projectToFloor(end)]),
    ...createPost(end, { footWidth: 12 }),
  ];
}

function createLegPressMachine(context: PoseContext): Part[] {
  const foot = context.skeleton.rightLeg.end;
  const getPlatformPoint = (x: number): Vector => getMidlinePoint(foot, { x, y: -10 });
  const platformBottom = getPlatformPoint(-26);
  const sledEnd = addScaled(platformBottom, RAIL_DIRECTION, 38);
  const loadCenter = addScaled(getPlatformPoint(-14), RAIL_DIRECTION, 25);
  return [
    ...createRail(-HALF_RAIL_SPACING),
    createTube([
      { ...RAIL_END, z: -HALF_RAIL_SPACING },
      { ...RAIL_END, z: HALF_RAIL_SPACING },
    ]),
    createPlate({ ...loadCenter, z: -30 }, { radius: 18 }),
    ...createRail(HALF_RAIL_SPACING),
    createPlatform(platformBottom, sledEnd, { width: 46, thickness: 6, material: 'frame' }),
    createRod({ ...loadCenter, z: -27 }, { ...loadCenter, z: 27 }),
    createPlatform(platformBottom, getPlatformPoint(28), { width: 54 }),
    createPlate({ ...loadCenter, z: 30 }, { radius: 18 }),
  ];
}

export const LEG_PRESS: AnimationDefinitions = {
  'leg-press': {
    camera: { yawDeg: -14, pitchDeg: 8 },
    equipment: [
      createLegPressMachine,
      createSeatHandles(),
      createAdjustableBench({ seatLength: 18 }),
    ],
    startPose: {
      position: { x: 0, y: 45 },
      pelvis: { pitchDeg: -58 },
      neck: { flexionDeg: -7 },
      legs: { foot: { x: 54, y: 118.5, z: 14, pitchDeg: -122, toeOutDeg: 0 } },
      arms: { hand: { x: 8, y: 40, z: 28 }, grip: 'neutral' },
    },
    motion: createRepetition({ legs: { foot: { x: 34, y: 98.5 } } }),
  },
};
