import {
  type AnimationDefinitions,
  createHeldBar,
  createLever,
  createMachineStack,
  createPad,
  createPost,
  createRepetition,
  createSeat,
  getMidlinePoint,
  getRightGrip,
  type Part,
  type PoseContext,
  SEATED_POSE,
  X_AXIS,
} from '../authoring';

const LEVER_Z = -34;

/** A pad under the upper arms, and a bar on a lever that pivots on the axis of the elbows. */
function createPreacherMachine(context: PoseContext): Part[] {
  const { upper, lower, grip } = context.skeleton.rightArm;
  const pivot = { ...lower.origin, z: LEVER_Z };
  return [
    ...createPost(pivot, { footAxis: X_AXIS, footWidth: 24 }),
    ...createLever(pivot, [{ ...grip, z: LEVER_Z }]),
    ...createPost(getMidlinePoint(upper, { x: -12, y: 28 }), { footWidth: 12, layer: 'support' }),
    createPad(getMidlinePoint(upper, { x: -8, y: 15 }), getMidlinePoint(upper, { x: -7, y: 36 }), {
      width: 54,
      layer: 'head',
    }),
    ...createHeldBar(context, { length: 2 * Math.abs(LEVER_Z) }),
  ];
}

export const MACHINE_PREACHER_CURL: AnimationDefinitions = {
  'machine-preacher-curl': {
    camera: { yawDeg: 38, pitchDeg: 10 },
    equipment: [
      createMachineStack({ x: 34, z: -56, height: 132, getJoint: getRightGrip }),
      createPreacherMachine,
      createSeat({ seatLength: 20 }),
    ],
    basePose: SEATED_POSE,
    startPose: {
      pelvis: { pitchDeg: 12 },
      neck: { flexionDeg: -6 },
      arms: { elevationDeg: 66, azimuthDeg: 0, elbowFlexionDeg: 20, grip: 'underhand' },
    },
    motion: createRepetition({ arms: { elbowFlexionDeg: 108 } }),
    stillPhase: 0.42,
  },
};
