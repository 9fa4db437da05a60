import { sendHikvisionEvent } from '../dev/fakes/plateCamera';
import { pickDateTime } from './support/dateTimePicker';
import { expect, test } from './support/fixtures';

test('a pinned door opens from Home, and a failure or a lost link is reported', async ({
  app,
  context,
  control,
  page,
}) => {
  await app.openSignedIn(await control.createSubscriber({ balance: -350 }));
  await app.getButton('Intercom').click();
  await app.getButton('Pin to Home: Entrance 1').click();
  await app.waitUntilStored('pinnedDoors');
  await app.waitUntilStored('Entrance 1');
  await page.reload();

  await app.getButton('Open: Entrance 1').click();
  await expect(app.getText('Opened')).toBeVisible();
  await app.expectAccessible();

  await control.setFault('door', 'error');
  await app.getButton('Barriers').click();
  await app.getButton('Open: Main gate').click();
  await expect(app.getText('Didn’t open. Try again')).toBeVisible();
  await app.expectAccessible();

  await context.setOffline(true);
  await expect(app.getButton('No connection: Main gate')).toBeDisabled();
});

test('a bad pass is refused; a good one is shared, admitted and revoked', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openSignedIn(subscriber);
  await app.openTab('Access');
  await app.openTab('Passes');
  await app.getButton('New pass').first().click();
  await app.getField('Guest name').fill('O’Brien <b>x</b>');
  await pickDateTime(page, 'Valid to', '2025-03-04T14:00');
  await app.getButton('Create pass').click();
  await expect(app.getText('The end must be after the start')).toBeInViewport();
  await app.expectAccessible();
  const guardPage = await openConsole('guard', subscriber);
  await expect(guardPage.getByText('Nothing here yet')).toBeVisible();

  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 16);
  await pickDateTime(page, 'Valid to', tomorrow);
  await app.getButton('Create pass').click();
  const code = await page.getByTestId('passCode').innerText();
  await app.getButton('Share pass').click();
  await expect(page.getByRole('dialog')).toContainText(
    `Code for the guard: ${code}`,
  );
  await app.confirmDialog('Close');

  await guardPage.getByPlaceholder('Code, number plate or name').fill(code);
  const guardRow = guardPage.getByRole('row', { name: 'O’Brien <b>x</b>' });
  await guardRow.getByRole('button', { name: 'Open Main gate' }).click();
  await expect(guardPage.getByText('The barrier opened')).toBeVisible();
  await expect(app.getText('Last entry')).toBeVisible();

  await app.getButton('Revoke pass').click();
  await app.confirmDialog('Revoke');
  await expect(app.getDetail('Status')).toContainText('Revoked');
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
  await guardPage.reload();
  await expect(guardRow).toContainText('Revoked');
  await expect(guardRow.getByRole('button')).toHaveCount(0);
});

test('an admin connects a plate camera to a barrier', async ({
  control,
  openConsole,
}) => {
  const { contractNumber } = await control.createSubscriber();
  const page = await openConsole('admin');
  await page.goto('#/plate-cameras/create');
  await page.getByRole('textbox', { name: 'Name' }).fill('North lane');
  await page.getByRole('combobox', { name: 'Barrier' }).fill(contractNumber);
  await page.getByRole('option', { name: contractNumber }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Issue event address' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Issue event address' })
    .click();

  await sendHikvisionEvent(await page.locator('code').innerText(), 'A123BC77');
  await page.getByRole('menuitem', { name: 'Plate cameras' }).click();
  await expect(page.getByRole('row', { name: contractNumber })).toContainText(
    'No valid pass',
  );
});
