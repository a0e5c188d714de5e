import {
  addScaled,
  type AnimationDefinitions,
  createAdjustableBench,
  createBox,
  createFloorTube,
  createLegRollers,
  createLever,
  createMachineStack,
  createPlate,
  createPlatform,
  createPost,
  createRepetition,
  createRod,
  createSeat,
  createSeatHandles,
  createTube,
  getDirection,
  getMidlinePoint,
  offsetPoint,
  type Part,
  type PoseContext,
  projectToFloor,
  type Vector,
  X_AXIS,
} from '../authoring';

const STEP_X = 60;
const STEP_HEIGHT = 13;
const THIGH_ROLLER_OFFSET = { x: 11.5, y: 36 };
const LOAD_PIVOT: Vector = { x: 6, y: 38, z: 0 };
const LOAD_LEVER_LENGTH = 78;
const THIGH_LINK_LENGTH = 32;
const PEDAL_TOP_OFFSET = { x: 30, y: -10 };
const PEDAL_LEVER_Z = -26;

/** A plate-loaded lever between the legs, which hangs from the thigh rollers. */
function createLoadLever({ skeleton }: PoseContext): Part[] {
  const roller = getMidlinePoint(skeleton.rightLeg.upper, THIGH_ROLLER_OFFSET);
  const link = offsetPoint(roller, { y: -THIGH_LINK_LENGTH });
  const load = addScaled(LOAD_PIVOT, getDirection(LOAD_PIVOT, link), LOAD_LEVER_LENGTH);
  const layer = 'support';
  return [
    createFloorTube(LOAD_PIVOT.x, STEP_X),
    createPlate({ ...load, z: -7 }, { radius: 16, layer }),
    createRod(link, roller, { layer }),
    ...createLever(LOAD_PIVOT, [load], { layer }),
    createPlate({ ...load, z: 7 }, { radius: 16, layer }),
  ];
}

/** A plate under the balls of the feet that pivots on the axis of the ankles. */
function createCalfPedal({ skeleton }: PoseContext): Part[] {
  const foot = skeleton.rightLeg.end;
  const pivot = { ...foot.origin, z: PEDAL_LEVER_Z };
  const lowerEdge = getMidlinePoint(foot, { x: 7, y: -10 });
  const base = projectToFloor(pivot);
  return [
    createTube([base, { ...base, z: 0 }, { ...base, x: 0, z: 0 }]),
    ...createPost(pivot, { footAxis: X_AXIS, footWidth: 30 }),
    ...createLever(pivot, [{ ...lowerEdge, z: PEDAL_LEVER_Z }]),
    createPlatform(lowerEdge, getMidlinePoint(foot, PEDAL_TOP_OFFSET), { width: 50 }),
  ];
}

export const CALF_MACHINE_EXERCISES: AnimationDefinitions = {
  'seated-calf-raise': {
    camera: { yawDeg: -18, pitchDeg: 7 },
    equipment: [
      createLoadLever,
      createBox({ x: STEP_X, height: STEP_HEIGHT, length: 14, width: 44 }),
      createSeat({ seatLength: 20 }),
      createLegRollers('upper', THIGH_ROLLER_OFFSET),
    ],
    startPose: {
      position: { x: 0, y: 60 },
      pelvis: { pitchDeg: 4 },
      legs: {
        foot: { x: 55, y: STEP_HEIGHT, z: 12, pitchDeg: -18, toeOutDeg: 0 },
        groundHeight: STEP_HEIGHT,
      },
      arms: { hand: { x: 35, y: 80, z: 15 }, grip: 'overhand' },
    },
    motion: createRepetition({
      legs: { foot: { pitchDeg: 38 } },
      arms: { hand: { x: 32, y: 89 } },
    }),
  },
  'calf-press': {
    camera: { yawDeg: -17, pitchDeg: 6 },
    equipment: [
      createMachineStack({
        x: 132,
        height: 128,
        getJoint: ({ rightLeg }) => getMidlinePoint(rightLeg.end, PEDAL_TOP_OFFSET),
      }),
      createCalfPedal,
      createSeatHandles(),
      createAdjustableBench({ backrestLength: 70 }),
    ],
    startPose: {
      position: { x: 0, y: 68 },
      pelvis: { pitchDeg: -22 },
      neck: { flexionDeg: 16 },
      legs: { hipFlexionDeg: 62, hipAbductionDeg: 2, kneeFlexionDeg: 6, plantarFlexionDeg: -20 },
      arms: { hand: { x: 0, y: 58, z: 28 }, grip: 'neutral' },
    },
    motion: createRepetition({ legs: { plantarFlexionDeg: 38 } }),
    stillPhase: 0.32,
  },
};
