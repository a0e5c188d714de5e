import { meanBy, sumBy } from 'es-toolkit';

/** Returns the least-squares slope, or `null` when `points` has fewer than two distinct x values. */
export function computeSlope(points: { x: number; y: number }[]): number | null {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const variance = sumBy(points, ({ x }) => (x - meanX) ** 2);
  const covariance = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  return variance > 0 ? covariance / variance : null;
}
