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
import { matchPermittedUser } from '../contracts/links';
import {
  acceptInvitation,
  createInvitation,
  deletePendingInvitation,
} from './invitations';
import { getHousehold, listPendingInvitations, matchInvitee } from './queries';
import { removeMember } from './revocation';
import { householdInvitations } from './tables';

const NO_CONTENT = { 204: z.null() };

export function registerOwnerRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { database, config } = context;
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
    ({ contractAccess }) =>
      getHousehold(database, config, contractAccess.contractId),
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
        context,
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
    async ({ principal, params }, reply) => {
      const isOwner = matchPermittedUser(
        principal.userId,
        householdInvitations.contractId,
        'household',
      );
      await runTransaction(database, transaction =>
        deletePendingInvitation(transaction, params.id, isOwner),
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
      items: await listPendingInvitations(
        context,
        matchInvitee(principal.userId),
      ),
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
        deletePendingInvitation(transaction, params.id, matchInvitee(userId)),
      );
      return reply.code(204).send(null);
    },
  );
}
