import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import {
  assertFileKey,
  deferStreamError,
  type FileStorage,
} from './FileStorage';

export const localDiskConfigSchema = z.object({
  FILE_STORAGE_DIRECTORY: z.string().default('data/files'),
});

const OWNER_ONLY_MODE = 0o700;

export function createLocalDiskStorage(
  config: z.output<typeof localDiskConfigSchema>,
): FileStorage {
  function resolveKey(key: string): string {
    assertFileKey(key);
    return path.resolve(config.FILE_STORAGE_DIRECTORY, key);
  }

  return {
    async writeFile(key, content) {
      if (!Buffer.isBuffer(content)) {
        deferStreamError(content);
      }
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), {
        recursive: true,
        mode: OWNER_ONLY_MODE,
      });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
      return (await stat(filePath)).size;
    },

    async readFile(key) {
      try {
        const file = await open(resolveKey(key));
        const { size } = await file.stat();
        return { stream: file.createReadStream(), byteCount: size };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },

    deleteFile: async key => rm(resolveKey(key), { force: true }),
  };
}
