import { expect, test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(255, 255, 255)';
const LIGHT_TEXT_COLOR = 'rgb(51, 51, 51)';

test.beforeEach(async ({ app, control }) => {
  await app.openSignedIn(await control.createSubscriber({ balance: 1240.5 }));
});

test('the theme and the language apply at once and outlast a restart', async ({
  app,
  page,
}) => {
  await app.openTab('Menu');
  await app.getButton('Settings').click();
  await app.getButton(/^Theme/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.getButton(/^Language/).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(app.getHeading('Настройки')).toHaveCSS('color', DARK_TEXT_COLOR);
  await app.expectAccessible();

  await page.reload();

  await expect(app.getBalance()).toHaveText('1 240,50 ₽');
  await expect(app.getBalance()).toHaveCSS('color', DARK_TEXT_COLOR);
  await app.expectAccessible();
});

test('the default theme follows the system', async ({ app, page }) => {
  await expect(app.getBalance()).toHaveCSS('color', LIGHT_TEXT_COLOR);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(app.getBalance()).toHaveCSS('color', DARK_TEXT_COLOR);
});
