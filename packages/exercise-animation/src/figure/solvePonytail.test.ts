import { expect, test } from 'vitest';

import { scaleVector, X_AXIS, Y_AXIS, Z_AXIS } from '../math/vector';
import { solvePonytail } from './solvePonytail';

const DOWN = scaleVector(Y_AXIS, -1);
const BACKWARD = scaleVector(X_AXIS, -1);

test('hangs down from an inverted head', () => {
  const head = { origin: { x: 0, y: 80, z: 0 }, forward: BACKWARD, up: DOWN, lateral: Z_AXIS };

  const links = solvePonytail(head, DOWN, []);

  expect(Math.max(...links.map(({ direction }) => direction.y))).toBeLessThan(-0.8);
});

test('lies on a bench of height 42 under the head', () => {
  const head = { origin: { x: 0, y: 53, z: 0 }, forward: Y_AXIS, up: BACKWARD, lateral: Z_AXIS };
  const pad = { start: { x: -60, y: 39, z: 0 }, end: { x: 60, y: 39, z: 0 }, radius: 3 };

  const links = solvePonytail(head, DOWN, [pad]);

  expect(Math.min(...links.map(({ origin }) => origin.y))).toBeGreaterThan(42);
});
