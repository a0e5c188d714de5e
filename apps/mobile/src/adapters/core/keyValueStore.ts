import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../services/CoreServices';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
    listKeys: () => storage.getAllKeys(),
  };
}
