import { type Color, darkenColor, lightenColor } from '../../drawing/color';
import { createVolumePaint } from '../../drawing/paints';
import type { Shape } from '../../drawing/Shape';
import { createCapsuleVolume } from '../../drawing/volume';
import { projectVector } from '../../math/camera';
import { addScaled, getDirection, scaleVector, type Vector, Z_AXIS } from '../../math/vector';
import { type Part, type PartStyle, resolveOrder } from '../Equipment';
import { createCylinderPath, getScreenDirection } from './cylinderPath';

export interface CylinderOptions extends PartStyle {
  radius: number;
  length: number;
  /** A unit vector. The default is the world's z axis. */
  axis?: Vector;
  /** The radii of a recess and of a steel hub on the visible face. */
  recessRadius?: number;
  hubRadius?: number;
}

function buildSide(start: Vector, end: Vector, radius: number, color: Color): Shape {
  const axis = getDirection(start, end);
  const direction = getScreenDirection(axis);
  // The gradient runs across the axis, from the side that faces the light.
  const litSide = direction.x - direction.y >= 0 ? radius : -radius;
  return {
    path: createCylinderPath(start, end, axis, radius),
    paint: {
      kind: 'linearGradient',
      colors: [color, darkenColor(color, 0.15), darkenColor(color, 0.55)],
      start: { x: start.x - direction.y * litSide, y: start.y + direction.x * litSide },
      end: { x: start.x + direction.y * litSide, y: start.y - direction.x * litSide },
    },
  };
}

/** `colors` run from the top of the disc to its bottom. */
function buildDisc(center: Vector, axis: Vector, radius: number, colors: Color[]): Shape {
  const { x, y } = center;
  return {
    path: createCylinderPath(center, center, axis, radius),
    paint: {
      kind: 'linearGradient',
      colors,
      start: { x, y: y + radius },
      end: { x, y: y - radius },
    },
  };
}

export function createCylinder(center: Vector, options: CylinderOptions): Part {
  const { radius, length, axis = Z_AXIS, recessRadius, hubRadius, material = 'weight' } = options;
  return {
    order: resolveOrder(options.layer),
    minHeight: center.y - radius * Math.hypot(axis.x, axis.z) - Math.abs(axis.y * length) / 2,
    buildShapes({ camera, palette }) {
      const color = palette[material];
      const viewAxis = projectVector(camera, axis);
      const normal = viewAxis.z < 0 ? scaleVector(viewAxis, -1) : viewAxis;
      const face = addScaled(projectVector(camera, center), normal, length / 2);
      const shapes = [
        buildSide(addScaled(face, normal, -length), face, radius, darkenColor(color, 0.1)),
        buildDisc(face, normal, radius, [lightenColor(color, 0.14), darkenColor(color, 0.15)]),
      ];
      if (recessRadius)
        shapes.push(buildDisc(face, normal, recessRadius, [darkenColor(color, 0.5), color]));
      if (hubRadius)
        shapes.push(
          buildDisc(face, normal, hubRadius, [palette.steel, darkenColor(palette.steel, 0.4)]),
        );
      return shapes;
    },
  };
}

interface RodOptions extends PartStyle {
  diameter?: number;
}

/** A straight steel bar without end faces, so collinear rods in different layers show no seam. */
export function createRod(start: Vector, end: Vector, options: RodOptions = {}): Part {
  const { diameter = 3, material = 'steel', layer } = options;
  return {
    order: resolveOrder(layer),
    buildShapes: ({ camera, palette }) => [
      buildSide(
        projectVector(camera, start),
        projectVector(camera, end),
        diameter / 2,
        lightenColor(palette[material], 0.15),
      ),
    ],
  };
}

export function createBall(
  center: Vector,
  radius: number,
  { material = 'weight', layer }: PartStyle = {},
): Part {
  return {
    order: resolveOrder(layer),
    minHeight: center.y - radius,
    buildShapes({ camera, palette }) {
      const point = projectVector(camera, center);
      const paint = createVolumePaint(
        lightenColor(palette[material], 0.08),
        createCapsuleVolume(point, point, radius),
      );
      return [{ path: createCylinderPath(point, point, Z_AXIS, radius), paint }];
    },
  };
}
