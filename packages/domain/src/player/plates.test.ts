import { expect, test } from 'vitest';

import { BARBELL_EQUIPMENT, computeBarbellLoad } from './plates';

const { metric, imperial } = BARBELL_EQUIPMENT;

test('loads 82.5 kg on a 20 kg bar', () => {
  expect(computeBarbellLoad(82.5, 20, metric.plateWeights).platesPerSide).toEqual([25, 5, 1.25]);
});

test('loads 225 lb that was converted from kilograms', () => {
  expect(computeBarbellLoad(224.9999999, 45, imperial.plateWeights).platesPerSide).toEqual([
    45, 45,
  ]);
});

test('omits the heaviest plate when it would prevent the exact load', () => {
  expect(computeBarbellLoad(80, 20, [25, 15]).platesPerSide).toEqual([15, 15]);
});

test('rounds down to a weight that the plates can make', () => {
  expect(computeBarbellLoad(61, 20, metric.plateWeights).totalWeight).toBe(60);
});

test('returns the empty bar for a lighter target', () => {
  expect(computeBarbellLoad(10, 20, metric.plateWeights)).toEqual({
    platesPerSide: [],
    totalWeight: 20,
  });
});
