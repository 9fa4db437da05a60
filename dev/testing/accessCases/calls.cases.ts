import { CONTRACT_ROLES } from '@domivo/domain';
import { ringFlat } from '../calls';
import {
  type AccessCase,
  type AccessCases,
  createContractCase,
} from './AccessCase';

function createCallCase(
  pathSuffix: string,
  bodyName?: 'answer' | 'previewOffer',
): AccessCase {
  return {
    permittedRoles: CONTRACT_ROLES,
    async prepareRequest(owner, backend) {
      const call = await ringFlat(owner, backend);
      return { path: call.path + pathSuffix, body: bodyName && call[bodyName] };
    },
  };
}

export const accessCases: AccessCases = {
  'GET /call-forwarding': createContractCase(
    CONTRACT_ROLES,
    '/call-forwarding',
  ),
  'PUT /call-forwarding': createContractCase(
    CONTRACT_ROLES,
    '/call-forwarding',
    { enabled: true },
  ),
  'GET /door-log': createContractCase(CONTRACT_ROLES, '/door-log'),
  'GET /calls/{id}': createCallCase(''),
  'POST /calls/{id}/preview': createCallCase('/preview', 'previewOffer'),
  'POST /calls/{id}/answer': createCallCase('/answer', 'answer'),
  'POST /calls/{id}/present': createCallCase('/present'),
  'POST /calls/{id}/decline': createCallCase('/decline'),
  'POST /calls/{id}/hang-up': createCallCase('/hang-up'),
};
