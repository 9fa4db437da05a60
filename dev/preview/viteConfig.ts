import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { API_PATH } from './paths';

/** `.web.js` selects the browser files that the libraries themselves ship. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

export interface PreviewServerOptions {
  port: number;
  apiUrl: string;
}

export const BUILD_CONFIG: InlineConfig = {
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  logLevel: 'error',
  clearScreen: false,
  plugins: [react()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
};

/** Returns the configuration that serves the source or a build of it. */
export function createServerConfig({
  port,
  apiUrl,
}: PreviewServerOptions): InlineConfig {
  return {
    ...BUILD_CONFIG,
    cacheDir: fileURLToPath(
      new URL(`../../node_modules/.vite/preview-${port}`, import.meta.url),
    ),
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      // One origin for the app and the login page: the server needs no CORS.
      proxy: {
        [`${API_PATH}/`]: {
          target: apiUrl,
          ws: true,
          rewrite: path => path.slice(API_PATH.length),
        },
      },
    },
    preview: { port },
  };
}
