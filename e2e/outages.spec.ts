import { expect, test } from './support/fixtures';

test('an outage appears on Home and above the support form until staff end it', async ({
  app,
  control,
  openConsole,
  page,
}) => {
  const subscriber = await control.createSubscriber();
  await app.openSignedIn(subscriber);

  const consolePage = await openConsole('agent');
  await consolePage.goto('#/outages/create');
  await consolePage
    .getByRole('combobox', { name: 'Buildings' })
    .fill(subscriber.contractNumber);
  await consolePage
    .getByRole('option', { name: subscriber.contractNumber })
    .click();
  await consolePage.getByLabel('Internet').check();
  await consolePage.getByLabel('Expected end').fill('2099-03-04T18:00');
  await consolePage.getByLabel('Note').fill('A <b>cable</b> is cut.');
  await consolePage.getByRole('button', { name: 'Save' }).click();

  const notice = page.getByRole('status').filter({ hasText: 'is cut.' });
  await expect(notice).toContainText(
    /Outage in your building: Internet.*<b>cable<\/b>.*4 Mar 2099, 18:00/s,
  );
  await app.getButton('Support').click();
  await expect(app.getHeading('Support')).toBeVisible();
  await expect(notice).toBeVisible();

  const submitAction = (name: string) =>
    consolePage.getByRole('dialog').getByRole('button', { name }).click();
  await consolePage.getByRole('button', { name: 'Update' }).first().click();
  await consolePage.getByLabel('Expected end').fill('2099-03-04T21:30');
  await submitAction('Update');
  await expect(notice).toContainText('21:30');

  await consolePage.getByRole('button', { name: 'End outage' }).first().click();
  await submitAction('End outage');
  await app.getButton(/The outage is over: Internet/).click();
  await expect(app.getButton('Support')).toBeVisible();
  await expect(notice).toBeHidden();
});
