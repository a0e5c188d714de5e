import {
  type AnimationDefinitions,
  createCableTower,
  createHandleAttachment,
  createRepetition,
  createTube,
  type Equipment,
  type Hands,
  type Part,
  type Vector,
} from '../authoring';
import { STAGGERED_STANCE } from './stances';

const PULLEY: Vector = { x: -14, y: 180, z: 94 };
const BOOM_LENGTH = 12;
const TOWER_HEIGHT = 195;

function createCrossoverTower(hand: Hands, z: number): Equipment {
  return createCableTower({
    pulley: { ...PULLEY, z },
    attachment: createHandleAttachment(hand),
    boomLength: BOOM_LENGTH,
    minHeight: TOWER_HEIGHT,
  });
}

function createTopBeam(): Part[] {
  const rightEnd = { x: PULLEY.x, y: TOWER_HEIGHT, z: PULLEY.z + BOOM_LENGTH };
  return [createTube([{ ...rightEnd, z: -rightEnd.z }, rightEnd])];
}

export const CABLE_FLIES: AnimationDefinitions = {
  'cable-crossover': {
    camera: { yawDeg: 76, pitchDeg: 6 },
    equipment: [
      createCrossoverTower('left', -PULLEY.z),
      createCrossoverTower('right', PULLEY.z),
      createTopBeam,
    ],
    basePose: STAGGERED_STANCE,
    startPose: {
      pelvis: { pitchDeg: 14 },
      neck: { flexionDeg: -10 },
      arms: {
        elevationDeg: 88,
        azimuthDeg: 88,
        rotationDeg: 2,
        elbowFlexionDeg: 24,
        supinationDeg: 90,
      },
    },
    motion: createRepetition({ arms: { elevationDeg: 70, azimuthDeg: 0, rotationDeg: 90 } }),
    stillPhase: 0.28,
  },
};
