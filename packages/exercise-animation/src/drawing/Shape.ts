import type { Point } from '../math/vector';
import type { Color } from './color';
import type { Path } from './path';
import type { Volume } from './volume';

export type Paint =
  | { kind: 'solid'; color: Color }
  | { kind: 'volume'; color: Color; volume: Volume }
  | { kind: 'linearGradient'; colors: Color[]; start: Point; end: Point }
  | { kind: 'radialGradient'; colors: Color[]; center: Point; radiusX: number; radiusY: number };

/** One draw call, in view space: centimetres, with y up. */
export interface Shape {
  path: Path;
  paint: Paint;
  clip?: Path;
  /** Strokes the path with round caps and joins instead of filling it. */
  strokeWidth?: number;
}

/** A rectangle in view space. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
