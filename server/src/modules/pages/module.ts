import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { PAGES_DIRECTORY } from '../../paths';
import type { ServerModule } from '../../ServerModule';
import { assetParamsSchema } from './html';

export const pagesModule: ServerModule = {
  async registerRoutes(app) {
    await app.register(fastifyStatic, {
      root: join(PAGES_DIRECTORY, 'assets'),
      serve: false,
    });
    app.get(
      '/assets/:fileName',
      {
        config: { access: 'public' },
        schema: { params: assetParamsSchema },
      },
      (request, reply) => reply.sendFile(request.params.fileName),
    );
  },
};
