import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

export async function expectDecodedFrames(page: Page) {
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((video: HTMLVideoElement) =>
          video.currentTime > 0.5
            ? video.getVideoPlaybackQuality().totalVideoFrames
            : 0,
        ),
    )
    .toBeGreaterThan(10);
}

export async function getDownloadedSeconds(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const source = new BufferSource(
    await readFile(await (await download).path()),
  );
  return new Input({ formats: [MP4], source }).computeDuration();
}
