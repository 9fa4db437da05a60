import { readFile } from 'node:fs/promises';
import { createImage } from '../dev/testing/photos';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('acceptance check 11: hide My Complex for unconnected buildings', async ({
  app,
  control,
  page,
}) => {
  await app.openSignedIn(
    await control.createSubscriber({ isBuildingConnected: false }),
  );
  await app.getButton('My Complex').click();
  await expect(app.getHeading('Not available')).toBeVisible();
  await app.expectAccessible();

  await app.getButton('Request connection').click();
  await expect(app.getText('Connection requested')).toBeVisible();
  await page.reload();
  await app.getButton('My Complex').click();
  await expect(app.getText('Connection requested')).toBeVisible();
  await expect(app.getButton('Request connection')).toBeHidden();
});

test('a resident registers and sends a request and a reading to the dispatcher', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  test.slow();
  const resident = await control.createSubscriber();
  const consolePage = await openConsole('dispatcher', resident);
  const dispatcher = new AppDriver(consolePage);
  const openSection = (name: string) =>
    consolePage.getByRole('menuitem', { name }).click();

  await test.step('registration', async () => {
    await app.openSignedIn(resident);
    await app.getButton('My Complex').click();
    await app.getField('Flat number').fill('12a');
    await app.getButton('Register without a code').click();
    await expect(
      app.getText('This isn’t the flat on your contract'),
    ).toBeVisible();
    await app.getField('Flat number').fill('12');
    await app.getButton('Register without a code').click();
    await expect(app.getText('Waiting for approval')).toBeVisible();
    await app.expectAccessible();

    await openSection('Residents');
    await dispatcher.getButton('Decline').click();
    await dispatcher.confirmDialog('Decline');
    await expect(app.getHeading('Confirm your flat')).toBeVisible();

    await openSection('Confirmation codes');
    await dispatcher.getButton('Issue code').click();
    await dispatcher.confirmDialog('Issue code');
    const code = await consolePage.getByText(/^\d{3} \d{3}$/).innerText();
    await dispatcher.confirmDialog('Close');
    await app.getField('Flat number').fill('12');
    await app.getField('Confirmation code').fill(code);
    await app.getButton('Confirm').click();
    await expect(app.getHeading(/^Garden Quarter/)).toBeVisible();
  });

  await test.step('request', async () => {
    await app.getButton('New request').click();
    await app.getButton(/^Category:/).click();
    await page.getByRole('radio', { name: 'Plumbing' }).click();
    await app.getField('Description').fill('Please add my water meter');
    const fileChooser = page.waitForEvent('filechooser');
    await app.getButton('Choose photo').click();
    await (
      await fileChooser
    ).setFiles({
      name: 'meter.jpg',
      mimeType: 'image/jpeg',
      buffer: await createImage().jpeg().toBuffer(),
    });
    await expect(app.getButton('Open photo 1')).toBeVisible();
    await app.getButton('Send request').click();
    await expect(app.getDetail('Status')).toContainText('New');

    await openSection('Resident requests');
    await dispatcher.getText('Please add my water meter').click();
    await expect(consolePage.getByAltText('Photo 1')).toBeVisible();
    await dispatcher.getButton('Start work').click();
    await dispatcher.confirmDialog('Start work');
    await expect(app.getDetail('Status')).toContainText('In progress');
    await app.getButton('Back').click();
  });

  await test.step('reading', async () => {
    await openSection('Meters');
    await consolePage.getByRole('link', { name: 'Add' }).click();
    await consolePage.getByRole('combobox', { name: 'Flat' }).click();
    await consolePage.getByRole('option', { name: /Sadovaya/ }).click();
    await consolePage.getByRole('combobox', { name: 'Utility' }).click();
    await consolePage.getByRole('option', { name: 'Cold water' }).click();
    await dispatcher.getField('Serial number').fill('=1+1');
    await dispatcher.getField('Reading').fill('120');
    await dispatcher.getButton('Save').click();

    await expect(app.getButton(/^Cold water/)).toContainText(/120\sm³/);
    await app.expectAccessible();
    await app.getButton(/^Cold water/).click();
    await app.getField('New reading').fill('119');
    await app.getButton('Send reading').click();
    await expect(app.getText(/^This is lower than/)).toBeVisible();
    await app.getField('New reading').fill('999');
    await app.getButton('Send reading').click();
    await app.confirmDialog('Yes, send');
    await app.getButton('Edit').click();
    await app.getField('Corrected reading').fill('00123,456');
    await app.getButton('Save correction').click();
    await expect(app.getDetail('Last reading')).toContainText('123.456');
    await expect(page.getByRole('radio', { name: /: 3.456/ })).toBeChecked();
    await app.expectAccessible();

    const download = consolePage.waitForEvent('download');
    await dispatcher.getButton('Export readings').click();
    await dispatcher.confirmDialog('Export readings');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      `"'=1+1",120,123.456,3.456`,
    );
  });
});
