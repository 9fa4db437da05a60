import { createServer } from 'vite';
import {
  createServerConfig,
  type PreviewServerOptions,
} from './preview/viteConfig';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the app to a browser through react-native-web, with hot reload. */
export async function startPreviewServer(
  options: PreviewServerOptions,
): Promise<PreviewServer> {
  const server = await createServer(createServerConfig(options));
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
