import { expect, test } from './support/fixtures';

test('a message from the console arrives as a banner, also after a disconnection', async ({
  app,
  context,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  const consolePage = await openConsole('agent');
  const banner = page.getByTestId('notification-banner');
  async function sendMessage(title: string) {
    await consolePage
      .getByRole('menuitem', { name: 'Important messages' })
      .click();
    await consolePage.getByRole('link', { name: 'Add', exact: true }).click();
    await consolePage.getByRole('combobox', { name: 'Send to' }).click();
    await consolePage.getByRole('option', { name: 'A complex' }).click();
    await consolePage
      .getByRole('combobox', { name: /^Complex/ })
      .fill(subscriber.contractNumber);
    await consolePage
      .getByRole('option', { name: subscriber.contractNumber })
      .click();
    await consolePage.getByLabel('Title').fill(title);
    await consolePage.getByLabel('Text').fill('Back by <b>18:00</b>');
    await consolePage.getByRole('button', { name: 'Send' }).click();
    await expect(consolePage.getByText('Sent', { exact: true })).toBeVisible();
  }

  await sendMessage('The internet is down');
  await banner.getByRole('button', { name: 'The internet is down' }).click();
  await expect(app.getText('Back by <b>18:00</b>')).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getButton('Notifications')).toBeVisible();

  await context.setOffline(true);
  await sendMessage('The internet is back');
  await context.setOffline(false);
  await expect(banner).toHaveText(/ImportantThe internet is back/);

  await app.getButton('Notifications, 1 unread').click();
  await expect(app.getButton(/^Unread/)).toHaveCount(1);
  await app.expectAccessible();
  await app.getButton('Mark all as read').click();
  await expect(app.getText('You’ve read everything')).toBeVisible();
});

test('an offer from the console is joined from the carousel', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const consolePage = await openConsole('agent');
  await consolePage.getByRole('menuitem', { name: 'Offers' }).click();
  await consolePage.getByRole('link', { name: 'Add', exact: true }).click();
  await consolePage.getByLabel('Title').fill('A month of TV for free');
  await consolePage.getByLabel('Terms').fill('For new viewers.');
  await consolePage.getByLabel(/^Start/).fill('2025-01-01T00:00');
  await consolePage.getByLabel(/^End/).fill('2024-01-01T00:00');
  await consolePage.getByRole('button', { name: 'Save' }).click();
  await expect(
    consolePage.getByText('The end must be after the start'),
  ).toBeVisible();
  await consolePage.getByLabel(/^End/).fill('2099-01-01T00:00');
  await consolePage.getByRole('button', { name: 'Save' }).click();
  await consolePage
    .getByRole('cell', { name: 'A month of TV for free' })
    .click();

  await app.openSignedIn(subscriber);
  // The server caches the carousel for a few seconds.
  await expect(async () => {
    await app.getButton('Refresh').click();
    expect(await app.getButton(/^A month of TV/).count()).toBe(1);
  }).toPass();
  await app.expectAccessible();
  await app.getButton(/^A month of TV/).click();
  await app.getButton('Join').click();
  await expect(app.getButton('Joined')).toBeDisabled();
  await page.reload();
  await app.getButton('All offers').click();
  await expect(app.getButton('Joined')).toBeDisabled();

  await consolePage.reload();
  await expect(
    consolePage.getByRole('cell', {
      name: subscriber.contractNumber,
      exact: true,
    }),
  ).toBeVisible();
});

test('a deletion requested in Profile is carried out in the console', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.openTab('Menu');
  await app.getButton('Profile').click();
  await page.getByRole('switch', { name: 'Offers' }).click();
  await expect(page.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
  await app.expectAccessible();

  await app.getButton(/^Delete my data/).click();
  await expect(app.getHeading('What remains')).toBeVisible();
  await app.getButton('Request deletion').click();
  await app.confirmDialog('Delete');
  await expect(app.getText('Deletion requested')).toBeVisible();

  const consolePage = await openConsole('agent');
  await consolePage.getByRole('menuitem', { name: 'Data deletions' }).click();
  await consolePage
    .getByRole('row', { name: subscriber.contractNumber })
    .getByRole('button', { name: 'Erase data' })
    .click();
  await consolePage
    .getByRole('dialog')
    .getByRole('button', { name: 'Erase data' })
    .click();

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect
    .poll(() => app.getStoredText())
    .not.toContain(subscriber.contractNumber);
});
