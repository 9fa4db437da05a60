import { setTimeout as sleep } from 'node:timers/promises';
import { STAFF_CSRF_HEADER } from '@domivo/domain';
import type { Page } from '@playwright/test';
import {
  APP_SETTINGS,
  APP_SETTINGS_TTL_MS,
} from '../server/src/modules/appSettings/queries';
import { expect, test } from './support/fixtures';

async function saveForm(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label).fill(value);
  }
  const response = page.waitForResponse(
    item => item.request().method() !== 'GET',
  );
  await page.getByRole('button', { name: 'Save' }).click();
  expect((await response).ok()).toBe(true);
}

test('help from the console is readable before sign-in, searchable and cached', async ({
  app,
  control,
  environment,
  openConsole,
  page,
}) => {
  const faqPage = await openConsole('agent');
  await faqPage.goto('#/faq-entries/create');
  await faqPage.getByRole('combobox', { name: 'Topic' }).click();
  await faqPage.getByRole('option', { name: 'Internet' }).click();
  await saveForm(faqPage, {
    'Question in English': 'Why is Wi-Fi slow?',
    'Question in Russian': 'Почему Wi-Fi медленный?',
    'Answer in English': 'Move the <b>router</b>.',
    'Answer in Russian': 'Переставьте роутер.',
  });
  const adminPage = await openConsole('admin');
  await adminPage.goto('#/support-contacts/create');
  await saveForm(adminPage, {
    'Department in English': 'Hotline',
    'Department in Russian': 'Горячая линия',
    Phone: '8 800 555-01-00',
    'Working hours in English': 'Around the clock',
    'Working hours in Russian': 'Круглосуточно',
  });
  await expect(adminPage.getByRole('cell', { name: 'Hotline' })).toBeVisible();
  await adminPage.getByRole('menuitem', { name: 'Privacy policy' }).click();
  await saveForm(adminPage, {
    'Text in English': '# What we store\nYour phone number.',
    'Text in Russian': '# Что мы храним\nВаш телефон.',
  });
  await expect
    .poll(async () => (await fetch(`${environment.apiUrl}/help`)).text())
    .toContain('What we store');

  await page.goto('/');
  await app.getButton('Contact us').click();
  await expect(app.getButton(/^Call Hotline, 8 800 555-01-00/)).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('Privacy policy').click();
  await expect(app.getHeading('What we store')).toBeVisible();
  await app.getButton('Back').click();

  await app.signInWithPassword(await control.createSubscriber());
  await app.waitUntilStored('Maria Volkova');
  await app.waitUntilStored('Why is Wi-Fi slow?');
  await page.route('**/api/help', route => route.abort());
  await page.reload();
  await app.openTab('Menu');
  await app.getButton('Help').click();
  await app.getField('Search the questions').fill('satellite');
  await expect(app.getHeading('No answers found')).toBeVisible();
  await app.getField('Search the questions').fill('slow wifi');
  await app.getButton('Why is Wi-Fi slow?').click();
  await expect(app.getText('Move the <b>router</b>.')).toBeVisible();
  await app.expectAccessible();
});

test.describe('app settings', () => {
  // The settings apply to the worker's later tests too.
  test.afterEach(async ({ openConsole }) => {
    const { request } = await openConsole('admin');
    await request.put('/staff/app-settings/current', {
      headers: { [STAFF_CSRF_HEADER]: '1' },
      data: APP_SETTINGS.defaultValue,
      failOnStatusCode: true,
    });
    await sleep(APP_SETTINGS_TTL_MS);
  });

  test('an admin requires an update and hides menu entries', async ({
    app,
    control,
    openConsole,
    page,
  }) => {
    await app.openSignedIn(await control.createSubscriber());
    const tvTab = page.getByRole('tab', { name: 'TV' });
    await expect(tvTab).toBeVisible();
    await expect(app.getButton('My Complex')).toBeVisible();

    const consolePage = await openConsole('admin');
    await consolePage.getByRole('menuitem', { name: 'App settings' }).click();
    await consolePage.getByRole('checkbox', { name: 'TV' }).check();
    await consolePage.getByRole('checkbox', { name: 'My Complex' }).check();
    await saveForm(consolePage, {
      'Minimum version': '999',
      'Android store link': 'https://android.example/domivo',
      'App Store link': 'https://ios.example/domivo',
    });
    await sleep(APP_SETTINGS_TTL_MS);
    await page.reload();
    await expect(app.getHeading('Update the app')).toBeVisible();
    await expect(app.getButton('Update in the App Store')).toBeVisible();
    await app.expectAccessible();

    await saveForm(consolePage, { 'Minimum version': '' });
    await sleep(APP_SETTINGS_TTL_MS);
    await app.getButton('Check again').click();
    await expect(app.getBalance()).toBeVisible();
    await expect(tvTab).toBeHidden();
    await expect(app.getButton('My Complex')).toBeHidden();
  });
});
