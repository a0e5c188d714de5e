import type { Vector } from '../../math/vector';
import type { Part, PartStyle } from '../Equipment';
import { type BlockOptions, createBlock } from './blocks';
import { createCylinder, type CylinderOptions } from './cylinders';
import { createTube } from './tubes';

export const PAD_THICKNESS = 6;
export const PLATE_RADIUS = 22;
export const PULLEY_RADIUS = 5;

/** An upholstered pad. Its surfaces are half its thickness from the line from `start` to `end`. */
export function createPad(start: Vector, end: Vector, options: Partial<BlockOptions> = {}): Part {
  return createBlock(start, end, {
    width: 28,
    thickness: PAD_THICKNESS,
    cornerRadius: 1.6,
    material: 'pad',
    ...options,
  });
}

/** A thin plate for the feet. */
export function createPlatform(
  start: Vector,
  end: Vector,
  options: Partial<BlockOptions> = {},
): Part {
  return createBlock(start, end, { width: 60, thickness: 3, material: 'weight', ...options });
}

export function createRoller(center: Vector, options: Partial<CylinderOptions> = {}): Part {
  return createCylinder(center, {
    radius: 5.5,
    length: 19,
    hubRadius: 1.5,
    material: 'pad',
    ...options,
  });
}

export function createPlate(center: Vector, options: Partial<CylinderOptions> = {}): Part {
  const { radius = PLATE_RADIUS } = options;
  return createCylinder(center, {
    length: 6,
    recessRadius: radius * 0.78,
    hubRadius: 3.8,
    ...options,
    radius,
  });
}

export function createPulley(center: Vector, options: Partial<CylinderOptions> = {}): Part {
  return createCylinder(center, { radius: PULLEY_RADIUS, length: 2.5, hubRadius: 1.6, ...options });
}

/** An arm that turns about `pivot` and passes through `points`. */
export function createLever(
  pivot: Vector,
  points: Vector[],
  { axis, layer }: PartStyle & { axis?: Vector } = {},
): Part[] {
  return [
    createTube([pivot, ...points], { diameter: 4, material: 'steel', layer }),
    createPulley(pivot, { axis, layer }),
  ];
}
