import { fileURLToPath } from 'node:url';

// This file and the bundle dist/main.js are both one level below the workspace.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
export const PAGES_DIRECTORY = fileURLToPath(
  new URL('../dist/pages', import.meta.url),
);
export const CONSOLE_DIRECTORY = fileURLToPath(
  new URL('../dist/console', import.meta.url),
);
