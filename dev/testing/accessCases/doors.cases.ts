import { CONTRACT_ROLES } from '@domivo/domain';
import {
  createTestPass,
  getBarrier,
  getIntercom,
  PERMANENT_PASS,
} from '../doors';
import { type AccessCases, createContractCase } from './AccessCase';

const PASS_ROLES = ['owner', 'member'] as const;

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
  'GET /passes': createContractCase(PASS_ROLES, '/passes'),
  'POST /passes': createContractCase(PASS_ROLES, '/passes', PERMANENT_PASS),
  'POST /passes/{id}/revoke': {
    permittedRoles: PASS_ROLES,
    prepareRequest: async owner => ({
      path: `/passes/${(await createTestPass(owner)).id}/revoke`,
    }),
  },
};
