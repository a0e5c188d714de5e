import type { Body } from '../anatomy/Body';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import {
  applyPitch,
  applyRoll,
  applyYaw,
  setOrigin,
  type Transform,
  WORLD_TRANSFORM,
} from '../math/transform';
import {
  addScaled,
  getDotProduct,
  getLength,
  getMidpoint,
  rotateVector,
  subtractVectors,
  type Vector,
  X_AXIS,
  Y_AXIS,
} from '../math/vector';
import type { PoseSample } from '../motion/samplePose';
import type { BendChannels, PelvisChannels } from '../pose/channels';
import { LEG_LENGTHS, SPINE_HEIGHTS } from './dimensions';
import { LEFT, RIGHT, type Side, type Trunk } from './Skeleton';
import { resolveFootTarget, solveLeg } from './solveLeg';

function orientPelvis({ yawDeg, pitchDeg, rollDeg, twistDeg }: PelvisChannels): Transform {
  const pitched = applyPitch(applyYaw(WORLD_TRANSFORM, yawDeg), pitchDeg);
  return applyYaw(applyRoll(pitched, rollDeg), twistDeg);
}

function moveUp(transform: Transform, distance: number): Transform {
  return setOrigin(transform, addScaled(transform.origin, transform.up, distance));
}

/** Shares a bend between two joints that are `spacing` apart. */
function bendJointPair(
  first: Transform,
  spacing: number,
  bend: BendChannels,
): { lower: Transform; upper: Transform } {
  const applyHalfBend = (joint: Transform): Transform =>
    applyRoll(applyPitch(joint, bend.flexionDeg / 2), bend.sideBendDeg / 2);
  const lower = applyHalfBend(first);
  const upper = applyHalfBend(moveUp(lower, spacing));
  // Twisting last keeps both halves of the bend in one plane.
  return { lower: applyYaw(lower, bend.twistDeg / 2), upper: applyYaw(upper, bend.twistDeg) };
}

function solveSpine(pelvis: Transform, { trunk }: PoseSample): Trunk {
  const { lumbar, thoracic, shoulders, neck, chin } = SPINE_HEIGHTS;
  const back = bendJointPair(moveUp(pelvis, lumbar), thoracic - lumbar, trunk.spine);
  const chest = moveUp(back.upper, shoulders - thoracic);
  const head = bendJointPair(moveUp(chest, neck - shoulders), chin - neck, trunk.neck).upper;
  return { pelvis, lumbar: back.lower, chest, head };
}

/** Returns the pelvis position at which the straighter planted leg has the stance's knee flexion. */
function solveStance(pelvis: Transform, pose: PoseSample, body: Body): Vector {
  function findSupport(side: Side): Vector | undefined {
    const { channels, transition } = side === RIGHT ? pose.rightLeg : pose.leftLeg;
    if (channels.solver !== 'target' || transition) return undefined;
    const ankle = resolveFootTarget(channels.foot, side).origin;
    return addScaled(ankle, pelvis.lateral, -body.hipOffset * side);
  }
  const leftSupport = findSupport(LEFT);
  const support = findSupport(RIGHT) ?? leftSupport;
  if (!support) throw new Error('A pose without a foot target needs a position');

  const { leanDeg, kneeFlexionDeg } = pose.trunk.stance;
  const legLength =
    (LEG_LENGTHS.upper + LEG_LENGTHS.lower) * Math.cos((kneeFlexionDeg / 2) * RADIANS_PER_DEGREE);
  const direction = rotateVector(Y_AXIS, X_AXIS, leanDeg);
  const center = getMidpoint(support, leftSupport ?? support);
  const spread = subtractVectors(support, center);
  const axialSpread = Math.abs(getDotProduct(spread, direction));
  const squaredHeight = legLength ** 2 - getLength(spread) ** 2 + axialSpread ** 2;
  return addScaled(center, direction, Math.sqrt(Math.max(0, squaredHeight)) - axialSpread);
}

/** `pelvis` is oriented, but still at the world origin. */
function locatePelvis(pelvis: Transform, pose: PoseSample, body: Body): Vector {
  const { anchor, position } = pose.trunk;
  if (anchor === 'pelvis') return position;
  if (anchor === 'stance') return solveStance(pelvis, pose, body);
  if (anchor === 'shoulders')
    return subtractVectors(position, solveSpine(pelvis, pose).chest.origin);

  const bone = anchor === 'knees' ? 'lower' : 'end';
  const rightJoint = solveLeg(pelvis, pose.rightLeg, RIGHT, body)[bone].origin;
  const leftJoint = solveLeg(pelvis, pose.leftLeg, LEFT, body)[bone].origin;
  return subtractVectors(position, getMidpoint(rightJoint, leftJoint));
}

export function solveTrunk(pose: PoseSample, body: Body): Trunk {
  const pelvis = orientPelvis(pose.trunk.pelvis);
  return solveSpine(setOrigin(pelvis, locatePelvis(pelvis, pose, body)), pose);
}
