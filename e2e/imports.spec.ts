import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

test('an admin fills in the template, corrects the file and imports it once', async ({
  openConsole,
}) => {
  const page = await openConsole('admin');
  const chooseFile = (buffer: Buffer) =>
    page
      .locator('input[type=file]')
      .setInputFiles({ name: 'register.csv', mimeType: 'text/csv', buffer });
  const importButton = page.getByRole('button', {
    name: 'Import',
    exact: true,
  });

  await page.getByRole('menuitem', { name: 'Import from CSV' }).click();
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download template' }).click();
  const template = await readFile(await (await pendingDownload).path(), 'utf8');
  const fillTemplate = (flat: string) =>
    `${template}Берёзки,"7 Alder Row",1,1\r\nБерёзки,"7 Alder Row",1,${flat}\r\n`;

  await chooseFile(Buffer.from('504b030414000600', 'hex'));
  await expect(page.getByText('This is a workbook')).toBeVisible();

  await chooseFile(Buffer.from(fillTemplate('12-Jan')));
  await expect(
    page.getByRole('row', { name: /^3 Flat .* into a date/ }),
  ).toBeVisible();
  await expect(importButton).toBeHidden();

  const correctedFile = Buffer.from(fillTemplate('12/1'), 'utf16le');
  await chooseFile(correctedFile);
  await expect(page.getByText('isn’t in the chosen encoding')).toBeVisible();
  await page.getByRole('combobox', { name: 'File encoding' }).click();
  await page.getByRole('option', { name: 'UTF-16' }).click();
  await expect(
    page.getByRole('row', { name: '3 New Берёзки 7 Alder Row 1 12/1' }),
  ).toBeVisible();
  await importButton.click();
  await expect(page.getByText('The file has been imported')).toBeVisible();

  await chooseFile(correctedFile);
  await expect(page.getByText('there is nothing to import')).toBeVisible();
  await page.getByRole('menuitem', { name: 'Flats', exact: true }).click();
  await page.getByPlaceholder('Search').fill('Alder Row');
  await expect(page.getByRole('row', { name: 'Alder Row' })).toHaveCount(2);
});
