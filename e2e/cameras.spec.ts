import type { Page } from '@playwright/test';
import encodeQR from 'qr';
import { getSceneSourceUrl } from '../dev/fakes/media/loopFormat';
import type { AppDriver } from './support/AppDriver';
import { pickDateTime } from './support/dateTimePicker';
import { expect, test } from './support/fixtures';
import { expectDecodedFrames, getDownloadedSeconds } from './support/video';

/** Each day, the fake cameras record nothing from 13:05 to 13:15 in UTC+3. */
const ARCHIVE_DATE = new Date(Date.now() - 2 * 86_400_000)
  .toISOString()
  .slice(0, 10);

test.use({ timezoneId: 'America/New_York' });

async function openCameraForm(app: AppDriver) {
  await app.getButton('Add camera').first().click();
  await expect(app.getHeading('Add camera')).toBeVisible();
}

async function submitCameraForm(app: AppDriver, name: string) {
  await app.getField('Name').fill(name);
  await app.getButton('Add camera').click();
  await expect(app.getText(name)).toBeVisible();
}

/** Gives the page a webcam that sees a QR code of `text`. */
async function showQrCodeToWebcam(page: Page, text: string) {
  await page.evaluate(
    rows => {
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = document.createElement('canvas');
        canvas.width = canvas.height = rows.length * 8;
        const context = canvas.getContext('2d');
        const stream = canvas.captureStream();
        rows.forEach((row, y) =>
          row.forEach((isDark, x) => {
            context.fillStyle = isDark ? 'black' : 'white';
            context.fillRect(x * 8, y * 8, 8, 8);
          }),
        );
        return stream;
      };
    },
    encodeQR(text, 'raw'),
  );
}

test('cameras are added by typing and by scanning, starred, renamed and removed', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const stockSerial = `DV${subscriber.contractNumber}`;
  const consolePage = await openConsole('admin');
  const cards = app.getButton(/-day archive$/);
  await app.openSignedIn(subscriber);
  await app.openTab('Cameras');
  await expect(app.getHeading('No cameras yet')).toBeVisible();

  await test.step('type the serial of an assigned camera', async () => {
    await openCameraForm(app);
    await app
      .getField('Serial number')
      .fill(`s/n: ${subscriber.cameraSerial.toLowerCase()}`);
    await app.expectAccessible();
    await submitCameraForm(app, 'Hallway');
  });

  await test.step('scan the label of a camera that staff have stocked', async () => {
    await consolePage.goto('#/cameras/create');
    await consolePage.getByLabel('Serial number').fill(stockSerial);
    await consolePage.getByLabel('Model').fill('Outdoor Bullet 4MP');
    await consolePage
      .getByLabel('Stream address')
      .fill(getSceneSourceUrl('parking'));
    await consolePage.getByLabel('Verification code').fill('qwerty');
    await consolePage.getByRole('button', { name: 'Save' }).click();
    await expect(consolePage.getByText('Unassigned')).toBeVisible();

    await showQrCodeToWebcam(
      page,
      `www.vendor.example\r${stockSerial}\rQWERTY\rDV-400`,
    );
    await openCameraForm(app);
    await app.getButton(/^Scan QR code/).click();
    await expect(app.getField('Serial number')).toHaveValue(stockSerial);
    await submitCameraForm(app, 'Parking');
  });

  await test.step('a starred camera moves to the top', async () => {
    await expect(cards).toHaveText([/Hallway/, /Parking/]);
    await app.getButton(/Parking.*favourites/).click();
    await expect(cards).toHaveText([/Parking/, /Hallway/]);
    await app.expectAccessible();
  });

  await test.step('rename and remove', async () => {
    await app.getButton(/^Hallway/).click();
    await app.getButton('Camera settings').click();
    await app.getField('Name').fill('Porch');
    await app.getButton('Save').click();
    await expect(app.getHeading('Porch')).toBeVisible();
    await app.getButton('Camera settings').click();
    await app.getButton('Remove camera').click();
    await app.confirmDialog('Remove');
    await expect(cards).toHaveText([/Parking/]);
  });

  await test.step('staff unassign the other camera', async () => {
    await consolePage.reload();
    await consolePage.getByRole('button', { name: 'Unassign' }).click();
    await consolePage
      .getByRole('dialog')
      .getByRole('button', { name: 'Unassign' })
      .click();
    await expect(app.getHeading('No cameras yet')).toBeVisible();
  });
});

test('a camera plays live and from its archive, and a clip is shared and saved', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber({
    timeZone: 'Europe/Moscow',
  });
  const position = page.getByTestId('playback-position');
  await app.openSignedIn(subscriber);
  await app.openTab('Cameras');
  await openCameraForm(app);
  await app.getField('Serial number').fill(subscriber.cameraSerial);
  await submitCameraForm(app, 'Hallway');
  await app.getButton(/^Hallway/).click();
  await expectDecodedFrames(page);

  await test.step("the picked time is in the contract's zone", async () => {
    const expectedSeconds = Date.parse(`${ARCHIVE_DATE}T11:00Z`) / 1000;
    const segment = page.waitForResponse(
      new RegExp(`segment-${expectedSeconds}-`),
    );
    await pickDateTime(page, 'Date and time', `${ARCHIVE_DATE}T14:00`);
    expect((await segment).ok()).toBe(true);
    await expectDecodedFrames(page);
    await expect(position).toHaveText(/14:00:(?!00)\d\d\sUTC\+3/);
    await app.expectAccessible();
  });

  await test.step('a time inside a gap plays from the end of the gap', async () => {
    await pickDateTime(page, 'Date and time', `${ARCHIVE_DATE}T13:06`);
    await expect(position).toHaveText(/13:15:(?!00)/);
  });

  await test.step('a 40-minute clip cannot be downloaded', async () => {
    await app.getButton('Create clip').click();
    await pickDateTime(page, 'Start:', `${ARCHIVE_DATE}T13:04`);
    await pickDateTime(page, 'End:', `${ARCHIVE_DATE}T13:44`);
    await expect(app.getButton('Max 30 min')).toBeDisabled();
    await app.expectAccessible();
  });

  await test.step('without the gallery permission, the share sheet opens', async () => {
    await pickDateTime(page, 'End:', `${ARCHIVE_DATE}T13:16`);
    await app.getButton('Download 2 min').click();
    await app.getButton('Save to gallery').click();
    await app.getButton('Don’t allow').click();
    await expect(page.getByRole('dialog', { name: 'Share' })).toBeVisible();
    expect(await getDownloadedSeconds(page, 'Download')).toBeCloseTo(120, 0);
    await app.expectAccessible();
  });

  await test.step('after a restart, the same file is saved to the gallery', async () => {
    await page.reload();
    await app.openTab('Cameras');
    await app.getButton(/^Downloads/).click();
    await app.getButton('Save to gallery').click();
    expect(await getDownloadedSeconds(page, 'Allow')).toBeCloseTo(120, 0);
    await expect(app.getText('In gallery')).toBeVisible();
  });
});
