import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,console,dev,scripts}/**/*.test.ts'],
    // Each worker holds up to 10 database connections.
    maxWorkers: Math.min(availableParallelism(), 6),
    setupFiles: ['dev/testing/propertyTests.ts'],
    reporters: 'dot',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
