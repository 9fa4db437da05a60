import { CONTRACT_ROLES } from '@domivo/domain';
import {
  createSuspensionBody,
  fileSuspension,
  fileTicket,
  TICKET_BODY,
} from '../requests';
import type { AccessCase, AccessCases } from './AccessCase';

function createHouseholdCase(
  prepareRequest: AccessCase['prepareRequest'],
): AccessCase {
  return { permittedRoles: ['owner', 'member'], prepareRequest };
}

export const accessCases: AccessCases = {
  'GET /tariffs': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: () => ({ path: '/tariffs' }),
  },
  'GET /requests': createHouseholdCase(({ contractId }) => ({
    path: `/requests?contractId=${contractId}`,
  })),
  'POST /requests': {
    permittedRoles: ['owner'],
    prepareRequest: async ({ api }) => ({
      path: '/requests',
      body: await createSuspensionBody(api),
    }),
  },
  'GET /requests/{id}': createHouseholdCase(async owner => ({
    path: `/requests/${await fileSuspension(owner)}`,
  })),
  'POST /requests/{id}/cancel': {
    permittedRoles: ['owner'],
    prepareRequest: async owner => ({
      path: `/requests/${await fileSuspension(owner)}/cancel`,
    }),
  },
  'GET /tickets': createHouseholdCase(({ contractId }) => ({
    path: `/tickets?contractId=${contractId}`,
  })),
  'POST /tickets': createHouseholdCase(({ contractId }) => ({
    path: '/tickets',
    body: { ...TICKET_BODY, contractId },
  })),
  'GET /tickets/{id}': createHouseholdCase(async owner => ({
    path: `/tickets/${await fileTicket(owner)}`,
  })),
  'POST /tickets/{id}/messages': createHouseholdCase(async owner => ({
    path: `/tickets/${await fileTicket(owner)}/messages`,
    body: { text: 'Any news?' },
  })),
  'POST /tickets/{id}/close': createHouseholdCase(async owner => ({
    path: `/tickets/${await fileTicket(owner)}/close`,
  })),
};
