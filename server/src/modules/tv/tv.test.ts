import { channelSchema, HOUR_MS } from '@domivo/domain';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { createChannel } from '../../../../dev/testing/channels';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { channelStreamJob } from './streams';

const backend = await startTestBackend();
await backend.control.post('/channels');
const viewer = await backend.createSubscriber();
const channels = (await viewer.api.get('/channels')).body.items;
const [channel, otherChannel] = channels;

const getStatus = async url => (await fetch(url)).status;
const getPastTime = hourCount =>
  new Date(Date.now() - hourCount * HOUR_MS).toISOString();

function requestPlayback(startTime = '', { api } = viewer) {
  return api.get(
    `/channels/${channel.id}/playback?${new URLSearchParams({ startTime })}`,
  );
}

test('lists channels with a logo, a stream and the current programme', async () => {
  expect(channels).toHaveLength(20);
  expect(channelSchema.parse(channel)).toEqual(channel);
  expect(channel).toMatchObject({
    number: 1,
    name: 'Meridian One',
    archiveHours: 72,
  });
  const [current, next] = channel.programmes;
  expect(Date.parse(current.startsAt)).toBeLessThan(Date.now());
  expect(next.startsAt).toBe(current.endsAt);
  expect((await fetch(channel.logoUrl)).headers.get('content-type')).toBe(
    'image/png',
  );
  expect(await getStatus(channel.streamUrl)).toBe(200);
});

test('favourites come first and belong to one user', async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'member');
  const getFirstNumber = async ({ api }) =>
    (await api.get('/channels')).body.items[0].number;
  const setFavourite = favourite =>
    owner.api.patch(`/channels/${channels[6].id}`, { favourite });
  await setFavourite(true);
  expect((await setFavourite(true)).status).toBe(204);
  expect([await getFirstNumber(owner), await getFirstNumber(member)]).toEqual([
    7, 1,
  ]);
  await setFavourite(false);
  expect(await getFirstNumber(owner)).toBe(1);
});

test.each([
  ['  LAKES nor', ['Lakes of the North']],
  ["tomorrow's", ['Tomorrow’s Technology']],
  ["' & !(:* \0", []],
])('searching for %j finds %j', async (q, expectedTitles) => {
  const { body } = await viewer.api.get(
    `/programmes?${new URLSearchParams({ q })}`,
  );
  expect([...new Set(body.items.map(({ title }) => title))]).toEqual(
    expectedTitles,
  );
});

describe('playback', () => {
  test('80 hours ago is clamped to 72, and plays', async () => {
    const { body } = await requestPlayback(getPastTime(80));
    expect((Date.now() - Date.parse(body.startsAt)) / HOUR_MS).toBeCloseTo(
      72,
      1,
    );
    const playlist = await (await fetch(body.url)).text();
    const parts = [];
    for (const path of playlist.match(/(?:init|segment)[^"\n]+/g).slice(0, 2)) {
      parts.push(
        Buffer.from(await (await fetch(new URL(path, body.url))).arrayBuffer()),
      );
    }
    const input = new Input({
      formats: [MP4],
      source: new BufferSource(Buffer.concat(parts)),
    });
    const firstFrameMs = (await input.getFirstTimestamp()) * 1000;
    expect(Math.abs(firstFrameMs - Date.parse(body.startsAt))).toBeLessThan(
      2_000,
    );
  });

  test('an instant gives the same footage from UTC-3 and UTC+3', async () => {
    const date = getPastTime(36).slice(0, 10);
    for (const time of ['09:00:00-03:00', '15:00:00+03:00']) {
      expect((await requestPlayback(`${date}T${time}`)).body).toMatchObject({
        url: expect.stringContaining(
          `archive-${Date.parse(`${date}T12:00Z`) / 1000}-3600`,
        ),
        endsAt: `${date}T13:00:00.000Z`,
      });
    }
  });

  test('a window that reaches the present keeps its segments and gains more', async () => {
    const { url } = (await requestPlayback(getPastTime(1 / 60))).body;
    const playlist = await (await fetch(url)).text();
    const laterMs = Date.now() + 9_000;
    const clock = vi.spyOn(Date, 'now').mockReturnValue(laterMs);
    onTestFinished(() => clock.mockRestore());
    const laterPlaylist = await (await fetch(url)).text();
    expect(laterPlaylist).toContain(`${playlist}#EXTINF`);
    expect(laterPlaylist).not.toContain('ENDLIST');
  });

  test('no time and a future time are live; other text is refused', async () => {
    expect((await requestPlayback()).body.endsAt).toBeNull();
    expect((await requestPlayback(getPastTime(-1))).body.endsAt).toBeNull();
    expect((await requestPlayback('yesterday')).status).toBe(400);
  });

  test('an edited URL opens neither another channel nor an older time', async () => {
    const { url } = (await requestPlayback(getPastTime(2))).body;
    const oldSeconds = Math.floor(Date.parse(getPastTime(80)) / 1000);
    expect(await getStatus(url.replace(channel.id, otherChannel.id))).toBe(403);
    expect(await getStatus(url.replace(/\?.*/, ''))).toBe(403);
    expect(
      await getStatus(url.replace(/archive-\d+/, `archive-${oldSeconds}`)),
    ).toBe(404);
  });

  test.each([
    ['suspended', 'suspended', 'service_suspended'],
    ['terminated', null, 'service_not_connected'],
  ])(
    'a %s service stops an issued URL',
    async (status, serviceStatus, code) => {
      const subscriber = await backend.createSubscriber();
      const { url } = (await requestPlayback('', subscriber)).body;
      await backend.runSql(
        `update services set status = $2 where contract_id = $1 and kind = 'tv'`,
        [subscriber.contractId, status],
      );
      expect(await getStatus(url)).toBe(403);
      expect((await requestPlayback('', subscriber)).body.code).toBe(code);
      expect((await subscriber.api.get('/channels')).body.serviceStatus).toBe(
        serviceStatus,
      );
    },
  );

  test('the end of the auth session stops an issued URL', async () => {
    const subscriber = await backend.createSubscriber();
    const { url } = (await requestPlayback('', subscriber)).body;
    await backend.control.post('/tokens/expire', {
      contractId: subscriber.contractId,
    });
    expect(await getStatus(url)).toBe(403);
  });

  test('a media outage is named, and leaves the channel list', async () => {
    backend.fakes.media.faultMode = 'error';
    expect((await requestPlayback(getPastTime(1))).body.code).toBe(
      'media_unavailable',
    );
    expect((await viewer.api.get('/channels')).status).toBe(200);
  });
});

test('a new channel records from its creation until its deletion', async () => {
  const { api } = await backend.createStaff('admin');
  const record = await createChannel(backend);
  expect(record).not.toHaveProperty('sourceUrl');
  const path = `/staff/channels/${record.id}`;
  expect((await api.put(path, { ...record, number: 1 })).body.errors).toEqual([
    { field: 'number', code: 'already_exists' },
  ]);
  expect(
    (await api.put(path, { ...record, name: 'Renamed', sourceUrl: null }))
      .status,
  ).toBe(200);
  expect(
    (await api.post(`${path}/set-logo`, new Blob(['text']))).body.code,
  ).toBe('photo_unsupported');
  await waitForJobs(backend.context.database, channelStreamJob);
  const { body } = await viewer.api.get(
    `/channels/${record.id}/playback?startTime=${getPastTime(5)}`,
  );
  expect(body.startsAt > getPastTime(0.1)).toBe(true);
  expect(await getStatus(body.url)).toBe(200);

  await api.delete(path);
  await waitForJobs(backend.context.database, channelStreamJob);
  expect(await getStatus(body.url)).toBe(404);
});

test('the scheduled job imports the guide from EPG_URL', async () => {
  await backend.runSql('delete from programmes');
  await backend.runSql(`select graphile_worker.add_job('import_epg')`);
  await expect
    .poll(async () => (await backend.runSql('select from programmes')).length)
    .toBeGreaterThan(channels.length);
});
