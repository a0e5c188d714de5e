import { range } from 'es-toolkit';

import type { Bounds } from '../drawing/Shape';
import { projectVector } from '../math/camera';
import { listLandmarks } from '../rig/landmarks';
import { listEquipmentParts, type Scene, solveScene } from './scene';

const LOOP_SAMPLE_COUNT = 12;
/** Covers the flesh, hair and shoes around the landmarks. */
const FIGURE_MARGIN = 7;
/** Covers the ponytail, which extends past the crown of a supine figure. */
const HEAD_SIDE_MARGIN = 32;

function extendBounds(
  bounds: Bounds,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): void {
  bounds.minX = Math.min(bounds.minX, x - radiusX);
  bounds.maxX = Math.max(bounds.maxX, x + radiusX);
  bounds.minY = Math.min(bounds.minY, y - radiusY);
  bounds.maxY = Math.max(bounds.maxY, y + radiusY);
}

/** Uses the skeleton's landmarks, which cost a fraction of the figure's contours. */
function includeFrame(bounds: Bounds, scene: Scene, phase: number): void {
  const context = solveScene(scene, phase);
  for (const { name, center, radius } of listLandmarks(context.skeleton)) {
    const { x, y } = projectVector(scene.camera, center);
    const extent = radius + FIGURE_MARGIN;
    extendBounds(bounds, x, y, name === 'head' ? HEAD_SIDE_MARGIN : extent, extent);
  }
  const shapes = listEquipmentParts(scene, context).flatMap((part) => part.buildShapes(scene));
  for (const { path, strokeWidth = 0 } of shapes) {
    for (const command of path) {
      for (let index = 1; index < command.length; index += 2) {
        extendBounds(bounds, command[index] ?? 0, command[index + 1] ?? 0, strokeWidth / 2);
      }
    }
  }
}

function measurePhases(scene: Scene, phases: number[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const phase of new Set(phases)) includeFrame(bounds, scene, phase);
  return bounds;
}

/** Returns bounds that contain the figure and its equipment throughout the loop. */
export function measureLoopBounds(scene: Scene): Bounds {
  const samplePhases = range(LOOP_SAMPLE_COUNT).map((index) => index / LOOP_SAMPLE_COUNT);
  const keyframePhases = scene.animation.motion.keyframes.map(({ phase }) => phase);
  return measurePhases(scene, [...samplePhases, ...keyframePhases]);
}

/** Returns the tighter bounds of the frame at the animation's `stillPhase`. */
export function measureStillBounds(scene: Scene): Bounds {
  return measurePhases(scene, [scene.animation.stillPhase]);
}
