import { z } from 'zod';
import { ProblemError } from '../../http/problems';
import type { ServerModule } from '../../ServerModule';

export const healthModule: ServerModule = {
  registerRoutes(app, { database }) {
    app.get(
      '/health',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Check that the server reaches its database',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await database.execute('select 1').catch(() => {
          throw new ProblemError('service_unavailable', 'database is down');
        });
        return { status: 'ok' as const };
      },
    );
  },
};
