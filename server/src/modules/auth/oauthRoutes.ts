// The endpoints that an OAuth client library calls (RFC 6749, 7636, 8252).
import { codeChallengeSchema } from '@domivo/domain';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { enablePages, sendPage } from '../pages/html';
import { refreshSession } from '../sessions/service';
import { ACCESS_TOKEN_TTL_SECONDS } from '../sessions/tokens';
import { exchangeAuthorizationCode } from './authorizationCodes';

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string().regex(/^[\x21-\x7e]+$/),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    refresh_token: z.string(),
  }),
]);

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.int(),
});

const tokenErrorSchema = z
  .object({ error: z.enum(['invalid_request', 'invalid_grant']) })
  .describe('An RFC 6749 error');

export async function registerOAuthRoutes(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  await enablePages(app);
  await app.register(formBody);

  app.get(
    '/auth/authorize',
    {
      config: { access: 'public' },
      attachValidation: true,
      schema: {
        summary: 'Open the hosted login page',
        querystring: z.object({
          response_type: z.literal('code'),
          redirect_uri: z
            .string()
            .refine(uri => context.config.AUTH_REDIRECT_URIS.includes(uri)),
          code_challenge: codeChallengeSchema,
          code_challenge_method: z.literal('S256'),
          state: z.string().optional(),
          ui_locales: z.string().optional(),
          theme: z.string().optional(),
          device_name: z.string().optional(),
        }),
      },
    },
    (_request, reply) => sendPage(reply, 'login'),
  );

  app.post(
    '/auth/token',
    {
      config: { access: 'public' },
      attachValidation: true,
      schema: {
        summary: 'Exchange an authorization code or a refresh token',
        consumes: ['application/x-www-form-urlencoded'],
        body: tokenRequestSchema,
        response: { 200: tokenResponseSchema, 400: tokenErrorSchema },
      },
    },
    async ({ body, validationError }, reply) => {
      if (validationError) {
        return reply.code(400).send({ error: 'invalid_request' });
      }
      const tokens =
        body.grant_type === 'refresh_token'
          ? await refreshSession(context, body.refresh_token)
          : await exchangeAuthorizationCode(context, {
              code: body.code,
              codeVerifier: body.code_verifier,
              redirectUri: body.redirect_uri,
            });
      if (!tokens) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      return reply.send({
        access_token: tokens.accessToken,
        refresh_token: tokens.refreshToken,
        token_type: 'Bearer',
        expires_in: ACCESS_TOKEN_TTL_SECONDS,
      });
    },
  );
}
