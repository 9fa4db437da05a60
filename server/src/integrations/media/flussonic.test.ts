import { expect, test } from 'vitest';
import { startStubServer } from '../../../../dev/fakes/testServers';
import { createFlussonicServer } from './flussonic';
import { mediaConfigSchema } from './mediaConfig';

async function createAdapter(handleRequest) {
  const { url } = await startStubServer(handleRequest);
  return createFlussonicServer(mediaConfigSchema.parse({}), url);
}

test('reads every page of ranges, joins adjacent ones and cuts them to the bounds', async () => {
  const mediaServer = await createAdapter(({ query }) => ({
    json: query.cursor
      ? { ranges: [{ opened_at: 0, closed_at: 10_000 }] }
      : {
          ranges: [
            { opened_at: 40_000, closed_at: 90_000 },
            { opened_at: 10_400, closed_at: 20_000 },
          ],
          next: 'second',
        },
  }));
  expect(
    await mediaServer.listRecordedRanges('yard', {
      startMs: 5_000,
      endMs: 60_000,
    }),
  ).toEqual([
    { startMs: 5_000, endMs: 20_000 },
    { startMs: 40_000, endMs: 60_000 },
  ]);
});

test('a refused export throws without quoting the token', async () => {
  const mediaServer = await createAdapter(() => ({ status: 403 }));
  await expect(
    mediaServer.exportClip(
      { streamName: 'yard', token: 'secret' },
      { startMs: 0, endMs: 10_000 },
    ),
  ).rejects.toThrow(/^Flussonic MP4 export failed with status=403$/);
});
