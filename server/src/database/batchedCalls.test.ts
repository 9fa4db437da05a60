import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batchCalls } from './batchedCalls';

test('a stalled batch blocks no later call, and each call gets its own result', async () => {
  const batchSizes = [];
  const doubleNumber = batchCalls(inputs => {
    batchSizes.push(inputs.length);
    return inputs.includes(-1)
      ? new Promise(() => {})
      : Promise.resolve(inputs.map(input => 2 * input));
  });
  void doubleNumber(-1);
  await yieldToEventLoop();

  const inputs = Array.from({ length: 250 }, (_, index) => index);
  expect(await Promise.all(inputs.map(doubleNumber))).toEqual(
    inputs.map(input => 2 * input),
  );
  expect(batchSizes).toEqual([1, 100, 100, 50]);
});
