import { DEFAULT_PAGE_SIZE } from '@domivo/domain';
import { expect, test } from './support/fixtures';

test('charges are paged by month, filtered by service and shown in detail', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber({
    historyMonthCount: 12,
    timeZone: 'UTC',
  });
  await app.openSignedIn(subscriber);
  await app.getButton('Charges').click();
  const bars = page.getByRole('radio');
  await expect(bars).toHaveCount(12);
  await expect(bars.last()).toBeChecked();

  await bars.nth(8).click();
  await app.getButton('Previous month').click();
  await expect(bars.nth(7)).toBeChecked();
  await expect(app.getDetail('Total charged')).toContainText('2,300.00 ₽');
  await expect(app.getButton(/Technician visit/)).toContainText('−800.00 ₽');
  await expect(app.getButton(/^Payment/)).toContainText('+1,500.00 ₽');
  await app.getButton('By service').click();
  await expect(app.getDetail('Other')).toContainText('800.00 ₽');
  await app.expectAccessible();

  await app.openTab('Internet');
  await expect(app.getDetail('Total charged')).toContainText('650.00 ₽');
  await expect(app.getButton(/₽/)).toHaveCount(1);

  await app.getButton(/Home 300/).click();
  await expect(app.getDetail('Type')).toContainText('Charge');
  await expect(app.getDetail('Service')).toContainText('Internet');
  await expect(app.getDetail('Date')).toContainText(/1 \w+ \d{4}, 00:09\sUTC/);
  await expect(app.getDetail('Description')).toContainText('Home 300');
  await expect(app.getDetail('Contract')).toContainText(
    subscriber.contractNumber,
  );
  await expect(app.getDetail('Transaction number')).toContainText(/\d+$/);
  await app.expectAccessible();
});

test('an empty month fills up, and scrolling loads its second page', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.getButton('Charges').click();
  await expect(app.getHeading('No transactions')).toBeVisible();

  for (let amount = 1; amount <= DEFAULT_PAGE_SIZE + 1; amount += 1) {
    await control.postCharge(subscriber, amount);
  }
  await page.reload();
  await app.getButton('Charges').click();
  await app.getButton(/−51\.00/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getButton(/−1\.00/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
