import { refreshRequestSchema, tokenPairSchema } from '@domivo/domain';
import { z } from 'zod';
import { ProblemError } from '../../http/problems';
import { scheduleExpiredRowDeletion } from '../../jobs/expiry';
import type { ServerModule } from '../../ServerModule';
import { registerDeviceRoutes } from './deviceRoutes';
import { endSession, refreshSession } from './service';
import { authSessions } from './tables';

export const sessionsModule: ServerModule = {
  jobs: [scheduleExpiredRowDeletion(authSessions)],

  registerRoutes(app, context) {
    registerDeviceRoutes(app, context);

    app.post(
      '/auth/refresh',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Rotate the token pair',
          body: refreshRequestSchema,
          response: { 200: tokenPairSchema },
        },
      },
      async ({ body }) => {
        const tokens = await refreshSession(context, body.refreshToken);
        if (!tokens) {
          throw new ProblemError(
            'unauthorized',
            'refreshToken is invalid, expired or revoked',
          );
        }
        return tokens;
      },
    );

    app.post(
      '/auth/sign-out',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Revoke the auth session of a refresh token',
          body: refreshRequestSchema,
          response: { 204: z.null() },
        },
      },
      async ({ body }, reply) => {
        await endSession(context, body.refreshToken);
        return reply.code(204).send(null);
      },
    );
  },
};
