import type {
  PaintStyle,
  SkColor,
  Skia,
  SkPaint,
  SkRuntimeEffect,
  SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type { Color } from '../drawing/color';
import type { Paint, Shape } from '../drawing/Shape';
import { listVolumeUniforms } from '../drawing/volumeShader';

export type SkiaApi = typeof Skia;

// Importing the enums as values would load React Native, which Node cannot run.
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;
const CLAMP_MODE: TileMode.Clamp = 0;

function convertColor({ red, green, blue, alpha }: Color): SkColor {
  return Float32Array.of(red, green, blue, alpha);
}

function createShader(
  skia: SkiaApi,
  volumeEffect: SkRuntimeEffect,
  paint: Exclude<Paint, { kind: 'solid' }>,
): SkShader {
  if (paint.kind === 'volume') {
    return volumeEffect.makeShader(listVolumeUniforms(paint.color, paint.volume));
  }
  const colors = paint.colors.map(convertColor);
  if (paint.kind === 'linearGradient') {
    return skia.Shader.MakeLinearGradient(paint.start, paint.end, colors, null, CLAMP_MODE);
  }
  const matrix = skia.Matrix();
  matrix.translate(paint.center.x, paint.center.y);
  matrix.scale(paint.radiusX, paint.radiusY);
  return skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 1, colors, null, CLAMP_MODE, matrix);
}

/** The caller disposes of the result. */
export function createSkiaPaint(
  skia: SkiaApi,
  volumeEffect: SkRuntimeEffect,
  { paint, strokeWidth }: Shape,
): SkPaint {
  const skiaPaint = skia.Paint();
  if (paint.kind === 'solid') {
    skiaPaint.setColor(convertColor(paint.color));
  } else {
    const shader = createShader(skia, volumeEffect, paint);
    skiaPaint.setShader(shader);
    // The paint holds its own reference.
    shader.dispose();
  }
  if (strokeWidth !== undefined) {
    skiaPaint.setStyle(STROKE_STYLE);
    skiaPaint.setStrokeWidth(strokeWidth);
    skiaPaint.setStrokeCap(ROUND_CAP);
    skiaPaint.setStrokeJoin(ROUND_JOIN);
  }
  return skiaPaint;
}
