import { expect, test } from './support/fixtures';

test('acceptance check 1: pay the debt', async ({ app, control, page }) => {
  await page.goto('/');
  await app.signInWithPassword(
    await control.createSubscriber({ balance: -350 }),
  );
  await expect(app.getBalance()).toHaveText('−350.00 ₽');

  await app.getButton('Pay now').click();
  await expect(app.getField('Amount')).toHaveValue('350');
  await app.getButton('Pay 350.00 ₽').click();
  await app.submitCard();
  await expect(app.getHeading('Succeeded')).toBeVisible();
  await app.expectAccessible();

  await app.getButton('Back to Home').click();
  await app.getButton('Refresh').click();
  await expect(app.getBalance()).toHaveText('0.00 ₽');
});

test.describe('on Pay with a debt of 350', () => {
  test.beforeEach(async ({ app, control }) => {
    await app.openSignedIn(await control.createSubscriber({ balance: -350 }));
    await app.getButton('Pay now').click();
  });

  test('acceptance check 2: reject an invalid amount', async ({ app }) => {
    await app.getField('Amount').fill('5');

    await expect(app.getButton('Pay')).toBeDisabled();
    await expect(app.getText('The minimum is 10 ₽')).toBeVisible();
    await app.expectAccessible();
  });

  test('a declined card fails, and a retry keeps the amount', async ({
    app,
  }) => {
    await app.getField('Amount').fill('400,5');
    await app.getButton('Pay 400.50 ₽').click();
    await app.submitCard('4000 0000 0000 0002');
    await expect(app.getHeading('Failed')).toBeVisible();

    await app.getButton('Try again').click();
    await app.getButton('Pay 400.50 ₽').click();
    await app.submitCard();
    await app.getButton('Back to Home').click();

    await expect(app.getBalance()).toHaveText('50.50 ₽');
  });

  test('a pending payment succeeds when the gateway confirms it', async ({
    app,
    control,
    page,
  }) => {
    const creation = page.waitForResponse('**/api/payments');
    await app.getButton('Pay 350.00 ₽').click();
    await app.submitCard('4000 0000 0000 3220');
    await expect(app.getHeading('Pending')).toBeVisible();

    const payment = await (await creation).json();
    await control.completePayment(payment.id, 'succeeded');

    await expect(app.getHeading('Succeeded')).toBeVisible();
  });

  test('a closed payment page can be opened again', async ({ app }) => {
    await app.getButton('Pay 350.00 ₽').click();
    await app.getButton('Close').click();

    await app.getButton('Open the payment page').click();
    await app.submitCard();

    await expect(app.getHeading('Succeeded')).toBeVisible();
  });

  test('an unavailable gateway is reported, and the next attempt works', async ({
    app,
    control,
  }) => {
    await control.setFault('payment', 'error');
    await app.getButton('Pay 350.00 ₽').click();
    await expect(app.getText(/Card payments are unavailable/)).toBeVisible();

    await control.clearFaults();
    await app.getButton('Pay 350.00 ₽').click();
    await app.submitCard();

    await expect(app.getHeading('Succeeded')).toBeVisible();
  });

  test('while billing is down, a payment shows as being credited', async ({
    app,
    control,
  }) => {
    await control.setFault('billing', 'error');
    await app.getButton('Pay 350.00 ₽').click();
    await app.submitCard();
    await app.getButton('Back to Home').click();

    await expect(
      app.getText(/350.00\s₽ is paid and being credited/),
    ).toBeVisible();
    await expect(app.getBalance()).toHaveText('−350.00 ₽');
    await app.getButton('Top up').click();
    await expect(app.getText('You’ve already paid 350.00 ₽')).toBeVisible();
  });
});
