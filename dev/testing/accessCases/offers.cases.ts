import { createOffer } from '../offers';
import type { AccessCases } from './AccessCase';

const permittedRoles = ['owner', 'member'] as const;

export const accessCases: AccessCases = {
  'GET /offers': {
    permittedRoles,
    prepareRequest: ({ contractId }) => ({
      path: `/offers?contractId=${contractId}`,
    }),
  },
  'GET /offers/{id}': {
    permittedRoles,
    prepareRequest: async ({ contractId }, backend) => ({
      path: `/offers/${await createOffer(backend)}?contractId=${contractId}`,
    }),
  },
  'POST /offers/{id}/join': {
    permittedRoles,
    prepareRequest: async ({ contractId }, backend) => ({
      path: `/offers/${await createOffer(backend)}/join`,
      body: { contractId },
    }),
  },
};
