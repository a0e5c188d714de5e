import type { ArmChannels, BendChannels, LegChannels, ResolvedPose } from './channels';

/** Reflects `target` in the plane z = 0. */
export function mirrorTarget<Target extends { z?: number }>(target: Target): Target {
  return target.z === undefined ? target : { ...target, z: -target.z };
}

export function mirrorArm(arm: ArmChannels): ArmChannels {
  return { ...arm, hand: mirrorTarget(arm.hand) };
}

export function mirrorLeg(leg: LegChannels): LegChannels {
  return { ...leg, foot: mirrorTarget(leg.foot) };
}

function mirrorBend({ flexionDeg, sideBendDeg, twistDeg }: BendChannels): BendChannels {
  return { flexionDeg, sideBendDeg: -sideBendDeg, twistDeg: -twistDeg };
}

/** Exchanges left and right. */
export function mirrorPose({
  trunk,
  rightArm,
  leftArm,
  rightLeg,
  leftLeg,
}: ResolvedPose): ResolvedPose {
  const { yawDeg, pitchDeg, rollDeg, twistDeg } = trunk.pelvis;
  return {
    trunk: {
      ...trunk,
      position: mirrorTarget(trunk.position),
      pelvis: { yawDeg: -yawDeg, pitchDeg, rollDeg: -rollDeg, twistDeg: -twistDeg },
      spine: mirrorBend(trunk.spine),
      neck: mirrorBend(trunk.neck),
    },
    rightArm: mirrorArm(leftArm),
    leftArm: mirrorArm(rightArm),
    rightLeg: mirrorLeg(leftLeg),
    leftLeg: mirrorLeg(rightLeg),
  };
}
