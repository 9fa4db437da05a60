import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function chooseOption(page: Page, label: string, text: string) {
  await page.getByRole('combobox', { name: label }).fill(text);
  await page.getByRole('option', { name: text }).click();
}

async function submitDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function openCreationForm(page: Page, resourceLabel: string) {
  await page
    .getByRole('menuitem', { name: resourceLabel, exact: true })
    .click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    resourceLabel,
  );
  await page.getByRole('link', { name: 'Add' }).click();
}

test('an agent signs in, finds a subscriber, resends a payment and resets a password', async ({
  openConsole,
  control,
}) => {
  const subscriber = await control.createSubscriber({ balance: -350 });
  await control.createLostCredit(subscriber, 350);
  const agent = await control.createStaff('agent');
  const page = await openConsole();
  const response = await page.reload();
  expect(response.headers()['content-security-policy']).toContain(
    "default-src 'self'",
  );

  await page.getByLabel('Username').fill(agent.username);
  const passwordInput = page.getByLabel('Password', { exact: true });
  await passwordInput.fill('wrong');
  await passwordInput.press('Enter');
  await expect(
    page.getByText('The username or the password is wrong.'),
  ).toBeVisible();
  await passwordInput.fill(agent.password);
  await passwordInput.press('Enter');

  await page.getByRole('menuitem', { name: 'Uncredited payments' }).click();
  await expect(page.getByRole('menuitem', { name: 'Audit log' })).toBeHidden();
  await page
    .getByRole('row', { name: subscriber.contractNumber })
    .getByRole('button', { name: 'Resend' })
    .click();
  await submitDialog(page, 'Resend');
  await expect(page.getByText('The payment is being sent again')).toBeVisible();

  await page.getByRole('menuitem', { name: 'Subscribers' }).click();
  await page
    .getByPlaceholder('Contract, phone')
    .fill(subscriber.phone.replace('+7', '8 '));
  await expect(page).toHaveURL(/filter=.*q/);
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByText(subscriber.contractNumber).click();
  await page.getByRole('button', { name: 'Reset password' }).click();
  await submitDialog(page, 'Reset password');
  await expect(page.getByText('Fill in this field')).toBeVisible();
  await page.getByLabel('New password').fill('a new password');
  await submitDialog(page, 'Reset password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(async () => {
    await page.getByRole('button', { name: 'Refresh' }).click();
    await expect(
      page.getByRole('region', { name: 'Recent payments' }),
    ).toContainText('Credited', { timeout: 2000 });
  }).toPass();

  await page.getByRole('button', { name: 'Oleg Markov' }).click();
  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(agent.password);
  await page.getByLabel('New password').fill('my own password');
  await submitDialog(page, 'Change password');
  await page.getByRole('button', { name: 'Oleg Markov' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await page.request.get('/staff/session')).status()).toBe(401);
});

test('an admin registers an address, assigns a flat and reads the audit log', async ({
  openConsole,
  control,
}) => {
  const { contractId, contractNumber } = await control.createSubscriber({
    isCameraAssigned: false,
  });
  const complexName = `Aspen Hill ${contractNumber}`;
  const address = `${contractNumber} Osinovaya Street`;
  const page = await openConsole('admin');
  const saveButton = page.getByRole('button', { name: 'Save' });

  await openCreationForm(page, 'Complexes');
  await page.getByLabel('Name').fill(`Garden Quarter ${contractNumber}`);
  await saveButton.click();
  await expect(page.getByText('This is already taken')).toBeVisible();
  await page.getByLabel('Name').fill(complexName);
  await saveButton.click();
  await expect(page.getByRole('row', { name: complexName })).toBeVisible();

  await openCreationForm(page, 'Buildings');
  await page.getByLabel('Address').fill(address);
  await chooseOption(page, 'Complex', complexName);
  await chooseOption(page, 'Time zone', 'Asia/Omsk');
  await saveButton.click();
  await expect(page.getByRole('row', { name: address })).toContainText(
    'Asia/Omsk',
  );

  await openCreationForm(page, 'Entrances');
  await page.getByLabel('Number or name').fill('1');
  await chooseOption(page, 'Building', address);
  await saveButton.click();
  await page.getByRole('button', { name: 'Add flats' }).click();
  await page.getByLabel('First flat').fill('1');
  await page.getByLabel('Last flat').fill('120');
  await submitDialog(page, 'Add flats');
  await page.getByRole('button', { name: 'Delete' }).click();
  await submitDialog(page, 'Confirm');
  await expect(
    page.getByText('Other records refer to this one.'),
  ).toBeVisible();

  await page.getByRole('menuitem', { name: 'Flats' }).click();
  await expect(
    page.getByRole('columnheader', { name: 'Flat number' }),
  ).toBeVisible();
  await chooseOption(page, 'Building', address);
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('row', { name: address })).toHaveCount(120, {
      timeout: 1000,
    });
  }).toPass();

  await page.goto(`#/subscribers/${contractId}/show`);
  await page.getByRole('button', { name: 'Assign a flat' }).click();
  await chooseOption(page, 'Building', address);
  await chooseOption(page, 'Flat', '117');
  await submitDialog(page, 'Assign a flat');
  await expect(page.getByRole('region', { name: 'Flat' })).toContainText(
    `${address}Flat117`,
  );

  await page.getByRole('menuitem', { name: 'Audit log' }).click();
  await page.getByRole('cell', { name: 'Contract’s flat' }).first().click();
  await expect(page.getByText(`Contract${contractNumber}`)).toBeVisible();
  await expect(page.getByText(address)).toContainText('117');
});

test('a page that failed to load offers a retry, and a failed refresh keeps the form', async ({
  openConsole,
}) => {
  const page = await openConsole('admin');
  const settingsUrl = '**/staff/app-settings/*';
  const versionInput = page.getByLabel('Minimum version');
  await page.route(settingsUrl, route => route.abort());
  await page.getByRole('menuitem', { name: 'App settings' }).click();
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();

  await page.unroute(settingsUrl);
  await retryButton.click();
  await versionInput.fill('2.0');
  await page.route(settingsUrl, route => route.abort());
  const failedRequest = page.waitForEvent('requestfailed');
  await page.getByRole('button', { name: 'Refresh' }).click();
  await failedRequest;

  await expect(versionInput).toHaveValue('2.0');
  await expect(page.getByText('does not exist')).toBeHidden();
});
