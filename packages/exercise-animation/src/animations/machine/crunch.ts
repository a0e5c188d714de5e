import {
  type AnimationDefinitions,
  BACK_PAD_X,
  createAdjustableBench,
  createHandle,
  createLegRollers,
  createLever,
  createMachineStack,
  createPad,
  createPost,
  createRepetition,
  createTube,
  getMidlinePoint,
  getRightGrip,
  listArms,
  type Part,
  type PoseContext,
  transformPoint,
  type Vector,
  X_AXIS,
} from '../authoring';
import { HIGH_SEAT_POSE } from './seatedPoses';

const LEVER_Z = -30;
/** The centre of the spine's bend, in the space of the pelvis. */
const PIVOT_OFFSET: Vector = { x: 0, y: 20, z: LEVER_Z };
const SHIN_ROLLER_OFFSET = { x: 8.5, y: 35 };
/** The offset from the spine, toward the figure's front. */
const YOKE_X = -19;

/** An upper back pad with handles over the shoulders, which turns with the chest. */
function createCrunchYoke(context: PoseContext): Part[] {
  const { skeleton } = context;
  const { pelvis, chest } = skeleton;
  const pivot = transformPoint(pelvis, PIVOT_OFFSET);
  const mount = getMidlinePoint(chest, { x: YOKE_X, y: -6 });
  const handles = listArms(skeleton).flatMap((arm) => {
    const corner = transformPoint(chest, { x: YOKE_X, y: 14, z: 17 * arm.side });
    const base = { ...mount, z: corner.z };
    const layer = arm === skeleton.rightArm ? 'overTorso' : 'background';
    return [
      createTube([base, corner, arm.grip], { diameter: 3, material: 'steel', layer }),
      createHandle(context, arm),
    ];
  });
  return [
    ...createPost(pivot, { footAxis: X_AXIS, footWidth: 24 }),
    ...createLever(pivot, [
      { ...mount, z: LEVER_Z },
      { ...mount, z: 17 },
    ]),
    ...handles,
    createPad(
      getMidlinePoint(chest, { x: BACK_PAD_X, y: -17 }),
      getMidlinePoint(chest, { x: BACK_PAD_X, y: 12 }),
    ),
  ];
}

function createShinRollerBracket({ startSkeleton: { pelvis, rightLeg } }: PoseContext): Part[] {
  const roller = getMidlinePoint(rightLeg.lower, SHIN_ROLLER_OFFSET);
  return [createTube([{ ...roller, x: pelvis.origin.x + 10 }, roller], { layer: 'support' })];
}

export const MACHINE_CRUNCH: AnimationDefinitions = {
  'machine-crunch': {
    camera: { yawDeg: 48, pitchDeg: 6 },
    equipment: [
      createMachineStack({ x: -56, height: 146, getJoint: getRightGrip }),
      createCrunchYoke,
      createAdjustableBench({ backrestLength: 24, seatLength: 32 }),
      createShinRollerBracket,
      createLegRollers('lower', SHIN_ROLLER_OFFSET),
    ],
    basePose: HIGH_SEAT_POSE,
    startPose: {
      arms: {
        space: 'chest',
        hand: { x: 6, y: 15, z: 23 },
        elbowDirection: { forward: 1, up: -1, out: 0.6 },
      },
    },
    motion: createRepetition({ spine: { flexionDeg: 54 } }),
    stillPhase: 0.34,
  },
};
