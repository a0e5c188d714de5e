import { readFileSync } from 'node:fs';

import type { SkCanvas } from '@shopify/react-native-skia';
import {
  buildFrame,
  createFrameRenderer,
  measureLoopBounds,
  measureStillBounds,
  type Scene,
} from '@workout-meal-log/exercise-animation';
import type { Colors } from '@workout-meal-log/mobile/src/theme/colors';

import { skia } from './headlessSkia';

export interface Cell {
  scene: Scene;
  phase: number;
  label: string;
  /** Fits the cell to the still image instead of the whole loop. */
  isStill?: boolean;
}

interface GridOptions {
  columnCount: number;
  cellSizePx: number;
  colors: Colors;
}

const FONT_URL = new URL(
  import.meta.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
);
const FONT_SIZE_PX = 13;
const GAP_PX = 2;
const PADDING_PX = 8;

const renderer = createFrameRenderer(skia);
const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
  skia.Data.fromBytes(readFileSync(FONT_URL)),
);
if (!typeface) throw new Error(`Could not load the font ${FONT_URL.pathname}`);
const font = skia.Font(typeface, FONT_SIZE_PX);

function drawCell(
  canvas: SkCanvas,
  { scene, phase, label, isStill }: Cell,
  { cellSizePx, colors }: GridOptions,
): void {
  const paint = skia.Paint();
  paint.setColor(skia.Color(colors.surface));
  canvas.drawRect(skia.XYWHRect(0, 0, cellSizePx - GAP_PX, cellSizePx - GAP_PX), paint);

  const width = cellSizePx - 2 * PADDING_PX;
  renderer.drawFrame(canvas, buildFrame(scene, phase), {
    bounds: isStill ? measureStillBounds(scene) : measureLoopBounds(scene),
    viewport: { x: PADDING_PX, y: PADDING_PX, width, height: width - FONT_SIZE_PX },
  });

  paint.setColor(skia.Color(colors.textSecondary));
  canvas.drawText(label, PADDING_PX, cellSizePx - PADDING_PX, paint, font);
  paint.dispose();
}

/** Returns a PNG of `cells`, in rows. */
export function renderGrid(cells: Cell[], options: GridOptions): Uint8Array {
  const { columnCount, cellSizePx, colors } = options;
  const rowCount = Math.ceil(cells.length / columnCount);
  const surface = skia.Surface.Make(columnCount * cellSizePx, rowCount * cellSizePx);
  if (!surface) throw new Error(`Could not create a surface for ${cells.length} cells`);

  const canvas = surface.getCanvas();
  canvas.clear(skia.Color(colors.background));
  cells.forEach((cell, index) => {
    canvas.save();
    canvas.translate(
      (index % columnCount) * cellSizePx,
      Math.floor(index / columnCount) * cellSizePx,
    );
    drawCell(canvas, cell, options);
    canvas.restore();
  });

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return png;
}
