import type { Transform } from './transform';
import { getCrossProduct, rotateVector, type Vector, X_AXIS, Y_AXIS, Z_AXIS } from './vector';

export interface CameraAngles {
  /** 0 views the right side, 90 the front and -90 the back. */
  yawDeg: number;
  /** A positive angle looks down. */
  pitchDeg: number;
}

/** An orthographic camera. `view` points from the scene toward the camera. */
export interface Camera {
  right: Vector;
  up: Vector;
  view: Vector;
}

export function createCamera({ yawDeg, pitchDeg }: CameraAngles): Camera {
  const view = rotateVector(rotateVector(Z_AXIS, X_AXIS, yawDeg), Y_AXIS, pitchDeg);
  const right = rotateVector(X_AXIS, Z_AXIS, -yawDeg);
  return { right, up: getCrossProduct(view, right), view };
}

/** Converts to view space: x right, y up, z toward the camera. */
export function projectVector({ right, up, view }: Camera, { x, y, z }: Vector): Vector {
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: x * up.x + y * up.y + z * up.z,
    z: x * view.x + y * view.y + z * view.z,
  };
}

export function projectTransform(camera: Camera, transform: Transform): Transform {
  return {
    origin: projectVector(camera, transform.origin),
    forward: projectVector(camera, transform.forward),
    up: projectVector(camera, transform.up),
    lateral: projectVector(camera, transform.lateral),
  };
}
