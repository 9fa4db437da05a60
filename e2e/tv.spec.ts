import type { Page } from '@playwright/test';
import { formatProgramme } from '../dev/fakes/media/guide';
import { expect, test } from './support/fixtures';
import { expectDecodedFrames } from './support/video';

const HOUR_MS = 3_600_000;

/** Runs `seek`, waits for frames, and returns the Unix time of the one on screen. */
async function measurePlayedTimeMs(page: Page, seek: () => Promise<unknown>) {
  const playlistResponse = page.waitForResponse(/archive-.*m3u8/);
  await seek();
  const playlist = await (await playlistResponse).text();
  await expectDecodedFrames(page);
  const playedSeconds = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
  return (
    Date.parse(playlist.match(/DATE-TIME:(.*)/)![1]) + playedSeconds * 1000
  );
}

test.beforeEach(({ control }) => control.seedChannels());

test('acceptance check 4: scrubbing to 80 hours ago plays from 72', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.openTab('TV');
  await expect(app.getButton(/^3\s*Kickoff/)).toBeVisible();
  await app.expectAccessible();
  await app.getButton(/^1\s*Meridian One/).click();
  await expectDecodedFrames(page);
  await expect(app.getText('Live')).toBeVisible();

  const playedTimeMs = await measurePlayedTimeMs(page, async () => {
    const { x, y, width } = (await page
      .getByRole('slider', { name: 'Timeline' })
      .boundingBox())!;
    await page.mouse.move(x + width - 1, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width * (1 - 80 / 72), y + 20, { steps: 4 });
    await page.mouse.up();
  });
  expect((Date.now() - playedTimeMs) / HOUR_MS).toBeCloseTo(72, 1);
  await expect(app.getButton(/Not available$/).first()).toBeDisabled();
  await app.expectAccessible();

  await control.setFault('media', 'error');
  await app.getButton('Back to live').click();
  await expect(app.getText('Reconnecting…')).toBeVisible();
  await control.setFault('media', 'none');
  await expectDecodedFrames(page);
  await expect(app.getText('Reconnecting…')).toBeHidden();

  await app.getButton('Back').dispatchEvent('click');
  await expect(page.locator('video')).toHaveCount(0);

  await app.getButton(/^3\s*Kickoff/).click();
  await expectDecodedFrames(page);
  await control.setServiceStatus(subscriber, 'tv', 'suspended');
  await expect(app.getText(/^This service is suspended/)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a short rewind plays on; pause, full screen and watching from the start work', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.openTab('TV');
  await app.getButton(/^1\s*Meridian One/).click();
  await expectDecodedFrames(page);
  const playedTimeMs = await measurePlayedTimeMs(page, () =>
    app.getButton(/30 seconds/).dispatchEvent('click'),
  );
  expect(Date.now() - playedTimeMs).toBeGreaterThan(30_000);

  const video = (await page.locator('video').elementHandle())!;
  const initialSeconds = await video.evaluate((element: HTMLVideoElement) => {
    element.currentTime = element.duration - 5;
    return element.duration;
  });
  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(initialSeconds + 1);

  await page.getByLabel('Pause').dispatchEvent('click');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await app.getButton('Full screen').click();
  await expect(app.getButton('Watch from the start')).toBeHidden();
  await app.getButton('Exit full screen').click();

  const channels = await page.request.get('/api/channels', {
    headers: { authorization: `Bearer ${subscriber.accessToken}` },
  });
  const programmes = await page.request.get(
    `/api/channels/${(await channels.json()).items[0].id}/programmes`,
    {
      headers: { authorization: `Bearer ${subscriber.accessToken}` },
    },
  );
  const startUrls = (await programmes.json()).items.map(
    ({ startsAt }) => `archive-${Date.parse(startsAt) / 1000}-`,
  );
  const startRequest = page.waitForRequest(request =>
    startUrls.some(part => request.url().includes(part)),
  );
  await app.getButton('Watch from the start').click();
  await startRequest;
  await expectDecodedFrames(page);
});

test('a programme imported in the console is found and played from its start', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const startMs = (Math.floor(Date.now() / HOUR_MS) - 30) * HOUR_MS;
  const content = `<tv>${formatProgramme('kickoff.tv', startMs, ['Veterans’ Final', 90, ''])}</tv>`;
  const consolePage = await openConsole('admin');
  await consolePage.getByRole('menuitem', { name: 'TV guide' }).click();
  await consolePage.getByRole('button', { name: 'Import a file' }).click();
  const dialog = consolePage.getByRole('dialog');
  async function uploadFile(name: string, text: string) {
    await dialog
      .locator('[type=file]')
      .setInputFiles({ name, mimeType: 'text/xml', buffer: Buffer.from(text) });
    await expect(dialog.getByText(name)).toBeVisible();
    await dialog.getByRole('button', { name: 'Import a file' }).click();
  }
  await uploadFile('truncated.xml', content.slice(0, -5));
  await expect(dialog.getByRole('alert')).toContainText('The file is cut off');
  await uploadFile('guide.xml', content);
  await expect(dialog).toBeHidden();

  await app.openSignedIn(
    await control.createSubscriber({ timeZone: 'Asia/Yekaterinburg' }),
  );
  await app.openTab('TV');
  await app.getButton('Add Kickoff to favourites').click();
  await expect(app.getButton(/favourites$/).first()).toHaveAccessibleName(
    'Remove Kickoff from favourites',
  );
  await app.getField('Search channels and programmes').fill('veteran');
  const playedTimeMs = await measurePlayedTimeMs(page, () =>
    app.getButton(/Veterans’ Final/).click(),
  );
  expect((playedTimeMs - startMs) / HOUR_MS).toBeCloseTo(0, 1);
  await expect(app.getHeading('Veterans’ Final')).toBeVisible();
  // The guide uses the device's zone, UTC+3, and not the contract's.
  await expect(page.getByTestId('playback-position')).toContainText(
    new Date(startMs + 3 * HOUR_MS).toISOString().slice(11, 16),
  );
});
