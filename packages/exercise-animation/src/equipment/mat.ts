import { LAYER_ORDERS } from '../drawing/layers';
import { createSolidPaint } from '../drawing/paints';
import type { Material } from '../drawing/palette';
import { createPolygon } from '../drawing/path';
import { projectVector } from '../math/camera';
import type { Vector } from '../math/vector';
import { listLandmarks } from '../rig/landmarks';
import type { Equipment, Part } from './Equipment';

const MIN_LENGTH = 125;
const MIN_WIDTH = 62;
const MARGIN = 10;
const THICKNESS = 1.6;
/** The mat extends under every joint that is lower than this. */
const MAX_COVERED_HEIGHT = 45;

function measureRange(values: number[], minExtent: number): { min: number; max: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(MARGIN, (minExtent - (max - min)) / 2);
  return { min: min - margin, max: max + margin };
}

function createSheet(corners: Omit<Vector, 'y'>[], y: number, material: Material): Part {
  return {
    order: LAYER_ORDERS.floor,
    buildShapes({ camera, palette }) {
      const path = createPolygon(corners.map(({ x, z }) => projectVector(camera, { x, y, z })));
      const paint = createSolidPaint(palette[material]);
      return [
        { path, paint, strokeWidth: THICKNESS },
        { path, paint },
      ];
    },
  };
}

/** A mat fitted under the start and peak poses. Its long side runs along `lengthAxis`. */
export function createMat(lengthAxis: 'x' | 'z' = 'x'): Equipment {
  return ({ startSkeleton, peakSkeleton }) => {
    const joints = [...listLandmarks(startSkeleton), ...listLandmarks(peakSkeleton)]
      .map(({ center }) => center)
      .filter(({ y }) => y < MAX_COVERED_HEIGHT);
    const xRange = measureRange(
      joints.map(({ x }) => x),
      lengthAxis === 'x' ? MIN_LENGTH : MIN_WIDTH,
    );
    const zRange = measureRange(
      joints.map(({ z }) => z),
      lengthAxis === 'z' ? MIN_LENGTH : MIN_WIDTH,
    );
    const corners = [
      { x: xRange.min, z: zRange.min },
      { x: xRange.max, z: zRange.min },
      { x: xRange.max, z: zRange.max },
      { x: xRange.min, z: zRange.max },
    ];
    return [createSheet(corners, -THICKNESS, 'matEdge'), createSheet(corners, 0, 'mat')];
  };
}
