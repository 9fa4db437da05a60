// The endpoints that the hosted login page calls.
import {
  authorizationGrantSchema,
  codeDeliverySchema,
  contractCodeRequestSchema,
  passwordResetRequestSchema,
  signInCodeRequestSchema,
  verifyRequestSchema,
} from '@domivo/domain';
import type { FastifyContextConfig } from 'fastify';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import { assertAllowedUri } from '../../http/redirects';
import type { ServerContext } from '../../ServerContext';
import { CODE_DELIVERY } from '../verification/codes';
import { requestPasswordCode, resetPassword } from './passwords';
import {
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
} from './signIn';

/** The per-address limit is loose, because carrier NAT shares addresses. */
const config: FastifyContextConfig = {
  access: 'public',
  rateLimit: { max: 300, timeWindow: '1 minute' },
};

export function registerLoginRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  app.post(
    '/auth/code',
    {
      config,
      schema: {
        summary: 'Send a sign-in code to a phone',
        body: signInCodeRequestSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    async request => {
      const language = getRequestLanguage(request);
      await requestSignInCode(context, request.body.phone, language);
      return CODE_DELIVERY;
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary:
          'Check a phone code or a password and issue an authorization code',
        body: verifyRequestSchema,
        response: { 200: authorizationGrantSchema },
      },
    },
    async request => {
      const { body } = request;
      assertAllowedUri(body.redirectUri, context.config.AUTH_REDIRECT_URIS);
      const language = getRequestLanguage(request);
      const code =
        'phone' in body
          ? await signInWithCode(context, body, language)
          : await signInWithPassword(context, body, language);
      return { code };
    },
  );

  app.post(
    '/auth/password/code',
    {
      config,
      schema: {
        summary: "Send a password code to a contract's phone",
        body: contractCodeRequestSchema,
        response: { 200: codeDeliverySchema },
      },
    },
    async request => {
      const language = getRequestLanguage(request);
      await requestPasswordCode(context, request.body.contractNumber, language);
      return CODE_DELIVERY;
    },
  );

  app.post(
    '/auth/password/reset',
    {
      config,
      schema: {
        summary: "Set a contract's password with a code",
        body: passwordResetRequestSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await resetPassword(context, request.body, getRequestLanguage(request));
      return reply.code(204).send(null);
    },
  );
}
