import {
  type AnimationDefinitions,
  createAdjustableBench,
  createHandle,
  createLegRollers,
  createLever,
  createPost,
  createRepetition,
  createWeightTower,
  listArms,
  measureLift,
  type Part,
  type PoseContext,
  transformPoint,
  X_AXIS,
} from '../authoring';

const ROLLER_OFFSET = { x: 8.5, y: 35 };
const LEVER_Z = -24;

function createLegExtensionMachine(context: PoseContext): Part[] {
  const shin = context.skeleton.leftLeg.lower;
  const pivot = { ...shin.origin, z: LEVER_Z };
  const roller = transformPoint(shin, { ...ROLLER_OFFSET, z: 0 });
  const lift = measureLift(context, ({ leftLeg }) => leftLeg.end.origin);
  return [
    ...createWeightTower({ x: 14, z: -48, height: 138, lift, widthAxis: X_AXIS }),
    ...createPost(pivot, { footAxis: X_AXIS, footWidth: 24 }),
    ...createLever(pivot, [{ ...roller, z: LEVER_Z }, roller]),
    ...listArms(context.skeleton).map((arm) => createHandle(context, arm)),
  ];
}

export const LEG_EXTENSION: AnimationDefinitions = {
  'leg-extension': {
    camera: { yawDeg: 24, pitchDeg: 9 },
    equipment: [
      createLegExtensionMachine,
      createAdjustableBench({ backrestLength: 62, seatLength: 34 }),
      createLegRollers('lower', ROLLER_OFFSET),
    ],
    startPose: {
      position: { x: 0, y: 66 },
      pelvis: { pitchDeg: -12 },
      neck: { flexionDeg: 10 },
      legs: { hipFlexionDeg: 78, hipAbductionDeg: 2, kneeFlexionDeg: 95 },
      arms: { hand: { x: 4, y: 57, z: 25 }, grip: 'neutral' },
    },
    motion: createRepetition({ legs: { kneeFlexionDeg: 6 } }),
  },
};
