import {
  type AnimationDefinitions,
  createAdjustableBench,
  createHeldBar,
  createLegRollers,
  createLever,
  createMachineStack,
  createPad,
  createPost,
  createRepetition,
  createSeatHandles,
  createTube,
  type Equipment,
  getGripCenter,
  getMidlinePoint,
  getRightAnkle,
  mixVectors,
  offsetPoint,
  type Part,
  type Point,
  type PoseContext,
  X_AXIS,
} from '../authoring';
import { HIGH_SEAT_POSE } from './seatedPoses';

const SHIN_ROLLER_OFFSET = { x: 8.5, y: 35 };
const CALF_ROLLER_OFFSET = { x: -9, y: 35 };
const THIGH_ROLLER_OFFSET = { x: 12, y: 33 };
const LEVER_Z = -24;

/** A lever that pivots on the axis of the knees and carries rollers at `rollerOffset`. */
function createKneeLever(rollerOffset: Point): Equipment {
  const createRollers = createLegRollers('lower', rollerOffset);
  return (context) => {
    const shin = context.skeleton.leftLeg.lower;
    const pivot = { ...shin.origin, z: LEVER_Z };
    const roller = getMidlinePoint(shin, rollerOffset);
    return [
      ...createPost(pivot, { footAxis: X_AXIS, footWidth: 24 }),
      ...createLever(pivot, [{ ...roller, z: LEVER_Z }, roller]),
      ...createRollers(context),
    ];
  };
}

function createThighRollerBracket({ startSkeleton: { leftLeg } }: PoseContext): Part[] {
  const roller = getMidlinePoint(leftLeg.upper, THIGH_ROLLER_OFFSET);
  return [createTube([{ ...leftLeg.lower.origin, z: LEVER_Z }, { ...roller, z: LEVER_Z }, roller])];
}

/** Two pads that meet in a ridge under the hips, and handles under the head. */
function createProneBench(context: PoseContext): Part[] {
  const { pelvis, chest, rightLeg } = context.startSkeleton;
  const ridge = offsetPoint(pelvis.origin, { y: -13 });
  const kneeEnd = getMidlinePoint(rightLeg.upper, { x: 10, y: 38 });
  const headEnd = getMidlinePoint(chest, { x: 16, y: 4 });
  const postTops = [kneeEnd, headEnd].map((end) =>
    offsetPoint(mixVectors(ridge, end, 0.8), { y: -5 }),
  );
  return [
    ...postTops.flatMap((top) => createPost(top)),
    createTube([...postTops, getGripCenter(context.startSkeleton)]),
    ...createHeldBar(context, { length: 58, layer: 'seat' }),
    createPad(ridge, headEnd, { width: 32, layer: 'seat' }),
    createPad(kneeEnd, ridge, { width: 38, layer: 'seat' }),
  ];
}

const SEATED_STACK = createMachineStack({ x: 14, z: -48, height: 138, getJoint: getRightAnkle });

export const KNEE_MACHINE_EXERCISES: AnimationDefinitions = {
  'leg-extension': {
    camera: { yawDeg: 24, pitchDeg: 9 },
    equipment: [
      SEATED_STACK,
      createKneeLever(SHIN_ROLLER_OFFSET),
      createSeatHandles(),
      createAdjustableBench({ backrestLength: 62, seatLength: 34 }),
    ],
    basePose: HIGH_SEAT_POSE,
    startPose: { legs: { kneeFlexionDeg: 98 } },
    motion: createRepetition({ legs: { kneeFlexionDeg: 6 } }),
  },
  'seated-leg-curl': {
    camera: { yawDeg: -12, pitchDeg: 5 },
    equipment: [
      SEATED_STACK,
      createThighRollerBracket,
      createKneeLever(CALF_ROLLER_OFFSET),
      createLegRollers('upper', THIGH_ROLLER_OFFSET),
      createSeatHandles(),
      createAdjustableBench({ backrestLength: 62, seatLength: 22 }),
    ],
    basePose: HIGH_SEAT_POSE,
    startPose: { legs: { kneeFlexionDeg: 6 }, arms: { hand: { x: -1, y: 55 } } },
    motion: createRepetition({ legs: { kneeFlexionDeg: 108 } }),
    stillPhase: 0.34,
  },
  'lying-leg-curl': {
    camera: { yawDeg: -16, pitchDeg: 16 },
    equipment: [
      createMachineStack({ x: 22, z: -50, height: 118, getJoint: getRightAnkle }),
      createKneeLever(CALF_ROLLER_OFFSET),
      createProneBench,
    ],
    startPose: {
      position: { x: 0, y: 78 },
      pelvis: { pitchDeg: 100 },
      spine: { flexionDeg: -8 },
      neck: { flexionDeg: -10 },
      legs: { hipFlexionDeg: 22, hipAbductionDeg: 1, kneeFlexionDeg: 8, plantarFlexionDeg: 8 },
      arms: {
        hand: { x: 78, y: 42, z: 22 },
        grip: 'overhand',
        elbowDirection: { forward: 0.5, up: -1, out: 0.5 },
      },
    },
    motion: createRepetition({ legs: { kneeFlexionDeg: 122 } }),
    stillPhase: 0.42,
  },
};
