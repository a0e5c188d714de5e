import type { ClipOp, SkCanvas, SkPath, SkRect, SkRuntimeEffect } from '@shopify/react-native-skia';

import type { Path } from '../drawing/path';
import type { Bounds, Shape } from '../drawing/Shape';
import { VOLUME_SHADER_SOURCE } from '../drawing/volumeShader';
import { createSkiaPaint, type SkiaApi } from './createSkiaPaint';

const INTERSECT_CLIP: ClipOp.Intersect = 1;

interface Framing {
  bounds: Bounds;
  /** The canvas rectangle in which `bounds` is centred, as large as fits. */
  viewport: SkRect;
}

export interface FrameRenderer {
  drawFrame: (canvas: SkCanvas, shapes: Shape[], framing: Framing) => void;
}

function applyFraming(canvas: SkCanvas, { bounds, viewport }: Framing): void {
  const { minX, minY, maxX, maxY } = bounds;
  const scale = Math.min(viewport.width / (maxX - minX), viewport.height / (maxY - minY));
  canvas.translate(viewport.x + viewport.width / 2, viewport.y + viewport.height / 2);
  canvas.scale(scale, -scale);
  canvas.translate(-(minX + maxX) / 2, -(minY + maxY) / 2);
}

function drawShapes(
  skia: SkiaApi,
  volumeEffect: SkRuntimeEffect,
  canvas: SkCanvas,
  shapes: Shape[],
): void {
  // A segment's fill, clips and outline share one path.
  const skiaPaths = new Map<Path, SkPath>();
  function getSkiaPath(path: Path): SkPath {
    const skiaPath = skiaPaths.get(path) ?? skia.Path.MakeFromCmds(path);
    if (!skiaPath) throw new Error(`Skia rejected a path of ${path.length} commands`);
    skiaPaths.set(path, skiaPath);
    return skiaPath;
  }

  for (const shape of shapes) {
    const paint = createSkiaPaint(skia, volumeEffect, shape);
    if (shape.clip) {
      canvas.save();
      canvas.clipPath(getSkiaPath(shape.clip), INTERSECT_CLIP, true);
    }
    canvas.drawPath(getSkiaPath(shape.path), paint);
    if (shape.clip) canvas.restore();
    paint.dispose();
  }
  skiaPaths.forEach((skiaPath) => skiaPath.dispose());
}

/** Compiles the shader, so call it once. `skia` is react-native-skia's native or headless API. */
export function createFrameRenderer(skia: SkiaApi): FrameRenderer {
  const volumeEffect = skia.RuntimeEffect.Make(VOLUME_SHADER_SOURCE);
  if (!volumeEffect) throw new Error('VOLUME_SHADER_SOURCE did not compile');
  return {
    drawFrame(canvas, shapes, framing) {
      canvas.save();
      applyFraming(canvas, framing);
      drawShapes(skia, volumeEffect, canvas, shapes);
      canvas.restore();
    },
  };
}
