import {
  getCrossProduct,
  getDotProduct,
  mixVectors,
  normalizeVector,
  ORIGIN,
  orthogonalizeVector,
  rotateVector,
  scaleVector,
  type Vector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from './vector';

/** A local coordinate system whose x, y and z axes are `forward`, `up` and `lateral`. */
export interface Transform {
  origin: Vector;
  forward: Vector;
  up: Vector;
  lateral: Vector;
}

export const WORLD_TRANSFORM: Transform = {
  origin: ORIGIN,
  forward: X_AXIS,
  up: Y_AXIS,
  lateral: Z_AXIS,
};

export function transformPoint(transform: Transform, { x, y, z }: Vector): Vector {
  const { origin, forward, up, lateral } = transform;
  return {
    x: origin.x + forward.x * x + up.x * y + lateral.x * z,
    y: origin.y + forward.y * x + up.y * y + lateral.y * z,
    z: origin.z + forward.z * x + up.z * y + lateral.z * z,
  };
}

export function setOrigin({ forward, up, lateral }: Transform, origin: Vector): Transform {
  return { origin, forward, up, lateral };
}

export function transformDirection(transform: Transform, direction: Vector): Vector {
  return transformPoint(setOrigin(transform, ORIGIN), direction);
}

export function translateTransform(transform: Transform, localOffset: Vector): Transform {
  return setOrigin(transform, transformPoint(transform, localOffset));
}

export function scaleTransform(
  { origin, forward, up, lateral }: Transform,
  factor: number,
): Transform {
  return {
    origin,
    forward: scaleVector(forward, factor),
    up: scaleVector(up, factor),
    lateral: scaleVector(lateral, factor),
  };
}

/** Turns `forward` toward `lateral`. */
export function applyYaw(transform: Transform, angleDeg: number): Transform {
  if (angleDeg === 0) return transform;
  const { origin, forward, up, lateral } = transform;
  return {
    origin,
    forward: rotateVector(forward, lateral, angleDeg),
    up,
    lateral: rotateVector(lateral, forward, -angleDeg),
  };
}

/** Tilts `up` toward `forward`. */
export function applyPitch(transform: Transform, angleDeg: number): Transform {
  if (angleDeg === 0) return transform;
  const { origin, forward, up, lateral } = transform;
  return {
    origin,
    forward: rotateVector(forward, up, -angleDeg),
    up: rotateVector(up, forward, angleDeg),
    lateral,
  };
}

/** Tilts `up` toward `lateral`. */
export function applyRoll(transform: Transform, angleDeg: number): Transform {
  if (angleDeg === 0) return transform;
  const { origin, forward, up, lateral } = transform;
  return {
    origin,
    forward,
    up: rotateVector(up, lateral, angleDeg),
    lateral: rotateVector(lateral, up, -angleDeg),
  };
}

/** Interpolates each axis linearly, which shortens the axes between distant orientations. */
export function mixTransforms(start: Transform, end: Transform, fraction: number): Transform {
  if (fraction <= 0) return start;
  if (fraction >= 1) return end;
  return {
    origin: mixVectors(start.origin, end.origin, fraction),
    forward: mixVectors(start.forward, end.forward, fraction),
    up: mixVectors(start.up, end.up, fraction),
    lateral: mixVectors(start.lateral, end.lateral, fraction),
  };
}

/** Interpolates to orthonormal axes with the handedness of `start`. */
export function mixRigidTransforms(start: Transform, end: Transform, fraction: number): Transform {
  const mixed = mixTransforms(start, end, fraction);
  const up = normalizeVector(mixed.up);
  const forward = orthogonalizeVector(mixed.forward, up);
  const handedness = getDotProduct(getCrossProduct(start.forward, start.up), start.lateral);
  const lateral = scaleVector(getCrossProduct(forward, up), Math.sign(handedness));
  return { origin: mixed.origin, forward, up, lateral };
}
