import type { Point } from '../math/vector';
import { type Color, scaleAlpha } from './color';
import { createPolygon } from './path';
import type { Paint, Shape } from './Shape';
import type { Volume } from './volume';

const SHADOW_ALPHA_STOPS = [1, 0.75, 0.22, 0];

export function createSolidPaint(color: Color): Paint {
  return { kind: 'solid', color };
}

export function createVolumePaint(color: Color, volume: Volume): Paint {
  return { kind: 'volume', color, volume };
}

interface SoftEllipse {
  center: Point;
  radiusX: number;
  radiusY: number;
  color: Color;
}

/** Returns an ellipse that fades from `color` at its centre to transparent at its edge. */
export function createSoftEllipse({ center, radiusX, radiusY, color }: SoftEllipse): Shape {
  const colors = SHADOW_ALPHA_STOPS.map((alpha) => scaleAlpha(color, alpha));
  const path = createPolygon([
    { x: center.x - radiusX, y: center.y - radiusY },
    { x: center.x + radiusX, y: center.y - radiusY },
    { x: center.x + radiusX, y: center.y + radiusY },
    { x: center.x - radiusX, y: center.y + radiusY },
  ]);
  return { path, paint: { kind: 'radialGradient', colors, center, radiusX, radiusY } };
}
