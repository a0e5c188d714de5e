import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createLever,
  createMachineStack,
  createPad,
  createRepetition,
  createSeatHandles,
  createTube,
  type Equipment,
  getDotProduct,
  getLegOrders,
  getMidpoint,
  getRightAnkle,
  type Leg,
  type Part,
  type PoseContext,
  transformPoint,
  type Vector,
  Y_AXIS,
} from '../authoring';
import { HIGH_SEAT_POSE } from './seatedPoses';

/** Distances from the thigh's axis to its pad, away from the midline. */
const OUTER_PAD_OFFSET = 9;
const INNER_PAD_OFFSET = -8.5;

const HANDS_BEHIND_HIPS: ArmPose = { hand: { x: -6, z: 29 }, lowerLayer: 'behindTorso' };

/** A lever that pivots under the hip and carries a knee pad and a footrest. */
function createThighLever(context: PoseContext, leg: Leg, padOffset: number): Part[] {
  const getThighPoint = (offset: Vector): Vector => transformPoint(leg.upper, offset);
  const pivot = getThighPoint({ x: -18, y: 4, z: 0 });
  const bend = getThighPoint({ x: -18, y: 32, z: 0 });
  const heel = transformPoint(leg.end, { x: -11, y: -10.5, z: 0 });
  const toe = transformPoint(leg.end, { x: 14, y: -10.5, z: 0 });
  const padRear = getThighPoint({ x: -1, y: 26, z: padOffset });
  const padFront = getThighPoint({ x: -1, y: 47, z: padOffset });
  const bracket = [
    bend,
    getThighPoint({ x: -18, y: 34, z: padOffset }),
    getMidpoint(padRear, padFront),
  ];
  const isPadNearer = getDotProduct(leg.upper.lateral, context.camera.view) * padOffset > 0;
  const layer = getLegOrders(context, leg).upper + (isPadNearer ? 1 : -1);
  // The lever runs behind the shin, so it covers the shin only in a view from behind.
  const leverLayer = context.camera.view.x > 0 ? 'seat' : getLegOrders(context, leg).lower + 0.5;
  return [
    ...createLever(pivot, [bend, heel, toe], { axis: Y_AXIS, layer: leverLayer }),
    createTube(bracket, { diameter: 3, material: 'steel', layer: leverLayer }),
    createPad(padRear, padFront, { width: 17, thickness: 5, widthAxis: Y_AXIS, layer }),
  ];
}

function createThighLevers(padOffset: number): Equipment {
  return (context) =>
    [context.skeleton.leftLeg, context.skeleton.rightLeg].flatMap((leg) =>
      createThighLever(context, leg, padOffset),
    );
}

function createHipMachine(padOffset: number): Equipment[] {
  return [
    createMachineStack({ x: -52, height: 140, getJoint: getRightAnkle }),
    createSeatHandles(),
    createAdjustableBench({ backrestLength: 62, seatLength: 16 }),
    createThighLevers(padOffset),
  ];
}

export const HIP_MACHINE_EXERCISES: AnimationDefinitions = {
  'hip-abduction': {
    camera: { yawDeg: 74, pitchDeg: 24 },
    equipment: createHipMachine(OUTER_PAD_OFFSET),
    basePose: HIGH_SEAT_POSE,
    startPose: { arms: HANDS_BEHIND_HIPS },
    motion: createRepetition({ legs: { hipAbductionDeg: 42 } }),
  },
  'hip-adduction': {
    camera: { yawDeg: 82, pitchDeg: 18 },
    equipment: createHipMachine(INNER_PAD_OFFSET),
    basePose: HIGH_SEAT_POSE,
    startPose: {
      legs: { hipAbductionDeg: 40 },
      arms: HANDS_BEHIND_HIPS,
    },
    motion: createRepetition({ legs: { hipAbductionDeg: 4 } }),
    stillPhase: 0,
  },
};
