import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startStubServer } from '../../../../dev/fakes/testServers';
import { createS3Storage, s3ConfigSchema } from './s3';

const KEY = 'clips/a.mp4';

async function createStorage(handleRequest, environment = {}) {
  const { url } = await startStubServer(handleRequest);
  return createS3Storage(
    s3ConfigSchema.parse({
      S3_BUCKET_URL: `${url}/bucket`,
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'secret',
      ...environment,
    }),
  );
}

test('a request without a response times out', async () => {
  const storage = await createStorage(() => {}, { S3_TIMEOUT_MS: '20' });
  await expect(storage.readFile(KEY)).rejects.toThrow(
    'S3 GET exceeded timeoutMs=20',
  );
});

test('a redirect is not followed', async () => {
  const target = await startStubServer(() => ({}));
  const storage = await createStorage(() => ({
    status: 307,
    headers: { location: target.url },
  }));
  await expect(storage.writeFile(KEY, Buffer.from('a'))).rejects.toThrow(
    'S3 PUT failed',
  );
  expect(target.requests).toEqual([]);
});

test('a truncated download fails its stream', async () => {
  const storage = await createStorage((_request, response) => {
    response.writeHead(200, { 'content-length': 100, connection: 'close' });
    response.end('partial');
  });
  await expect(
    storage.readFile(KEY).then(({ stream }) => text(stream)),
  ).rejects.toThrow();
});
