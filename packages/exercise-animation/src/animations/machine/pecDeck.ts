import {
  type AnimationDefinitions,
  type ArmPose,
  createAdjustableBench,
  createChestPad,
  createLever,
  createMachineStack,
  createRepetition,
  createSeat,
  createTube,
  type Equipment,
  getGripOrder,
  getRightGrip,
  listArms,
  offsetPoint,
  type Part,
  type PoseContext,
  SEATED_POSE,
  Y_AXIS,
} from '../authoring';
import { BACK_SUPPORTED_POSE } from './seatedPoses';

const TOWER_HEIGHT = 156;
const LEVER_HEIGHT = 150;
const HANDLE_OVERHANG = 9;
const FLY_ARMS: ArmPose = { elevationDeg: 80, elbowFlexionDeg: 20, supinationDeg: 90 };
const OPEN_ARMS: ArmPose = { ...FLY_ARMS, azimuthDeg: 92, rotationDeg: -2 };
const CLOSED_ARMS: ArmPose = { ...FLY_ARMS, azimuthDeg: 1, rotationDeg: 89 };

/** Each lever turns about the vertical axis through its shoulder and hangs down to the hand. */
function createOverheadLevers(context: PoseContext, towerX: number): Part[] {
  const arms = listArms(context.skeleton);
  const boomEnd = { ...context.skeleton.chest.origin, y: TOWER_HEIGHT };
  return [
    createTube([{ ...boomEnd, x: towerX }, boomEnd]),
    createTube(arms.map((arm) => ({ ...arm.upper.origin, y: TOWER_HEIGHT - 2 }))),
    ...arms.flatMap((arm) =>
      createLever(
        { ...arm.upper.origin, y: LEVER_HEIGHT },
        [{ ...arm.grip, y: LEVER_HEIGHT }, offsetPoint(arm.grip, { y: -HANDLE_OVERHANG })],
        { axis: Y_AXIS, layer: getGripOrder(context, arm) },
      ),
    ),
  ];
}

function createPecDeck(towerX: number): Equipment[] {
  return [
    createMachineStack({ x: towerX, height: TOWER_HEIGHT, getJoint: getRightGrip }),
    (context) => createOverheadLevers(context, towerX),
  ];
}

export const PEC_DECK_EXERCISES: AnimationDefinitions = {
  'pec-deck': {
    camera: { yawDeg: 62, pitchDeg: 10 },
    equipment: [...createPecDeck(-56), createAdjustableBench({ backrestLength: 76 })],
    basePose: BACK_SUPPORTED_POSE,
    startPose: { arms: OPEN_ARMS },
    motion: createRepetition({ arms: CLOSED_ARMS }),
    stillPhase: 0.26,
  },
  'reverse-pec-deck': {
    camera: { yawDeg: -56, pitchDeg: 10 },
    equipment: [...createPecDeck(84), createChestPad(), createSeat({ seatLength: 20 })],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 4 },
      arms: { ...CLOSED_ARMS, elevationDeg: 88 },
    },
    motion: createRepetition({ arms: { ...OPEN_ARMS, elevationDeg: 86 } }),
  },
};
