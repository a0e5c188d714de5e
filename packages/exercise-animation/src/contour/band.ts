import type { Band, SurfaceCurve } from '../anatomy/Body';
import { createClosedSpline, type Path } from '../drawing/path';
import { wrapDegrees } from '../math/scalar';
import type { Point } from '../math/vector';
import type { Loft } from './loft';
import { HORIZON_DEG, projectSurfacePoint, type Slice, sliceLoft } from './surface';

interface Knot {
  distance: number;
  slice: Slice;
  viewAngleDeg: number;
}

const OUTSIDE_ANGLE_DEG = 140;
const EDGE_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

function interpolateKnot(loft: Loft, start: Knot, end: Knot, viewAngleDeg: number): Knot {
  const fraction = (viewAngleDeg - start.viewAngleDeg) / (end.viewAngleDeg - start.viewAngleDeg);
  const distance = start.distance + (end.distance - start.distance) * fraction;
  return { distance, slice: sliceLoft(loft, distance), viewAngleDeg };
}

/** Returns the knots of `hem` from one horizon to the other. */
function listVisibleKnots(loft: Loft, hem: SurfaceCurve): Knot[] {
  const knots: Knot[] = [];
  let previous: Knot | undefined;
  for (const { distance, angleDeg } of hem) {
    const slice = previous?.distance === distance ? previous.slice : sliceLoft(loft, distance);
    const viewAngleDeg = wrapDegrees(angleDeg - slice.facingDeg);
    const knot = { distance, slice, viewAngleDeg };
    // The hem's last point repeats its first, so the first only starts an edge.
    if (previous) {
      if (viewAngleDeg > -HORIZON_DEG && viewAngleDeg < HORIZON_DEG) knots.push(knot);
      if (previous.viewAngleDeg <= -HORIZON_DEG && viewAngleDeg > -HORIZON_DEG) {
        knots.push(interpolateKnot(loft, previous, knot, -HORIZON_DEG));
      }
      if (previous.viewAngleDeg <= HORIZON_DEG && viewAngleDeg > HORIZON_DEG) {
        knots.push(interpolateKnot(loft, previous, knot, HORIZON_DEG));
      }
    }
    previous = knot;
  }
  return knots.sort((left, right) => left.viewAngleDeg - right.viewAngleDeg);
}

/** Returns the points along `hem`, then outside the silhouette to the start of `nextHem`. */
function traceHem(loft: Loft, hem: Knot[], nextHem: Knot[], outsideAngleDeg: number): Point[] {
  const start = hem[hem.length - 1];
  const end = nextHem[0];
  if (!start || !end) return [];
  const edge = EDGE_FRACTIONS.map((fraction) => {
    const distance = start.distance + (end.distance - start.distance) * fraction;
    return projectSurfacePoint(sliceLoft(loft, distance), outsideAngleDeg);
  });
  return hem
    .map(({ slice, viewAngleDeg }) => projectSurfacePoint(slice, viewAngleDeg))
    .concat(edge);
}

/** Returns the region between two hems. It must be clipped to the silhouette. */
export function createBand(loft: Loft, band: Band): Path {
  const startHem = listVisibleKnots(loft, band.startHem);
  const endHem = listVisibleKnots(loft, band.endHem).reverse();
  return createClosedSpline(
    traceHem(loft, startHem, endHem, OUTSIDE_ANGLE_DEG).concat(
      traceHem(loft, endHem, startHem, -OUTSIDE_ANGLE_DEG),
    ),
  );
}
