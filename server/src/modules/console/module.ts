import fastifyStatic from '@fastify/static';
import { CONSOLE_DIRECTORY } from '../../paths';
import type { ServerModule } from '../../ServerModule';
import { assetParamsSchema, enablePages } from '../pages/html';

export const consoleModule: ServerModule = {
  async registerRoutes(app) {
    // The component library inserts its style elements at run time, and a
    // chosen file is previewed through a blob URL.
    await enablePages(app, {
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
    });
    await app.register(fastifyStatic, { serve: false });

    for (const url of ['/console', '/console/']) {
      app.get(url, { config: { access: 'public' } }, (_request, reply) => {
        reply.helmet();
        return reply.sendFile('index.html', CONSOLE_DIRECTORY);
      });
    }
    app.get(
      '/console/assets/:fileName',
      { config: { access: 'public' }, schema: { params: assetParamsSchema } },
      ({ params }, reply) =>
        // A file's name holds the hash of its content.
        reply.sendFile(`assets/${params.fileName}`, CONSOLE_DIRECTORY, {
          immutable: true,
          maxAge: '1y',
        }),
    );
  },
};
