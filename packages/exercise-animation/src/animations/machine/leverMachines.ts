import {
  type AnimationDefinitions,
  createAdjustableBench,
  createChestPad,
  createHandLevers,
  createMachineStack,
  createRepetition,
  createSeat,
  getLeverEnd,
  getRightGrip,
  type HandLevers,
  SEATED_POSE,
} from '../authoring';
import { BACK_SUPPORTED_POSE } from './seatedPoses';

const CHEST_PRESS_LEVERS: HandLevers = { pivot: { x: 30, y: 5 }, length: 88, halfSpacing: 41 };
const SHOULDER_PRESS_LEVERS: HandLevers = {
  pivot: { x: -62, y: 128 },
  length: 69,
  halfSpacing: 47,
};
const ROW_LEVERS: HandLevers = { pivot: { x: 30, y: 5 }, length: 81, halfSpacing: 34 };

export const LEVER_MACHINE_EXERCISES: AnimationDefinitions = {
  'machine-chest-press': {
    camera: { yawDeg: 34, pitchDeg: 10 },
    equipment: [
      createMachineStack({ x: -58, height: 140, getJoint: getRightGrip }),
      createHandLevers(CHEST_PRESS_LEVERS),
      createAdjustableBench({ backrestLength: 76 }),
    ],
    basePose: BACK_SUPPORTED_POSE,
    startPose: {
      arms: {
        hand: { ...getLeverEnd(CHEST_PRESS_LEVERS, -10), z: 31 },
        grip: 'overhand',
        elbowDirection: { forward: -0.6, up: -0.6, out: 0.8 },
      },
    },
    motion: createRepetition(
      { arms: { hand: getLeverEnd(CHEST_PRESS_LEVERS, 15) } },
      { waypoint: { arms: { hand: getLeverEnd(CHEST_PRESS_LEVERS, 2.5) } } },
    ),
    stillPhase: 0.42,
  },
  'machine-shoulder-press': {
    camera: { yawDeg: 66, pitchDeg: 7 },
    equipment: [
      createMachineStack({
        x: SHOULDER_PRESS_LEVERS.pivot.x,
        height: SHOULDER_PRESS_LEVERS.pivot.y,
        getJoint: getRightGrip,
      }),
      createHandLevers(SHOULDER_PRESS_LEVERS),
      createAdjustableBench({ backrestLength: 76 }),
    ],
    basePose: BACK_SUPPORTED_POSE,
    startPose: {
      arms: {
        hand: { ...getLeverEnd(SHOULDER_PRESS_LEVERS, 106), z: 36 },
        grip: 'overhand',
        elbowDirection: { forward: 0.15, up: -1, out: 0.9 },
      },
    },
    motion: createRepetition(
      { arms: { hand: getLeverEnd(SHOULDER_PRESS_LEVERS, 61) } },
      { waypoint: { arms: { hand: getLeverEnd(SHOULDER_PRESS_LEVERS, 83.5) } } },
    ),
    stillPhase: 0.28,
  },
  'machine-row': {
    camera: { yawDeg: -36, pitchDeg: 9 },
    equipment: [
      createMachineStack({ x: 104, height: 136, getJoint: getRightGrip }),
      createHandLevers(ROW_LEVERS),
      createChestPad(),
      createSeat({ seatLength: 20 }),
    ],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 8 },
      arms: {
        hand: { ...getLeverEnd(ROW_LEVERS, 28), z: 26 },
        grip: 'neutral',
        protraction: 3,
        elbowDirection: { forward: -0.7, up: -1, out: 0.3 },
      },
      rightArm: { layer: 'nearArm' },
    },
    motion: createRepetition(
      { arms: { hand: getLeverEnd(ROW_LEVERS, -12), protraction: -3 } },
      { waypoint: { arms: { hand: getLeverEnd(ROW_LEVERS, 8) } } },
    ),
  },
};
