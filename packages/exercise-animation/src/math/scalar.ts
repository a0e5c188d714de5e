export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = (value - start) / (end - start);
  if (fraction <= 0) return 0;
  if (fraction >= 1) return 1;
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns the equivalent angle between -180 and 180. */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
