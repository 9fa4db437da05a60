import { readFile } from 'node:fs/promises';
import { readPdfPages } from '../dev/testing/pdf';
import { expect, test } from './support/fixtures';

test('a reminder leads to a payment, which gets a receipt and enters the statement', async ({
  app,
  control,
  page,
}) => {
  async function downloadText(buttonName: string) {
    const download = page.waitForEvent('download');
    await app.getButton(buttonName).click();
    await app.getButton('Download').click();
    const content = await readFile(await (await download).path());
    return (await readPdfPages(content)).join(' ');
  }

  const subscriber = await control.createSubscriber({ balance: -350 });
  await app.openSignedIn(subscriber);
  await control.sendChargeReminders(subscriber);
  await app.getButton(/Top up your balance/).click();
  await app.getButton(/^Pay 350/).click();
  await app.submitCard();
  expect(await downloadText('Receipt (PDF)')).toMatch(/350\.00 ₽.*4242/);

  await app.getButton('Back').click();
  await app.getButton('Charges').click();
  const paymentRow = app.getButton(/\+350\.00/);
  await expect(paymentRow).toBeVisible();
  expect(await downloadText('Statement (PDF)')).toContain('Paid 350.00 ₽');
  await paymentRow.click();
  expect(await downloadText('Receipt (PDF)')).toContain(
    `Payment receipt Contract ${subscriber.contractNumber}`,
  );

  await page.route('**/receipt', route => route.abort());
  await app.getButton('Receipt (PDF)').click();
  await expect(app.getText(/^Couldn’t get the document/)).toBeVisible();
});
