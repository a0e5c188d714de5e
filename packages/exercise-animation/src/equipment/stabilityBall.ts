import type { Equipment } from './Equipment';
import { createBall } from './primitives/cylinders';

const RADIUS = 28;

/** A ball that rests on the floor at the origin. */
export function createStabilityBall(): Equipment {
  const ball = createBall({ x: 0, y: RADIUS, z: 0 }, RADIUS, { layer: 'seat', material: 'frame' });
  return () => [ball];
}
