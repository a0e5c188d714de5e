import { expect, test } from 'vitest';

import { computeCurrentPace } from './pace';

const position = { latitude: 0, longitude: 0 };
const route = [
  { ...position, offsetSec: 0, distanceM: 0 },
  { ...position, offsetSec: 100, distanceM: 100 },
  { ...position, offsetSec: 130, distanceM: 200 },
];

test('measures the current pace over the last 30 seconds', () => {
  expect(computeCurrentPace(route, 131)).toBe(300);
});

test('reports no pace while standing', () => {
  expect(computeCurrentPace(route, 150)).toBeNull();
});
