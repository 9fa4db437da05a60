import {
  complexStateSchema,
  contractScopeSchema,
  registrationSchema,
} from '@domivo/domain';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { createRequest, runSubmission } from '../requests/service';
import { RESIDENT_ROUTE } from './members';
import { prepareMembershipQueries } from './queries';
import { registerMembership } from './registration';

const response = { 200: complexStateSchema };

export function registerMembershipRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { database } = context;
  const { getComplexState } = prepareMembershipQueries(database);

  app.get(
    '/complex',
    {
      config: RESIDENT_ROUTE,
      schema: {
        summary: "Read a contract's complex and its membership there",
        querystring: contractScopeSchema,
        response,
      },
    },
    ({ principal: { userId }, contractAccess: { contractId } }) =>
      getComplexState({ userId, contractId }),
  );

  app.post(
    '/complex/membership',
    {
      // A repeat after a lost response would find its code used.
      config: { ...RESIDENT_ROUTE, isIdempotent: true },
      schema: {
        summary: "Register for the contract's flat, with or without a code",
        body: registrationSchema,
        response,
      },
    },
    async ({ principal: { userId }, contractAccess: { contractId }, body }) => {
      await registerMembership(context, contractId, body);
      return getComplexState({ userId, contractId });
    },
  );

  app.post(
    '/complex/connection-request',
    {
      config: RESIDENT_ROUTE,
      schema: {
        summary:
          'Ask for the building to be connected; a repeat changes nothing',
        body: contractScopeSchema,
        response,
      },
    },
    async ({ principal: { userId }, contractAccess: { contractId } }) => {
      const state = await getComplexState({ userId, contractId });
      if (state.complex || state.connectionRequestedAt) {
        return state;
      }
      await runSubmission(context, userId, transaction =>
        createRequest(transaction, {
          type: 'building_connection',
          userId,
          contractId,
        }),
      );
      return getComplexState({ userId, contractId });
    },
  );
}
