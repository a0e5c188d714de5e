import { clamp } from 'es-toolkit';

import type { Body } from '../anatomy/Body';
import { RADIANS_PER_DEGREE, smoothstep } from '../math/scalar';
import {
  applyPitch,
  applyRoll,
  applyYaw,
  setOrigin,
  type Transform,
  translateTransform,
  WORLD_TRANSFORM,
} from '../math/transform';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  getLength,
  offsetPoint,
  scaleVector,
} from '../math/vector';
import type { LimbSample } from '../motion/samplePose';
import type { FootTarget, LegChannels } from '../pose/channels';
import { createBone, resolveBodyDirection, solveLimbSample, solveTwoBones } from './bones';
import { ANKLE_TO_BALL, LEG_LENGTHS, SOLE_THICKNESS } from './dimensions';
import type { Leg, LimbBones, Side } from './Skeleton';

const MAX_TOE_BEND_DEG = 85;
/** The toes straighten as the ball of the foot rises to this height above the ground. */
const TOE_RELEASE_HEIGHT = 16;

/** Returns the transform of a foot at `target`, whose origin is the ankle. */
export function resolveFootTarget(target: FootTarget, side: Side): Transform {
  const ball = setOrigin(WORLD_TRANSFORM, offsetPoint(target, { y: SOLE_THICKNESS }));
  const pitched = applyPitch(applyYaw(ball, target.toeOutDeg * side), target.pitchDeg);
  return translateTransform(
    applyRoll(pitched, target.rollDeg * side),
    scaleVector(ANKLE_TO_BALL, -1),
  );
}

function solveLegAngles(hip: Transform, channels: LegChannels, side: Side): LimbBones {
  const flexed = applyPitch(hip, -channels.hipFlexionDeg);
  const abducted = applyRoll(flexed, -channels.hipAbductionDeg * side);
  const thigh = applyYaw(abducted, channels.hipRotationDeg * side);
  const knee = translateTransform(thigh, { x: 0, y: -LEG_LENGTHS.upper, z: 0 });
  const shin = applyPitch(knee, channels.kneeFlexionDeg);
  const ankle = translateTransform(shin, { x: 0, y: -LEG_LENGTHS.lower, z: 0 });
  return {
    upper: createBone(thigh.origin, scaleVector(thigh.up, -1), thigh.lateral, side),
    lower: createBone(shin.origin, scaleVector(shin.up, -1), shin.lateral, side),
    end: applyPitch(ankle, channels.plantarFlexionDeg),
    targetError: 0,
  };
}

function solveLegTarget(hip: Transform, channels: LegChannels, side: Side): LimbBones {
  const foot = resolveFootTarget(channels.foot, side);
  const toePole = getCrossProduct(foot.lateral, getDirection(hip.origin, foot.origin));
  const kneePole = resolveBodyDirection(hip, channels.kneeDirection, side);
  const { upperAxis, lowerAxis, hingeAxis, targetError } = solveTwoBones({
    root: hip.origin,
    target: foot.origin,
    pole: addScaled(kneePole, toePole, Math.max(0, 1 - getLength(kneePole))),
    lengths: LEG_LENGTHS,
  });
  // A knee protrudes on the anterior side, opposite to an elbow.
  const kneeAxis = scaleVector(hingeAxis, -1);
  const knee = addScaled(hip.origin, upperAxis, LEG_LENGTHS.upper);
  return {
    upper: createBone(hip.origin, upperAxis, kneeAxis, side),
    lower: createBone(knee, lowerAxis, kneeAxis, side),
    end: setOrigin(foot, addScaled(knee, lowerAxis, LEG_LENGTHS.lower)),
    targetError,
  };
}

/** Keeps the toes flat on the ground under a raised heel, unless the instep faces the ground. */
function solveToes(foot: Transform, groundHeight: number): Transform {
  const ball = translateTransform(foot, ANKLE_TO_BALL);
  const heelRaiseDeg = Math.asin(clamp(-foot.forward.y, 0, 1)) / RADIANS_PER_DEGREE;
  const contact = smoothstep(TOE_RELEASE_HEIGHT, SOLE_THICKNESS, ball.origin.y - groundHeight);
  const soleDownFactor = smoothstep(-0.6, -0.2, foot.up.y);
  return applyPitch(ball, -Math.min(heelRaiseDeg, MAX_TOE_BEND_DEG) * contact * soleDownFactor);
}

export function solveLeg(
  pelvis: Transform,
  sample: LimbSample<LegChannels>,
  side: Side,
  body: Body,
): Leg {
  const hip = translateTransform(pelvis, { x: 0, y: 0, z: body.hipOffset * side });
  const bones = solveLimbSample(sample, LEG_LENGTHS, (channels) =>
    channels.solver === 'target'
      ? solveLegTarget(hip, channels, side)
      : solveLegAngles(hip, channels, side),
  );
  const { groundHeight, layer, lowerLayer } = sample.channels;
  return { ...bones, side, toes: solveToes(bones.end, groundHeight), layer, lowerLayer };
}
