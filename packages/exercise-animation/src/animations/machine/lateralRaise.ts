import {
  addScaled,
  type AnimationDefinitions,
  createAdjustableBench,
  createHandle,
  createLever,
  createMachineStack,
  createRepetition,
  createRoller,
  createTube,
  getArmOrders,
  getRightGrip,
  HALF_TOWER_WIDTH,
  listArms,
  offsetPoint,
  type Part,
  type PoseContext,
  SEATED_POSE,
  transformPoint,
  type Vector,
  X_AXIS,
} from '../authoring';

const PIVOT_X = -24;
const TOWER_X = -50;
const ROLLER_OFFSET: Vector = { x: 0, y: 25, z: 10 };

/** Each lever pivots behind its shoulder and carries a roller outside the elbow, and a handle. */
function createElbowLevers(context: PoseContext): Part[] {
  const crossbarCenter = { ...context.startSkeleton.chest.origin, x: TOWER_X };
  return listArms(context.skeleton).flatMap((arm) => {
    const pivot = { x: PIVOT_X, y: crossbarCenter.y, z: arm.upper.origin.z };
    const roller = transformPoint(arm.upper, ROLLER_OFFSET);
    const handleEnd = addScaled(arm.grip, arm.end.forward, 7);
    const handleMount = { ...roller, x: handleEnd.x };
    const order = getArmOrders(context, arm).upper;
    return [
      createTube([{ ...crossbarCenter, z: HALF_TOWER_WIDTH * arm.side }, pivot]),
      ...createLever(pivot, [{ ...roller, x: PIVOT_X }, roller], { axis: X_AXIS }),
      createRoller(roller, { axis: X_AXIS, layer: order + arm.side }),
      createTube([offsetPoint(roller, { x: 10 }), handleMount, handleEnd], {
        diameter: 2.4,
        material: 'steel',
        layer: order + arm.side,
      }),
      createHandle(context, arm),
    ];
  });
}

export const MACHINE_LATERAL_RAISE: AnimationDefinitions = {
  'machine-lateral-raise': {
    camera: { yawDeg: 78, pitchDeg: 8 },
    equipment: [
      createMachineStack({ x: TOWER_X, height: 136, getJoint: getRightGrip }),
      createElbowLevers,
      createAdjustableBench({ backrestLength: 62 }),
    ],
    basePose: SEATED_POSE,
    startPose: { arms: { elevationDeg: 12, azimuthDeg: 90, elbowFlexionDeg: 88 } },
    motion: createRepetition({ arms: { elevationDeg: 87 } }),
  },
};
