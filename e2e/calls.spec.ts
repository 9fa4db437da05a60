import { CALL_TEST_OPTIONS, CallDevice } from './support/CallDevice';
import { expect, test } from './support/fixtures';
import { expectDecodedFrames } from './support/video';

test.use(CALL_TEST_OPTIONS);

test('acceptance check 8: a call that rings for 30 s is missed, with a notification', async ({
  app,
  control,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await control.ringFlat(subscriber);
  await expect(app.getButton('Answer')).toBeVisible();

  await expect(app.getText('Missed call')).toBeVisible({ timeout: 45_000 });
  await expect(app.getButton('Close')).toBeHidden();
  await app.getButton(/^Notifications/).click();
  await app
    .getButton(/Missed intercom call: Entrance 1/)
    .first()
    .click();

  await expect(app.getHeading('Door log')).toBeVisible();
  await expect(app.getText('Missed')).toBeVisible();
  await app.expectAccessible();
});

test('two devices ring, and one answers, talks and opens the door', async ({
  app,
  browser,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const otherPage = await browser.newPage();
  const device = new CallDevice(page);
  const otherDevice = new CallDevice(otherPage);
  await device.openSignedIn(subscriber);
  await otherPage.goto('/');
  await otherDevice.signInWithPassword(subscriber);
  // The call has to cover an open dialog.
  await app.openTab('Menu');
  await app.getButton('Sign out').click();

  await control.ringFlat(subscriber);
  await expect(otherDevice.getButton('Answer')).toBeVisible();
  await device.expectVideo();
  expect(await device.listMicrophoneStates()).toEqual([]);

  await Promise.all([
    expect(otherDevice.getText('Answered on another device')).toBeVisible(),
    device.answerCall(),
  ]);
  await otherPage.close();
  await device.expectVideo();
  // The fake panel echoes the microphone, so this covers both directions.
  await device.expectAudio();
  await app.expectAccessible();

  await app.getButton('Open door').dblclick();
  await expect(app.getText('Door opened')).toBeVisible();
  await app.getButton('Hang up').click();
  expect(await device.listMicrophoneStates()).not.toContain('live');
  await app.confirmDialog('Cancel');
  await device.openDoorLog();
  await expect(
    app.getText(/^You took the call\sTalked for .+ · Door opened$/),
  ).toBeVisible();
  expect(await control.listRelayCommands(subscriber)).toHaveLength(1);
});

test('with the microphone denied, video and Open door work', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const device = new CallDevice(page);
  await device.openSignedIn(subscriber);
  await control.ringFlat(subscriber);
  await expect(app.getButton('Answer')).toBeVisible();
  // An app that starts during the ring also rings.
  await page.reload();
  await device.denyMicrophone();

  await device.answerCall();
  await expect(app.getText(/^Your visitor can’t hear you/)).toBeVisible();
  await device.expectVideo();
  await app.getButton('Open door').click();
  await expect(app.getText('Door opened')).toBeVisible();
});

test('a call stops a playing channel, which resumes after Open door', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await control.seedChannels();
  await app.openSignedIn(subscriber);
  await app.openTab('TV');
  await app.getButton(/^1\s*Meridian One/).click();
  await expectDecodedFrames(page);
  const channelVideo = (await page.locator('video').elementHandle())!;

  await control.ringFlat(subscriber);
  await expect
    .poll(() => channelVideo.evaluate(video => video.isConnected))
    .toBe(false);
  await app.getButton('Open door').click();
  await expect(app.getText('Door opened')).toBeVisible();
  await expect(app.getText('Door opened')).toBeHidden();
  await expectDecodedFrames(page);
});
