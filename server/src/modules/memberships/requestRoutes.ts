import {
  managementRequestSchema,
  requestDetailSchema,
  requestPageSchema,
  requestQuerySchema,
} from '@domivo/domain';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import {
  createPage,
  getPageParameters,
  matchRowsAfterCursor,
} from '../../http/paging';
import type { ServerContext } from '../../ServerContext';
import { createRequestView } from '../requests/queries';
import { registerRequestQueue } from '../requests/queues';
import { createRequest, runSubmission } from '../requests/service';
import { requests } from '../requests/tables';
import { getMember, lockMember, RESIDENT_ROUTE } from './members';

export function registerManagementRequestRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { config, database } = context;
  const pageQuery = database
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.type, 'management'),
        eq(requests.contractId, sql.placeholder('contractId')),
        eq(requests.complexId, sql.placeholder('complexId')),
        not(requests.isArchived),
        matchRowsAfterCursor(requests.updatedAt, requests.id),
      ),
    )
    .orderBy(desc(requests.updatedAt), desc(requests.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('select_management_request_page');

  app.get(
    '/complex/requests',
    {
      config: RESIDENT_ROUTE,
      schema: {
        summary: "List a member's requests to the management company",
        querystring: requestQuerySchema,
        response: { 200: requestPageSchema },
      },
    },
    async ({ contractAccess, query }) => {
      const records = await pageQuery.execute({
        ...(await getMember(database, contractAccess.contractId)),
        ...getPageParameters(query),
      });
      const entries = records.map(record => ({
        ...record,
        id: String(record.id),
        comment: record.text,
        updatedAt: record.updatedAt.toISOString(),
      }));
      return createPage(entries, query.limit, entry => entry.updatedAt);
    },
  );

  app.post(
    '/complex/requests',
    {
      config: { ...RESIDENT_ROUTE, isIdempotent: true },
      schema: {
        summary: 'Send a request to the management company',
        body: managementRequestSchema,
        response: { 201: requestDetailSchema },
      },
    },
    async ({ principal: { userId }, contractAccess, body }, reply) => {
      const record = await runSubmission(context, userId, async transaction => {
        const { contractId, complexId } = await lockMember(
          transaction,
          contractAccess.contractId,
        );
        return createRequest(transaction, {
          ...body,
          type: 'management',
          userId,
          contractId,
          complexId,
        });
      });
      return reply.code(201).send(createRequestView(config, record));
    },
  );

  registerRequestQueue(app, context, 'management-requests', ['management']);
}
