import { CONTRACT_ROLES } from '@domivo/domain';
import { getBarrier, getIntercom } from '../doors';
import { type AccessCases, createContractCase } from './AccessCase';

export const accessCases: AccessCases = {
  'GET /intercoms': createContractCase(CONTRACT_ROLES, '/intercoms'),
  'GET /barriers': createContractCase(CONTRACT_ROLES, '/barriers'),
  'POST /doors/{doorId}/open': {
    permittedRoles: CONTRACT_ROLES,
    prepareRequest: async owner => ({
      path: `/doors/${(await getIntercom(owner)).doorId}/open`,
    }),
  },
  'POST /barriers/{id}/open': {
    permittedRoles: CONTRACT_ROLES,
    prepareRequest: async owner => ({
      path: `/barriers/${(await getBarrier(owner)).id}/open`,
    }),
  },
};
