import {
  contractScopeSchema,
  householdSchema,
  idParamsSchema,
  invitationRequestSchema,
  linkResultSchema,
  receivedInvitationPageSchema,
  sentInvitationSchema,
} from '@domivo/domain';
import { z } from 'zod';
import { runTransaction } from '../../database/connection';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import type { ServerContext } from '../../ServerContext';
import { assertPermission } from '../access/enforcement';
import {
  acceptInvitation,
  deleteReceivedInvitation,
  deleteSentInvitation,
} from './answers';
import { prepareInvitationCreation } from './invitations';
import type { HouseholdQueries } from './queries';
import { removeMember } from './revocation';

const NO_CONTENT = { 204: z.null() };

export function registerOwnerRoutes(
  app: HttpApp,
  context: ServerContext,
  queries: HouseholdQueries,
): void {
  const createInvitation = prepareInvitationCreation(context);
  const access = { permission: 'household' } as const;

  app.get(
    '/household',
    {
      config: { access },
      schema: {
        summary: "List a contract's members and pending invitations",
        querystring: contractScopeSchema,
        response: { 200: householdSchema },
      },
    },
    ({ contractAccess }) => queries.getHousehold(contractAccess.contractId),
  );

  app.post(
    '/household/invitations',
    {
      config: { access, isIdempotent: true },
      schema: {
        summary: 'Invite a phone number by SMS',
        body: invitationRequestSchema,
        response: { 201: sentInvitationSchema },
      },
    },
    async (request, reply) => {
      const { principal, contractAccess, body } = request;
      const invitation = await createInvitation(
        { userId: principal.userId, contractId: contractAccess.contractId },
        body,
        getRequestLanguage(request),
      );
      return reply.code(201).send(invitation);
    },
  );

  app.delete(
    '/household/invitations/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Withdraw an invitation',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ principal: { userId }, params }, reply) => {
      await runTransaction(context.database, transaction =>
        deleteSentInvitation(transaction, { userId, invitationId: params.id }),
      );
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/household/members/:id',
    {
      config: { access: { permission: 'doors' } },
      schema: {
        summary:
          "Remove a member, or with the user's own id leave the contract",
        params: idParamsSchema,
        querystring: contractScopeSchema,
        response: NO_CONTENT,
      },
    },
    async (
      { principal, contractAccess: { contractId, role }, params },
      reply,
    ) => {
      if (params.id.toLowerCase() !== principal.userId) {
        assertPermission(role, 'household');
      }
      await removeMember(context, { userId: params.id, contractId });
      return reply.code(204).send(null);
    },
  );
}

export function registerInviteeRoutes(
  app: HttpApp,
  context: ServerContext,
  queries: HouseholdQueries,
): void {
  app.get(
    '/invitations',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the pending invitations to the user's phone",
        response: { 200: receivedInvitationPageSchema },
      },
    },
    async ({ principal }) => ({
      items: await queries.listReceivedInvitations(principal.userId),
      nextCursor: null,
    }),
  );

  app.post(
    '/invitations/:id/accept',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Accept an invitation',
        params: idParamsSchema,
        response: { 200: linkResultSchema },
      },
    },
    async ({ principal, params }) => ({
      contractId: await acceptInvitation(context, principal.userId, params.id),
    }),
  );

  app.post(
    '/invitations/:id/decline',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Decline an invitation',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ principal: { userId }, params }, reply) => {
      await runTransaction(context.database, transaction =>
        deleteReceivedInvitation(transaction, {
          userId,
          invitationId: params.id,
        }),
      );
      return reply.code(204).send(null);
    },
  );
}
