import type { Equipment } from './Equipment';
import { createBlock } from './primitives/blocks';

const HEIGHT = 186;
const WIDTH = 84;
const THICKNESS = 6;

/** A section of wall that faces +x, with its surface at `surfaceX`. */
export function createWall(surfaceX: number): Equipment {
  const x = surfaceX - THICKNESS / 2;
  const wall = createBlock(
    { x, y: 0, z: 0 },
    { x, y: HEIGHT, z: 0 },
    { width: WIDTH, thickness: THICKNESS, material: 'mat' },
  );
  return () => [wall];
}
