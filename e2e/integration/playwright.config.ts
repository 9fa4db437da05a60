import { defineConfig } from '@playwright/test';
import browserConfig from '../playwright.config';

export default defineConfig({
  ...browserConfig,
  globalSetup: '../support/buildPreview.ts',
  outputDir: '../../test-results',
  testIgnore: [],
  // A file's tests share its programs, and a new network interface would abort
  // the requests of another worker's browser.
  fullyParallel: false,
  workers: 1,
});
