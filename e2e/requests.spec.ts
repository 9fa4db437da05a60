import type { Page } from '@playwright/test';
import { createImage } from '../dev/testing/photos';
import { expect, test } from './support/fixtures';

/** Waits for the dialog to close, because it holds the focus until then. */
async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
}

test.beforeEach(async ({ app, control }) => {
  await app.openSignedIn(await control.createSubscriber());
});

test('acceptance check 3: block a duplicate request', async ({
  app,
  openConsole,
  page,
}) => {
  async function requestTvSuspension() {
    await app.getButton('Request suspension').last().click();
    await app.getButton(/^Service:/).click();
    await selectOption(page, 'TV Family');
    await app.getField('Comment').fill('Away until <b>May</b>');
    await app.getButton('Send request').click();
  }

  await app.openTab('Menu');
  await app.getButton('Services and tariffs').click();
  await expect(page.getByRole('group', { name: 'TV Family' })).toContainText(
    /Active.*390\s₽/,
  );
  await app.expectAccessible();
  await requestTvSuspension();
  const requestRow = app.getButton(/^Suspension/);
  await expect(requestRow).toContainText('New');

  await app.getButton('New request').click();
  await requestTvSuspension();
  await expect(app.getText('Already requested')).toBeVisible();
  await app.expectAccessible();

  await app.getButton('View requests').click();
  await requestRow.click();
  await expect(app.getButton('Cancel request')).toBeVisible();
  const consolePage = await openConsole('agent');
  await consolePage.getByRole('menuitem', { name: 'Service requests' }).click();
  await consolePage.getByText('Away until <b>May</b>').last().click();
  await consolePage.getByRole('button', { name: 'Reject' }).click();
  await consolePage.getByLabel('Reason').fill('TV is part of your bundle');
  await consolePage
    .getByRole('dialog')
    .getByRole('button', { name: 'Reject' })
    .click();

  await expect(app.getDetail('Status')).toContainText('Rejected');
  await expect(app.getText('TV is part of your bundle')).toBeVisible();
  await expect(app.getButton('Cancel request')).toBeHidden();
});

test('acceptance check 12: notify on ticket reply', async ({
  app,
  openConsole,
  page,
}) => {
  const question = 'The router shows a red light';
  const answer = 'An engineer will come at 10:00';
  async function choosePhoto(buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await app.getButton('Choose photo').click();
    await (
      await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  await app.getButton('Support').click();
  await app.getButton(/^Topic:/).click();
  await selectOption(page, 'Internet');
  await app.getField('Message').fill(question);
  await choosePhoto(Buffer.from('not an image'));
  await expect(app.getText(/^We can’t read this file/)).toBeVisible();
  await app.getButton('Don’t attach this photo').click();
  await choosePhoto(await createImage().jpeg().toBuffer());
  await expect(app.getButton('Open photo 1')).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Send').click();
  await expect(page.getByRole('log')).toContainText(question);
  await app.getButton('Back').click();

  const consolePage = await openConsole('agent');
  await consolePage.getByRole('menuitem', { name: 'Tickets' }).click();
  await consolePage.getByText(question).last().click();
  await expect(consolePage.getByAltText('Photo 1')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  const replyField = consolePage.getByRole('textbox', { name: 'Reply' });
  await replyField.fill(answer);
  await consolePage.getByRole('button', { name: 'Send reply' }).click();

  await app.getButton(/Support replied to ticket/).click();
  await expect(app.getHeading(/^Ticket No/)).toBeVisible();
  await expect(app.getText(answer)).toBeVisible();
  await expect(app.getText('Answered')).toBeVisible();
  await expect(replyField).toHaveValue('');
  await app.expectAccessible();

  await app.getField('Write a reply').fill('Can it be 11:00?');
  await app.getButton('Send').click();
  await expect(app.getText('Open')).toBeVisible();
  await replyField.fill('Yes, 11:00');
  await consolePage.getByRole('button', { name: 'Send reply' }).click();
  await expect(consolePage.getByRole('log')).toContainText('Can it be 11:00?');
  await expect(app.getText('Yes, 11:00')).toBeVisible();
});
