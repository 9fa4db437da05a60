import {
  requestParamsSchema,
  requestQuerySchema,
  type Ticket,
  ticketCreationSchema,
  ticketMessageSchema,
  ticketPageSchema,
  ticketReplySchema,
  ticketSchema,
} from '@domivo/domain';
import { runTransaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { createPage, getPageParameters } from '../../http/paging';
import type { ServerContext } from '../../ServerContext';
import {
  loadRequestView,
  loadThreads,
  serializeMessage,
} from '../requests/queries';
import { runSubmission, withdrawRequest } from '../requests/service';
import { type RequestRecord } from '../requests/tables';
import {
  getVisibleTicket,
  lockVisibleTicket,
  selectTicketPage,
} from './queries';
import { addSubscriberReply, createTicket } from './service';

export function registerTicketRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { database } = context;

  async function loadTicket(record: RequestRecord): Promise<Ticket> {
    return ticketSchema.parse(await loadRequestView(context, record));
  }

  app.get(
    '/tickets',
    {
      config: { access: { permission: 'support' } },
      schema: {
        summary: 'List tickets with their messages, latest activity first',
        querystring: requestQuerySchema,
        response: { 200: ticketPageSchema },
      },
    },
    async ({
      principal: { userId },
      contractAccess: { contractId },
      query,
    }) => {
      const records = await selectTicketPage(database, {
        userId,
        contractId,
        ...getPageParameters(query),
      });
      const addThread = await loadThreads(context, records);
      const tickets = records.map(record =>
        ticketSchema.parse(addThread(record)),
      );
      return createPage(tickets, query.limit, ticket => ticket.updatedAt);
    },
  );

  app.post(
    '/tickets',
    {
      config: { access: { permission: 'support' }, isIdempotent: true },
      schema: {
        summary: 'Create a ticket',
        body: ticketCreationSchema,
        response: { 201: ticketSchema },
      },
    },
    async (
      { principal: { userId }, contractAccess: { contractId }, body },
      reply,
    ) => {
      const record = await runSubmission(context, userId, transaction =>
        createTicket(transaction, { ...body, userId, contractId }),
      );
      return reply.code(201).send(await loadTicket(record));
    },
  );

  app.get(
    '/tickets/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Read a ticket',
        params: requestParamsSchema,
        response: { 200: ticketSchema },
      },
    },
    async ({ principal, params }) =>
      loadTicket(await getVisibleTicket(database, { ...principal, ...params })),
  );

  app.post(
    '/tickets/:id/messages',
    {
      config: { access: 'user', isIdempotent: true },
      schema: {
        summary: 'Reply in a ticket, which reopens it',
        params: requestParamsSchema,
        body: ticketReplySchema,
        response: { 201: ticketMessageSchema },
      },
    },
    async ({ principal: { userId }, params, body }, reply) => {
      const { message } = await runSubmission(
        context,
        userId,
        async transaction =>
          addSubscriberReply(
            transaction,
            await lockVisibleTicket(transaction, { userId, ...params }),
            { ...body, userId },
          ),
      );
      return reply.code(201).send(serializeMessage(message));
    },
  );

  app.post(
    '/tickets/:id/close',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Close a ticket',
        params: requestParamsSchema,
        response: { 200: ticketSchema },
      },
    },
    async ({ principal, params }) => {
      const record = await runTransaction(database, async transaction => {
        const ticket = await lockVisibleTicket(transaction, {
          ...principal,
          ...params,
        });
        return ticket.status === 'closed'
          ? ticket
          : withdrawRequest(transaction, ticket);
      });
      return loadTicket(record);
    },
  );
}
