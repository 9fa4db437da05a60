import { createLogger, createServer, type Logger } from 'vite';
import {
  createServerConfig,
  type PreviewServerOptions,
} from './preview/viteConfig';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Logs errors, except the proxied socket's reset at each page reload. */
function createQuietLogger(): Logger {
  const logger = createLogger('error', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
}

/** Serves the app to a browser through react-native-web, with hot reload. */
export async function startPreviewServer(
  options: PreviewServerOptions,
): Promise<PreviewServer> {
  const server = await createServer({
    ...createServerConfig(options),
    customLogger: createQuietLogger(),
  });
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw error;
  }
  return {
    url: `http://127.0.0.1:${options.port}`,
    close: () => server.close(),
  };
}
