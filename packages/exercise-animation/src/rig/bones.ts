import { clamp } from 'es-toolkit';

import { RADIANS_PER_DEGREE } from '../math/scalar';
import {
  mixRigidTransforms,
  setOrigin,
  type Transform,
  transformDirection,
} from '../math/transform';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  getDistance,
  orthogonalizeVector,
  rotateVector,
  scaleVector,
  type Vector,
} from '../math/vector';
import type { LimbSample } from '../motion/samplePose';
import type { BodyDirection } from '../pose/channels';
import type { BoneLengths } from './dimensions';
import type { LimbBones, Side } from './Skeleton';

export interface TwoBoneSolution {
  root: Vector;
  upperAxis: Vector;
  lowerAxis: Vector;
  hingeAxis: Vector;
  targetError: number;
}

interface TwoBoneProblem {
  root: Vector;
  target: Vector;
  /** The direction in which the middle joint protrudes. */
  pole: Vector;
  lengths: BoneLengths;
}

/** Returns the angle between two sides of a triangle, by the law of cosines. */
function getInteriorAngleDeg(first: number, second: number, opposite: number): number {
  const cosine = (first ** 2 + second ** 2 - opposite ** 2) / (2 * first * second);
  return Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE;
}

/** An unreachable `target` straightens the limb without stretching it. */
export function solveTwoBones({ root, target, pole, lengths }: TwoBoneProblem): TwoBoneSolution {
  const { upper, lower } = lengths;
  const axis = getDirection(root, target);
  const distance = getDistance(root, target);
  const bend = orthogonalizeVector(pole, axis);
  return {
    root,
    upperAxis: rotateVector(axis, bend, getInteriorAngleDeg(upper, distance, lower)),
    lowerAxis: rotateVector(axis, bend, -getInteriorAngleDeg(lower, distance, upper)),
    hingeAxis: getCrossProduct(bend, axis),
    targetError: Math.max(0, distance - upper - lower),
  };
}

export function createBone(origin: Vector, axis: Vector, hingeAxis: Vector, side: Side): Transform {
  return {
    origin,
    forward: getCrossProduct(hingeAxis, axis),
    up: axis,
    lateral: scaleVector(hingeAxis, side),
  };
}

export function resolveBodyDirection(
  parent: Transform,
  { forward, up, out }: BodyDirection,
  side: Side,
): Vector {
  return transformDirection(parent, { x: forward, y: up, z: out * side });
}

/** Solves `sample`. During a transition it solves both ends and blends the bones' orientations. */
export function solveLimbSample<Channels>(
  { channels, transition }: LimbSample<Channels>,
  lengths: BoneLengths,
  solveBones: (channels: Channels) => LimbBones,
): LimbBones {
  const from = solveBones(channels);
  if (!transition) return from;

  const to = solveBones(transition.channels);
  const upper = mixRigidTransforms(from.upper, to.upper, transition.fraction);
  const lower = mixRigidTransforms(from.lower, to.lower, transition.fraction);
  const end = mixRigidTransforms(from.end, to.end, transition.fraction);
  const middleJoint = addScaled(upper.origin, upper.up, lengths.upper);
  const endJoint = addScaled(middleJoint, lower.up, lengths.lower);
  return {
    upper,
    lower: setOrigin(lower, middleJoint),
    end: setOrigin(end, endJoint),
    targetError: 0,
  };
}
