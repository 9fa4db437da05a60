import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { createLocalDiskStorage } from './localDisk';

const directory = await mkdtemp(path.join(tmpdir(), 'domivo-storage-'));
const storage = createLocalDiskStorage({ FILE_STORAGE_DIRECTORY: directory });

afterAll(() => rm(directory, { recursive: true }));

test('stores a stream, reads it and deletes it', async () => {
  const key = 'photos/first.jpg';
  expect(await storage.writeFile(key, Readable.from(['ab', 'cde']))).toBe(5);

  const file = await storage.readFile(key);
  expect([file.byteCount, await text(file.stream)]).toEqual([5, 'abcde']);

  await storage.deleteFile(key);
  await storage.deleteFile(key);
  expect(await storage.readFile(key)).toBeUndefined();
});

async function* generateBrokenContent() {
  yield 'partial';
  throw new Error('connection lost');
}

test.each([
  ['midway', () => Readable.from(generateBrokenContent())],
  [
    'before the first read',
    () => new Readable().destroy(new Error('connection lost')),
  ],
])(
  'a stream that fails %s leaves the previous file',
  async (_name, createStream) => {
    const key = 'clips/first.mp4';
    await storage.writeFile(key, Buffer.from('whole'));

    await expect(storage.writeFile(key, createStream())).rejects.toThrow(
      'connection lost',
    );

    expect(await text((await storage.readFile(key)).stream)).toBe('whole');
    expect(await readdir(path.join(directory, 'clips'))).toEqual(['first.mp4']);
  },
);

test.each(['../first.jpg', 'photos/../first.jpg', '/photos/first.jpg'])(
  'refuses key=%s',
  async key => {
    await expect(storage.readFile(key)).rejects.toThrow('FILE_KEY_PATTERN');
  },
);
