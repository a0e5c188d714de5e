interface LruCache<Value> {
  get: (key: string) => Value | undefined;
  getOrCreate: (key: string, createValue: () => Value) => Value;
}

/** Keeps the `maxSize` most recently used values. */
export function createLruCache<Value>(maxSize: number): LruCache<Value> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const values = new Map<string, Value>();

  function storeAsNewest(key: string, value: Value): Value {
    values.delete(key);
    values.set(key, value);
    const [oldestKey = key] = values.keys();
    if (values.size > maxSize) values.delete(oldestKey);
    return value;
  }

  return {
    get(key) {
      const value = values.get(key);
      return value === undefined ? undefined : storeAsNewest(key, value);
    },
    getOrCreate: (key, createValue) => storeAsNewest(key, values.get(key) ?? createValue()),
  };
}
