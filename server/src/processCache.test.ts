import { expect, onTestFinished, test, vi } from 'vitest';
import { createProcessCache } from './processCache';

test('a value is loaded once per TTL, and a failure is not kept', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let loadCount = 0;
  const loadValue = vi
    .fn(async () => (loadCount += 1))
    .mockRejectedValueOnce(new Error('load failed'));
  const cache = createProcessCache(1_000, loadValue);

  await expect(cache.get()).rejects.toThrow('load failed');
  expect(await Promise.all([cache.get(), cache.get()])).toEqual([1, 1]);
  vi.advanceTimersByTime(1_000);
  expect(await cache.get()).toBe(2);
  cache.clear();
  expect(await cache.get()).toBe(3);
});
