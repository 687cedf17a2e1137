import { LRUCache } from 'lru-cache';

/** Bounds staleness if an invalidation is ever missed. */
const ENTRY_LIFETIME_MS = 10 * 60_000;

/** An estimate for the key, the entry's objects and the cache's bookkeeping. */
const ENTRY_OVERHEAD_BYTE_COUNT = 800;

export interface NameCache<Value> {
  /** Synchronous on a hit. Concurrent misses share one load, and a failure is not cached. */
  getValue(name: string): Value | undefined | Promise<Value | undefined>;
  invalidateName(name: string): void;
  invalidateMatching(predicate: (value: Value | undefined) => boolean): void;
}

interface NameCacheOptions<Value> {
  maxByteCount: number;
  countBytes(value: Value): number;
  /** An undefined result is cached too. */
  loadValue(name: string): Promise<Value | undefined>;
}

export function createNameCache<Value>({
  maxByteCount,
  countBytes,
  loadValue,
}: NameCacheOptions<Value>): NameCache<Value> {
  const entries = new LRUCache<string, { value: Value | undefined }>({
    maxSize: maxByteCount,
    sizeCalculation: ({ value }) => ENTRY_OVERHEAD_BYTE_COUNT + (value ? countBytes(value) : 0),
    ttl: ENTRY_LIFETIME_MS,
    ttlResolution: 1000,
  });
  const pendingLoads = new Map<string, Promise<Value | undefined>>();

  async function loadEntry(name: string): Promise<Value | undefined> {
    const load = loadValue(name);
    pendingLoads.set(name, load);
    try {
      const value = await load;
      // An invalidation during the load removed it, because it may have read the old row.
      if (pendingLoads.get(name) === load) entries.set(name, { value });
      return value;
    } finally {
      if (pendingLoads.get(name) === load) pendingLoads.delete(name);
    }
  }

  return {
    getValue(name) {
      const entry = entries.get(name);
      return entry ? entry.value : (pendingLoads.get(name) ?? loadEntry(name));
    },
    invalidateName(name) {
      pendingLoads.delete(name);
      entries.delete(name);
    },
    invalidateMatching(predicate) {
      pendingLoads.clear();
      for (const [name, { value }] of [...entries]) if (predicate(value)) entries.delete(name);
    },
  };
}
