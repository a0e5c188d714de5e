import { range, sortBy } from 'es-toolkit';

import { type Color, darkenColor, lightenColor } from '../../drawing/color';
import { createSolidPaint } from '../../drawing/paints';
import { createPolygon, createPolyline } from '../../drawing/path';
import type { Shape } from '../../drawing/Shape';
import { type Camera, projectVector } from '../../math/camera';
import {
  addScaled,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  orthogonalizeVector,
  scaleVector,
  type Vector,
  Z_AXIS,
} from '../../math/vector';
import { type Part, type PartStyle, resolveOrder } from '../Equipment';

export interface BlockOptions extends PartStyle {
  width: number;
  thickness: number;
  /** The direction of `width`. The default is the world's z axis. */
  widthAxis?: Vector;
  cornerRadius?: number;
  /** Divides the block along its length with lines, like the plates of a weight stack. */
  sliceCount?: number;
}

/** One of the three faces that the camera sees. */
interface Face {
  /** From the block's centre to the face's centre, in view space. */
  offset: Vector;
  brightness: number;
}

const LIGHT_DIRECTION: Vector = { x: 0.42, y: 0.9, z: 0.1 };
const SLICE_LINE_WIDTH = 0.7;

function createFace(camera: Camera, axis: Vector, halfExtent: number): Face {
  const normal = getDotProduct(axis, camera.view) < 0 ? scaleVector(axis, -1) : axis;
  return {
    offset: scaleVector(projectVector(camera, normal), Math.max(0, halfExtent)),
    brightness: getDotProduct(normal, LIGHT_DIRECTION),
  };
}

function shadeFace(color: Color, { brightness }: Face): Color {
  return darkenColor(lightenColor(color, 0.06), 0.3 * (1 - Math.max(brightness, -0.2)));
}

/** Returns a rectangle's corners. The second one is `center + first + second`. */
function listCorners(center: Vector, first: Vector, second: Vector): Vector[] {
  const nearEdge = addScaled(center, first, 1);
  const farEdge = addScaled(center, first, -1);
  return [
    addScaled(nearEdge, second, -1),
    addScaled(nearEdge, second, 1),
    addScaled(farEdge, second, 1),
    addScaled(farEdge, second, -1),
  ];
}

/** A cuboid whose centre line runs from `start` to `end`. */
export function createBlock(start: Vector, end: Vector, options: BlockOptions): Part {
  const { width, thickness, cornerRadius = 0.5, sliceCount = 1, material = 'frame' } = options;
  const lengthAxis = getDirection(start, end);
  const widthAxis = orthogonalizeVector(options.widthAxis ?? Z_AXIS, lengthAxis);
  return {
    order: resolveOrder(options.layer),
    collider: { start, end, radius: thickness / 2 },
    buildShapes({ camera, palette }) {
      const center = projectVector(camera, getMidpoint(start, end));
      const cap = createFace(camera, lengthAxis, getDistance(start, end) / 2 - cornerRadius);
      const side = createFace(camera, widthAxis, width / 2 - cornerRadius);
      const top = createFace(
        camera,
        getCrossProduct(widthAxis, lengthAxis),
        thickness / 2 - cornerRadius,
      );
      const faces = [
        {
          face: cap,
          corners: listCorners(addScaled(center, cap.offset, 1), side.offset, top.offset),
        },
        {
          face: side,
          corners: listCorners(addScaled(center, side.offset, 1), cap.offset, top.offset),
        },
        {
          face: top,
          corners: listCorners(addScaled(center, top.offset, 1), cap.offset, side.offset),
        },
      ];

      // A stroke rounds each face. The brightest is drawn last, so it owns the shared edges.
      const shapes: Shape[] = [];
      for (const { face, corners } of sortBy(faces, [({ face }) => face.brightness])) {
        const path = createPolygon(corners);
        const paint = createSolidPaint(shadeFace(palette[material], face));
        shapes.push({ path, paint, strokeWidth: 2 * cornerRadius }, { path, paint });
      }
      const sliceLines = range(1, sliceCount).flatMap((index) => {
        const sliceCenter = addScaled(center, cap.offset, (2 * index) / sliceCount - 1);
        return createPolyline(listCorners(sliceCenter, side.offset, top.offset).slice(0, 3));
      });
      const linePaint = createSolidPaint(darkenColor(palette[material], 0.75));
      return [...shapes, { path: sliceLines, paint: linePaint, strokeWidth: SLICE_LINE_WIDTH }];
    },
  };
}
