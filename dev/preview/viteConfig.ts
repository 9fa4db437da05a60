import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { API_PATH } from './paths';

/** `.web.js` selects the browser files that the libraries themselves ship. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Returns the configuration for serving, building and previewing a build. */
export function createPreviewConfig(options: {
  port: number;
  apiUrl: string;
}): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: fileURLToPath(
      new URL(
        `../../node_modules/.vite/preview-${options.port}`,
        import.meta.url,
      ),
    ),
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
    server: {
      host: '127.0.0.1',
      port: options.port,
      strictPort: true,
      // One origin for the app and the login page: the server needs no CORS.
      proxy: {
        [`${API_PATH}/`]: {
          target: options.apiUrl,
          ws: true,
          rewrite: path => path.slice(API_PATH.length),
        },
      },
    },
    preview: { port: options.port },
  };
}
