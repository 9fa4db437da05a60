import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,console,dev,scripts}/**/*.test.ts'],
    // Each worker holds up to 16 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Files are isolated by database, so a worker loads the server only once.
    isolate: false,
    setupFiles: ['dev/testing/propertyTests.ts'],
    reporters: 'dot',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
