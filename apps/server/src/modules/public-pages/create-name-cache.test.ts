import { expect, test, vi } from 'vitest';
import { createNameCache } from './create-name-cache';

const createCache = (loadValue, maxByteCount = 100_000) =>
  createNameCache({ maxByteCount, countBytes: (value) => value.length, loadValue });

test('concurrent misses share a load, and a failure is not cached', async () => {
  const loadValue = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('page');
  const cache = createCache(loadValue);
  await expect(cache.getValue('a.com')).rejects.toThrow('offline');
  await Promise.all([cache.getValue('a.com'), cache.getValue('a.com')]);
  expect(cache.getValue('a.com')).toBe('page');
  expect(loadValue).toHaveBeenCalledTimes(2);
});

test('a load that overlaps an invalidation is not cached', async () => {
  const cache = createCache(vi.fn().mockResolvedValueOnce('old').mockResolvedValue('new'));
  const load = cache.getValue('a.com');
  cache.invalidateName('a.com');
  await load;
  expect(await cache.getValue('a.com')).toBe('new');
});

test('the least recently used entry is evicted at the size limit', async () => {
  const loadValue = vi.fn().mockResolvedValue('x'.repeat(4000));
  const cache = createCache(loadValue, 10_000);
  for (const name of ['a.com', 'b.com', 'c.com', 'b.com', 'a.com']) await cache.getValue(name);
  expect(loadValue.mock.calls.flat()).toEqual(['a.com', 'b.com', 'c.com', 'a.com']);
});
