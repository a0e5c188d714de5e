import type { Section } from '../anatomy/Body';
import { createClosedSpline, type Path } from '../drawing/path';
import type { AxisPoint } from '../drawing/volume';
import { RADIANS_PER_DEGREE } from '../math/scalar';
import type { Transform } from '../math/transform';
import type { Point } from '../math/vector';
import type { Ellipse } from './hull';

/** A projected cross-section. */
export interface Ring extends Ellipse, AxisPoint {
  distance: number;
  /** Half the width of the silhouette. */
  radius: number;
  /** The surface angle whose normal faces the camera. */
  facingDeg: number;
}

/** The rings of one segment, by increasing distance. */
export type Loft = Ring[];

// A B-spline passes inside its control points, so the caps' points lie outside the circle.
const CAP_SCALE = 1.06;

/** `transform` is the bone in view space. */
export function createRing(section: Section, { origin, forward, up, lateral }: Transform): Ring {
  const { distance } = section;
  const depth = (section.front + section.back) / 2;
  const width = (section.lateral + section.medial) / 2;
  const forwardShift = section.front - depth;
  const lateralShift = section.lateral - width;
  const axisLength = Math.sqrt(up.x * up.x + up.y * up.y);
  const axisX = axisLength === 0 ? 1 : up.x / axisLength;
  const axisY = axisLength === 0 ? 0 : up.y / axisLength;
  const uAcross = (forward.x * axisY - forward.y * axisX) * depth;
  const vAcross = (lateral.x * axisY - lateral.y * axisX) * width;
  return {
    x: origin.x + forward.x * forwardShift + up.x * distance + lateral.x * lateralShift,
    y: origin.y + forward.y * forwardShift + up.y * distance + lateral.y * lateralShift,
    uX: forward.x * depth,
    uY: forward.y * depth,
    vX: lateral.x * width,
    vY: lateral.y * width,
    axisX,
    axisY,
    distance,
    radius: Math.sqrt(uAcross * uAcross + vAcross * vAcross),
    facingDeg: Math.atan2(lateral.z / width, forward.z / depth) / RADIANS_PER_DEGREE,
  };
}

export function createLoft(profile: Section[], transform: Transform): Loft {
  return profile.map((section) => createRing(section, transform));
}

/** A negative `index` counts from the end. */
export function getRing(loft: Loft, index: number): Ring {
  const ring = loft[index < 0 ? loft.length + index : index];
  if (!ring) throw new Error(`Ring index ${index} is outside a loft of ${loft.length} rings`);
  return ring;
}

/** Returns the control points of a round cap. `direction` is 1 at the end and -1 at the start. */
function listCapPoints({ x, y, axisX, axisY, radius }: Ring, direction: number): Point[] {
  const tipX = axisX * radius * direction * CAP_SCALE;
  const tipY = axisY * radius * direction * CAP_SCALE;
  const sum = (tipX + tipY) * Math.SQRT1_2;
  const difference = (tipX - tipY) * Math.SQRT1_2;
  return [
    { x: x + sum, y: y - difference },
    { x: x + tipX, y: y + tipY },
    { x: x + difference, y: y + sum },
  ];
}

function listEdgePoints(loft: Loft, side: number): Point[] {
  return loft.map(({ x, y, axisX, axisY, radius }) => ({
    x: x + axisY * radius * side,
    y: y - axisX * radius * side,
  }));
}

export function createSilhouette(loft: Loft): Path {
  return createClosedSpline(listEdgePoints(loft, 1).concat(listEdgePoints(loft, -1).reverse()));
}

export function createCappedSilhouette(loft: Loft): Path {
  return createClosedSpline(
    listEdgePoints(loft, 1).concat(
      listCapPoints(getRing(loft, -1), 1),
      listEdgePoints(loft, -1).reverse(),
      listCapPoints(getRing(loft, 0), -1),
    ),
  );
}
