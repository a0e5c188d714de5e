import { expect, jest, test } from '@jest/globals';

import { createKeyValueStore } from './keyValueStore';

// Under Jest, MMKV stores its values in memory, but it still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads a stored value', () => {
  const store = createKeyValueStore();

  store.setItem('key', 'value');

  expect(store.getItem('key')).toBe('value');
});

test('returns null for a removed key', () => {
  const store = createKeyValueStore();
  store.setItem('key', 'value');

  store.removeItem('key');

  expect(store.getItem('key')).toBeNull();
});

test('lists the stored keys', () => {
  const store = createKeyValueStore();
  store.setItem('key', 'value');

  expect(store.listKeys()).toEqual(['key']);
});
