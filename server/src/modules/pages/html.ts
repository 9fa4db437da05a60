import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { HttpApp } from '../../http/app';
import { PAGES_DIRECTORY } from '../../paths';

export const assetParamsSchema = z.object({
  fileName: z.string().regex(/^\w[\w.-]*$/),
});

/** Prepares the routes of the scope `app` for sendPage. */
export async function enablePages(
  app: HttpApp,
  policyOverrides: Record<string, string[]> = {},
): Promise<void> {
  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        ...policyOverrides,
      },
    },
  });
}

/**
 * Sends the page `pageName`, or the error page when the route, which sets
 * `attachValidation`, refused the query. The pages trust their query string.
 */
export async function sendPage(
  reply: FastifyReply,
  pageName: 'login' | 'payment-return',
): Promise<void> {
  const isValid = !reply.request.validationError;
  const fileName = `${isValid ? pageName : 'invalid-request'}.html`;
  const html = await readFile(join(PAGES_DIRECTORY, fileName));
  reply.helmet();
  await reply
    .code(isValid ? 200 : 400)
    .type('text/html; charset=utf-8')
    .send(html);
}
