import type { Page } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { CALL_TEST_OPTIONS, CallDevice } from './support/CallDevice';
import { expect, test } from './support/fixtures';

test.use(CALL_TEST_OPTIONS);

/** Sends the app to the background, and back after `durationMs` on its clock. */
function suspendApp(page: Page, durationMs: number) {
  return page.evaluate(`{
    const setVisibility = value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
    const getTime = Date.now;
    setVisibility('hidden');
    Date.now = () => getTime() + ${durationMs};
    setVisibility('visible');
  }`);
}

async function openProfile(app: AppDriver) {
  await app.openTab('Menu');
  await app.getButton('Profile').click();
}

test('the app lock engages after the background and at launch, and a call is answered', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const device = new CallDevice(page);
  const lockHeading = app.getHeading('Domivo is locked');
  await device.openSignedIn(subscriber);
  await openProfile(app);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await app.confirmDialog('Recognized');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await app.getButton('Sign out').click();
  await suspendApp(page, 60_000);
  await app.confirmDialog('Not recognized');
  await expect(app.getText(/Couldn’t confirm it’s you/)).toBeVisible();
  await expect(app.getHeading('Sign out?')).toBeHidden();
  await expect(app.getHeading('Profile')).toBeHidden();
  await app.expectAccessible();
  await app.getButton('Unlock').click();
  await app.confirmDialog('Recognized');
  await expect(app.getHeading('Sign out?')).toBeVisible();

  await page.reload();
  await app.confirmDialog('Cancel');
  await expect(lockHeading).toBeVisible();
  await control.ringFlat(subscriber);
  await device.answerCall();
  await app.getButton('Open door').click();
  await expect
    .poll(() => control.listRelayCommands(subscriber))
    .toHaveLength(1);
  await app.getButton('Hang up').click();
  await expect(device.getCallScreen()).toBeHidden();
  await expect(lockHeading).toBeVisible();
  await expect(app.getBalance()).toBeHidden();

  await app.getButton('Unlock').click();
  await app.confirmDialog('Recognized');
  await expect(app.getBalance()).toBeVisible();
});

test('a device is signed out remotely, alone and with all others', async ({
  app,
  browser,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const otherPage = await browser.newPage();
  const otherApp = new AppDriver(otherPage);
  await Promise.all([page.goto('/'), otherPage.goto('/')]);
  await app.signInWithPassword(subscriber);
  await openProfile(app);

  for (const action of ['Sign out Web browser', 'Sign out all other devices']) {
    await otherApp.signInWithPassword(subscriber);
    await app.getButton(/Signed-in devices/).click();
    await expect(app.getText('This device')).toBeVisible();
    await expect(app.getText(/^Last active/)).toBeVisible();
    await app.getButton(action).click();
    await app.confirmDialog('Sign out');

    await expect(otherApp.getButton('Sign in')).toBeVisible();
    await expect(app.getText(/on any other device/)).toBeVisible();
    await app.getButton('Back').click();
  }
  await otherPage.close();
});

test('a reinstall that keeps the Keychain starts signed out and revokes the session', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);

  await page.goto('/callback.html');
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => !key.startsWith('secret:'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.goto('/');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await app.getStoredText()).not.toContain(subscriber.refreshToken);
  const headers = { authorization: `Bearer ${subscriber.accessToken}` };
  await expect
    .poll(async () =>
      (await page.request.get('/api/home', { headers })).status(),
    )
    .toBe(401);
});
