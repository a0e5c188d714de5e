import { LAYER_ORDERS, type LayerName } from '../drawing/layers';
import type { Material, Palette } from '../drawing/palette';
import type { Shape } from '../drawing/Shape';
import type { PoseContext } from '../figure/FigureContext';
import type { Camera } from '../math/camera';
import type { Capsule } from '../math/capsule';

interface View {
  camera: Camera;
  palette: Palette;
}

/** One solid. Parts of equal order are drawn as listed, and behind a limb of that order. */
export interface Part {
  order: number;
  buildShapes: (view: View) => Shape[];
  /** The height of the lowest point of a weight, which must not pass through the floor. */
  minHeight?: number;
  /** The volume that hair must not pass through. */
  collider?: Capsule;
}

/** Positions parts in world space, at fixed coordinates or from the solved skeleton. */
export type Equipment = (context: PoseContext) => Part[];

export interface PartStyle {
  /** A layer's name or a draw order. The default is 'background'. */
  layer?: LayerName | number;
  material?: Material;
}

export function resolveOrder(layer: PartStyle['layer'] = 'background'): number {
  return typeof layer === 'number' ? layer : LAYER_ORDERS[layer];
}
