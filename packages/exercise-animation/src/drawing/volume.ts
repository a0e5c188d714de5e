import type { Point } from '../math/vector';

interface Circle extends Point {
  radius: number;
}

/** The opacity at (x, y) is `slopeX * x + slopeY * y + offset`, clamped between 0 and 1. */
export interface Fade {
  slopeX: number;
  slopeY: number;
  offset: number;
}

/** A rounded solid that the shader lights. */
export interface Volume {
  /** Exactly six circles along the solid's axis. */
  nodes: Circle[];
  startFade: Fade;
  endFade: Fade;
}

/** A point on a bone, and the bone's unit direction on screen. */
export interface AxisPoint extends Point {
  axisX: number;
  axisY: number;
}

export const NO_FADE: Fade = { slopeX: 0, slopeY: 0, offset: 1 };
const NODE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];

/** Both distances are measured from `point` along its axis. */
export function createFade(
  point: AxisPoint,
  transparentDistance: number,
  opaqueDistance: number,
): Fade {
  const length = opaqueDistance - transparentDistance;
  const slopeX = point.axisX / length;
  const slopeY = point.axisY / length;
  return {
    slopeX,
    slopeY,
    offset: -slopeX * point.x - slopeY * point.y - transparentDistance / length,
  };
}

export function createVolume(nodes: Circle[], startFade = NO_FADE, endFade = NO_FADE): Volume {
  return { nodes, startFade, endFade };
}

export function createCapsuleVolume(start: Point, end: Point, radius: number): Volume {
  return createVolume(
    NODE_FRACTIONS.map((fraction) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
      radius,
    })),
  );
}
