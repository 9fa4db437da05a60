import { expect, test } from './support/fixtures';

test('a phone signs in by code and links its contract', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber({
    balance: 85,
    isLinked: false,
  });
  await page.goto('/');
  await app.expectAccessible();
  const loginPage = await app.openLoginPage();
  await loginPage.getByRole('tab', { name: 'SMS code' }).click();
  await loginPage.getByLabel('Phone number').fill(subscriber.phone);
  await loginPage.getByRole('button', { name: 'Get code' }).click();
  await loginPage.getByLabel('Code from SMS').waitFor();
  await loginPage
    .getByLabel('Code from SMS')
    .fill(await control.getLatestCode(subscriber));
  await loginPage.getByRole('button', { name: 'Sign in', exact: true }).click();

  await app.getField('Contract number').fill(`№ ${subscriber.contractNumber}`);
  await app.getButton('Send code').click();
  await expect(app.getButton(/New code in/)).toBeDisabled();
  const linkCode = await control.getLatestCode(subscriber);
  await app
    .getField('SMS code')
    .fill(linkCode === '000000' ? '111111' : '000000');
  await app.getButton('Link contract').click();
  await expect(app.getText(/This code is wrong/)).toBeVisible();
  await app.expectAccessible();

  await app.getField('SMS code').fill(linkCode);
  await app.getButton('Link contract').click();
  await expect(app.getBalance()).toHaveText('85.00 ₽');

  await test.step('the password opens the same contract', async () => {
    await control.expireTokens(subscriber);
    await app.signInWithPassword(subscriber);
    await expect(
      app.getText(`Contract ${subscriber.contractNumber}`),
    ).toBeVisible();
  });
});

test('an expired session returns to Sign-in and keeps the draft', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await page.goto('/');
  await app.signInWithPassword(subscriber);
  await app.getButton('Top up').click();
  await app.getField('Amount').fill('777');

  await control.expireTokens(subscriber);
  await expect(app.getText(/Your session has expired/)).toBeVisible();
  await app.signInWithPassword(subscriber);
  await app.getButton('Top up').click();

  await expect(app.getField('Amount')).toHaveValue('777');
});

test('sign-out erases the cache, drafts and tokens, and revokes the session', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.getButton('Top up').click();
  await app.getField('Amount').fill('777.77');
  await app.waitUntilStored('777.77');
  await app.getButton('Back').click();

  await app.openTab('Menu');
  await app.getButton('Sign out').click();
  await app.expectAccessible();
  await Promise.all([
    page.waitForResponse('**/auth/sign-out'),
    app.confirmDialog('Sign out'),
  ]);

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect
    .poll(() => app.getStoredText())
    .not.toMatch(/777\.77|Sadovaya|secret:/);
  const refresh = await page.request.post('/api/auth/refresh', {
    data: { refreshToken: subscriber.refreshToken },
  });
  expect(refresh.status()).toBe(401);
});
