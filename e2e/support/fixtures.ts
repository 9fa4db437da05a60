import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { ControlClient } from './ControlClient';
import { startEnvironment } from './environment';

/** Chromium's own reports of refused requests, which tests cause on purpose. */
const NETWORK_REPORT = /^(Failed to load resource|WebSocket connection to)/;

interface TestFixtures {
  app: AppDriver;
  control: ControlClient;
}

interface WorkerFixtures {
  environment: Awaited<ReturnType<typeof startEnvironment>>;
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
  app: async ({ page }, provide) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', error => consoleErrors.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error' && !NETWORK_REPORT.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await provide(new AppDriver(page));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
