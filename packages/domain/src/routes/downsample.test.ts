import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { downsampleSeries } from './downsample';

test('keeps evenly spaced samples from the first to the last', () => {
  expect(downsampleSeries(range(10), 4)).toEqual([0, 3, 6, 9]);
});

test('reduces a long series to the sample limit', () => {
  expect(downsampleSeries(range(50_000))).toHaveLength(20_000);
});
