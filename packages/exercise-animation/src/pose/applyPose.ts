import type { ArmChannels, LegChannels, ResolvedPose, Solver, TrunkChannels } from './channels';
import { mirrorTarget } from './mirrorPose';
import type { ArmPose, LegPose, Pose } from './Pose';

const ARM_ANGLES = ['elevationDeg', 'azimuthDeg', 'rotationDeg', 'elbowFlexionDeg'] as const;
const LEG_ANGLES = [
  'hipFlexionDeg',
  'hipAbductionDeg',
  'hipRotationDeg',
  'kneeFlexionDeg',
  'plantarFlexionDeg',
] as const;

function selectSolver(current: Solver, hasTarget: boolean, angleName: string | undefined): Solver {
  if (angleName === undefined) return hasTarget ? 'target' : current;
  if (hasTarget)
    throw new Error(`A limb takes a target or joint angles, received a target and ${angleName}`);
  return 'angles';
}

function applyArmPose(arm: ArmChannels, pose: ArmPose = {}): ArmChannels {
  const angleName = ARM_ANGLES.find((name) => name in pose);
  const solver = selectSolver(arm.solver, pose.hand !== undefined, angleName);
  return { ...arm, ...pose, solver, hand: { ...arm.hand, ...pose.hand } };
}

function applyLegPose(leg: LegChannels, pose: LegPose = {}): LegChannels {
  const angleName = LEG_ANGLES.find((name) => name in pose);
  const solver = selectSolver(leg.solver, pose.foot !== undefined, angleName);
  return { ...leg, ...pose, solver, foot: { ...leg.foot, ...pose.foot } };
}

function applyTrunkPose(trunk: TrunkChannels, pose: Pose): TrunkChannels {
  const impliedAnchor = pose.position && trunk.anchor === 'stance' ? 'pelvis' : trunk.anchor;
  return {
    anchor: pose.anchor ?? impliedAnchor,
    position: { ...trunk.position, ...pose.position },
    stance: { ...trunk.stance, ...pose.stance },
    pelvis: { ...trunk.pelvis, ...pose.pelvis },
    spine: { ...trunk.spine, ...pose.spine },
    neck: { ...trunk.neck, ...pose.neck },
  };
}

/** Returns `base` with the channels that `pose` sets. One side's channels override both sides'. */
export function applyPose(base: ResolvedPose, pose: Pose = {}): ResolvedPose {
  const { arms = {}, legs = {} } = pose;
  const mirroredArms = { ...arms, hand: arms.hand && mirrorTarget(arms.hand) };
  const mirroredLegs = { ...legs, foot: legs.foot && mirrorTarget(legs.foot) };
  return {
    trunk: applyTrunkPose(base.trunk, pose),
    rightArm: applyArmPose(applyArmPose(base.rightArm, arms), pose.rightArm),
    leftArm: applyArmPose(applyArmPose(base.leftArm, mirroredArms), pose.leftArm),
    rightLeg: applyLegPose(applyLegPose(base.rightLeg, legs), pose.rightLeg),
    leftLeg: applyLegPose(applyLegPose(base.leftLeg, mirroredLegs), pose.leftLeg),
  };
}
