import { expect, test } from './support/fixtures';

test('autopay is set up through a payment, tops up, and ends with its card', async ({
  app,
  control,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  const autopaySwitch = page.getByRole('switch', {
    name: 'Top up automatically',
  });
  const consentSwitch = page.getByRole('switch', { name: 'Save the card' });
  await app.openSignedIn(subscriber);

  await test.step('save a card without losing the typed settings', async () => {
    await app.getButton(/^Autopay:/).click();
    await app.getField('When the balance is below').fill('200');
    await app.getField('Top up by').fill('700');
    await autopaySwitch.click();
    await app.getButton('Pay and save a card').click();
    await expect(consentSwitch).not.toBeChecked();
    await consentSwitch.click();
    await app.getButton(/^1 month/).click();
    await app.getButton('Pay 1,500.00 ₽').click();
    await app.submitCard();
    await expect(app.getText(/The money is on your balance/)).toBeVisible();
    await app.getButton('Back to Autopay').click();

    await expect(app.getText('Saved card')).toBeVisible();
    await expect(app.getField('Top up by')).toHaveValue('700');
    await app.expectAccessible();
  });

  await test.step('top up when the balance falls below the threshold', async () => {
    await app.getButton('Save').click();
    await expect(app.getText('Saved. Autopay is on.')).toBeVisible();
    await control.postCharge(subscriber, 1400);

    await expect(app.getDetail('Status')).toContainText('Succeeded');
    await app.getButton('Back').click();
    await expect(app.getBalance()).toHaveText('800.00 ₽');
    await expect(app.getText('On')).toBeVisible();
  });

  await test.step('remove the card', async () => {
    await app.getButton(/^Autopay:/).click();
    await app.getButton('Remove card').click();
    await app.confirmDialog('Remove');

    await expect(app.getText('No saved card')).toBeVisible();
    await expect(autopaySwitch).not.toBeChecked();
  });
});
