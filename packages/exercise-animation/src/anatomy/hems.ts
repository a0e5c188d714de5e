import type { SurfaceCurve } from './Body';

const HALF_HEM_ANGLES_DEG = [0, 30, 60, 90, 120, 150, 180];

/** Completes a hem from its half between 0 and 180 degrees. */
export function mirrorHem(halfHem: SurfaceCurve): SurfaceCurve {
  const mirroredHalf = halfHem
    .slice(0, -1)
    .map(({ distance, angleDeg }) => ({ distance, angleDeg: 360 - angleDeg }));
  return [...halfHem, ...mirroredHalf.reverse()];
}

export function createStraightHem(
  frontDistance: number,
  backDistance = frontDistance,
): SurfaceCurve {
  return mirrorHem(
    HALF_HEM_ANGLES_DEG.map((angleDeg) => ({
      distance: frontDistance + ((backDistance - frontDistance) * angleDeg) / 180,
      angleDeg,
    })),
  );
}
