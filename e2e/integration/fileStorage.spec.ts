import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { AwsClient } from 'aws4fetch';
import { findFreePort } from '../../dev/freePort';
import type { FileStorage } from '../../server/src/integrations/files/FileStorage';
import { createLocalDiskStorage } from '../../server/src/integrations/files/localDisk';
import {
  createS3Storage,
  s3ConfigSchema,
} from '../../server/src/integrations/files/s3';
import { createCleanupStack } from './support/cleanup';
import { startProgram } from './support/programs';

const CREDENTIALS = { accessKeyId: 'domivo', secretAccessKey: 's3/secret+key' };

const { addCleanup, createTemporaryDirectory } = createCleanupStack();

const storages: Record<string, FileStorage> = {};
let bucketUrl: string;

function createStorage(overrides = {}) {
  return createS3Storage(
    s3ConfigSchema.parse({
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
      ...overrides,
    }),
  );
}

async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const options = {
    dir: directory,
    ip: '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': `${directory}/filer.sock`,
    s3: true,
    's3.localSocket': `${directory}/s3.sock`,
    's3.port.iceberg': 0,
  };
  for (const component of ['master', 'volume', 'filer', 's3']) {
    options[`${component}.port`] = await findFreePort();
    options[`${component}.port.grpc`] = await findFreePort();
  }
  const program = startProgram(
    'weed',
    ['server', ...Object.entries(options).map(pair => `-${pair.join('=')}`)],
    {
      workingDirectory: directory,
      environment: {
        AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
        AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
      },
    },
  );
  addCleanup(() => program.stop('SIGKILL'));
  await program.waitForOutput(/Start Seaweed S3 API Server/, 60_000);
  return `http://127.0.0.1:${options['s3.port']}`;
}

test.beforeAll(async () => {
  bucketUrl = `${await startSeaweedFs()}/domivo`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3' });
  await expect(async () =>
    expect((await client.fetch(bucketUrl, { method: 'PUT' })).status).toBe(200),
  ).toPass();
  storages.S3 = createStorage();
  storages.disk = createLocalDiskStorage({
    FILE_STORAGE_DIRECTORY: await createTemporaryDirectory(),
  });
});

async function expectContent(
  storage: FileStorage,
  key: string,
  expectedContent: Buffer,
) {
  const { stream, byteCount } = await storage.readFile(key);
  expect(byteCount).toBe(expectedContent.length);
  expect(expectedContent.equals(await buffer(stream))).toBe(true);
}

for (const storageName of ['S3', 'disk']) {
  test(`${storageName} storage writes, replaces and deletes a file`, async () => {
    const storage = storages[storageName];
    const key = 'photos/first.jpg';
    for (const content of [randomBytes(1_000), Buffer.alloc(500_000, 'a')]) {
      expect(await storage.writeFile(key, content)).toBe(content.length);
      await expectContent(storage, key, content);
    }

    await storage.deleteFile(key);
    await storage.deleteFile(key);
    expect(await storage.readFile(key)).toBeUndefined();
    await expect(storage.readFile('../other/file.jpg')).rejects.toThrow(
      'FILE_KEY_PATTERN',
    );
  });

  test(`${storageName} storage stores a stream whole or not at all`, async () => {
    const storage = storages[storageName];
    const key = 'clips/first.mp4';
    const chunks = Array.from({ length: 20 }, () => randomBytes(1_000_000));
    async function* generateInterruptedContent() {
      yield chunks[0];
      throw new Error('source failed');
    }

    expect(await storage.writeFile(key, Readable.from(chunks))).toBe(20e6);
    await expect(
      storage.writeFile(key, Readable.from(generateInterruptedContent())),
    ).rejects.toThrow('source failed');
    (await storage.readFile(key)).stream.destroy();

    await expectContent(storage, key, Buffer.concat(chunks));
  });
}

test('S3 storage does not report a configuration error as a missing file', async () => {
  const key = 'photos/second.jpg';
  const unauthorizedStorage = createStorage({ S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(
    unauthorizedStorage.writeFile(key, Buffer.from('a')),
  ).rejects.toThrow('S3 PUT returned status=403 code=SignatureDoesNotMatch');
  await expect(unauthorizedStorage.deleteFile(key)).rejects.toThrow('403');
  await expect(
    createStorage({ S3_BUCKET_URL: `${bucketUrl}-missing` }).readFile(key),
  ).rejects.toThrow('code=NoSuchBucket');
});
