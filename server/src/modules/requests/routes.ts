import {
  requestDetailSchema,
  requestPageSchema,
  requestParamsSchema,
  requestQuerySchema,
  serviceRequestCreationSchema,
} from '@domivo/domain';
import { and, ne, or } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { runTransaction, type Transaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { matchPermittedUser } from '../contracts/links';
import { matchVisibleRequest } from './audience';
import { prepareRequestListing } from './listing';
import {
  createRequestView,
  defineRequestLookup,
  loadRequestView,
} from './queries';
import { runSubmission, withdrawRequest } from './service';
import { createServiceRequest } from './serviceRequests';
import { type RequestRecord, requests } from './tables';

const getVisibleRequest = defineRequestLookup(matchVisibleRequest);

const lockCancellableRequest = defineRequestLookup(
  userId =>
    and(
      matchVisibleRequest(userId),
      or(
        ne(requests.type, 'service'),
        matchPermittedUser(userId, requests.contractId, 'serviceRequests'),
      ),
    ),
  { isLocking: true },
);

async function cancelRequest(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<RequestRecord> {
  const record = await lockCancellableRequest(transaction, { userId, id });
  if (record.isCancelled) {
    return record;
  }
  if (record.status !== 'new') {
    throw new ProblemError(
      'request_status_changed',
      `a request with status=${record.status} cannot be cancelled`,
    );
  }
  return withdrawRequest(transaction, record);
}

export function registerRequestRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { config, database } = context;
  const listRequests = prepareRequestListing(database);

  app.get(
    '/requests',
    {
      config: { access: { permission: 'support' } },
      schema: {
        summary: 'List requests and tickets, latest activity first',
        querystring: requestQuerySchema,
        response: { 200: requestPageSchema },
      },
    },
    async (
      { principal: { userId }, contractAccess: { contractId }, query },
      reply,
    ) =>
      // The listing is already JSON text, which Fastify sends as is.
      (reply as FastifyReply)
        .type('application/json')
        .send(await listRequests({ userId, contractId }, query)),
  );

  app.post(
    '/requests',
    {
      config: { access: { permission: 'serviceRequests' }, isIdempotent: true },
      schema: {
        summary: 'Request the connection or the suspension of a service',
        body: serviceRequestCreationSchema,
        response: { 201: requestDetailSchema },
      },
    },
    async (
      { principal: { userId }, contractAccess: { contractId }, body },
      reply,
    ) => {
      const record = await runSubmission(context, userId, transaction =>
        createServiceRequest(transaction, config, {
          ...body,
          userId,
          contractId,
        }),
      );
      return reply.code(201).send(createRequestView(config, record));
    },
  );

  app.get(
    '/requests/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Read a request with its status history',
        params: requestParamsSchema,
        response: { 200: requestDetailSchema },
      },
    },
    async ({ principal, params }) =>
      loadRequestView(
        context,
        await getVisibleRequest(database, { ...principal, ...params }),
      ),
  );

  app.post(
    '/requests/:id/cancel',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Cancel a request whose status is new',
        params: requestParamsSchema,
        response: { 200: requestDetailSchema },
      },
    },
    async ({ principal, params }) =>
      loadRequestView(
        context,
        await runTransaction(database, transaction =>
          cancelRequest(transaction, principal.userId, params.id),
        ),
      ),
  );
}
