import { type Capsule, moveOutsideCapsule } from '../math/capsule';
import { smoothstep } from '../math/scalar';
import { type Transform, transformDirection, transformPoint } from '../math/transform';
import { addScaled, getDirection, mixVectors, normalizeVector, type Vector } from '../math/vector';

const RADII = [1.5, 2.8, 3.7, 3.5, 2.4, 0.3];
const LINK_LENGTH = 5.2;
/** The distance from the tail's axis to the floor or pad on which it lies. */
const CLEARANCE = 3;
const GRAVITY_WEIGHT = 0.9;
/** The part of `GRAVITY_WEIGHT` that the neck carries when the face points down. */
const NECK_SUPPORT = 0.4;

// In the head's space.
const ROOT: Vector = { x: -7, y: 18.6, z: 0 };
const UPRIGHT_DIRECTION: Vector = { x: -1.8, y: 1, z: 0 };
const ALONG_NECK_DIRECTION: Vector = { x: -1.8, y: -2.2, z: 0.6 };
const PAST_CROWN_DIRECTION: Vector = { x: 0.1, y: 1, z: 0 };

interface PonytailLink {
  origin: Vector;
  direction: Vector;
  radius: number;
}

function getInversionWeight(head: Transform): number {
  return smoothstep(0.05, 0.55, -head.up.y);
}

function getFaceDownWeight(head: Transform): number {
  return smoothstep(0.4, 0.95, -head.forward.y) * (1 - getInversionWeight(head));
}

function getRootDirection(head: Transform): Vector {
  const faceUpWeight = smoothstep(0.4, 0.8, head.forward.y);
  const inversionWeight = getInversionWeight(head);
  const backward = mixVectors(UPRIGHT_DIRECTION, ALONG_NECK_DIRECTION, getFaceDownWeight(head));
  const direction = mixVectors(
    backward,
    PAST_CROWN_DIRECTION,
    Math.max(faceUpWeight, inversionWeight),
  );
  return normalizeVector(transformDirection(head, direction));
}

function resolveCollisions(point: Vector, colliders: Capsule[]): Vector {
  let resolvedPoint = { ...point, y: Math.max(point.y, CLEARANCE) };
  for (const collider of colliders) {
    resolvedPoint = moveOutsideCapsule(resolvedPoint, collider, CLEARANCE);
  }
  return resolvedPoint;
}

/** Returns a chain that bends toward `gravity` and rests on the floor and on `colliders`. */
export function solvePonytail(
  head: Transform,
  gravity: Vector,
  colliders: Capsule[],
): PonytailLink[] {
  const gravityWeight = GRAVITY_WEIGHT - NECK_SUPPORT * getFaceDownWeight(head);
  let origin = transformPoint(head, ROOT);
  let heading = getRootDirection(head);

  return RADII.map((radius) => {
    const end = resolveCollisions(addScaled(origin, heading, LINK_LENGTH), colliders);
    const link = { origin, direction: getDirection(origin, end), radius };
    origin = end;
    heading = normalizeVector(addScaled(link.direction, gravity, gravityWeight));
    return link;
  });
}
