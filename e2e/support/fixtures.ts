import { STAFF_COOKIE_NAME, type StaffRole } from '@domivo/domain';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Subscriber } from '../../dev/seed/subscribers';
import { AppDriver } from './AppDriver';
import { ControlClient } from './ControlClient';
import { startEnvironment } from './environment';

/** Chromium's own reports of refused requests, which tests cause on purpose. */
const NETWORK_REPORT = /^(Failed to load resource|WebSocket connection to)/;

interface TestFixtures {
  app: AppDriver;
  control: ControlClient;
  /** Signed out without `role`. A dispatcher or guard gets the complex of `resident`. */
  openConsole(role?: StaffRole, resident?: Subscriber): Promise<Page>;
}

interface WorkerFixtures {
  environment: Awaited<ReturnType<typeof startEnvironment>>;
}

function collectErrors(page: Page, consoleErrors: string[]) {
  page.on('pageerror', error => consoleErrors.push(String(error)));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_REPORT.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // One server for each worker, so an injected fault affects only its test.
  environment: [
    async ({}, provide) => {
      const environment = await startEnvironment();
      await provide(environment);
      await environment.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ environment }, provide) => provide(environment.previewUrl),
  control: async ({ environment }, provide) => {
    const control = new ControlClient(environment.controlUrl);
    await provide(control);
    await control.clearFaults();
  },
  openConsole: async ({ browser, control, environment }, provide) => {
    const consoleErrors: string[] = [];
    const pages: Page[] = [];
    await provide(async (role, resident) => {
      const page = await browser.newPage({
        baseURL: `${environment.apiUrl}/console/`,
        viewport: { width: 1280, height: 800 },
      });
      pages.push(page);
      collectErrors(page, consoleErrors);
      if (role) {
        const { sessionToken } = await control.createStaff(role, resident);
        await page.context().addCookies([
          {
            name: STAFF_COOKIE_NAME,
            value: sessionToken,
            domain: '127.0.0.1',
            path: '/staff',
          },
        ]);
      }
      await page.goto('');
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
    expect(consoleErrors).toEqual([]);
  },
  app: async ({ page }, provide) => {
    const consoleErrors: string[] = [];
    collectErrors(page, consoleErrors);
    await provide(new AppDriver(page));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
