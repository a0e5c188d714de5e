import { buildScene } from '@workout-meal-log/test/builders/animationScenes';
import { expect, test } from 'vitest';

import { createPlate } from '../equipment/primitives/machineParts';
import { createRepetition } from '../motion/motions';
import { measureLoopBounds, measureStillBounds } from './measureBounds';

const OVERHEAD_REACH = createRepetition({ arms: { elevationDeg: 180 } });

test('loop bounds contain hands that are overhead for part of the loop', () => {
  expect(measureLoopBounds(buildScene({ motion: OVERHEAD_REACH })).maxY).toBeGreaterThan(212);
});

test('still bounds ignore the rest of the loop', () => {
  const scene = buildScene({ motion: OVERHEAD_REACH, stillPhase: 0 });

  expect(measureStillBounds(scene).maxY).toBeCloseTo(185, 0);
});

test('bounds contain the equipment', () => {
  const scene = buildScene({ equipment: [() => [createPlate({ x: 100, y: 22, z: 0 })]] });

  expect(measureLoopBounds(scene).maxX).toBeCloseTo(122);
});
