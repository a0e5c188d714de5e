import {
  type AnimationDefinitions,
  createPad,
  createPlatform,
  createRepetition,
  createRod,
  createTube,
  createWeightTower,
  type Equipment,
  FLOOR_TUBE_HEIGHT,
  getGripOrder,
  HALF_TOWER_WIDTH,
  HANGING_POSE,
  KNEELING_POSE,
  LIFT_RATIO,
  listArms,
  MIN_LIFT,
  offsetPoint,
  type Part,
  type PoseContext,
} from '../authoring';

const TOWER_X = 66;
const BASE_END_X = -24;
const KNEE_PAD_DROP = 8.5;
const STEP_HEIGHT = 26;

/** The stack is a counterweight: it rises as the knee pad descends. */
function createCounterweight(height: number): Equipment {
  return ({ skeleton, startSkeleton, peakSkeleton }) => {
    const maxKneeHeight = Math.max(
      startSkeleton.rightLeg.lower.origin.y,
      peakSkeleton.rightLeg.lower.origin.y,
    );
    const lift = MIN_LIFT + LIFT_RATIO * (maxKneeHeight - skeleton.rightLeg.lower.origin.y);
    return createWeightTower({ x: TOWER_X, z: 0, height, lift });
  };
}

/** Floor tubes that reach under the figure, and a step. */
function createBase(): Part[] {
  const stepCenter = { x: TOWER_X - 28, y: STEP_HEIGHT, z: 0 };
  const stepPosts = [-HALF_TOWER_WIDTH, HALF_TOWER_WIDTH].map((z) =>
    createTube([{ ...stepCenter, y: FLOOR_TUBE_HEIGHT, z }, offsetPoint(stepCenter, { y: -3, z })]),
  );
  return [
    createTube([
      { x: TOWER_X, y: FLOOR_TUBE_HEIGHT, z: -HALF_TOWER_WIDTH },
      { x: BASE_END_X, y: FLOOR_TUBE_HEIGHT, z: -HALF_TOWER_WIDTH },
      { x: BASE_END_X, y: FLOOR_TUBE_HEIGHT, z: HALF_TOWER_WIDTH },
      { x: TOWER_X, y: FLOOR_TUBE_HEIGHT, z: HALF_TOWER_WIDTH },
    ]),
    ...stepPosts,
    createPlatform(offsetPoint(stepCenter, { x: -12 }), offsetPoint(stepCenter, { x: 12 }), {
      width: 48,
    }),
  ];
}

/** A pad on a carriage that slides along the tower's uprights. */
function createKneePad({ skeleton }: PoseContext): Part[] {
  const knee = skeleton.rightLeg.lower.origin;
  const padPoint = { x: knee.x, y: knee.y - KNEE_PAD_DROP, z: 0 };
  const mount = offsetPoint(padPoint, { x: -12, y: -5 });
  const carriage = [-HALF_TOWER_WIDTH, HALF_TOWER_WIDTH].flatMap((z) => {
    const slider = { x: TOWER_X, y: mount.y, z };
    return [
      createTube([{ ...mount, z: z / 2 }, slider], { diameter: 4, material: 'steel' }),
      createRod(offsetPoint(slider, { y: -7 }), offsetPoint(slider, { y: 7 }), { diameter: 7.5 }),
    ];
  });
  return [
    ...carriage,
    createPad(offsetPoint(padPoint, { x: -30 }), offsetPoint(padPoint, { x: 10 }), { width: 40 }),
  ];
}

/** A bar from each of the tower's uprights to the handle in that side's hand. */
function createPullUpHandles(context: PoseContext): Part[] {
  return listArms(context.skeleton).flatMap((arm) => {
    const mount = { x: TOWER_X, y: arm.grip.y, z: HALF_TOWER_WIDTH * arm.side };
    const bend = offsetPoint(arm.grip, { z: -10 * arm.side });
    return [
      createTube([mount, bend], { diameter: 4.5 }),
      createRod(bend, offsetPoint(arm.grip, { z: 14 * arm.side }), {
        layer: getGripOrder(context, arm),
      }),
    ];
  });
}

function createDipHandles(context: PoseContext): Part[] {
  return listArms(context.skeleton).map((arm) => {
    const mount = { x: TOWER_X, y: arm.grip.y, z: HALF_TOWER_WIDTH * arm.side };
    return createTube(
      [mount, offsetPoint(arm.grip, { x: 24 }), offsetPoint(arm.grip, { x: -12 })],
      {
        diameter: 4,
        layer: getGripOrder(context, arm),
      },
    );
  });
}

export const ASSISTED_EXERCISES: AnimationDefinitions = {
  'assisted-pull-up': {
    camera: { yawDeg: -44, pitchDeg: 7 },
    equipment: [createCounterweight(208), createBase, createKneePad, createPullUpHandles],
    basePose: KNEELING_POSE,
    startPose: {
      position: { x: 6, y: 52 },
      legs: { plantarFlexionDeg: 35 },
      arms: { ...HANGING_POSE.arms, hand: { x: 10, y: 208, z: 33 } },
    },
    motion: createRepetition({
      position: { y: 107 },
      pelvis: { pitchDeg: -6 },
      spine: { flexionDeg: -6 },
      legs: { kneeFlexionDeg: 96 },
    }),
    stillPhase: 0.4,
  },
  'assisted-dip': {
    camera: { yawDeg: 32, pitchDeg: 7 },
    equipment: [createBase, createCounterweight(170), createKneePad, createDipHandles],
    basePose: KNEELING_POSE,
    startPose: {
      position: { x: -4, y: 76 },
      pelvis: { pitchDeg: 9 },
      legs: { hipFlexionDeg: 9, plantarFlexionDeg: 35 },
      arms: {
        hand: { x: 5, y: 105, z: 27 },
        grip: 'neutral',
        elbowDirection: { forward: -1, up: 0, out: 0.2 },
      },
      leftArm: { layer: 'farArm' },
    },
    motion: createRepetition({
      position: { y: 56 },
      pelvis: { pitchDeg: 28 },
      neck: { flexionDeg: -12 },
      legs: { hipFlexionDeg: 28 },
    }),
  },
};
