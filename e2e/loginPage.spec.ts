import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  API_TIMEOUT_MS,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_URI,
  PAYMENT_RETURN_URI,
} from '@domivo/domain';
import type { Page } from '@playwright/test';
import { API_PATH, CALLBACK_PATH } from '../dev/preview/paths';
import { AppDriver } from './support/AppDriver';
import { test as baseTest, expect } from './support/fixtures';

const STATE = 'a b&c=d+é/#';
const VERIFIER = randomBytes(32).toString('base64url');
const NEW_PASSWORD = ' O’Brien <b>x</b> ';

class LoginDriver extends AppDriver {
  postCount = 0;

  constructor(
    private readonly loginPage: Page,
    readonly callbackUrl: string,
  ) {
    super(loginPage);
    loginPage.on('request', request => {
      this.postCount += Number(request.method() === 'POST');
    });
  }

  open(parameters = {}) {
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: this.callbackUrl,
      state: STATE,
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    });
    return this.loginPage.goto(`${API_PATH}/auth/authorize?${query}`);
  }

  async submitForm(buttonName: string, textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getField(label).fill(text);
    }
    await this.getButton(buttonName).click();
  }

  submitPassword(contractNumber: string, password: string) {
    const fields = { 'Contract number': contractNumber, Password: password };
    return this.submitForm('Sign in', fields);
  }

  async requestSignInCode(phone: string) {
    await this.openTab('SMS code');
    await this.submitForm('Get code', { 'Phone number': phone });
  }

  async requestResetCode(contractNumber: string) {
    await this.getButton('Set or reset your password').click();
    await this.submitForm('Get code', { 'Contract number': contractNumber });
  }

  submitReset(code: string, password = NEW_PASSWORD) {
    const fields = { 'Code from SMS': code, 'New password': password };
    return this.submitForm('Save and sign in', fields);
  }

  async expectFieldError(label: string, message: string | RegExp) {
    await expect(this.getField(label)).toHaveAccessibleDescription(message);
    await expect(this.getField(label)).toHaveAttribute('aria-invalid', 'true');
  }

  /** Checks the redirect and exchanges its authorization code for tokens. */
  async expectSignedIn() {
    await expect(this.loginPage).toHaveURL(/callback\.html\?code=/);
    const { searchParams } = new URL(this.loginPage.url());
    expect(searchParams.get('state')).toBe(STATE);
    const form = {
      grant_type: 'authorization_code',
      code: searchParams.get('code')!,
      code_verifier: VERIFIER,
      redirect_uri: this.callbackUrl,
    };
    const tokenUrl = `${API_PATH}/auth/token`;
    await expect(
      await this.loginPage.request.post(tokenUrl, { form }),
    ).toBeOK();
  }
}

const test = baseTest.extend<{ login: LoginDriver }>({
  // The `app` fixture fails the test on a console error or a CSP violation.
  login: async ({ app: _app, page, baseURL }, provide) => {
    const login = new LoginDriver(page, baseURL + CALLBACK_PATH);
    await page.clock.install();
    await login.open();
    await provide(login);
  },
});

test('a password signs in after a wrong one', async ({ login, control }) => {
  const { contractNumber, password } = await control.createSubscriber();
  const typedNumber = contractNumber.replace(/(...)(...)/, '№ $1 $2-');
  await login.submitPassword(typedNumber, 'wrong password');
  await login.expectFieldError('Password', 'Wrong contract number or password');
  await expect(login.getField('Password')).toHaveAttribute('type', 'password');
  await login.getButton('Show password').click();
  await expect(login.getField('Password')).toHaveAttribute('type', 'text');
  await login.expectAccessible();

  await login.submitForm('Sign in', { Password: password });
  await login.expectSignedIn();
});

for (const [formatName, phoneFormat, codeFormat] of [
  ['national', '8 ($1) $2-', '$1 '],
  ['international', '\u202d+7 $1\u00a0$2\u2011', '$1-'],
]) {
  test(`${formatName} phone format signs in`, async ({ login, control }) => {
    const subscriber = await control.createSubscriber();
    const typedPhone = subscriber.phone.replace(/\+7(...)(...)/, phoneFormat);
    await login.requestSignInCode(typedPhone);
    await expect(login.getField('Code from SMS')).toBeFocused();
    const code = await control.getLatestCode(subscriber);
    const typedCode = code.replace(/(...)/, codeFormat);
    await login.submitForm('Sign in', { 'Code from SMS': typedCode });
    await login.expectSignedIn();
  });
}

test('a malformed code is refused locally', async ({ login, control }) => {
  await login.requestSignInCode((await control.createSubscriber()).phone);
  for (const code of ['01234', '0123456', '01234a']) {
    await login.submitForm('Sign in', { 'Code from SMS': code });
    await login.expectFieldError('Code from SMS', 'The code has 6 digits');
  }
  await login.expectAccessible();
  expect(login.postCount).toBe(1);
});

test('an invalid field is explained and focused', async ({ login }) => {
  await login.submitPassword('<b>x</b>', '');
  await login.expectFieldError('Contract number', /as it appears on your/);
  await login.expectFieldError('Password', 'Fill in this field');
  await expect(login.getField('Contract number')).toBeFocused();
  await login.requestSignInCode('900 12');
  await login.expectFieldError('Phone number', /enter it in full/);
  await login.requestSignInCode('+1 202 555 0142');
  await login.expectFieldError('Phone number', /numbers in this country/);
});

test('the countdown outlasts a reload', async ({ login, control, page }) => {
  const { phone } = await control.createSubscriber();
  await login.requestSignInCode(phone);
  await login.getButton('Change number').click();
  await expect(login.getField('Phone number')).toHaveValue(phone);
  await page.reload();
  await login.requestSignInCode(phone);
  await expect(login.getButton(/^New code in \d:\d\d$/)).toBeDisabled();

  // Only the browser's clock advances, so the server's next reply is mocked.
  const json = { resendAfterSeconds: 60, expiresInSeconds: 300 };
  await page.route('**/auth/code', route => route.fulfill({ json }));
  await page.clock.fastForward(60_000);
  await login.getButton('Send a new code').click();
  await expect(login.getText(/^We sent a new code/)).toBeVisible();
  await expect(login.getButton(/^New code in/)).toBeDisabled();
});

test('SMS refusals say when to retry', async ({ login, control, page }) => {
  const { phone } = await control.createSubscriber();
  await control.setFault('sms', 'error');
  await login.requestSignInCode(phone);
  await expect(page.getByRole('alert')).toContainText('cannot send an SMS');
  await login.expectAccessible();

  const json = { code: 'too_many_requests', retryAfterSeconds: 4.5 * 3600 };
  const reply = { status: 429, json };
  await page.route('**/auth/code', route => route.fulfill(reply));
  await login.getButton('Get code').click();
  await expect(page.getByRole('alert')).toContainText('Try again in 5 hours.');
});

test('a throttled password says when to retry', async ({ login, page }) => {
  const contractNumber = randomUUID();
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await login.submitPassword(contractNumber, `wrong ${attemptIndex}`);
    await login.expectFieldError('Password', /^Wrong/);
  }
  await login.getButton('Sign in').click();
  await expect(page.getByRole('alert')).toContainText('again in 15 minutes.');
});

test('a request is sent once and times out', async ({ login, page }) => {
  await page.route('**/auth/verify', () => {});
  await login.submitPassword('0012345', 'secret');
  await expect(login.getButton('Sign in')).toBeDisabled();
  await login.getField('Password').press('Enter');
  await page.clock.fastForward(API_TIMEOUT_MS);
  await expect(page.getByRole('alert')).toContainText('taking too long');
  expect(login.postCount).toBe(1);

  await page.route('**/auth/verify', route => route.abort());
  await login.getButton('Sign in').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
});

test.describe('password reset', () => {
  let contractNumber: string;
  let code: string;

  test.beforeEach(async ({ login, control }) => {
    const subscriber = await control.createSubscriber();
    contractNumber = subscriber.contractNumber;
    await login.requestResetCode(contractNumber.replace(/(....)/, '$1-'));
    await expect(async () => {
      code = await control.getLatestCode(subscriber);
    }).toPass();
  });

  test('saves the password as typed and signs in', async ({ login }) => {
    await login.submitReset(code, 'short');
    await login.expectFieldError('New password', 'Use at least 8 characters');
    await login.submitReset(code === '000000' ? '111111' : '000000');
    await login.expectFieldError('Code from SMS', /wrong or has expired/);
    await login.expectAccessible();
    await login.submitForm('Save and sign in', { 'Code from SMS': code });
    await login.expectSignedIn();

    await login.open();
    await login.submitPassword(contractNumber, NEW_PASSWORD.trim());
    await login.expectFieldError('Password', /^Wrong/);
    await login.submitPassword(contractNumber, NEW_PASSWORD);
    await login.expectSignedIn();
  });

  test('needs no new code when the sign-in fails', async ({ login, page }) => {
    await page.route('**/auth/verify', route => route.abort(), { times: 1 });
    await login.submitReset(code);
    await expect(login.getText(/^Your new password is saved/)).toBeVisible();
    await login.getButton('Sign in').click();
    await login.expectSignedIn();
  });
});

test('input outlasts a change of tab and language', async ({ login }) => {
  await login.submitPassword('', 'secret');
  await login.requestSignInCode('900 12');
  await login.getButton('Русский').click();
  await login.openTab('Пароль');
  await expect(login.getField('Пароль')).toHaveValue('secret');
  await login.openTab('SMS-код');
  await expect(login.getField('Номер телефона')).toHaveValue('900 12');
  await login.expectFieldError('Номер телефона', /введите его полностью/);
});

test.describe('a narrow, dark, Russian browser', () => {
  test.use({ locale: 'ru-RU', colorScheme: 'dark' });
  test.use({ viewport: { width: 320, height: 568 } });

  test('sets defaults that the query overrides', async ({ login, page }) => {
    const rootElement = page.locator('html');
    await login.submitForm('Войти', { 'Номер договора': '1', Пароль: '1' });
    await login.expectFieldError('Пароль', /^Неверный номер договора/);
    await expect(rootElement).toHaveCSS('color-scheme', 'dark');
    await login.expectAccessible();
    await page.evaluate('document.documentElement.style.fontSize = "200%"');
    await expect(rootElement).toHaveJSProperty('scrollWidth', 320);

    await login.open({ ui_locales: 'de en', theme: 'light' });
    await expect(rootElement).toHaveAttribute('lang', 'en');
    await expect(rootElement).toHaveCSS('color-scheme', 'light');
    await login.getButton('Dark theme').click();
    await expect(rootElement).toHaveCSS('color-scheme', 'dark');
  });
});

test('a blocked redirect leaves a link', async ({ login, control, page }) => {
  const { contractNumber, password } = await control.createSubscriber();
  // Chromium reports the blocked navigation as a console error.
  page.removeAllListeners('console');
  await login.open({ redirect_uri: OAUTH_REDIRECT_URI, state: 'a b' });
  await login.submitPassword(contractNumber, password);
  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    new RegExp(`^${OAUTH_REDIRECT_URI}\\?code=[\\w-]+&state=a%20b$`),
  );
});

test('an unlisted redirect URI shows no form', async ({ login, page }) => {
  await login.open({ redirect_uri: 'other.app://callback' });
  await expect(login.getText(/go back to the app and try again/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await login.expectAccessible();
});

test('the payment return page leads to the app', async ({ page, baseURL }) => {
  const paymentId = randomUUID();
  const pageUrl = `${API_PATH}/payments/return?paymentId=${paymentId}&status=succeeded`;
  await page.goto(`${pageUrl}&returnUri=${baseURL}${CALLBACK_PATH}`);
  await expect(page).toHaveURL(`${CALLBACK_PATH}?paymentId=${paymentId}`);

  await page.goto(`${pageUrl}&returnUri=${PAYMENT_RETURN_URI}`);
  const link = page.getByRole('link', { name: 'Return to the app' });
  const expectedUrl = `${PAYMENT_RETURN_URI}?paymentId=${paymentId}`;
  await expect(link).toHaveAttribute('href', expectedUrl);
  await expect(page.getByRole('main')).toContainText('is shown in the app');
  await expect(page.getByRole('main')).not.toContainText(/succe|paid/i);
  await new AppDriver(page).expectAccessible();
});
