import { expect, test } from 'vitest';

import { computeValueAxis } from './valueAxis';

test('surrounds the values with round ticks', () => {
  expect(computeValueAxis([78.6, 82.1])).toEqual({
    min: 78,
    max: 83,
    ticks: [78, 79, 80, 81, 82, 83],
  });
});

test('widens the axis of a single value to minSpan', () => {
  expect(computeValueAxis([80], { minSpan: 3 }).ticks).toEqual([78, 79, 80, 81, 82]);
});

test('uses a larger step to stay within maxTickCount', () => {
  expect(computeValueAxis([0, 3.4], { maxTickCount: 3 }).ticks).toEqual([0, 2, 4]);
});

test('starts at zero when there are no values', () => {
  expect(computeValueAxis([]).ticks).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});
