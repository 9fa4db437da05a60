import { API_TIMEOUT_MS } from '@domivo/domain';
import { expect, test } from './support/fixtures';

test('the switcher selects a contract, which outlasts a restart', async ({
  app,
  control,
  page,
}) => {
  const firstSubscriber = await control.createSubscriber({ balance: 100 });
  const { contractNumber } = await control.createSubscriber({
    balance: -900,
    phone: firstSubscriber.phone,
  });
  await app.openSignedIn(firstSubscriber);
  await app.expectAccessible();

  await app.getButton(/^Contract/).click();
  await app.expectAccessible();
  await page.getByRole('radio', { name: contractNumber }).click();
  await app.waitUntilStored('selectedContractId');
  await page.reload();

  await expect(app.getBalance()).toHaveText('−900.00 ₽');
});

test('a warm start draws the cache first and sends one request', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber({ balance: -350 });
  await app.openSignedIn(subscriber);
  await app.waitUntilStored(subscriber.contractNumber);
  await app.waitUntilStored('isDeviceRegistered');
  await app.waitUntilStored('faqEntries');
  const unansweredPaths: string[] = [];
  await page.route('**/api/**', route => {
    unansweredPaths.push(new URL(route.request().url()).pathname);
  });

  await page.reload();
  await expect(app.getBalance()).toHaveText('−350.00 ₽');
  await expect(app.getText(/Last updated/)).toBeHidden();

  await expect(app.getText(/Last updated/)).toBeVisible({
    timeout: API_TIMEOUT_MS * 2,
  });
  expect(unansweredPaths).toEqual(['/api/home']);
});

test('Home follows events, shows the cache offline and then catches up', async ({
  app,
  context,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber({ balance: 500 });
  const socketReady = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await app.openSignedIn(subscriber);
  await socketReady;
  await control.postCharge(subscriber, 120);
  await expect(app.getBalance()).toHaveText('380.00 ₽');

  await context.setOffline(true);
  await control.postCharge(subscriber, 80);
  await expect(app.getText(/Last updated/)).toBeVisible();
  await expect(app.getBalance()).toHaveText('380.00 ₽');
  await app.expectAccessible();

  await context.setOffline(false);
  await expect(app.getBalance()).toHaveText('300.00 ₽');
  await expect(app.getText(/Last updated/)).toBeHidden();
});
