import { CONTRACT_ROLES } from '@domivo/domain';
import type { AccessCases } from './AccessCase';

export const accessCases: AccessCases = {
  'GET /home': {
    permittedRoles: CONTRACT_ROLES,
    prepareRequest: ({ contractId }) => ({
      path: `/home?contractId=${contractId}`,
    }),
  },
  'GET /contracts': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: () => ({ path: '/contracts' }),
  },
  'POST /contracts/link/code': {
    permittedRoles: CONTRACT_ROLES,
    isUserScoped: true,
    prepareRequest: ({ contractNumber }) => ({
      path: '/contracts/link/code',
      body: { contractNumber },
    }),
  },
  // The owner's link code is useless to every other user.
  'POST /contracts/link': {
    permittedRoles: ['owner'],
    async prepareRequest({ api, contractNumber, phone }, backend) {
      await api.post('/contracts/link/code', { contractNumber });
      const code = await backend.readSmsCode(phone);
      return { path: '/contracts/link', body: { contractNumber, code } };
    },
    refusalStatus: 400,
  },
};
