import {
  HOUR_MS,
  intersectRanges,
  LIVE_EDGE_MS,
  toTimeRange,
} from '@domivo/domain';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { KEYFRAME_INTERVAL_SECONDS } from '../../dev/fakes/media/loopFormat';
import { getStreamName } from '../../server/src/modules/cameras/streams';
import { getChannelArchive } from '../../server/src/modules/tv/streams';
import { pickDateTime } from '../support/dateTimePicker';
import { expect } from '../support/fixtures';
import { expectDecodedFrames, getDownloadedSeconds } from '../support/video';
import { startMediaMtx, test as videoTest } from './support/videoFixtures';

const DAY_MS = 86_400_000;
const RECORDING_TIMEOUT = { timeout: 45_000, intervals: [500] };
const ARCHIVE_DATE = new Date(Date.now() - 2 * DAY_MS)
  .toISOString()
  .slice(0, 10);
/** Both archives have footage at these times, and a gap between them. */
const BEFORE_GAP_TIME = `${ARCHIVE_DATE}T10:04:00Z`;
const AFTER_GAP_TIME = `${ARCHIVE_DATE}T10:15:00Z`;

const getStatus = async url => (await fetch(url)).status;
const readText = async url => (await fetch(url)).text();
const readBytes = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

async function listRanges({ api, camera }) {
  const response = await api.get(`/cameras/${camera.id}/ranges`);
  expect(response).toMatchObject({ status: 200 });
  return response.body.items.map(toTimeRange);
}

async function getWindow({ api, camera }, startMs) {
  const startTime = new Date(startMs).toISOString();
  return (
    await api.get(`/cameras/${camera.id}/playback?startTime=${startTime}`)
  ).body;
}

/** Returns the presentation times of the video frames of a playlist's first two segments. */
async function readFrameTimes(playlistUrl) {
  const fileUrls = (await readText(playlistUrl))
    .match(/[^"\n]+\?token=[^"\n]+/g)
    .slice(0, 3)
    .map(path => new URL(path, playlistUrl));
  const source = new BufferSource(
    Buffer.concat(await Promise.all(fileUrls.map(readBytes))),
  );
  const track = await new Input({
    formats: [MP4],
    source,
  }).getPrimaryVideoTrack();
  const frameTimes = [];
  for await (const { timestamp } of new EncodedPacketSink(track).packets()) {
    frameTimes.push(timestamp);
  }
  return frameTimes;
}

async function openCamera(app, { subscriber }) {
  await app.openSignedIn(subscriber);
  await app.openTab('Cameras');
  await app.getButton(/Yard.*archive$/).click();
}

for (const adapterName of ['flussonic', 'mediamtx']) {
  const test = videoTest.extend({
    adapterName: [adapterName, { scope: 'worker' }],
  });

  test.describe.serial(`the ${adapterName} adapter`, () => {
    test('plays live video and has a thumbnail', async ({
      app,
      household,
      page,
    }) => {
      const { liveUrl, thumbnailUrl } = household.camera;
      await expect
        .poll(() => listRanges(household), RECORDING_TIMEOUT)
        .not.toEqual([]);
      await expect.poll(() => getStatus(liveUrl), RECORDING_TIMEOUT).toBe(200);
      await openCamera(app, household);
      await expectDecodedFrames(page);
      expect(
        await sharp(await readBytes(thumbnailUrl)).metadata(),
      ).toMatchObject({ format: 'jpeg', width: 640 });
    });

    test('extends a playlist that reaches the present', async ({
      household,
    }) => {
      const getRecentWindow = () =>
        getWindow(household, Date.now() - 2 * LIVE_EDGE_MS);
      await expect
        .poll(async () => (await getRecentWindow()).endsAt, RECORDING_TIMEOUT)
        .toBeTruthy();
      const { url } = await getRecentWindow();
      const playlist = await readText(url);
      await expect.poll(() => readText(url)).toContain(`${playlist}#EXTINF`);
    });

    if (adapterName === 'mediamtx') {
      test('plays a TV channel live, and from a time on its timeline', async ({
        app,
        household: { channel, subscriber },
        mediaMtx,
        page,
      }) => {
        await expect
          .poll(() => getStatus(channel.streamUrl), RECORDING_TIMEOUT)
          .toBe(200);
        const middleTimeMs =
          Math.floor(
            (Date.now() - (channel.archiveHours * HOUR_MS) / 2) / 1000,
          ) * 1000;
        const { streamName } = getChannelArchive(channel.id);
        await mediaMtx.copyRecording(streamName, [
          new Date(middleTimeMs).toISOString(),
        ]);
        await app.openSignedIn(subscriber);
        await app.openTab('TV');
        await app.getButton(/^1\s*City TV/).click();
        await expectDecodedFrames(page);
        await expect(app.getText('Live')).toBeVisible();

        const timeline = page.getByRole('slider', { name: 'Timeline' });
        const { width } = await timeline.boundingBox();
        const playlist = page.waitForResponse(
          new RegExp(`${streamName}/archive-.*m3u8`),
        );
        // A pixel is about 12 minutes, and a time in a gap moves to the next recording.
        await timeline.click({ position: { x: width / 2 - 2, y: 20 } });

        const [, startSeconds] = (await playlist).url().match(/archive-(\d+)/);
        expect(Math.abs(startSeconds * 1000 - middleTimeMs)).toBeLessThan(
          HOUR_MS,
        );
        await expectDecodedFrames(page);
        await expect(app.getButton('Back to live')).toBeVisible();
      });

      test('recovers live video and keeps the archive after a crash', async ({
        app,
        environment,
        household,
        mediaMtx,
        page,
      }) => {
        await openCamera(app, household);
        await expectDecodedFrames(page);
        await mediaMtx.killRecorder();
        await mediaMtx.copyRecording(getStreamName(household.camera.id), [
          BEFORE_GAP_TIME,
          AFTER_GAP_TIME,
        ]);
        await app.getButton(/30 seconds/).dispatchEvent('click');
        await expect(app.getText('Reconnecting…')).toBeVisible();

        await startMediaMtx(mediaMtx, environment);
        await expectDecodedFrames(page);
        for (const url of [
          household.camera.liveUrl,
          household.channel.streamUrl,
        ]) {
          await expect.poll(() => getStatus(url), RECORDING_TIMEOUT).toBe(200);
        }
        const livePlaylist = page.waitForResponse(/index\.m3u8/);
        await app.getButton('Back to live').click();
        await livePlaylist;
        await expectDecodedFrames(page);
      });

      test("refuses a viewer's token at the control and playback APIs", async ({
        household: { camera },
        mediaMtx,
      }) => {
        const { MEDIA_API_URL, MEDIA_PLAYBACK_URL } = mediaMtx.getVariables();
        const query = `${new URL(camera.liveUrl).search}&path=${getStreamName(camera.id)}`;
        expect(
          await Promise.all([
            getStatus(`${MEDIA_API_URL}/v3/config/paths/list${query}`),
            getStatus(`${MEDIA_PLAYBACK_URL}/list${query}`),
          ]),
        ).toEqual([401, 401]);
      });
    }

    test('starts a window at the previous keyframe, and joins its segments', async ({
      household,
    }) => {
      const startSeconds = Date.parse(AFTER_GAP_TIME) / 1000 + 9;
      const { url } = await getWindow(household, startSeconds * 1000);
      const frameTimes = await readFrameTimes(url);
      expect(startSeconds - frameTimes[0]).toBeGreaterThanOrEqual(0);
      expect(startSeconds - frameTimes[0]).toBeLessThan(
        KEYFRAME_INTERVAL_SECONDS + 0.2,
      );
      expect(frameTimes.at(-1)).toBeGreaterThan(startSeconds + 6);
      const intervals = frameTimes
        .slice(1)
        .map((time, index) => time - frameTimes[index]);
      expect(Math.min(...intervals)).toBeGreaterThan(0);
      expect(Math.max(...intervals)).toBeLessThan(0.2);
    });

    test('refuses an edited token and a time before the retention', async ({
      household,
      mediaMtx,
    }) => {
      const { id, liveUrl, thumbnailUrl, retentionDays } = household.camera;
      const { url } = await getWindow(household, Date.parse(AFTER_GAP_TIME));
      for (const status of await Promise.all(
        [liveUrl, thumbnailUrl, url].map(signedUrl =>
          getStatus(signedUrl.replace('token=', 'token=9')),
        ),
      )) {
        expect([401, 403]).toContain(status);
      }

      const expiredSeconds =
        Math.floor((Date.now() - retentionDays * DAY_MS) / 1000) - 200;
      await mediaMtx?.copyRecording(getStreamName(id), [
        new Date(expiredSeconds * 1000).toISOString(),
      ]);
      expect(
        await getStatus(
          url.replace(/archive-\d+-\d+/, `archive-${expiredSeconds}-10`),
        ),
      ).toBe(404);
    });

    test('seeks in the archive and exports a clip across a gap', async ({
      app,
      household,
      page,
    }) => {
      await openCamera(app, household);
      await pickDateTime(page, 'Date and time', `${ARCHIVE_DATE}T13:06`);
      const position = page.getByTestId('playback-position');
      await expect(position).toHaveText(/13:15:(?!00)/);
      await expectDecodedFrames(page);
      await page.locator('video').evaluate(video => (video.playbackRate = 4));
      // The third segment is playing.
      await expect(position).toHaveText(/13:15:(1[3-9]|2)/);

      await app.getButton('Create clip').click();
      await pickDateTime(page, 'Start:', `${ARCHIVE_DATE}T13:04`);
      await pickDateTime(page, 'End:', `${ARCHIVE_DATE}T13:16`);
      await app.getButton(/^Download \d/).click();
      await app.getButton('Save to gallery').click();
      const clipRanges = intersectRanges(await listRanges(household), {
        startMs: Date.parse(BEFORE_GAP_TIME),
        endMs: Date.parse(`${ARCHIVE_DATE}T10:16Z`),
      });
      expect(clipRanges).toHaveLength(2);
      const missingSeconds =
        clipRanges.reduce(
          (sum, { startMs, endMs }) => sum + (endMs - startMs) / 1000,
          0,
        ) - (await getDownloadedSeconds(page, 'Allow'));
      // A recording has only sound until its first keyframe, and a crash cuts its last second.
      expect(missingSeconds).toBeGreaterThan(-0.5);
      expect(missingSeconds).toBeLessThan(
        clipRanges.length * (KEYFRAME_INTERVAL_SECONDS + 1),
      );
    });

    test('deletes the stream and its footage when the camera is unassigned', async ({
      household,
      mediaMtx,
    }) => {
      const { id, liveUrl } = household.camera;
      const { url } = await getWindow(household, Date.parse(AFTER_GAP_TIME));
      await household.unassignCamera();
      await expect.poll(() => getStatus(url)).toBe(404);
      expect(await getStatus(liveUrl)).toBe(404);
      if (mediaMtx) {
        await expect
          .poll(() => mediaMtx.listRecordings(getStreamName(id)))
          .toEqual([]);
      }
    });
  });
}
