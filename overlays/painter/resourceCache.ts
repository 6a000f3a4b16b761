export interface ResourceCache<Value> {
  getOrCreate(key: string, createValue: () => Value): Value;
  clear(): void;
}

/** Keeps at most `capacity` values, and releases the oldest first. */
export function createResourceCache<Value>(
  capacity: number,
  releaseValue?: (value: Value) => void,
): ResourceCache<Value> {
  const values = new Map<string, Value>();
  return {
    getOrCreate(key, createValue) {
      const cachedValue = values.get(key);
      if (cachedValue !== undefined) return cachedValue;
      const value = createValue();
      values.set(key, value);
      if (values.size > capacity) {
        const [[oldestKey, oldestValue]] = values;
        values.delete(oldestKey);
        releaseValue?.(oldestValue);
      }
      return value;
    },
    clear() {
      values.forEach((value) => releaseValue?.(value));
      values.clear();
    },
  };
}
