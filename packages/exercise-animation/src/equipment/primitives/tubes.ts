import { darkenColor } from '../../drawing/color';
import { createSolidPaint } from '../../drawing/paints';
import { createPolyline } from '../../drawing/path';
import { projectVector } from '../../math/camera';
import { addScaled, type Vector, Z_AXIS } from '../../math/vector';
import { type Part, type PartStyle, resolveOrder } from '../Equipment';

const FRAME_DIAMETER = 5.5;
const CABLE_DIAMETER = 0.9;
/** The height of the axis of a frame tube that lies on the floor. */
export const FLOOR_TUBE_HEIGHT = FRAME_DIAMETER / 2;

// The lit side of a tube is a narrower stroke that is shifted toward the light.
const LIT_WIDTH_FRACTION = 0.6;
const LIT_SHIFT_FRACTION = 0.12;
const SHADED_SIDE_DARKNESS = 0.28;

interface TubeOptions extends PartStyle {
  diameter?: number;
}

/** Returns the point under `point` on the axis of a tube that lies on the floor. */
export function projectToFloor(point: Vector): Vector {
  return { ...point, y: FLOOR_TUBE_HEIGHT };
}

/** A tube through `points` with rounded ends; by default, part of a machine's frame. */
export function createTube(points: Vector[], options: TubeOptions = {}): Part {
  const { diameter = FRAME_DIAMETER, material = 'frame', layer } = options;
  return {
    order: resolveOrder(layer),
    buildShapes({ camera, palette }) {
      const axis = points.map((point) => projectVector(camera, point));
      const shift = diameter * LIT_SHIFT_FRACTION;
      const litAxis = axis.map(({ x, y }) => ({ x: x + shift, y: y + shift }));
      const color = palette[material];
      return [
        {
          path: createPolyline(axis),
          paint: createSolidPaint(darkenColor(color, SHADED_SIDE_DARKNESS)),
          strokeWidth: diameter,
        },
        {
          path: createPolyline(litAxis),
          paint: createSolidPaint(color),
          strokeWidth: diameter * LIT_WIDTH_FRACTION,
        },
      ];
    },
  };
}

export function createCable(points: Vector[], { layer }: PartStyle = {}): Part {
  return createTube(points, { diameter: CABLE_DIAMETER, material: 'steel', layer });
}

interface PostOptions extends PartStyle {
  footWidth?: number;
  footAxis?: Vector;
}

/** An upright from `top` down to a foot that lies on the floor. */
export function createPost(top: Vector, options: PostOptions = {}): Part[] {
  const { footWidth = 40, footAxis = Z_AXIS, ...style } = options;
  const base = { x: top.x, y: FLOOR_TUBE_HEIGHT, z: top.z };
  return [
    createTube(
      [addScaled(base, footAxis, -footWidth / 2), addScaled(base, footAxis, footWidth / 2)],
      style,
    ),
    createTube([base, top], style),
  ];
}

/** A frame tube that lies on the floor along the x axis. */
export function createFloorTube(startX: number, endX: number): Part {
  return createTube([startX, endX].map((x) => ({ x, y: FLOOR_TUBE_HEIGHT, z: 0 })));
}
