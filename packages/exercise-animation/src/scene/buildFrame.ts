import type { Shape } from '../drawing/Shape';
import { buildFigure } from '../figure/buildFigure';
import { buildFloorShadows } from './buildFloorShadows';
import { listEquipmentParts, type Scene, solveScene } from './scene';

/** Returns the display list, from back to front, at a `phase` between 0 and 1. */
export function buildFrame(scene: Scene, phase: number): Shape[] {
  const context = solveScene(scene, phase);
  const parts = listEquipmentParts(scene, context);
  const colliders = parts.flatMap(({ collider }) => collider ?? []);
  const equipmentLayers = parts.map(({ order, buildShapes }) => ({
    order,
    shapes: buildShapes(scene),
  }));
  return [...buildFloorShadows(context), ...equipmentLayers, ...buildFigure(context, colliders)]
    .sort((left, right) => left.order - right.order)
    .flatMap((layer) => layer.shapes)
    .filter((shape) => shape.path.length > 0);
}
