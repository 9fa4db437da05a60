import type { Readable } from 'node:stream';

/** A key is "<directory>/<name>.<extension>", as in "clips/<uuid>.mp4". */
const FILE_KEY_PATTERN = /^[a-z]+\/[\w-]+\.[a-z\d]+$/;

export function assertFileKey(key: string): void {
  if (!FILE_KEY_PATTERN.test(key)) {
    throw new Error(`key=${key} does not match FILE_KEY_PATTERN`);
  }
}

/** An error before the first read would be uncaught. Reading rethrows it. */
export function deferStreamError(stream: Readable): void {
  stream.on('error', () => {});
}

export interface StoredFile {
  /** The caller consumes or destroys it. */
  stream: Readable;
  byteCount: number;
}

export interface FileStorage {
  /**
   * Stores `content` in constant memory and resolves to its byte count. The
   * file appears whole or not at all, and replaces one with the same `key`.
   */
  writeFile(key: string, content: Buffer | Readable): Promise<number>;
  /** Resolves to undefined when `key` does not exist. */
  readFile(key: string): Promise<StoredFile | undefined>;
  /** Succeeds when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
