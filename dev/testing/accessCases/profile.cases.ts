import { CONTRACT_ROLES } from '@domivo/domain';
import type { AccessCases } from './AccessCase';

export const accessCases: AccessCases = {
  'GET /profile': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: () => ({ path: '/profile' }),
  },
  'POST /profile/deletion-request': {
    permittedRoles: CONTRACT_ROLES,
    prepareRequest: ({ contractId }) => ({
      path: '/profile/deletion-request',
      body: { contractId },
    }),
  },
};
