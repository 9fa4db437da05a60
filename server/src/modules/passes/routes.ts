import {
  idParamsSchema,
  passPageSchema,
  passQuerySchema,
  passRequestSchema,
  passSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { revokePass } from './changes';
import { createPass } from './creation';
import { preparePassQueries } from './queries';

export function registerPassRoutes(
  app: HttpApp,
  { database }: ServerContext,
): void {
  const queries = preparePassQueries(database);

  app.get(
    '/passes',
    {
      config: { access: { permission: 'passes' } },
      schema: {
        summary: "List a contract's passes, the active ones first",
        querystring: passQuerySchema,
        response: { 200: passPageSchema },
      },
    },
    ({ contractAccess, query }) =>
      queries.listPasses(contractAccess.contractId, query),
  );

  app.post(
    '/passes',
    {
      config: { access: { permission: 'passes' }, isIdempotent: true },
      schema: {
        summary: 'Create a pass',
        body: passRequestSchema,
        response: { 201: passSchema },
      },
    },
    async (
      { principal: { userId }, contractAccess: { contractId }, body },
      reply,
    ) =>
      reply
        .code(201)
        .send(await createPass(database, { userId, contractId }, body)),
  );

  app.post(
    '/passes/:id/revoke',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Revoke a pass, which cannot be restored',
        params: idParamsSchema,
        response: { 200: passSchema },
      },
    },
    ({ principal, params }) =>
      revokePass(database, principal.userId, params.id),
  );
}
