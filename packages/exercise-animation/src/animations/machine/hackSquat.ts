import {
  addScaled,
  type AnimationDefinitions,
  BACK_PAD_X,
  createHandle,
  createPad,
  createPlate,
  createPlatform,
  createRepetition,
  createRod,
  createTube,
  FLOOR_TUBE_HEIGHT,
  getMidlinePoint,
  listArms,
  type Part,
  type PoseContext,
  projectToFloor,
  transformPoint,
} from '../authoring';

/** The offset from the spine, toward the figure's front. */
const RAIL_X = -22;
const HALF_RAIL_SPACING = 17;
const PLATE_Z = 32;

function createRails({ startSkeleton: { pelvis, rightLeg } }: PoseContext): Part[] {
  const platformMount = getMidlinePoint(rightLeg.end, { x: 22, y: -14 });
  const rails = [-HALF_RAIL_SPACING, HALF_RAIL_SPACING].flatMap((z) => {
    const bottom = transformPoint(pelvis, { x: RAIL_X, y: -88, z });
    const top = transformPoint(pelvis, { x: RAIL_X, y: 84, z });
    return [
      createRod(bottom, top, { diameter: 4 }),
      createTube([
        top,
        projectToFloor(top),
        { x: platformMount.x, y: FLOOR_TUBE_HEIGHT, z },
        { ...platformMount, z },
      ]),
    ];
  });
  const heelEdge = getMidlinePoint(rightLeg.end, { x: -18, y: -10 });
  const toeEdge = getMidlinePoint(rightLeg.end, { x: 30, y: -10 });
  return [...rails, createPlatform(heelEdge, toeEdge)];
}

/** The far plate uses the 'shadow' layer so that it is drawn behind the rails. */
function createSled({ skeleton: { pelvis } }: PoseContext): Part[] {
  const loadCenter = getMidlinePoint(pelvis, { x: RAIL_X - 8, y: 30 });
  return [
    createPlate({ ...loadCenter, z: -PLATE_Z }, { radius: 18, layer: 'shadow' }),
    createRod({ ...loadCenter, z: -PLATE_Z }, { ...loadCenter, z: PLATE_Z }),
    createTube([loadCenter, getMidlinePoint(pelvis, { x: BACK_PAD_X, y: 30 })]),
    createPad(
      getMidlinePoint(pelvis, { x: BACK_PAD_X, y: -10 }),
      getMidlinePoint(pelvis, { x: BACK_PAD_X, y: 80 }),
      { width: 38 },
    ),
    createPlate({ ...loadCenter, z: PLATE_Z }, { radius: 18 }),
  ];
}

function createShoulderPads(context: PoseContext): Part[] {
  const { skeleton } = context;
  return listArms(skeleton).flatMap((arm) => {
    const layer = arm === skeleton.rightArm ? 'overTorso' : 'seat';
    const rear = transformPoint(skeleton.chest, { x: BACK_PAD_X, y: 10, z: 15 * arm.side });
    const front = addScaled(rear, skeleton.chest.forward, 22);
    return [
      createTube([front, arm.grip], { diameter: 3, material: 'steel', layer }),
      createPad(rear, front, { width: 11, thickness: 8, layer }),
      createHandle(context, arm),
    ];
  });
}

export const HACK_SQUAT: AnimationDefinitions = {
  'hack-squat': {
    camera: { yawDeg: 26, pitchDeg: 12 },
    equipment: [createRails, createSled, createShoulderPads],
    startPose: {
      position: { x: -10, y: 88 },
      pelvis: { pitchDeg: -35 },
      neck: { flexionDeg: 8 },
      legs: { foot: { x: 62, y: 24, z: 17, pitchDeg: -25, toeOutDeg: 6 } },
      arms: {
        space: 'chest',
        hand: { x: 17, y: 5, z: 23 },
        grip: 'neutral',
        elbowDirection: { forward: 0.2, up: -1, out: 0.2 },
      },
    },
    motion: createRepetition({ position: { x: 6.1, y: 65 } }),
  },
};
