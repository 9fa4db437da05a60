import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from '@playwright/test';
import { startProgram } from './programs';

/** Releases the calling file's resources after its tests, in reverse order. */
export function createCleanupStack() {
  const cleanups: (() => unknown)[] = [];
  const addCleanup = (cleanup: () => unknown) => cleanups.unshift(cleanup);
  test.afterAll(async () => {
    for (const cleanup of cleanups.splice(0)) {
      await cleanup();
    }
  });

  return {
    addCleanup,
    async createTemporaryDirectory() {
      const directory = await mkdtemp(path.join(tmpdir(), 'domivo-test-'));
      addCleanup(() => rm(directory, { recursive: true }));
      return directory;
    },
    startScopedProgram(...parameters: Parameters<typeof startProgram>) {
      const program = startProgram(...parameters);
      addCleanup(() => program.stop());
      return program;
    },
  };
}
