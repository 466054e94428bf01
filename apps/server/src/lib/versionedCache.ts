import { LRUCache } from "lru-cache";

type VersionedCache<Value> = (key: string, version: string, build: () => Promise<Value>) => Promise<Value>;

/**
 * Keeps one value for each key, and builds it again when asked for another version. Callers who
 * ask during a build share it. Past `maxSize` the least recently used values go.
 */
export function createVersionedCache<Value>(
  maxSize: number,
  sizeOf: (value: Value) => number,
): VersionedCache<Value> {
  const entries = new LRUCache<string, { version: string; value: Promise<Value> }>({ maxSize });

  return (key, version, build) => {
    const entry = entries.get(key);
    if (entry?.version === version) return entry.value;

    const value = build();
    const isCurrent = (): boolean => entries.peek(key)?.value === value;
    entries.set(key, { version, value }, { size: 1 });
    value.then(
      (built) => isCurrent() && entries.set(key, { version, value }, { size: sizeOf(built) }),
      () => isCurrent() && entries.delete(key),
    );
    return value;
  };
}
