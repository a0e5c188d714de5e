import { ClipOp, ImageFormat, type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';
import { invariant, range } from 'es-toolkit';

const WIDTH_PX = 960;
const HEIGHT_PX = 720;
const PLANK_HEIGHT_PX = 150;
const JPEG_QUALITY = 85;
const GOLDEN_ANGLE_RAD = 2.39996;

interface Point {
  x: number;
  y: number;
}

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** Distributes `count` points evenly over a disc. */
function listDiscPoints(center: Point, radius: number, count: number): Point[] {
  return range(count).map((index) => {
    const distance = radius * Math.sqrt(index / count);
    const angle = index * GOLDEN_ANGLE_RAD;
    return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
  });
}

function drawEmptyPlate(canvas: SkCanvas): void {
  canvas.clear(Skia.Color('#9A7350'));
  for (const y of range(60, HEIGHT_PX, PLANK_HEIGHT_PX)) {
    canvas.drawRect(Skia.XYWHRect(0, y, WIDTH_PX, 4), createPaint('#7E5B3D'));
  }
  canvas.drawCircle(490, 372, 284, createPaint('#00000040'));
  canvas.drawCircle(480, 360, 280, createPaint('#F7F5F0'));
  canvas.drawCircle(480, 360, 232, createPaint('#DDE3E2'));
}

function drawRice(canvas: SkCanvas): void {
  const center = { x: 385, y: 280 };
  canvas.drawCircle(center.x, center.y, 98, createPaint('#E3D5B5'));
  for (const [index, { x, y }] of listDiscPoints(center, 98, 260).entries()) {
    canvas.save();
    canvas.rotate(index * 47, x, y);
    canvas.drawOval(Skia.XYWHRect(x - 9, y - 3, 18, 7), createPaint('#FFFDF5'));
    canvas.restore();
  }
}

function drawBroccoli(canvas: SkCanvas): void {
  for (const floret of listDiscPoints({ x: 585, y: 280 }, 78, 7)) {
    canvas.drawCircle(floret.x, floret.y, 36, createPaint('#2C6428'));
    for (const { x, y } of listDiscPoints(floret, 33, 26)) {
      canvas.drawCircle(x, y, 5.5, createPaint('#55993F'));
    }
  }
}

function drawSalmon(canvas: SkCanvas): void {
  const fillet = Skia.RRectXY(Skia.XYWHRect(335, 405, 300, 125), 46, 46);
  canvas.rotate(-10, 480, 470);
  canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(335, 417, 302, 125), 46, 46), createPaint('#B85A32'));
  canvas.clipRRect(fillet, ClipOp.Intersect, true);
  canvas.drawPaint(createPaint('#F0875A'));
  // Each pair of offset circles leaves one thin curved line.
  for (const x of range(500, 240, -34)) {
    canvas.drawCircle(x, 468, 110, createPaint('#FBD3BB'));
    canvas.drawCircle(x - 5, 468, 110, createPaint('#F0875A'));
  }
}

/** Returns salmon, rice and broccoli on a plate, as a base64 JPEG. */
export function drawPlateJpeg(): string {
  const surface = Skia.Surface.Make(WIDTH_PX, HEIGHT_PX);
  invariant(surface, `Skia could not create a surface of ${WIDTH_PX} × ${HEIGHT_PX} px`);
  const canvas = surface.getCanvas();
  drawEmptyPlate(canvas);
  drawRice(canvas);
  drawBroccoli(canvas);
  drawSalmon(canvas);
  const jpegBase64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  surface.dispose();
  return jpegBase64;
}
