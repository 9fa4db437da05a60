import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { PAGES_DIRECTORY } from '../../paths';
import type { ServerModule } from '../../ServerModule';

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
        schema: {
          params: z.object({ fileName: z.string().regex(/^\w[\w.-]*$/) }),
        },
      },
      (request, reply) => reply.sendFile(request.params.fileName),
    );
  },
};
