import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import type { Subscriber } from '../../dev/seed/subscribers';

/** The user's actions that several tests share. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getBalance() {
    return this.page.getByTestId('balance');
  }

  /** Finds text outside the screens that the current one covers. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** Finds the row of a card that has `label`. */
  getDetail(label: string) {
    return this.getText(label).first().locator('..');
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  confirmDialog(name: string) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  /** Starts the app with the subscriber's tokens already stored. */
  async openSignedIn({ accessToken, refreshToken }: Subscriber) {
    await this.page.goto('/callback.html');
    await this.page.evaluate(
      secret => {
        localStorage.setItem('hasLaunched', 'true');
        localStorage.setItem('secret:session', secret);
      },
      JSON.stringify({ accessToken, refreshToken, receivedAt: Date.now() }),
    );
    await this.page.goto('/');
    await expect(this.getBalance()).toBeVisible();
  }

  async openLoginPage() {
    await this.getButton('Sign in').click();
    return this.page.getByTitle('Login page').contentFrame();
  }

  async signInWithPassword({ contractNumber, password }: Subscriber) {
    const loginPage = await this.openLoginPage();
    await loginPage.getByLabel('Contract number').fill(contractNumber);
    await loginPage.getByLabel('Password', { exact: true }).fill(password);
    await loginPage
      .getByRole('button', { name: 'Sign in', exact: true })
      .click();
    await expect(this.getBalance()).toBeVisible();
  }

  /** Fills in and submits the open payment page. */
  async submitCard(cardNumber = '4242 4242 4242 4242') {
    const frame = this.page.getByTitle('Payment page');
    await frame
      .contentFrame()
      .getByRole('button', { name: cardNumber })
      .click();
    await frame.contentFrame().locator('[type=submit]').click();
    await expect(frame).toBeHidden();
  }

  getStoredText() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async waitUntilStored(text: string) {
    await expect.poll(() => this.getStoredText()).toContain(text);
  }

  /** Fails on a serious or critical axe-core violation on the current screen. */
  async expectAccessible() {
    await this.page.evaluate(axe.source);
    // A transition lowers contrast while it runs, so the check is repeated.
    await expect
      .poll(async () => {
        const { violations }: axe.AxeResults = await this.page.evaluate(
          'axe.run({ resultTypes: ["violations"] })',
        );
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
      })
      .toEqual([]);
  }
}
