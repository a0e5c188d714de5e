import { expect, test } from 'vitest';

import { createLruCache } from './createLruCache';

test('creates the value of a key once', () => {
  const cache = createLruCache<number>(2);
  cache.getOrCreate('squat', () => 1);

  expect(cache.getOrCreate('squat', () => 2)).toBe(1);
});

test('evicts the least recently used value', () => {
  const cache = createLruCache<string>(2);

  for (const key of ['squat', 'plank', 'squat', 'dip']) cache.getOrCreate(key, () => key);

  expect(['squat', 'plank', 'dip'].map(cache.get)).toEqual(['squat', undefined, 'dip']);
});
