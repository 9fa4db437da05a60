import { z } from 'zod';
import { ProblemError } from '../../http/problems';
import type { ServerModule } from '../../ServerModule';

export const healthModule: ServerModule = {
  registerRoutes(app, { database, isReady }) {
    async function checkDatabase(): Promise<{ status: 'ok' }> {
      await database.execute('select 1').catch(() => {
        throw new ProblemError('service_unavailable', 'database is down');
      });
      return { status: 'ok' };
    }

    app.get(
      '/health',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Check that the server reaches its database',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      checkDatabase,
    );

    // For load balancers. The app probes /health, which a draining process passes.
    app.get('/ready', { config: { access: 'public' } }, async () => {
      if (!isReady()) {
        throw new ProblemError(
          'service_unavailable',
          'the process is starting or stopping',
        );
      }
      return checkDatabase();
    });
  },
};
