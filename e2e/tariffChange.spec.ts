import { expect, test } from './support/fixtures';

test('a tariff change shows the difference and reaches the staff queue', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);
  await app.openTab('Menu');
  await app.getButton('Services and tariffs').click();
  await app.getButton(/^Tariff catalogue/).click();
  await page
    .getByRole('group', { name: 'Home 1000' })
    .getByRole('button', { name: 'Compare and switch' })
    .click();

  await expect(
    page.getByRole('group', { name: 'Speed: now 300 Mbps, new 1 Gbps' }),
  ).toBeVisible();
  await expect(app.getText(/^You’ll pay 340\s₽ more a month$/)).toBeVisible();
  await app.expectAccessible();
  await app.getButton('Send request').click();
  await app.getButton(/^Tariff change/).click();
  await expect(app.getDetail('Tariff')).toContainText('Home 1000');
  await expect(app.getDetail('Instead of')).toContainText('Home 300');

  const consolePage = await openConsole('agent');
  await consolePage.goto('#/service-requests');
  await expect(
    consolePage.getByRole('row', { name: subscriber.contractNumber }),
  ).toContainText('Tariff change: Internet · Home 300 → Home 1000');
});
