export interface ProcessCache<Value, Key> {
  /** Concurrent calls share one load. A failed load is not cached. */
  get(key: Key): Promise<Value>;
  /** Call it after a change commits. Other processes follow within the TTL. */
  clear(): void;
}

/**
 * Caches operator-wide data in this process for at most `ttlMs`. Create it per
 * server, not per module. `Key` is a primitive of a small set, or void.
 */
export function createProcessCache<Value, Key = void>(
  ttlMs: number,
  loadValue: (key: Key) => Promise<Value>,
): ProcessCache<Value, Key> {
  const values = new Map<Key, Promise<Value>>();
  let expiresAt = 0;

  return {
    get(key) {
      const now = performance.now();
      if (now >= expiresAt) {
        values.clear();
        expiresAt = now + ttlMs;
      }
      let value = values.get(key);
      if (!value) {
        // A query builder is a thenable that would run again at each await.
        value = Promise.resolve(loadValue(key));
        values.set(key, value);
        value.catch(() => values.delete(key));
      }
      return value;
    },
    clear: () => values.clear(),
  };
}
