import { MAX_PHOTO_BYTES } from '@domivo/domain';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import {
  createImage,
  createUploadBody,
  uploadPhoto,
} from '../../../../dev/testing/photos';
import { TICKET_BODY } from '../../../../dev/testing/requests';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createSignedFileUrl } from '../files/signedUrls';
import { UPLOAD_LIMIT } from './module';

const backend = await startTestBackend();
const { api, accessToken } = await backend.createSubscriber();
const jpeg = await createImage(600, 400).jpeg().toBuffer();

const uploadContent = content =>
  api.post('/uploads', createUploadBody(content));
const padJpeg = byteCount => Buffer.concat([jpeg], byteCount);
const getStatus = async url => (await fetch(url)).status;

afterEach(() => vi.useRealTimers());

test('stores an upright, smaller JPEG without its location', async () => {
  const content = await createImage(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '55/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  const response = await fetch((await uploadContent(content)).body.url);
  const metadata = await sharp(await response.arrayBuffer()).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 });
  expect(metadata.exif).toBeUndefined();
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toMatch(/^private, max-age/);
});

test.each([
  ['PNG', () => createImage().png().toBuffer()],
  ['WebP', () => createImage().webp().toBuffer()],
  ['exactly 10 MB', () => padJpeg(MAX_PHOTO_BYTES)],
])('accepts %s', async (_name, createContent) => {
  expect((await uploadContent(await createContent())).status).toBe(201);
});

function createHugeJpeg() {
  const content = Buffer.from(jpeg);
  const frameOffset = content.indexOf('ffc0', 0, 'hex');
  content.writeUInt16BE(30_000, frameOffset + 5);
  content.writeUInt16BE(30_000, frameOffset + 7);
  return content;
}

test.each(
  [
    ['one byte over 10 MB', 'photo_too_large', padJpeg(MAX_PHOTO_BYTES + 1)],
    ['900 megapixels', 'photo_resolution_too_high', createHugeJpeg()],
    [
      'HEIC',
      'photo_unsupported',
      Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    ],
    [
      'SVG',
      'photo_unsupported',
      Buffer.from('<svg width="9" height="9"></svg>'),
    ],
    [
      'a truncated JPEG',
      'photo_unsupported',
      jpeg.subarray(0, jpeg.length / 2),
    ],
    ['an empty file', 'photo_unsupported', Buffer.alloc(0)],
  ].map(([name, code, content]) => ({ name, code, content })),
)('refuses $name in a file named .jpg', async ({ code, content }) => {
  const countUploads = () => backend.runSql('select count(*) from uploads');
  const expectedCount = await countUploads();

  expect((await uploadContent(content)).body.code).toBe(code);
  expect(await countUploads()).toEqual(expectedCount);
});

test.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x--\r\n'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ncut off',
  ],
])('refuses a body without a whole file: %s %j', async (contentType, body) => {
  const response = await fetch(`${backend.apiUrl}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': contentType,
    },
    body,
  });
  expect(response.status).toBe(400);
});

test('a signed URL covers one file, is stable within an hour and expires', async () => {
  const [photo, otherPhoto] = [await uploadPhoto(api), await uploadPhoto(api)];
  const signAt = time => {
    vi.setSystemTime(`2025-03-04T${time}Z`);
    return createSignedFileUrl(
      backend.context.config,
      `photos/${photo.id}.jpg`,
    );
  };
  const url = signAt('10:01');

  expect(signAt('10:59')).toBe(url);
  expect(signAt('11:59')).not.toBe(url);
  expect(await getStatus(url)).toBe(200);
  expect(await getStatus(url.split('?')[0])).toBe(403);
  expect(await getStatus(url.replace(photo.id, otherPhoto.id))).toBe(403);
  expect(await getStatus(url.replace('expires=1', 'expires=2'))).toBe(403);
  signAt('12:01');
  expect(await getStatus(url)).toBe(403);
});

test('only an unattached upload expires', async () => {
  const [attached, unattached] = [
    await uploadPhoto(api),
    await uploadPhoto(api),
  ];
  await api.post('/tickets', { ...TICKET_BODY, photoUrls: [attached.url] });

  await backend.runSql(`
    update uploads set expires_at = expires_at - interval '25 hours';
    select graphile_worker.add_job('delete_expired_uploads')`);

  await expect.poll(() => getStatus(unattached.url)).toBe(404);
  expect(await getStatus(attached.url)).toBe(200);
});

test('limits uploads per user', async () => {
  const subscriber = await backend.createSubscriber();
  for (let index = 0; index < UPLOAD_LIMIT.maxAttempts; index += 1) {
    expect(await uploadPhoto(subscriber.api)).toHaveProperty('url');
  }
  expect(await uploadPhoto(subscriber.api)).toMatchObject({ status: 429 });
  expect(await uploadPhoto(api)).toHaveProperty('url');
});
