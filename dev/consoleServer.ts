import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { CONSOLE_VITE_CONFIG } from '../scripts/consoleViteConfig';
import type { PreviewServerOptions } from './preview/viteConfig';
import type { PreviewServer } from './previewServer';

/** Serves the console's source with hot reload, and the API on the same origin. */
export async function startConsoleServer({
  port,
  apiUrl,
}: PreviewServerOptions): Promise<PreviewServer> {
  const server = await createServer({
    ...CONSOLE_VITE_CONFIG,
    cacheDir: fileURLToPath(
      new URL(`../node_modules/.vite/console-${port}`, import.meta.url),
    ),
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '^/(?!console|$)': apiUrl },
    },
  });
  await server.listen();
  return {
    url: `http://127.0.0.1:${port}/console/`,
    close: () => server.close(),
  };
}
